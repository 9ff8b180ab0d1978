import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** A path in the folder of real data and reference answers beside the project. */
export const sharedPath = (...parts: string[]) =>
  resolve(__dirname, '../../../shared', ...parts);

export const hasShared = existsSync(sharedPath('data/sources'));

/** Jest runs `body` even when it skips its tests: read files inside hooks and tests. */
export function describeWithShared(name: string, body: () => void) {
  (hasShared ? describe : describe.skip)(`${name} (needs ../shared)`, body);
}
