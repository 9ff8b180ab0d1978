import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../context/SettingsContext';
import { useArticle } from '../../hooks/useArticle';
import { sourceLink } from '../../lib/articles/sourceLink';
import { displayName } from '../../lib/names/displayName';
import { viewpointAt } from '../../lib/names/viewpointAt';
import type { Place } from '../../lib/place';
import { space } from '../../styles/tokens';
import { BottomSheet } from '../common/BottomSheet';
import { ActionBar } from './ActionBar';
import { ArticleExtract } from './ArticleExtract';
import { PlaceFigures } from './PlaceFigures';
import { useSpotActions } from './spotActions';
import { WebLink } from './WebLink';

interface PlacePaneProps {
  place: Place;
  onClosed(): void;
}

export function PlacePane({ place, onClosed }: PlacePaneProps): ReactElement {
  const { t } = useTranslation(['tours', 'search']);
  const { language } = useSettings().settings;
  const article = useArticle(place, language);
  const name = displayName(place, language);
  const kind = t(`search:kind.${place.kind}`);
  const link = sourceLink(place.sourceRef);
  const actions = useSpotActions(
    {
      position: { lat: place.lat, lon: place.lon, eleM: place.elevationM ?? 0 },
      viewpoint: viewpointAt(place),
      name,
      orbits: place.kind === 'peak',
    },
    onClosed,
  );
  return (
    <BottomSheet
      testID="place-pane"
      title={name}
      subtitle={
        place.name === name
          ? kind
          : t('place.kindAndLocalName', { kind, name: place.name })
      }
      footer={<ActionBar actions={actions} />}
      onClosed={onClosed}
    >
      <View style={styles.body}>
        <PlaceFigures place={place} />
        <ArticleExtract article={article} placeName={name} />
        {link && (
          <WebLink
            testID="source-link"
            label={t('place.source', { source: link.source })}
            url={link.url}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.m, paddingBottom: space.s },
});
