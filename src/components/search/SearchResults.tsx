import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import type { Place } from '../../lib/place';
import { useTheme } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { EmptyList } from '../common/EmptyList';
import { PillButton } from '../common/PillButton';
import { ResultRow } from './ResultRow';
import type { SearchOutcome } from './useSearchOutcome';

interface SearchResultsProps {
  outcome: SearchOutcome;
  onChoose(place: Place): void;
  onRetry(): void;
}

/** FlashList would otherwise follow a row that moves down, and hide the new best ones. */
const STAY_AT_TOP = { disabled: true };

function NoRows({
  outcome,
  onRetry,
}: Omit<SearchResultsProps, 'onChoose'>): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { palette } = useTheme();
  if (outcome.status === 'failed') {
    return (
      <EmptyList
        testID="search-failed"
        icon={TriangleAlert}
        title={t('failed.title')}
        hint={t('failed.hint')}
      >
        <PillButton
          testID="search-retry"
          label={t('common:tryAgain')}
          onPress={onRetry}
        />
      </EmptyList>
    );
  }
  if (outcome.status === 'found' && outcome.query !== '') {
    return (
      <EmptyList
        testID="search-none"
        icon={SearchX}
        title={t('none.title')}
        hint={t('none.hint')}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={palette.secondary}
      style={styles.spinner}
    />
  );
}

export function SearchResults({
  outcome,
  onChoose,
  onRetry,
}: SearchResultsProps): ReactElement {
  const list = useRef<FlashListRef<Place>>(null);
  const { query, places } =
    outcome.status === 'found' ? outcome : { query: '', places: [] };

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={list}
      data={places}
      keyExtractor={place => place.id}
      renderItem={({ item }) => (
        <ResultRow place={item} query={query} onChoose={onChoose} />
      )}
      ListEmptyComponent={<NoRows outcome={outcome} onRetry={onRetry} />}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xl },
});
