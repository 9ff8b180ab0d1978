import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { formatBytes } from '../../lib/format';
import type { Area } from '../../lib/records';
import { themed } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { AppText } from '../common/AppText';

interface DownloadProgressProps {
  area: Area;
}

export function DownloadProgress({
  area: { bytesDone, bytesTotal },
}: DownloadProgressProps): ReactElement {
  const { t } = useTranslation('areas');
  const { language } = useSettings().settings;
  const styles = useStyles();
  const percent = bytesTotal && Math.floor((100 * bytesDone) / bytesTotal);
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
        })}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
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
