import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSensorMode } from '../../context/SensorModeContext';
import { useTheme } from '../../styles/theme';
import { FloatingButton } from '../common/FloatingButton';

/** Without a sensor it is greyed, but still answers a tap with the reason. */
export function SensorButton(): ReactElement {
  const { t } = useTranslation('sensor');
  const { palette } = useTheme();
  const { active, available, setActive } = useSensorMode();
  const greyed = !available && !active;
  return (
    <FloatingButton
      testID="sensor-button"
      icon={Compass}
      role="switch"
      label={t(greyed ? 'unavailable' : 'follow')}
      aria-checked={active}
      active={active}
      {...(greyed && { iconColor: palette.idle })}
      onPress={() => setActive(!active)}
    />
  );
}
