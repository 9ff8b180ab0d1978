import { tileAt } from '../src/lib/geodesy/mercator';
import { COARSEST_ZOOM } from '../src/lib/pack/coverage';
import type { Place } from '../src/lib/place';
import { boundsAround } from './boundsIndex';
import type { Mosaic } from './elevation/mosaic';
import type { SourcePlace } from './features';
import { Lattice } from './lattice';
import { rankPeaks } from './summits/importance';
import { planLift, type Lift } from './summits/lift';
import { surveySummit } from './summits/survey';

export interface SettledPlaces {
  /** For the name index. */
  all: Place[];
  /** Those that the view may name: on known terrain, where they are said to be. */
  labelled: Place[];
  lifts: Lift[];
}

/** Region by region, so that each elevation source is loaded about once. */
function inRegionOrder(places: Place[]): Place[] {
  return places
    .map(place => ({ place, tile: tileAt(place, COARSEST_ZOOM) }))
    .sort((a, b) => a.tile.y - b.tile.y || a.tile.x - b.tile.x)
    .map(({ place }) => place);
}

/** Checks places against the terrain, fills in their heights, and plans and ranks the summits. */
export async function settlePlaces(
  sourcePlaces: SourcePlace[],
  mosaic: Mosaic,
  onProgress: (done: number, total: number) => void,
): Promise<SettledPlaces> {
  const doubted = new Set<Place>();
  const all = sourcePlaces.map(({ rough, ...place }) => {
    if (rough) doubted.add(place);
    return place;
  });
  const onTerrain = inRegionOrder(
    all.filter(
      place =>
        !doubted.has(place) &&
        mosaic.layersWithin(boundsAround(place, 0)).length > 0,
    ),
  );
  const labelled: Place[] = [];
  const lifts: Lift[] = [];
  for (const [done, place] of onTerrain.entries()) {
    onProgress(done, onTerrain.length);
    const [{ finestZoom }] = mosaic.layersWithin(boundsAround(place, 0));
    const ground = await mosaic.sample(Lattice.around(place, finestZoom, 0));
    if (ground.roughShare[0] >= 0.5) continue;
    if (place.kind === 'peak') {
      const { coarsestCellM: cellM, voidDepthM } = ground;
      const detail = { finestZoom, cellM, voidDepthM };
      const summit = await surveySummit(
        place,
        place.elevationM,
        mosaic,
        detail,
      );
      if (!summit) {
        doubted.add(place);
        continue;
      }
      place.lat = summit.lat;
      place.lon = summit.lon;
      place.elevationM = summit.eleM;
      lifts.push(await planLift(summit, mosaic, detail));
    }
    place.elevationM ??= Math.round(ground.heightsM[0]);
    labelled.push(place);
  }
  const peaks = all.filter(place => place.kind === 'peak');
  rankPeaks(
    peaks,
    peaks.filter(peak => !doubted.has(peak)),
  );
  return { all, labelled, lifts };
}
