import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ListRow } from '../components/common/ListRow';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { TextField } from '../components/common/TextField';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchResults } from '../components/search/SearchResults';
import { useRecentSearches } from '../components/search/useRecentSearches';
import { useSearchOutcome } from '../components/search/useSearchOutcome';
import { useUserPosition } from '../context/LocatingContext';
import { usePanorama } from '../context/PanoramaContext';
import { useSettings } from '../context/SettingsContext';
import { formatCoordinates } from '../lib/format';
import { displayName } from '../lib/names/displayName';
import { parseCoordinates } from '../lib/names/parseCoordinates';
import { MAX_QUERY_LENGTH } from '../lib/names/searchNames';
import { viewpointAt } from '../lib/names/viewpointAt';
import { standingAt, type Viewpoint } from '../lib/viewpoint';
import { useAppNavigation } from '../navigation/routes';

export function PlaceSearch(): ReactElement {
  const { t } = useTranslation('search');
  const { language } = useSettings().settings;
  const navigation = useAppNavigation();
  const panorama = usePanorama();
  const near = useUserPosition() ?? panorama.viewpoint;
  const recent = useRecentSearches();
  const [text, setText] = useState('');
  const query = text.trim();
  const { outcome, retry } = useSearchOutcome(query, near);

  function go(viewpoint: Viewpoint, search: string): void {
    void recent.remember(search);
    Keyboard.dismiss();
    panorama.move({ viewpoint, travel: 'fly', cause: 'choice' });
    navigation.popTo('View');
  }

  function content(): ReactNode {
    if (query === '') {
      return (
        recent.searches && (
          <RecentSearches
            searches={recent.searches}
            onRepeat={setText}
            onClear={recent.forgetAll}
          />
        )
      );
    }
    const point = parseCoordinates(query);
    if (point) {
      return (
        <ListRow
          testID="search-result"
          icon={MapPin}
          title={formatCoordinates(point)}
          detail={t('coordinates')}
          onPress={() => go(standingAt(point), query)}
        />
      );
    }
    return (
      <SearchResults
        outcome={outcome}
        onChoose={place => go(viewpointAt(place), displayName(place, language))}
        onRetry={retry}
      />
    );
  }

  const field = (
    <TextField
      testID="search-field"
      icon={Search}
      label={t('field')}
      placeholder={t('placeholder')}
      value={text}
      onChangeText={setText}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      autoFocus
    />
  );

  return (
    <ScreenFrame testID="search-screen" title={t('title')} header={field}>
      {content()}
    </ScreenFrame>
  );
}
