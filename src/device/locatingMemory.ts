import * as v from 'valibot';
import type { Memory } from '../lib/locating/state';
import { loadPreference, savePreference } from './preferences';

const KEY = 'locating';

const memorySchema = v.object({
  following: v.boolean(),
  estimate: v.nullable(v.picklist(['network', 'timeZone'])),
});

export function loadLocatingMemory(): Promise<Memory | null> {
  return loadPreference(KEY, memorySchema);
}

export function saveLocatingMemory(memory: Memory): void {
  void savePreference(KEY, memory);
}
