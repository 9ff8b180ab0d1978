import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { isUnderWay } from '../../lib/downloads/areas';
import type { LatLon } from '../../lib/geodesy/earth';
import type { Area } from '../../lib/records';
import { BannerCard } from './BannerCard';
import { DownloadButton } from './DownloadButton';
import { DownloadProgress } from './DownloadProgress';
import { statusText } from './failureText';
import { NearestAreaButton } from './NearestAreaButton';

interface UnfinishedAreaProps {
  area: Area;
  viewer: LatLon;
}

/** The banner for an area that is queued, downloading, paused or failed. */
export function UnfinishedArea({
  area,
  viewer,
}: UnfinishedAreaProps): ReactElement {
  const { t } = useTranslation('areas');
  const online = useOnline();
  return (
    <BannerCard
      {...statusText(t, area)}
      progress={<DownloadProgress area={area} />}
    >
      <DownloadButton area={area} viewer={viewer} />
      {!online && !isUnderWay(area) && <NearestAreaButton from={viewer} />}
    </BannerCard>
  );
}
