import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreaServices } from '../../context/AreasContext';
import { useWatched } from '../../hooks/useWatched';
import type { AreaId } from '../../lib/pack/area';
import { AppText } from '../common/AppText';

interface ImageryProgressProps {
  areaId: AreaId;
}

/** Tiles have no known size beforehand, so they are counted apart from an area's bytes. */
export function ImageryProgress({
  areaId,
}: ImageryProgressProps): ReactElement | null {
  const { t } = useTranslation('imagery');
  const progress = useWatched(useAreaServices().imagery.downloads.progress);
  return progress?.areaId === areaId ? (
    <AppText variant="small" tone="secondary" testID="imagery-progress">
      {t('offline.progress', { done: progress.done, total: progress.total })}
    </AppText>
  ) : null;
}
