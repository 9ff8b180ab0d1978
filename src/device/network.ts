import NetInfo from '@react-native-community/netinfo';
import { Watched } from '../lib/signals';

// Left alone, netinfo tests the connection by calling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

const online = new Watched(true);

NetInfo.addEventListener(({ isConnected }) =>
  online.set(isConnected !== false),
);

/** True until the system says that there is no connection. */
export const isOnline = online.get;

export const onConnectionChange = online.watch;

/**
 * A GET past the system's cache, with no cookies. React Native's `cache` option
 * would add a random query to the URL, and so get past the host's CDN too.
 */
export function fetchFresh(
  url: string,
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<Response> {
  return fetch(url, {
    headers: { ...headers, 'Cache-Control': 'no-cache, no-store' },
    credentials: 'omit',
    signal,
  });
}
