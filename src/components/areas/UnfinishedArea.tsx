import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloads } from '../../context/AreasContext';
import { useOnline } from '../../hooks/useOnline';
import { isUnderWay } from '../../lib/downloads/areas';
import type { LatLon } from '../../lib/geodesy/earth';
import type { Area } from '../../lib/records';
import { PillButton } from '../common/PillButton';
import { BannerCard } from './BannerCard';
import { DownloadProgress } from './DownloadProgress';
import { failureText } from './failureText';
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
  const downloads = useDownloads();
  const online = useOnline();
  const { status, failureReason, bytesDone, bytesTotal } = area;

  const failure = failureReason && failureText(t, failureReason);
  const isDamaged = failureReason === 'damagedOnDevice';
  const hasProgress = bytesTotal > 0 && !isDamaged;
  const hasNothingToResume = failure !== null && bytesDone === 0;
  const restart = hasNothingToResume ? 'tryAgain' : 'resume';

  return (
    <BannerCard
      title={failure?.title ?? t(`status.${status}`)}
      detail={failure?.hint}
      isTrouble={failure !== null}
      progress={hasProgress && <DownloadProgress area={area} />}
    >
      {isUnderWay(area) ? (
        <PillButton
          kind="secondary"
          testID="stop-download"
          label={t('stop')}
          spokenLabel={t('stopSpoken')}
          onPress={() => downloads.stop(area.id)}
        />
      ) : (
        <>
          <PillButton
            testID="resume-download"
            label={t(isDamaged ? 'downloadAgain' : restart)}
            onPress={() => downloads.start(area.id, viewer)}
          />
          {!online && <NearestAreaButton from={viewer} />}
        </>
      )}
    </BannerCard>
  );
}
