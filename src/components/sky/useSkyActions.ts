import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePanorama } from '../../context/PanoramaContext';
import { useToast } from '../../context/ToastContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { mapsLink } from '../../lib/mapsLink';
import { useAppNavigation } from '../../navigation/routes';
import type { BarAction } from '../../components/panorama/barActions';

export function useSkyActions(): Record<
  'setTime' | 'openInMaps' | 'settings',
  BarAction
> {
  const { t } = useTranslation('sky');
  const navigation = useAppNavigation();
  const panorama = usePanorama();
  const toast = useToast();
  const openLink = useOpenLink();

  function openInMaps(): void {
    const { viewpoint } = panorama;
    if (viewpoint) {
      openLink(
        mapsLink(Platform.OS, viewpoint, t('maps.pin')),
        t('maps.noApp'),
      );
    } else {
      toast.show(t('maps.noViewpoint'));
    }
  }

  return {
    setTime: {
      icon: Clock,
      label: t('bar.setTime'),
      testID: 'set-time-button',
      onPress: () => navigation.navigate('SetTime'),
    },
    openInMaps: {
      icon: MapIcon,
      label: t('bar.openInMaps'),
      testID: 'open-in-maps-button',
      onPress: openInMaps,
    },
    settings: {
      icon: SettingsIcon,
      label: t('bar.settings'),
      testID: 'settings-button',
      onPress: () => navigation.navigate('Settings'),
    },
  };
}
