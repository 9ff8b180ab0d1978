import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTourGuide } from '../../context/ToursContext';
import { useWatched } from '../../hooks/useWatched';
import { useTheme } from '../../styles/theme';
import { MIN_TOUCH_PT, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';

const STEP_PERCENT = 0.2;

export function SeekBar(): ReactElement {
  const { t } = useTranslation('tours');
  const { palette } = useTheme();
  const guide = useTourGuide();
  const percent = useWatched(guide.share) * 100;
  const shown = t('player.percent', { percent: Math.round(percent) });
  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <Slider
          testID="tour-seek"
          aria-label={t('player.position')}
          accessibilityLabel={t('player.position')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(percent)}
          aria-valuetext={shown}
          maximumValue={100}
          step={STEP_PERCENT}
          value={percent}
          tapToSeek
          minimumTrackTintColor={palette.secondary}
          maximumTrackTintColor={palette.idle}
          thumbTintColor={palette.secondary}
          onSlidingStart={() => guide.setScrubbing(true)}
          onValueChange={value => guide.seek(value / 100)}
          onSlidingComplete={() => guide.setScrubbing(false)}
          style={styles.slider}
        />
      </View>
      <AppText
        variant="small"
        tone="secondary"
        aria-hidden
        testID="tour-percent"
        style={styles.percent}
      >
        {shown}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
  },
  track: { flex: 1 },
  slider: { height: MIN_TOUCH_PT },
  percent: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
