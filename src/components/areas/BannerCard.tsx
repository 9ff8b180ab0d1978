import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';

interface BannerCardProps {
  title: string;
  detail?: string;
  isTrouble?: boolean;
  /** Shown under the text. */
  progress?: ReactNode;
  /** Buttons: beside the text where there is room, else under it. */
  children?: ReactNode;
}

export function BannerCard({
  title,
  detail,
  isTrouble = false,
  progress,
  children,
}: BannerCardProps): ReactElement {
  return (
    <FloatingCard testID="area-banner" style={styles.card}>
      <View style={styles.words}>
        <AppText
          variant="label"
          tone={isTrouble ? 'danger' : 'normal'}
          aria-live="polite"
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="small" tone="secondary">
            {detail}
          </AppText>
        )}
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
