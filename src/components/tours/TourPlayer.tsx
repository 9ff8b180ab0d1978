import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTourGuide } from '../../context/ToursContext';
import { useWatched } from '../../hooks/useWatched';
import { space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FloatingCard } from '../common/FloatingCard';
import { IconButton } from '../common/IconButton';
import { SeekBar } from './SeekBar';
import { SpeedChoice } from './SpeedChoice';

/** A tour's controls. An orbit gets only a way to stop, for those who cannot touch the view. */
export function TourPlayer(): ReactElement | null {
  const { t } = useTranslation('tours');
  const guide = useTourGuide();
  const ride = useWatched(guide.ride);
  if (!ride) {
    return null;
  }
  const { kind, name, playing, speed } = ride;
  const orbits = kind === 'orbit';
  const close = (
    <IconButton
      icon={X}
      label={orbits ? t('orbit.stop') : t('player.close')}
      testID={`${kind}-close`}
      onPress={guide.stop}
    />
  );
  if (orbits) {
    return (
      <FloatingCard testID="orbit-player" style={[styles.card, styles.row]}>
        <AppText variant="note" style={styles.name}>
          {t('orbit.hint')}
        </AppText>
        {close}
      </FloatingCard>
    );
  }
  return (
    <FloatingCard testID="tour-player" style={styles.card}>
      <View style={styles.row}>
        <AppText variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <SpeedChoice
          current={speed}
          onChoose={chosen => guide.setSpeed(chosen)}
        />
        {close}
      </View>
      <View style={styles.row}>
        <IconButton
          icon={playing ? Pause : Play}
          label={playing ? t('player.pause') : t('player.play')}
          testID="tour-play"
          onPress={() => guide.setPlaying(!playing)}
        />
        <View style={styles.seek}>
          <SeekBar />
        </View>
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.s / 2, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, paddingStart: space.s, paddingEnd: space.s / 2 },
  seek: { flex: 1 },
});
