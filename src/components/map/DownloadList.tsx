import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAreas } from '../../context/AreasContext';
import { useSettings } from '../../context/SettingsContext';
import type { AreaId } from '../../lib/pack/area';
import { themed } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { areaTitle } from '../areas/areaTitle';
import { DownloadButton } from '../areas/DownloadButton';
import { DownloadProgress } from '../areas/DownloadProgress';
import { statusText } from '../areas/failureText';
import { StatusLines } from '../areas/StatusLines';
import { AppText } from '../common/AppText';

interface DownloadListProps {
  /** Left out, since it has a card of its own. */
  selected: AreaId | null;
}

/** The areas that are queued, downloading, paused or failed. */
export function DownloadList({ selected }: DownloadListProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('areas');
  const { language } = useSettings().settings;
  const { t: tMap } = useTranslation('map');
  const unfinished = useAreas().filter(
    ({ id, status }) => status !== 'ready' && id !== selected,
  );
  return (
    <>
      {unfinished.map(area => (
        <View key={area.id} testID="download-row" style={styles.row}>
          <View style={styles.words}>
            <AppText variant="heading" numberOfLines={2}>
              {areaTitle(tMap, area.id, area.name, language)}
            </AppText>
            <StatusLines {...statusText(t, area)} />
            <DownloadProgress area={area} />
          </View>
          <DownloadButton area={area} />
        </View>
      ))}
    </>
  );
}

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.gutter,
    marginHorizontal: space.m,
    paddingVertical: space.gutter,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
}));
