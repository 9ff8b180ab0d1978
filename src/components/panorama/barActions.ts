import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';

export interface BarAction {
  icon: LucideIcon;
  label: string;
  testID: string;
  onPress(): void;
}

/** The bar's buttons, in order. */
export function useBarActions(): BarAction[] {
  const { t } = useTranslation('view');
  const navigation = useAppNavigation();
  return [
    {
      icon: Search,
      label: t('bar.search'),
      testID: 'search-button',
      onPress: () => navigation.navigate('Search'),
    },
  ];
}
