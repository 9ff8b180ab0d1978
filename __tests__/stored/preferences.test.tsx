import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useRecentSearches } from '../../src/components/search/useRecentSearches';
import {
  SettingsProvider,
  useSettings,
} from '../../src/context/SettingsContext';
import { loadLocatingMemory } from '../../src/device/locatingMemory';
import { loadLastView } from '../../src/host/lastView';
import stored from './preferences-1.json';
import { PREFERENCES } from './records';

test('the preferences that the first release stored are all read', async () => {
  await AsyncStorage.multiSet(Object.entries(stored));
  const { result } = renderHook(
    () => ({
      settings: useSettings().chosen,
      recentSearches: useRecentSearches().searches,
    }),
    { wrapper: SettingsProvider },
  );
  const { lastView, locating, ...shown } = PREFERENCES;
  await waitFor(() => expect(result.current).toEqual(shown));
  expect(await loadLastView()).toEqual(lastView);
  expect(await loadLocatingMemory()).toEqual(locating);
});
