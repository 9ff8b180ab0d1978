import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { TOUR_SPEEDS } from '../../host/tourGuide';
import { themed, touchFeedback } from '../../styles/theme';
import { MIN_TOUCH_PT, radius } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface SpeedChoiceProps {
  current: number;
  onChoose(speed: number): void;
}

export function SpeedChoice({
  current,
  onChoose,
}: SpeedChoiceProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('tours');
  return (
    <View role="radiogroup" aria-label={t('player.speed')} style={styles.row}>
      {TOUR_SPEEDS.map(speed => (
        <Pressable
          key={speed}
          role="radio"
          aria-checked={speed === current}
          aria-label={t('player.timesSpoken', { speed })}
          testID={`tour-speed-${speed}`}
          onPress={() => onChoose(speed)}
          style={({ pressed }) => [
            styles.choice,
            speed === current && styles.chosen,
            touchFeedback(pressed),
          ]}
        >
          <AppText
            variant="label"
            tone={speed === current ? 'onPrimary' : 'normal'}
          >
            {t('player.times', { speed })}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = themed(palette => ({
  row: { flexDirection: 'row' },
  choice: {
    minWidth: MIN_TOUCH_PT,
    minHeight: MIN_TOUCH_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: palette.primary },
}));
