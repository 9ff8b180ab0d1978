export function isOnline(): boolean {
  return navigator.onLine;
}

export function onConnectionChange(
  listener: (online: boolean) => void,
): () => void {
  const listening = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => listener(isOnline()), {
      signal: listening.signal,
    });
  }
  return () => listening.abort();
}

export function fetchFresh(
  url: string,
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<Response> {
  return fetch(url, {
    headers,
    cache: 'no-store',
    credentials: 'omit',
    signal,
  });
}
