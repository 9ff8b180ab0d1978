import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAreas, useAreaServices } from '../../context/AreasContext';
import { useSettings } from '../../context/SettingsContext';
import { useOnline } from '../../hooks/useOnline';
import { formatBytes } from '../../lib/format';
import type { LatLon } from '../../lib/geodesy/earth';
import { areaIdAt } from '../../lib/pack/area';
import type { AreaOffer } from '../../offline/downloads/areaOffers';
import { space } from '../../styles/tokens';
import { DownloadButton } from '../areas/DownloadButton';
import { DownloadProgress } from '../areas/DownloadProgress';
import { failureText, savedDataText, statusText } from '../areas/failureText';
import { StatusLines, type StatusLinesProps } from '../areas/StatusLines';
import { useAreaOffer } from '../areas/useAreaOffer';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';

interface SelectedAreaProps {
  title: string;
  position: LatLon;
  onView(): void;
}

type Refusal = Exclude<AreaOffer['kind'], 'available' | 'unknown'>;

function refusalOf({ kind }: AreaOffer): Refusal | null {
  return kind === 'available' || kind === 'unknown' ? null : kind;
}

function offerText(
  t: TFunction<'areas'>,
  offer: AreaOffer,
  online: boolean,
  language: string,
): StatusLinesProps {
  const refusal = refusalOf(offer);
  if (refusal) {
    const { title, hint } = failureText(t, refusal);
    return { title, detail: hint };
  }
  return {
    title:
      offer.kind === 'available'
        ? t('missing.sized', { size: formatBytes(offer.bytes, language) })
        : t('missing.title'),
    detail: online ? undefined : t('missing.connect'),
  };
}

/** The chosen place, how things stand with its area, and the ways on. */
export function SelectedArea({
  title,
  position,
  onView,
}: SelectedAreaProps): ReactElement {
  const { t } = useTranslation('areas');
  const { t: tMap } = useTranslation('map');
  const { language } = useSettings().settings;
  const { store, downloads } = useAreaServices();
  const online = useOnline();
  const areaId = areaIdAt(position);
  const area = useAreas().find(({ id }) => id === areaId);
  const offer = useAreaOffer(areaId, online && !area);
  const mayDownload = online && !area && !store.problem && !refusalOf(offer);

  function status(): StatusLinesProps {
    if (store.problem) {
      return savedDataText(t, store.problem);
    }
    return area ? statusText(t, area) : offerText(t, offer, online, language);
  }

  return (
    <View testID="selected-area" style={styles.card}>
      <View style={styles.words}>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <StatusLines {...status()} />
        {area && <DownloadProgress area={area} />}
      </View>
      <View style={styles.actions}>
        {mayDownload && (
          <PillButton
            testID="download-selected"
            icon={Download}
            label={tMap('download')}
            spokenLabel={t('download')}
            style={styles.action}
            onPress={() => downloads.start(areaId, position)}
          />
        )}
        {area && area.status !== 'ready' && (
          <DownloadButton area={area} viewer={position} style={styles.action} />
        )}
        <PillButton
          testID="view-from-here"
          kind={area?.status === 'ready' ? 'primary' : 'secondary'}
          icon={Eye}
          label={tMap('viewFromHere')}
          style={styles.action}
          onPress={onView}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter, padding: space.m },
  words: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: { flexGrow: 1 },
});
