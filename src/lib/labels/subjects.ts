import { directionTo, type GeoPoint } from '../geodesy/earth';
import type { Outlook } from '../sightlines/sight';
import type { Chart } from './chart';
import { rankOf } from './rank';
import { isSummit, type PlacedPin, type Role, type Subject } from './subject';

const ROLES = {
  peak: 'summit',
  town: 'town',
  village: 'town',
  lake: 'lake',
} as const satisfies Record<string, Role>;

/** A town or lake needs this rank at one point for each degree; each doubling of the zoom asks less. */
const LOWLAND_RANK = 13.2;
const LOWLAND_RANK_PER_DOUBLING = 1.2;
/** The best summits that may have a plate: so many for each point round the circle, */
const PLATE_CANDIDATES_PER_PT = 0.18;
/** but of a small number in sight only a share, which reaches all of them at this zoom. */
const ALL_PLATES_PT_PER_DEG = 20;
const MIN_PLATE_CANDIDATES = 24;
/** Beyond any place's rank. */
const OUTRANKS_ALL = 1_000;

/** The places in sight, best first. */
export function placesIn({ eye, sights }: Outlook): Subject[] {
  return sights
    .map((sight): Subject => ({
      id: sight.place.id,
      role: ROLES[sight.place.kind],
      rank: rankOf(sight),
      direction: directionTo(eye, sight.anchor),
      anchor: sight.anchor,
      title: sight.place,
    }))
    .sort(byRank);
}

export function byRank(a: Subject, b: Subject): number {
  return b.rank - a.rank;
}

export function userAt(
  eye: GeoPoint,
  anchor: GeoPoint,
  caption: string,
): Subject {
  return {
    id: 'user',
    role: 'user',
    rank: OUTRANKS_ALL,
    direction: directionTo(eye, anchor),
    anchor,
    title: caption,
  };
}

/** They rank in their order, after the user and before any place. */
export function markersAt(eye: GeoPoint, pins: PlacedPin[]): Subject[] {
  return pins.map(({ pin, anchor }, index) => ({
    // A caption is kept by its id, so a new name needs a new one.
    id: `marker/${pin.id}/${pin.name}`,
    role: 'marker',
    rank: OUTRANKS_ALL - 1 - index,
    direction: directionTo(eye, anchor),
    anchor,
    title: pin.name,
    pin,
  }));
}

export function compassPoints(names: string[]): Subject[] {
  return names.map((title, index) => ({
    id: `compass/${index}`,
    role: 'compass',
    rank: -OUTRANKS_ALL,
    direction: { bearingDeg: (index * 360) / names.length, elevationDeg: 0 },
    anchor: null,
    title,
  }));
}

/** The rank that earns a summit a plate: few do in a wide view, and more with each zoom step. */
export function leastPlateRank(places: Subject[], { ptPerDeg }: Chart): number {
  const summits = places.filter(isSummit);
  const count = Math.min(
    PLATE_CANDIDATES_PER_PT * 360 * ptPerDeg,
    Math.max(
      MIN_PLATE_CANDIDATES,
      (summits.length * ptPerDeg) / ALL_PLATES_PT_PER_DEG,
    ),
  );
  return summits[Math.floor(count)]?.rank ?? -Infinity;
}

/** Leaves out towns and lakes too slight for this zoom. */
export function worthNaming(places: Subject[], chart: Chart): Subject[] {
  const leastRank =
    LOWLAND_RANK - LOWLAND_RANK_PER_DOUBLING * Math.log2(chart.ptPerDeg);
  return places.filter(
    place => chart.telescope || isSummit(place) || place.rank >= leastRank,
  );
}
