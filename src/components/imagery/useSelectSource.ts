import { useTranslation } from 'react-i18next';
import { useAreaServices } from '../../context/AreasContext';
import { useToast } from '../../context/ToastContext';

/** Selects a source, or null for none, and says so if the choice cannot be saved. */
export function useSelectSource(): (id: string | null) => void {
  const { imagery } = useAreaServices();
  const toast = useToast();
  const { t } = useTranslation('imagery');
  return id => {
    imagery.select(id).catch(() => toast.show(t('choiceNotSaved')));
  };
}
