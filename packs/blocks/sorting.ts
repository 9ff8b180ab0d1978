import path from 'node:path';
import type { TileId } from '../../src/lib/geodesy/mercator';
import { areaTile } from '../../src/lib/pack/area';
import { boundsAround, tilesMeeting, widened } from '../boundsIndex';
import { lakeReach } from '../cover/lakes';
import { outlineOf } from '../cover/outlines';
import {
  FEATURES_VERSION,
  readSourceFile,
  type CoverPolygon,
  type SourcePlace,
} from '../features';
import { naming, sha256, stampOf } from '../files';
import type { Report } from '../progress';
import { remembered } from '../remembered';
import { areasNear, readStretches } from '../trails/stretches';
import {
  BLOCK_ZOOM,
  bucketOf,
  LANDMARK_MARGIN_M,
  PLACE_MARGIN_M,
} from './block';
import { Shelf, type Put } from './shelf';

/** Puts a place with every block that it can alter. */
export function putPlace(put: Put, place: SourcePlace): void {
  const reach = boundsAround(place, PLACE_MARGIN_M[place.kind]);
  const blocks = tilesMeeting(reach, BLOCK_ZOOM);
  put(
    blocks.map(block => bucketOf('places', block)),
    place,
  );
}

function putCover(put: Put, cover: CoverPolygon): void {
  const outline = outlineOf(cover.rings);
  const reach = cover.kind === 'water' ? lakeReach(outline) : outline.bounds;
  const blocks = tilesMeeting(widened(reach, LANDMARK_MARGIN_M), BLOCK_ZOOM);
  put(
    blocks.map(block => bucketOf('covers', block)),
    cover,
  );
}

export function blocksWithPlaces(shelf: Shelf): TileId[] {
  return shelf.keys
    .map(key => key.split('/'))
    .flatMap(([kind, id]) => (kind === 'places' ? [areaTile(id)] : []));
}

/** Each source file's shelves, filled on first use. */
export interface Shelves {
  features(file: string): Promise<Shelf>;
  trails(file: string): Promise<Shelf>;
}

export function shelvesIn(
  dir: string,
  version: number,
  report: Report,
): Shelves {
  function shelving(
    what: string,
    fill: (file: string, put: Put) => Promise<string[]>,
  ): (file: string) => Promise<Shelf> {
    return remembered(file =>
      Shelf.ensure(
        path.join(dir, `${what}-${sha256(file).slice(0, 16)}`),
        {
          step: `Reading the ${what} of ${path.basename(file)}`,
          stamp: `${version} ${FEATURES_VERSION} ${stampOf(file)}`,
          fill: put => naming(file, () => fill(file, put)),
        },
        report,
      ),
    );
  }
  return {
    features: shelving('places', (file, put) =>
      readSourceFile(file, {
        place: place => putPlace(put, place),
        cover: cover => putCover(put, cover),
      }),
    ),
    trails: shelving('trails', async (file, put) => {
      await readStretches(file, stretch =>
        put(
          areasNear(stretch).map(area => bucketOf('trails', area)),
          stretch,
        ),
      );
      return [];
    }),
  };
}
