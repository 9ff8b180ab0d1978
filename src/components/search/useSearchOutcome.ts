import { useEffect, useRef, useState } from 'react';
import { useNameSearch } from '../../context/NameSearchContext';
import { useWatched } from '../../hooks/useWatched';
import type { LatLon } from '../../lib/geodesy/earth';
import type { Place } from '../../lib/place';

export type SearchOutcome =
  | { status: 'loading' }
  | { status: 'failed' }
  /** `query` is what these places answer, which lags behind the typing. */
  | { status: 'found'; query: string; places: Place[] };

/**
 * The answer to the latest query. One search runs at a time, and queries that
 * are outdated before their turn are skipped, so fast typing builds no backlog.
 */
export function useSearchOutcome(
  query: string,
  near: LatLon | null,
): { outcome: SearchOutcome; retry(): void } {
  const nameSearch = useNameSearch();
  const { areaNames } = nameSearch;
  const areaNamesStatus = useWatched(areaNames.status);
  const [outcome, setOutcome] = useState<SearchOutcome>({ status: 'loading' });
  const [attempt, setAttempt] = useState(0);
  const running = useRef(Promise.resolve());
  // A new fix must not reorder the rows under a finger; it counts from the next letter.
  const latestNear = useRef(near);
  useEffect(() => {
    latestNear.current = near;
  });

  useEffect(() => areaNames.follow(), [areaNames]);

  useEffect(() => {
    let isLatest = true;
    running.current = running.current.then(async () => {
      if (!isLatest) {
        return;
      }
      const answer = await nameSearch.search(query, latestNear.current).then(
        (places): SearchOutcome => ({ status: 'found', query, places }),
        (): SearchOutcome => ({ status: 'failed' }),
      );
      if (isLatest) {
        setOutcome(answer);
      }
    });
    return () => {
      isLatest = false;
    };
  }, [nameSearch, query, attempt, areaNamesStatus]);

  return {
    outcome,
    retry(): void {
      setOutcome({ status: 'loading' });
      setAttempt(attempt + 1);
    },
  };
}
