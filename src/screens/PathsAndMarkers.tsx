import { FlashList } from '@shopify/flash-list';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyList } from '../components/common/EmptyList';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { TextField } from '../components/common/TextField';
import { ImportStatus } from '../components/paths/ImportStatus';
import { PathActions } from '../components/paths/PathActions';
import { isMarker, PathRow } from '../components/paths/PathRow';
import { useMatchingItems } from '../components/paths/useMatchingItems';
import { usePathLibrary } from '../context/PathsContext';
import { useWatched } from '../hooks/useWatched';
import { space } from '../styles/tokens';

const EMPTY_ICONS = {
  empty: Route,
  noMatch: Search,
  unreadable: TriangleAlert,
};
/** Otherwise a new first row would arrive out of sight. */
const STAY_AT_TOP = { disabled: true };

export function PathsAndMarkers(): ReactElement {
  const { t } = useTranslation('paths');
  const state = useWatched(usePathLibrary().state);
  const [query, setQuery] = useState('');
  const items = useMatchingItems(query);
  const noRows = query === '' ? 'empty' : 'noMatch';
  const why = state === 'failed' ? 'unreadable' : noRows;

  // The buttons make way for a search, which leaves its rows room above the keyboard.
  const header = (
    <View style={styles.header}>
      {(items.length > 0 || query !== '') && (
        <TextField
          testID="paths-search"
          icon={Search}
          label={t('search')}
          placeholder={t('search')}
          value={query}
          onChangeText={setQuery}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {query === '' && <PathActions />}
      <ImportStatus />
    </View>
  );

  return (
    <ScreenFrame testID="paths-screen" title={t('title')}>
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        getItemType={item => (isMarker(item) ? 'marker' : 'track')}
        renderItem={({ item }) => <PathRow item={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          state === 'loading' ? null : (
            <EmptyList
              testID={`paths-${why}`}
              icon={EMPTY_ICONS[why]}
              title={t(`${why}.title`)}
              hint={t(`${why}.hint`)}
            />
          )
        }
        maintainVisibleContentPosition={STAY_AT_TOP}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.gutter,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
