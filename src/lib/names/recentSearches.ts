const MAX_RECENT = 10;

/** Newest first, and each once. */
export function withRecentSearch(recent: string[], search: string): string[] {
  const others = recent.filter(earlier => earlier !== search);
  return [search, ...others].slice(0, MAX_RECENT);
}
