import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { formatBytes } from '../../lib/format';
import type { Area } from '../../lib/records';
import { themed } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { AppText } from '../common/AppText';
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
  const styles = useStyles();
  if (bytesTotal === 0 || failureReason === 'damagedOnDevice') {
    return null;
  }
  const percent = Math.floor((100 * bytesDone) / bytesTotal);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID="download-progress"
    >
      <AppText variant="small" tone="secondary">
        {t('amount', {
          done: formatBytes(bytesDone, language),
          total: formatBytes(bytesTotal, language),
          percent,
        })}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <ImageryProgress areaId={id} />
    </View>
  );
}

const useStyles = themed(palette => ({
  track: {
    height: 4,
    marginTop: 4,
    borderRadius: radius.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  done: { height: '100%', backgroundColor: palette.secondary },
}));
