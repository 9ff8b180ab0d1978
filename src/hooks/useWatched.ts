import { useSyncExternalStore } from 'react';
import type { Watched } from '../lib/signals';

export function useWatched<Value>(watched: Watched<Value>): Value {
  return useSyncExternalStore(watched.watch, watched.get);
}
