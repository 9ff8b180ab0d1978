import path from 'node:path';
import { PROJECT_ROOT } from '../packs/sources';

export function fromRoot(...parts: string[]): string {
  return path.join(PROJECT_ROOT, ...parts);
}

/** The file name under which every build of the app finds its name index. */
export const NAME_INDEX_ASSET = 'names.sqlite';

/** Where the Gradle and Xcode projects pick the name index up. */
export const PHONE_NAME_INDEX = fromRoot(
  'src/generated/assets',
  NAME_INDEX_ASSET,
);

/** A link to the packs that the phone's name index was made from. */
export const PHONE_PACKS = fromRoot('build/phone-packs');
