import {
  createContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useProvided } from '../hooks/useProvided';
import { Routing } from '../host/routing';
import type { LatLon } from '../lib/geodesy/earth';
import { dayPalette } from '../styles/tokens';
import { useDrapedLines } from './DrapedLinesContext';
import { useUserPosition } from './LocatingContext';
import { usePanoramaHost } from './PanoramaContext';

interface RoutingAccess {
  /** Finds the way there, draws it and shows Route Result. */
  routeTo(target: LatLon): void;
  clear(): void;
  query: Routing['query'];
}

const RoutingContext = createContext<RoutingAccess | null>(null);

export function RoutingProvider({ children }: PropsWithChildren): ReactElement {
  const host = usePanoramaHost();
  const lines = useDrapedLines();
  const [routing] = useState(() => new Routing(host.link));
  const position = useUserPosition();
  const user = useRef(position);
  useLayoutEffect(() => {
    user.current = position;
  });

  useEffect(() => routing.connect(), [routing]);
  useEffect(
    () =>
      routing.query.watch(query =>
        lines.set(
          'route',
          query?.outcome && 'route' in query.outcome
            ? {
                segments: [query.outcome.route.points],
                colour: dayPalette.primary,
              }
            : null,
        ),
      ),
    [routing, lines],
  );

  const access = useMemo<RoutingAccess>(
    () => ({
      routeTo: target =>
        routing.find(target, user.current, host.viewpoint ?? target),
      clear: () => routing.clear(),
      query: routing.query,
    }),
    [routing, host],
  );
  return <RoutingContext value={access}>{children}</RoutingContext>;
}

/** Stable, and outside React's rendering. */
export function useRouting(): RoutingAccess {
  return useProvided(RoutingContext, 'RoutingProvider');
}
