import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import { FloatingCard } from '../common/FloatingCard';
import { StatusLines, type StatusLinesProps } from './StatusLines';

interface BannerCardProps extends StatusLinesProps {
  /** Shown under the text. */
  progress?: ReactNode;
  /** Buttons: beside the text where there is room, else under it. */
  children?: ReactNode;
}

export function BannerCard({
  progress,
  children,
  ...status
}: BannerCardProps): ReactElement {
  return (
    <FloatingCard testID="area-banner" style={styles.card}>
      <View style={styles.words}>
        <StatusLines {...status} />
        {progress}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.gutter,
  },
  // The words take the spare room of a shared line; buttons fill a line of their own.
  words: { flexGrow: 1000, flexShrink: 1, flexBasis: 170, gap: 2 },
  actions: { flexGrow: 1, flexShrink: 1, gap: space.s },
});
