import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAreas, useAreaServices } from '../../context/AreasContext';
import { useViewpoint } from '../../context/PanoramaContext';
import { areaIdAt } from '../../lib/pack/area';
import { BannerCard } from './BannerCard';
import { savedDataText } from './failureText';
import { MissingArea } from './MissingArea';
import { UnfinishedArea } from './UnfinishedArea';

/** Says what the viewpoint's area lacks and offers the way on. Nothing once it is ready. */
export function AreaBanner(): ReactElement | null {
  const { t } = useTranslation('areas');
  const { problem } = useAreaServices().store;
  const viewpoint = useViewpoint();
  const areas = useAreas();

  if (problem) {
    return <BannerCard {...savedDataText(t, problem)} />;
  }
  if (!viewpoint) {
    return null;
  }
  const areaId = areaIdAt(viewpoint);
  const area = areas.find(({ id }) => id === areaId);
  if (!area) {
    return <MissingArea viewer={viewpoint} />;
  }
  return area.status === 'ready' ? null : (
    <UnfinishedArea area={area} viewer={viewpoint} />
  );
}
