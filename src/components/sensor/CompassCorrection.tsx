import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useCompassOffset } from '../../context/PanoramaContext';
import { useSensorMode } from '../../context/SensorModeContext';
import { useSettings } from '../../context/SettingsContext';
import { formatNumber } from '../../lib/format';
import {
  floatingSurface,
  themed,
  touchFeedback,
  useTheme,
} from '../../styles/theme';
import { MIN_TOUCH_PT, radius, space } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { KeepClear } from '../panorama/KeepClear';

/** Less would read as 0°. */
const LEAST_SHOWN_DEG = 0.05;

/** Shows how far dragging has corrected the compass; a tap undoes it. */
export function CompassCorrection(): ReactElement | null {
  const { t } = useTranslation('sensor');
  const styles = useStyles();
  const { palette } = useTheme();
  const { language } = useSettings().settings;
  const { active } = useSensorMode();
  const { offsetDeg, reset } = useCompassOffset();
  const sizeDeg = Math.abs(offsetDeg);
  if (!active || sizeDeg < LEAST_SHOWN_DEG) {
    return null;
  }
  const size = formatNumber(sizeDeg, language, sizeDeg < 10 ? 1 : 0);
  const degrees = `${offsetDeg < 0 ? '−' : '+'}${size}`;
  return (
    <KeepClear>
      <Pressable
        testID="compass-correction"
        role="button"
        aria-label={t('resetCorrection', { degrees })}
        onPress={reset}
        style={({ pressed }) => [styles.chip, touchFeedback(pressed)]}
      >
        <AppText variant="label" style={styles.amount}>
          {t('correction', { degrees })}
        </AppText>
        <RotateCcw size={18} color={palette.accentText} />
      </Pressable>
    </KeepClear>
  );
}

const useStyles = themed(palette => ({
  chip: {
    ...floatingSurface(palette),
    minHeight: MIN_TOUCH_PT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
  },
  amount: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));
