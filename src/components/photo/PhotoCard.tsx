import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { usePanoramaHost } from '../../context/PanoramaContext';
import { usePhotoPlacer } from '../../context/PhotoContext';
import { useWatched } from '../../hooks/useWatched';
import type { Placed } from '../../host/photoPlacer';
import { pinnedAt } from '../../lib/photo/pose';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';
import { IconButton } from '../common/IconButton';
import { PillButton } from '../common/PillButton';
import { NudgePair } from './NudgePair';

interface HeaderProps {
  text: string;
  variant: 'heading' | 'small';
  /** Buttons, before the one that closes. */
  children?: ReactNode;
}

function Header({ text, variant, children }: HeaderProps): ReactElement {
  const { t } = useTranslation('photo');
  const placer = usePhotoPlacer();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View style={styles.header}>
      <AppText variant={variant} style={styles.words}>
        {text}
      </AppText>
      {children}
      <IconButton
        icon={X}
        label={t('close')}
        testID="photo-close"
        onPress={() => placer.close()}
      />
    </View>
  );
}

function Unlocated(): ReactElement {
  const { t } = useTranslation('photo');
  const navigation = useAppNavigation();
  return (
    <>
      <Header variant="heading" text={t('unlocated.title')} />
      <View style={styles.offer}>
        <AppText variant="note" tone="secondary">
          {t('unlocated.detail')}
        </AppText>
        <PillButton
          icon={Search}
          label={t('unlocated.search')}
          testID="photo-search"
          onPress={() => navigation.navigate('Search')}
        />
      </View>
    </>
  );
}

function Alignment({ pose, lensHalfHeight, unknown }: Placed): ReactElement {
  const { t } = useTranslation('photo');
  const placer = usePhotoPlacer();
  const lies = pinnedAt(pose, useWatched(usePanoramaHost().viewer.look));
  const hint = unknown ?? (pose.pinned ? 'pinned' : 'loose');
  return (
    <>
      <Header variant="small" text={t(`hint.${hint}`)}>
        <IconButton
          icon={pose.pinned ? PinOff : Pin}
          label={t(pose.pinned ? 'unpin' : 'pin')}
          testID="photo-pin"
          onPress={() => placer.togglePin()}
        />
      </Header>
      <View style={styles.nudges}>
        <NudgePair adjustment="heading" value={lies.headingDeg} />
        <NudgePair adjustment="pitch" value={lies.pitchDeg} />
        <NudgePair
          adjustment="zoom"
          value={(100 * lies.halfHeight) / lensHalfHeight}
        />
      </View>
    </>
  );
}

/** Shown while a photo is open, low on the view to leave the skyline free. */
export function PhotoCard(): ReactElement | null {
  const placement = useWatched(usePhotoPlacer().placement);
  return (
    placement && (
      <FloatingCard testID="photo-card" style={styles.card}>
        {placement.kind === 'placed' ? (
          <Alignment {...placement} />
        ) : (
          <Unlocated />
        )}
      </FloatingCard>
    )
  );
}

const styles = StyleSheet.create({
  // Narrow edges let the six buttons share a row on a 320 pt phone.
  card: { padding: space.s / 2, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingStart: space.s, paddingVertical: space.s / 2 },
  offer: { padding: space.s, paddingTop: 0, gap: space.s },
  nudges: { flexDirection: 'row', flexWrap: 'wrap' },
});
