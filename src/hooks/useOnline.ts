import { useSyncExternalStore } from 'react';
import { isOnline, onConnectionChange } from '../device/network';

export function useOnline(): boolean {
  return useSyncExternalStore(onConnectionChange, isOnline);
}
