import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Area } from '../../lib/records';
import { themed } from '../../styles/theme';
import { radius } from '../../styles/tokens';

interface DownloadProgressProps {
  area: Area;
}

export function DownloadProgress({
  area: { bytesDone, bytesTotal },
}: DownloadProgressProps): ReactElement {
  const { t } = useTranslation('areas');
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
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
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
