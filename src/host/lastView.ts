import * as v from 'valibot';
import { onForegroundChange } from '../device/appState';
import { loadPreference, savePreference } from '../device/preferences';
import type { StopListening } from '../lib/signals';
import type { Viewer } from './viewer';

const STORAGE_KEY = 'lastView';
/** The look changes several times a second while the view turns. */
const SAVE_EVERY_MS = 2000;

const LastViewSchema = v.object({
  viewpoint: v.object({
    lat: v.number(),
    lon: v.number(),
    height: v.variant('kind', [
      v.object({ kind: v.literal('ground') }),
      v.object({ kind: v.literal('aboveGround'), heightM: v.number() }),
      v.object({ kind: v.literal('altitude'), eleM: v.number() }),
      v.object({
        kind: v.literal('camera'),
        eleM: v.nullable(v.number()),
        headingDeg: v.nullable(v.number()),
      }),
    ]),
    snapM: v.number(),
  }),
  look: v.object({
    headingDeg: v.number(),
    pitchDeg: v.number(),
    fovDeg: v.number(),
  }),
});

export type LastView = v.InferOutput<typeof LastViewSchema>;

export function loadLastView(): Promise<LastView | null> {
  return loadPreference(STORAGE_KEY, LastViewSchema);
}

/** Stores the view as it changes, and at once when the app leaves the screen. */
export function keepLastView(viewer: Viewer): StopListening {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function saveIfDue(): void {
    const viewpoint = viewer.viewpoint.get();
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      savePreference(STORAGE_KEY, { viewpoint, look: viewer.look.get() });
    }
  }

  function saveSoon(): void {
    if (viewer.viewpoint.get()) {
      timer ??= setTimeout(saveIfDue, SAVE_EVERY_MS);
    }
  }

  const stops = [
    viewer.viewpoint.watch(saveSoon),
    viewer.look.watch(saveSoon),
    onForegroundChange(saveIfDue),
  ];
  saveSoon();
  return () => {
    stops.forEach(stop => stop());
    saveIfDue();
  };
}
