import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo tests the connection by calling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set<(online: boolean) => void>();
let online = true;

NetInfo.addEventListener(({ isConnected }) => {
  const nowOnline = isConnected !== false;
  if (nowOnline !== online) {
    online = nowOnline;
    listeners.forEach(listener => listener(nowOnline));
  }
});

/** True until the system says that there is no connection. */
export function isOnline(): boolean {
  return online;
}

/** Returns the function that stops listening. */
export function onConnectionChange(
  listener: (online: boolean) => void,
): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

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
