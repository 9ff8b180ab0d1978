import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { formatBytes } from '../../lib/format';
import type { Area } from '../../lib/records';
import { AppText } from '../common/AppText';
import { ProgressLine } from '../common/ProgressLine';
import { ImageryProgress } from '../imagery/ImageryProgress';

interface DownloadProgressProps {
  area: Area;
}

/** Nothing until the size is known, or for an area that lost a part after it was whole. */
export function DownloadProgress({
  area: { id, bytesDone, bytesTotal, failureReason },
}: DownloadProgressProps): ReactElement | null {
  const { t } = useTranslation('areas');
  const { language } = useSettings().settings;
  if (bytesTotal === 0 || failureReason === 'damagedOnDevice') {
    return null;
  }
  const percent = Math.floor((100 * bytesDone) / bytesTotal);
  return (
    <>
      <ProgressLine
        percent={percent}
        label={t('progress')}
        testID="download-progress"
      >
        <AppText variant="small" tone="secondary">
          {t('amount', {
            done: formatBytes(bytesDone, language),
            total: formatBytes(bytesTotal, language),
            percent,
          })}
        </AppText>
      </ProgressLine>
      <ImageryProgress areaId={id} />
    </>
  );
}
