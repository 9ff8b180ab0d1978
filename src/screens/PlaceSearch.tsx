import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { ListRow } from '../components/common/ListRow';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { TextField } from '../components/common/TextField';
import { AreaMap } from '../components/map/AreaMap';
import { DownloadList } from '../components/map/DownloadList';
import { MapAndPanel } from '../components/map/MapAndPanel';
import { SelectedArea } from '../components/map/SelectedArea';
import { AreaNamesNote } from '../components/search/AreaNamesNote';
import { RecentSearches } from '../components/search/RecentSearches';
import { SearchResults } from '../components/search/SearchResults';
import { useRecentSearches } from '../components/search/useRecentSearches';
import { useSearchOutcome } from '../components/search/useSearchOutcome';
import { useUserPosition } from '../context/LocatingContext';
import { usePanorama } from '../context/PanoramaContext';
import { useSettings } from '../context/SettingsContext';
import { formatCoordinates } from '../lib/format';
import type { LatLon } from '../lib/geodesy/earth';
import { cameraOn } from '../lib/map/frame';
import { displayName } from '../lib/names/displayName';
import { parseCoordinates } from '../lib/names/parseCoordinates';
import { MAX_QUERY_LENGTH } from '../lib/names/searchNames';
import { viewpointAt } from '../lib/names/viewpointAt';
import { areaIdAt } from '../lib/pack/area';
import type { Place } from '../lib/place';
import { standingAt, type Viewpoint } from '../lib/viewpoint';
import { useAppNavigation } from '../navigation/routes';

interface Selection {
  title: string;
  viewpoint: Viewpoint;
  /** The 3D View has flown there already, as it does for a result but not for a tap on the map. */
  isInView: boolean;
}

export function PlaceSearch(): ReactElement {
  const { t } = useTranslation('search');
  const { language } = useSettings().settings;
  const navigation = useAppNavigation();
  const panorama = usePanorama();
  const user = useUserPosition();
  const recent = useRecentSearches();
  const [text, setText] = useState('');
  const [isListing, setListing] = useState(true);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [focus, setFocus] = useState(() =>
    cameraOn(panorama.viewpoint ?? user),
  );
  const query = text.trim();
  const { outcome, retry } = useSearchOutcome(
    query,
    user ?? panorama.viewpoint,
  );

  function type(typed: string): void {
    setText(typed);
    setListing(true);
  }

  function select(selected: Selection): void {
    Keyboard.dismiss();
    setListing(false);
    setSelection(selected);
  }

  function flyTo(viewpoint: Viewpoint): void {
    panorama.move({ viewpoint, travel: 'fly', cause: 'choice' });
  }

  function choose(viewpoint: Viewpoint, title: string, search: string): void {
    void recent.remember(search);
    select({ title, viewpoint, isInView: true });
    setFocus(cameraOn(viewpoint));
    flyTo(viewpoint);
  }

  function choosePlace(place: Place): void {
    const name = displayName(place, language);
    choose(viewpointAt(place), name, name);
  }

  function tapMap(point: LatLon): void {
    const title = formatCoordinates(point, language);
    select({ title, viewpoint: standingAt(point), isInView: false });
  }

  function view({ viewpoint, isInView }: Selection): void {
    if (!isInView) {
      flyTo(viewpoint);
    }
    navigation.popTo('View');
  }

  function results(): ReactElement {
    const point = parseCoordinates(query, language);
    if (point) {
      const title = formatCoordinates(point, language);
      return (
        <ListRow
          testID="search-result"
          icon={MapPin}
          title={title}
          detail={t('coordinates')}
          onPress={() => choose(standingAt(point), title, query)}
        />
      );
    }
    return (
      <>
        <SearchResults
          outcome={outcome}
          onChoose={choosePlace}
          onRetry={retry}
        />
        <AreaNamesNote />
      </>
    );
  }

  const field = (
    <TextField
      testID="search-field"
      icon={Search}
      label={t('field')}
      placeholder={t('placeholder')}
      value={text}
      onChangeText={type}
      onFocus={() => setListing(true)}
      maxLength={MAX_QUERY_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      autoFocus
    />
  );
  const chosen = selection?.viewpoint ?? null;
  const panel = (
    <ScrollView keyboardShouldPersistTaps="handled">
      {selection && (
        <SelectedArea
          title={selection.title}
          position={selection.viewpoint}
          onView={() => view(selection)}
        />
      )}
      <DownloadList selected={chosen && areaIdAt(chosen)} />
      {isListing && recent.searches && (
        <RecentSearches
          searches={recent.searches}
          onRepeat={type}
          onClear={recent.forgetAll}
        />
      )}
    </ScrollView>
  );

  return (
    <ScreenFrame testID="search-screen" title={t('title')} header={field}>
      <MapAndPanel
        map={<AreaMap focus={focus} chosen={chosen} onTap={tapMap} />}
        panel={panel}
        list={isListing && query !== '' && results()}
      />
    </ScreenFrame>
  );
}
