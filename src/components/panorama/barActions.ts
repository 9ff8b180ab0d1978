import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Layers from 'lucide-react-native/icons/layers';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useAppNavigation } from '../../navigation/routes';
import { useSkyActions } from '../sky/useSkyActions';

export interface BarAction {
  icon: LucideIcon;
  label: string;
  testID: string;
  onPress(): void;
}

/** The bar's buttons, in order. */
export function useBarActions(): BarAction[] {
  const { t } = useTranslation(['view', 'paths', 'photo']);
  const navigation = useAppNavigation();
  const { setTime, openInMaps, settings } = useSkyActions();
  const takeSnapshot = useSnapshot();
  return [
    {
      icon: Search,
      label: t('bar.search'),
      testID: 'search-button',
      onPress: () => navigation.navigate('Search'),
    },
    {
      icon: Route,
      label: t('paths:title'),
      testID: 'paths-button',
      onPress: () => navigation.navigate('Paths'),
    },
    {
      icon: Layers,
      label: t('bar.layers'),
      testID: 'layers-button',
      onPress: () => navigation.navigate('Layers'),
    },
    setTime,
    {
      icon: Camera,
      label: t('photo:snapshot.button'),
      testID: 'snapshot-button',
      onPress: takeSnapshot,
    },
    openInMaps,
    settings,
  ];
}
