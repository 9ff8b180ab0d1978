import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { loadPreference, savePreference } from '../../device/preferences';
import { withRecentSearch } from '../../lib/names/recentSearches';

interface RecentSearchList {
  /** Null while they load. */
  searches: string[] | null;
  remember(search: string): Promise<void>;
  forgetAll(): void;
}

const STORAGE_KEY = 'recentSearches';

async function load(): Promise<string[]> {
  return (await loadPreference(STORAGE_KEY, v.array(v.string()))) ?? [];
}

export function useRecentSearches(): RecentSearchList {
  const [searches, setSearches] = useState<string[] | null>(null);

  useEffect(() => {
    void load().then(setSearches);
  }, []);

  function store(next: string[]): void {
    setSearches(next);
    void savePreference(STORAGE_KEY, next);
  }

  return {
    searches,
    remember: async search => store(withRecentSearch(await load(), search)),
    forgetAll: () => store([]),
  };
}
