import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { tidy } from '../features/sourceText';
import { naming } from './catalogue';

const RELIEF_CREDIT = 'ETOPO5 (NOAA, public domain)';

/** Elevation files do not say where they come from: `credits.txt` does, one credit a line. */
export async function elevationCredits(sourcesDir: string): Promise<string[]> {
  const file = path.join(sourcesDir, 'credits.txt');
  if (!existsSync(file)) return [RELIEF_CREDIT];
  const text = await naming(file, async () =>
    new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)),
  );
  const lines = text.split(/[\r\n]+/).map(tidy);
  return [...lines.filter(line => line !== ''), RELIEF_CREDIT];
}
