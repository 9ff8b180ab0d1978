import {
  apparentSlope,
  bearingDeg,
  distanceM,
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  VIEW_RANGE_M,
  type GeoPoint,
} from '../geodesy/earth';
import { fromMercator, mercatorX, mercatorY } from '../geodesy/mercator';
import { clamp, smoothstep } from '../maths';
import type { Place } from '../place';
import { Profile } from '../terrain/profile';
import { zoomAtRange, type RayWalker } from '../terrain/rayWalker';
import type { TerrainCursor } from '../terrain/terrainCursor';
import type { Sight } from './sight';

/** The circle is worked through in sectors, so that the one on screen can come first. */
export const SECTORS = 24;
export const SECTOR_DEG = 360 / SECTORS;
export const SKYLINE_STEPS_PER_SECTOR = 45;

/** A summit's own top must not hide it. */
const IGNORED_APPROACH_M = 300;
/** Towns and lakes are seen by their roofs and shores, a little above the ground. */
const ROOFS_M = 15;
/** Beyond these, a place is too small to make out. */
const REACH_M: Record<Place['kind'], number> = {
  peak: VIEW_RANGE_M,
  lake: 80_000,
  town: 80_000,
  village: 25_000,
};
/** A place this close is the one that the viewer stands on. */
const UNDERFOOT_M = 40;
const SHOULDER_DEG = 1;
const FARTHEST_TOP_CELLS = 0.72;
const NEIGHBOURS = [-1, 0, 1].flatMap(east =>
  [-1, 0, 1].map(south => [east, south]),
);

export interface Target {
  place: Place;
  bearingDeg: number;
  distanceM: number;
}

/** The places in reach, by sector and then by bearing. */
export function targetsBySector(eye: GeoPoint, places: Place[]): Target[][] {
  const sectors: Target[][] = Array.from({ length: SECTORS }, () => []);
  for (const place of places) {
    // Most villages are out of reach by their latitude alone, which is quick to see.
    const northM = Math.abs(place.lat - eye.lat) * RAD_PER_DEG * EARTH_RADIUS_M;
    const awayM =
      northM < REACH_M[place.kind] ? distanceM(eye, place) : Infinity;
    if (awayM > UNDERFOOT_M && awayM < REACH_M[place.kind]) {
      const bearing = bearingDeg(eye, place);
      sectors[Math.floor(bearing / SECTOR_DEG) % SECTORS].push({
        place,
        bearingDeg: bearing,
        distanceM: awayM,
      });
    }
  }
  sectors.forEach(sector => sector.sort((a, b) => a.bearingDeg - b.bearingDeg));
  return sectors;
}

/** The drawn point that stands for a place. A summit's top is the node nearest to it. */
function anchorOf(cursor: TerrainCursor, place: Place, zoom: number): GeoPoint {
  if (place.kind !== 'peak') {
    return {
      lat: place.lat,
      lon: place.lon,
      eleM: cursor.heightAt(place, zoom),
    };
  }
  cursor.moveToPlace(place, zoom);
  const cells = cursor.cellsPerWorld;
  const x = Math.round(mercatorX(place.lon) * cells) / cells;
  const y = Math.round(mercatorY(place.lat) * cells) / cells;
  cursor.moveTo(x, y, cursor.tile.z);
  const { lat, lon } = fromMercator(x, y);
  return { lat, lon, eleM: cursor.heightM() };
}

/** The drawn surface can crest between nodes, which shows when zoomed in. On a flank, the node stands. */
function drawnTop(
  cursor: TerrainCursor,
  node: GeoPoint,
  zoom: number,
): GeoPoint {
  cursor.moveToPlace(node, zoom);
  const { x, y, cellsPerWorld } = cursor;
  const top = { east: 0, south: 0, eleM: node.eleM };
  for (let step = 0.4; step > 0.03; step /= 2) {
    const { east, south } = top;
    for (const [toEast, toSouth] of NEIGHBOURS) {
      const tried = {
        east: east + toEast * step,
        south: south + toSouth * step,
      };
      cursor.moveTo(
        x + tried.east / cellsPerWorld,
        y + tried.south / cellsPerWorld,
        zoom,
      );
      const eleM = cursor.heightM();
      if (eleM > top.eleM) {
        Object.assign(top, tried, { eleM });
      }
    }
  }
  if (Math.max(Math.abs(top.east), Math.abs(top.south)) > FARTHEST_TOP_CELLS) {
    return node;
  }
  const { lat, lon } = fromMercator(
    x + top.east / cellsPerWorld,
    y + top.south / cellsPerWorld,
  );
  return { lat, lon, eleM: top.eleM };
}

