import { readFile } from 'node:fs/promises';
import {
  bearingDeg,
  destination,
  distanceM,
  type LatLon,
} from '../../src/lib/geodesy/earth';
import { tileCentre } from '../../src/lib/geodesy/mercator';
import { areaIdAt, areaTile } from '../../src/lib/pack/area';
import type { Place } from '../../src/lib/place';
import { survey, WHOLE_CIRCLE } from '../../src/lib/sightlines/survey';
import { standingAt } from '../../src/lib/viewpoint';
import type { MapData } from '../mapData';
import { areaAround, landscapeOf } from '../packLandscape';
import { MATTERHORN_FROM_GORNERGRAT, type ViewLink } from './viewLink';

export interface OpeningView {
  link: ViewLink;
  /** The name of the summit that it faces; null where the sources have none in sight. */
  summit: string | null;
}

const MATTERHORN = { lat: 45.9764, lon: 7.6586 };
const BEST_DISTANCE_M = 8000;
const UNDERFOOT_M = 300;
const FOV_DEG = 45;
const SUMMITS_TRIED = 5;
const NEIGHBOURS_TRIED = 6;

/** Half past nine by the sun, at the equinox: daylight at any latitude. */
function morningAt({ lon }: LatLon): string {
  const minutes = Math.round(9.5 * 60 - lon * 4);
  return new Date(Date.UTC(2026, 8, 22, 0, minutes)).toISOString();
}

/** Other summits at a good distance, then plain ground on rings round it. */
function viewpointsFor(summit: Place, peaks: Place[]): LatLon[] {
  const misfit = (peak: Place): number =>
    Math.abs(Math.log2(distanceM(peak, summit) / BEST_DISTANCE_M));
  const neighbours = peaks
    .filter(peak => misfit(peak) < 1)
    .sort((a, b) => misfit(a) - misfit(b))
    .slice(0, NEIGHBOURS_TRIED);
  const rings = [BEST_DISTANCE_M, BEST_DISTANCE_M / 2].flatMap(rangeM =>
    Array.from({ length: 12 }, (_, hour) =>
      destination(summit, hour * 30, rangeM),
    ),
  );
  return [...neighbours, ...rings];
}

/** Of the viewpoints that see the summit, the one with the deepest valley before it. */
async function bestViewOf(
  summit: Place,
  candidates: LatLon[],
  packDir: string,
): Promise<ViewLink | null> {
  const landscape = landscapeOf(areaAround(packDir, summit));
  let best: { link: ViewLink; depthM: number } | null = null;
  for (const candidate of candidates) {
    const lat = Number(candidate.lat.toFixed(5));
    const lon = Number(candidate.lon.toFixed(5));
    const { eye } = await landscape.stand(standingAt({ lat, lon }));
    const heading = Math.round(bearingDeg(eye, summit));
    const outlook = await survey(landscape, eye, {
      wedge: { headingDeg: heading, halfWidthDeg: 1 },
    });
    if (!outlook?.sights.some(({ place }) => place.id === summit.id)) continue;
    let depthM = 0;
    for (const share of [0.1, 0.3, 0.5]) {
      const between = destination(eye, heading, share * distanceM(eye, summit));
      depthM += eye.eleM - (await landscape.stand(standingAt(between))).groundM;
    }
    if (!best || depthM > best.depthM) {
      best = {
        link: { lat, lon, heading, fov: FOV_DEG, time: morningAt(summit) },
        depthM,
      };
    }
  }
  return best?.link ?? null;
}

/** From a given spot, towards the chief summit in sight. */
export async function chooseViewFrom(
  position: LatLon,
  packDir: string,
): Promise<OpeningView> {
  const landscape = landscapeOf(areaAround(packDir, position));
  const { eye } = await landscape.stand(standingAt(position));
  const outlook = await survey(landscape, eye, { wedge: WHOLE_CIRCLE });
  const [summit] = (outlook?.sights ?? [])
    .map(({ place }) => place)
    .filter(
      place => place.kind === 'peak' && distanceM(eye, place) > UNDERFOOT_M,
    )
    .sort((a, b) => b.importance - a.importance);
  const heading = summit ? Math.round(bearingDeg(eye, summit)) : 0;
  return {
    link: { ...position, heading, time: morningAt(position) },
    summit: summit?.name ?? null,
  };
}

/** The Matterhorn where the sources hold it, and otherwise their chief summit. */
export async function chooseOpeningView({
  placesFile,
  packDir,
  areas,
}: MapData): Promise<OpeningView> {
  if (areas.length === 0) {
    throw new Error(
      'The sources cover no area. Put elevation data in their elevation/ folder.',
    );
  }
  const covered = new Set(areas);
  const places: Place[] = JSON.parse(await readFile(placesFile, 'utf8'));
  const peaks = places
    .filter(place => place.kind === 'peak' && covered.has(areaIdAt(place)))
    .sort((a, b) => b.importance - a.importance);

  if (peaks.some(peak => distanceM(peak, MATTERHORN) < 100)) {
    return { link: MATTERHORN_FROM_GORNERGRAT, summit: 'Matterhorn' };
  }
  for (const summit of peaks.slice(0, SUMMITS_TRIED)) {
    const candidates = viewpointsFor(summit, peaks).filter(
      position => areaIdAt(position) === areaIdAt(summit),
    );
    const link = await bestViewOf(summit, candidates, packDir);
    if (link) return { link, summit: summit.name };
  }
  const { lat, lon } = peaks[0] ?? tileCentre(areaTile(areas[0]));
  return {
    link: { lat, lon, heading: 0, time: morningAt({ lat, lon }) },
    summit: null,
  };
}
