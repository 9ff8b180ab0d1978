import type { UserFile } from '../lib/userFile';
import { browserFile } from './browserFile.web';

/** A file dropped on the page plays the part of one shared into the app. */
export function watchHandedFiles(
  listener: (opening: Promise<UserFile>) => void,
): void {
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    for (const file of event.dataTransfer?.files ?? []) {
      event.preventDefault();
      listener(browserFile(file));
    }
  });
}
