import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';

interface BannerCardProps {
  title: string;
  detail: string;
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
        <AppText variant="small" tone="secondary">
          {detail}
        </AppText>
        {progress}
      </View>
      {children}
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
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 2 },
});
