import { execFileSync } from 'node:child_process';
import type { MapData } from '../../scripts/mapData';
import { fromRoot } from '../../scripts/paths';
import type { OpeningView } from '../../scripts/web/openingView';

/** The packs of one folder of sources, with the view that the demo opens on. */
export type Scene = MapData & OpeningView;

function prepare(...args: string[]) {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'e2e/support/prepare.ts', ...args],
    { cwd: fromRoot(), encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
  return JSON.parse(output.trim().split('\n').pop()!);
}

export const preparedWebDir = (): string => prepare('web');

const scenes = new Map<string, Scene>();

export function preparedScene(sourcesDir: string): Scene {
  if (!scenes.has(sourcesDir))
    scenes.set(sourcesDir, prepare('scene', sourcesDir));
  return scenes.get(sourcesDir)!;
}
