import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDownloads } from '../../context/AreasContext';
import { isUnderWay } from '../../lib/downloads/areas';
import type { LatLon } from '../../lib/geodesy/earth';
import type { Area } from '../../lib/records';
import { PillButton } from '../common/PillButton';

interface DownloadButtonProps {
  /** Queued, downloading, paused or failed. */
  area: Area;
  viewer?: LatLon;
  style?: StyleProp<ViewStyle>;
}

/** Stops a download that is under way, and otherwise carries on with it. */
export function DownloadButton({
  area,
  viewer,
  style,
}: DownloadButtonProps): ReactElement {
  const { t } = useTranslation('areas');
  const downloads = useDownloads();
  if (isUnderWay(area)) {
    return (
      <PillButton
        kind="secondary"
        testID="stop-download"
        label={t('stop')}
        spokenLabel={t('stopSpoken')}
        style={style}
        onPress={() => downloads.stop(area.id)}
      />
    );
  }
  const { failureReason, bytesDone } = area;
  const restart = failureReason && bytesDone === 0 ? 'tryAgain' : 'resume';
  return (
    <PillButton
      testID="resume-download"
      label={t(failureReason === 'damagedOnDevice' ? 'downloadAgain' : restart)}
      style={style}
      onPress={() => downloads.start(area.id, viewer)}
    />
  );
}