export type BareSight = Omit<Sight, 'sharpness'>;

/** The targets with a free line of sight. They must come in order of bearing. */
export function sightsAmong(
  walker: RayWalker,
  targets: Target[],
  detail: number,
): BareSight[] {
  const { eye, cursor } = walker;
  const { rangesM } = walker.ladder;
  const sights = [];
  // One ridge hides a run of neighbours, so one sample there settles most targets.
  let blocker = 0;
  const blockerHides = (slope: number, limitM: number): boolean =>
    rangesM[blocker] < limitM &&
    walker.riseAtRung(blocker) > slope * rangesM[blocker];

  for (const { place, bearingDeg: bearing, distanceM: awayM } of targets) {
    if (place.elevationM !== null) {
      // Well above its top and still hidden: its own tile need not be loaded.
      const generousM = place.elevationM + 100 + awayM / detail;
      walker.aim(bearing);
      if (
        blockerHides(apparentSlope(eye.eleM, generousM, awayM), awayM * 0.8)
      ) {
        continue;
      }
    }
    const zoom = zoomAtRange(awayM, detail, eye.lat);
    const anchor = anchorOf(cursor, place, zoom);
    const rangeM = distanceM(eye, anchor);
    const aimM = anchor.eleM + (place.kind === 'peak' ? 0 : ROOFS_M);
    const slope = apparentSlope(eye.eleM, aimM, rangeM);
    const limitM = Math.max(rangeM - IGNORED_APPROACH_M, rangeM / 2);
    walker.aim(bearingDeg(eye, anchor));
    if (blockerHides(slope, limitM)) {
      continue;
    }
    if (walker.nextAbove(slope, limitM)) {
      blocker = climbToCrest(walker);
    } else {
      sights.push({
        place,
        anchor: place.kind === 'peak' ? drawnTop(cursor, anchor, zoom) : anchor,
        distanceM: awayM,
      });
    }
  }
  return sights;
}

/** From where a ray was stopped, up to the crest that hides the most. */
function climbToCrest(walker: RayWalker): number {
  const { rangesM } = walker.ladder;
  let { rung } = walker;
  let slope = walker.riseM / rangesM[rung];
  for (; rung + 2 < rangesM.length; rung += 2) {
    const next = walker.riseAtRung(rung + 2) / rangesM[rung + 2];
    if (next < slope) {
      break;
    }
    slope = next;
  }
  return rung;
}

/** Fills in a sector of the skyline, and returns the range of its farthest point. */
export function traceSkyline(
  walker: RayWalker,
  sector: number,
  skylineDeg: Float32Array,
): number {
  let farthestM = 0;
  const profile = new Profile(walker);
  const first = sector * SKYLINE_STEPS_PER_SECTOR;
  for (let step = first; step < first + SKYLINE_STEPS_PER_SECTOR; step++) {
    profile.trace((step * 360) / skylineDeg.length);
    skylineDeg[step] = Math.atan(profile.skylineSlope) / RAD_PER_DEG;
    farthestM = Math.max(farthestM, profile.rangesM[profile.count - 1]);
  }
  return farthestM;
}

/** How far a summit stands over the skyline on both sides of it. */
export function sharpnessOf(
  eye: GeoPoint,
  { place, anchor, distanceM: awayM }: BareSight,
  skylineDeg: Float32Array,
): number {
  if (place.kind !== 'peak') {
    return 0;
  }
  const steps = skylineDeg.length;
  const bearing = bearingDeg(eye, anchor);
  const skylineAt = (offsetDeg: number): number =>
    skylineDeg[Math.round(((bearing + offsetDeg + 360) / 360) * steps) % steps];
  const topDeg =
    Math.atan(apparentSlope(eye.eleM, anchor.eleM, awayM)) / RAD_PER_DEG;
  const shouldersDeg = (skylineAt(-SHOULDER_DEG) + skylineAt(SHOULDER_DEG)) / 2;
  const againstSky = smoothstep(-0.25, -0.05, topDeg - skylineAt(0));
  return againstSky * clamp(0.3 + (topDeg - shouldersDeg) / SHOULDER_DEG, 0, 1);
}
