import path from 'node:path';
import { tileBounds } from '../../src/lib/geodesy/mercator';
import { areaTile, type AreaId } from '../../src/lib/pack/area';
import { aroundBlock, PLACE_MARGIN_M } from '../blocks/block';
import { jobsFor, planOf } from '../blocks/plan';
import { runBuild, type BuildOptions, type Packs } from '../blocks/runBuild';
import { readRecord } from '../output/publish';
import { PACKS_ROOT } from '../sources';
import type { Supply } from '../supply';
import { copernicus } from './copernicus';
import type { Fetching } from './download';
import { geofabrik } from './geofabrik';
import { worldDump } from './geoNames';
import { mapterhorn } from './mapterhorn';
import type { OpenDataSettings } from './settings';

export const ELEVATION_SERVICES = { mapterhorn, copernicus };
export type ElevationService = keyof typeof ELEVATION_SERVICES;

export interface OpenDataOptions extends BuildOptions {
  elevation?: ElevationService;
}

/** Builds these areas from downloaded data, beside those that the pack folder has from the same service. */
export async function ensureOpenDataPacks(
  areas: AreaId[],
  settings: OpenDataSettings,
  options: OpenDataOptions = {},
): Promise<Packs> {
  const { elevation: origin = 'mapterhorn', outDir, onProgress } = options;
  const packDir = path.resolve(outDir ?? path.join(PACKS_ROOT, origin));
  const last = readRecord(packDir);
  if (last && last.origin !== origin) {
    throw new Error(
      `${packDir} holds packs made from other sources, which this build would remove. Choose another folder with --out.`,
    );
  }
  const wanted = [...new Set([...(last?.areas ?? []), ...areas])].sort();
  const fetching: Fetching = { settings, report: step => onProgress?.(step) };
  const elevationWithin = ELEVATION_SERVICES[origin](fetching);
  const extractsMeeting = geofabrik(fetching);

  async function hasTerrain(ids: AreaId[]): Promise<boolean> {
    for (const id of ids) {
      const sources = await elevationWithin([tileBounds(areaTile(id))]);
      if (sources.length > 0) return true;
    }
    return false;
  }
  if (!(await hasTerrain(areas))) {
    throw new Error(
      `There is no land there in the ${origin} data. --around takes the latitude first, --bbox the longitude.`,
    );
  }

  const supply: Supply = {
    origin,
    stamp: [origin, wanted],
    isStampComplete: false,
    wanted,
    plan: async () => planOf(jobsFor(wanted)),
    async featureFilesFor(block) {
      if ((await elevationWithin([tileBounds(block)])).length === 0) return [];
      return [
        ...(await extractsMeeting(aroundBlock(block, PLACE_MARGIN_M.peak))),
        await worldDump(fetching),
      ];
    },
    elevationWithin,
  };
  return runBuild(supply, packDir, options);
}
