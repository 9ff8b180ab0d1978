import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../context/ToastContext';

/** Hands a link to the system, and tells the user if nothing can open it. */
export function useOpenLink(): (url: string, failure?: string) => void {
  const { t } = useTranslation('sky');
  const toast = useToast();
  return (url, failure = t('info.noBrowser')) => {
    Linking.openURL(url).catch(() => toast.show(failure));
  };
}
