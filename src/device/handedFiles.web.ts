import type { StopListening } from '../lib/signals';
import type { UserFile } from '../lib/userFile';
import { browserFile } from './browserFile.web';

/** A file dropped on the page plays the part of one shared into the app. */
export function watchHandedFiles(
  listener: (opening: Promise<UserFile>) => void,
): StopListening {
  window.ondragover = event => event.preventDefault();
  window.ondrop = event => {
    for (const file of event.dataTransfer?.files ?? []) {
      event.preventDefault();
      listener(browserFile(file));
    }
  };
  return () => {
    window.ondragover = window.ondrop = null;
  };
}
