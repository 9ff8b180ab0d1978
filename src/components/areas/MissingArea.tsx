import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloads } from '../../context/AreasContext';
import { useSettings } from '../../context/SettingsContext';
import { useOnline } from '../../hooks/useOnline';
import { formatBytes } from '../../lib/format';
import type { LatLon } from '../../lib/geodesy/earth';
import { areaIdAt } from '../../lib/pack/area';
import { PillButton } from '../common/PillButton';
import { BannerCard } from './BannerCard';
import { failureText } from './failureText';
import { NearestAreaButton } from './NearestAreaButton';
import { useAreaOffer } from './useAreaOffer';

interface MissingAreaProps {
  viewer: LatLon;
}

/** Keeps a number on one line with its unit. */
function unbroken(amount: string): string {
  return amount.replace(' ', '\u00A0');
}

/** The banner for an area that the user has not asked for yet. */
export function MissingArea({ viewer }: MissingAreaProps): ReactElement {
  const { t } = useTranslation('areas');
  const { language } = useSettings().settings;
  const downloads = useDownloads();
  const online = useOnline();
  const areaId = areaIdAt(viewer);
  const offer = useAreaOffer(areaId, online);

  if (!online) {
    return (
      <BannerCard title={t('missing.title')} detail={t('missing.offline')}>
        <NearestAreaButton from={viewer} />
      </BannerCard>
    );
  }
  if (offer.kind === 'notOnHost' || offer.kind === 'packTooNew') {
    const { title, hint } = failureText(t, offer.kind);
    return (
      <BannerCard title={title} detail={hint}>
        <NearestAreaButton from={viewer} />
      </BannerCard>
    );
  }
  return (
    <BannerCard title={t('missing.title')} detail={t('missing.online')}>
      <PillButton
        testID="download-area"
        label={
          offer.kind === 'available'
            ? t('downloadSized', {
                size: unbroken(formatBytes(offer.bytes, language)),
              })
            : t('download')
        }
        onPress={() => downloads.start(areaId, viewer)}
      />
    </BannerCard>
  );
}
