import { Emitter, type StopListening } from '../lib/signals';
import { isPhoto, type UserFile } from '../lib/userFile';
import { watchHandedFiles } from './handedFiles';

interface Arrivals {
  photo: UserFile;
  /** Whatever is not a photo: the GPX import says what is wrong with it. */
  gpx: UserFile;
  /** Why a file could not be opened. */
  failure: unknown;
}

const arrivals = new Emitter<Arrivals>();
let listeners = 0;
let stopWatching: StopListening | undefined;

async function sort(opening: Promise<UserFile>): Promise<void> {
  try {
    const file = await opening;
    arrivals.emit((await isPhoto(file)) ? 'photo' : 'gpx', file);
  } catch (error) {
    arrivals.emit('failure', error);
  }
}

/**
 * Files that other apps open in this one. Listen from a provider's first effect:
 * the file that started the app is told once, a moment after the first call.
 */
export function onIncomingFile<Kind extends keyof Arrivals>(
  kind: Kind,
  listener: (arrival: Arrivals[Kind]) => void,
): StopListening {
  // Android may mount the app afresh, for a new file, in JavaScript that is still running.
  if (listeners++ === 0) {
    stopWatching = watchHandedFiles(sort);
  }
  const stop = arrivals.on(kind, listener);
  return () => {
    stop();
    if (--listeners === 0) {
      stopWatching?.();
    }
  };
}
