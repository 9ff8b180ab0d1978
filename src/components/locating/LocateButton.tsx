import type { LucideIcon } from 'lucide-react-native';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Navigation from 'lucide-react-native/icons/navigation-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocating } from '../../context/LocatingContext';
import type { ButtonLook } from '../../lib/locating/readout';
import { FloatingButton } from '../common/FloatingButton';
import { SearchPulse } from './SearchPulse';

const ICONS: Record<ButtonLook, LucideIcon> = {
  idle: Locate,
  searching: Locate,
  centred: LocateFixed,
  pointing: Navigation,
  off: LocateOff,
};

export function LocateButton(): ReactElement {
  const { t } = useTranslation('locating');
  const { button, send } = useLocating();
  return (
    <FloatingButton
      primary
      testID="locate-button"
      icon={ICONS[button]}
      label={t(`button.${button}`)}
      onPress={() => send({ type: 'buttonTapped' })}
    >
      {button === 'searching' && <SearchPulse />}
    </FloatingButton>
  );
}
