import { useTranslation } from 'react-i18next';
import { useSettings, type Settings } from '../context/SettingsContext';
import { useToast } from '../context/ToastContext';

/** Changes settings, and tells the user if the change could not be stored. */
export function useChangeSettings(): (partial: Partial<Settings>) => void {
  const { t } = useTranslation('sky');
  const { change } = useSettings();
  const toast = useToast();
  return async partial => {
    if (!(await change(partial))) {
      toast.show(t('settings.notSaved'));
    }
  };
}
