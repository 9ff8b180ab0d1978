import { useEffect, useState } from 'react';
import { USER_AGENT } from '../config';
import { useRepository } from '../context/RepositoryContext';
import { findArticle, type Article } from '../lib/articles/article';
import type { GetJson } from '../lib/articles/titles';
import type { Place } from '../lib/place';
import { useOnline } from './useOnline';

/** `unavailable` is offline, slow or refused; `none` is Wikipedia's word that it has no article. */
export type ArticleState = Article | 'loading' | 'unavailable' | 'none';

const TIMEOUT_MS = 8000;
const FRESH_FOR_MS = 30 * 24 * 3_600_000;

function jsonGetter(language: string, signal: AbortSignal): GetJson {
  return async url => {
    const response = await fetch(url, {
      // The full tag chooses between simplified and traditional Chinese.
      headers: { 'User-Agent': USER_AGENT, 'Accept-Language': language },
      credentials: 'omit',
      signal,
    });
    if (!response.ok && response.status !== 404) {
      throw new Error(`Wikipedia refused (${response.status})`);
    }
    return response.ok ? response.json() : null;
  };
}

/** The cached article at once, if there is one; an old one is fetched again behind it. */
export function useArticle(place: Place, language: string): ArticleState {
  const { placeInfo } = useRepository();
  const online = useOnline();
  const [state, setState] = useState<ArticleState>('loading');

  useEffect(() => {
    let wanted = true;
    const show = (next: ArticleState): void => {
      if (wanted) {
        setState(next);
      }
    };
    const request = new AbortController();
    const timer = setTimeout(() => request.abort(), TIMEOUT_MS);

    async function load(): Promise<void> {
      // A cache that fails costs only a request.
      const cached = await placeInfo.get(place.id, language).catch(() => null);
      show(cached ?? (online ? 'loading' : 'unavailable'));
      const fresh =
        cached && Date.now() - Date.parse(cached.fetchedAt) < FRESH_FOR_MS;
      if (fresh || !online || !wanted) {
        return;
      }
      try {
        const getJson = jsonGetter(language, request.signal);
        const article = await findArticle(place, language, getJson);
        show(article ?? cached ?? 'none');
        if (article) {
          const fetchedAt = new Date().toISOString();
          placeInfo
            .save({ ...article, placeId: place.id, language, fetchedAt })
            .catch(() => {});
        }
      } catch {
        show(cached ?? 'unavailable');
      }
    }

    load();
    return () => {
      wanted = false;
      clearTimeout(timer);
      request.abort();
    };
  }, [place, language, online, placeInfo]);

  return state;
}
