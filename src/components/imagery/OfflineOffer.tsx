import Download from 'lucide-react-native/icons/download';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreas, useAreaServices } from '../../context/AreasContext';
import { useToast } from '../../context/ToastContext';
import { useWatched } from '../../hooks/useWatched';
import type { AreaId } from '../../lib/pack/area';
import { ListRow } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { SettingsGroup } from '../common/SettingsGroup';
import { shownName } from './sourceTexts';

/** Offers to store the selected source with the areas that were downloaded without it. */
export function OfflineOffer(): ReactElement | null {
  const { t } = useTranslation('imagery');
  const { sources, downloads } = useAreaServices().imagery;
  const source = useWatched(sources.all).find(({ selected }) => selected);
  const adding = useWatched(downloads.adding);
  const progress = useWatched(downloads.progress);
  const readyAreas = useAreas().filter(area => area.status === 'ready').length;
  const [lacking, setLacking] = useState<AreaId[]>([]);
  const toast = useToast();

  useEffect(() => {
    let isCurrent = true;
    setLacking([]);
    if (source && !adding) {
      downloads.areasLacking(source).then(
        ids => isCurrent && setLacking(ids),
        // Without usable records there are no areas to add to.
        () => undefined,
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [downloads, source, adding, readyAreas]);

  if (!source || (!adding && lacking.length === 0)) {
    return null;
  }
  const name = shownName(source, t);
  const add = async (): Promise<void> => {
    if (await downloads.addTo(source, lacking)) {
      toast.show(t('offline.added', { name }));
    }
  };
  return (
    <SettingsGroup title={t('offline.title')}>
      {adding ? (
        <ListRow
          title={t('offline.adding', { name })}
          detail={
            progress
              ? t('offline.progress', {
                  done: progress.done,
                  total: progress.total,
                })
              : undefined
          }
          testID="imagery-adding"
          trailing={
            <PillButton
              kind="secondary"
              label={t('offline.stop')}
              onPress={() => downloads.stop()}
              testID="stop-imagery"
            />
          }
        />
      ) : (
        <ListRow
          icon={Download}
          title={t('offline.add', { count: lacking.length })}
          detail={t('offline.addHint', { name })}
          onPress={add}
          testID="add-imagery"
        />
      )}
    </SettingsGroup>
  );
}
