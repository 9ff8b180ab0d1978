import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const RELIEF_CREDIT = 'ETOPO5 (NOAA, public domain)';

/** Elevation files do not say where they come from: `credits.txt` does, one credit a line. */
export function elevationCredits(sourcesDir: string): string[] {
  const file = path.join(sourcesDir, 'credits.txt');
  const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
  const lines = text.split(/[\r\n]+/).map(line => line.trim());
  return [...lines.filter(line => line !== ''), RELIEF_CREDIT];
}
