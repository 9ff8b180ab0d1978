import { tileAt, type TileId } from '../src/lib/geodesy/mercator';
import type { Place } from '../src/lib/place';
import { aroundBlock, LANDMARK_MARGIN_M, RIVAL_MARGIN_M } from './blocks/block';
import { boundsAround, encloses, inRegionOrder } from './boundsIndex';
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

/**
 * Checks a block's places against the terrain, fills in their heights, and plans and ranks the
 * summits. Of the places around the block, only the lifts that reach into it are returned.
 */
export async function settlePlaces(
  sourcePlaces: SourcePlace[],
  mosaic: Mosaic,
  block: TileId,
): Promise<SettledPlaces> {
  const [rivalZone, liftZone] = [RIVAL_MARGIN_M, LANDMARK_MARGIN_M].map(
    marginM => aroundBlock(block, marginM),
  );
  function isOwn(place: Place): boolean {
    const { x, y } = tileAt(place, block.z);
    return x === block.x && y === block.y;
  }
  const matters = (place: Place): boolean =>
    isOwn(place) ||
    (place.kind === 'peak' && encloses(rivalZone, boundsAround(place, 0)));

  const doubted = new Set<Place>();
  const all = sourcePlaces.filter(matters).map(({ rough, ...place }) => {
    if (rough) doubted.add(place);
    return place;
  });
  const onTerrain = inRegionOrder(
    all.filter(
      place =>
        !doubted.has(place) &&
        mosaic.layersWithin(boundsAround(place, 0)).length > 0,
    ),
    place => place,
  );
  const labelled: Place[] = [];
  const lifts: Lift[] = [];
  for (const place of onTerrain) {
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
      if (encloses(liftZone, boundsAround(summit, 0))) {
        lifts.push(await planLift(summit, mosaic, detail));
      }
    }
    place.elevationM ??= Math.round(ground.heightsM[0]);
    labelled.push(place);
  }
  const peaks = all.filter(place => place.kind === 'peak');
  rankPeaks(
    peaks.filter(isOwn),
    peaks.filter(peak => !doubted.has(peak)),
  );
  return { all: all.filter(isOwn), labelled: labelled.filter(isOwn), lifts };
}
