import fc from 'fast-check';
import {
  destination,
  distanceM,
  VIEW_RANGE_M,
} from '../../src/lib/geodesy/earth';
import { fromMercator, tileAt } from '../../src/lib/geodesy/mercator';
import { AREA_ZOOM } from '../../src/lib/pack/area';
import {
  areaNeedsTile,
  COARSEST_ZOOM,
  tileGapM,
  tilesWhere,
} from '../../src/lib/pack/coverage';
import { cellSizeM, GUARANTEED_DETAIL } from '../../src/lib/pack/heightTile';

const FINEST = 12;
const share = fc.integer({ min: 0, max: 1000 }).map(n => n / 1000);

describe.each([
  ['the Alps', 45.98, 7.66],
  ['Chile', -28.5, -71.2],
  ['the equator', 0.1, 37.3],
  ['70° N', 70, 20],
  ['Fiji, west of 180°', -16.8, 179.9],
  ['Chukotka, east of 180°', 67, -179.9],
])('an area in %s', (_, lat, lon) => {
  const area = tileAt({ lat, lon }, AREA_ZOOM);
  const tiles = tilesWhere(
    tile => tile.z <= FINEST && areaNeedsTile(area, tile),
  );
  const listed = new Set(tiles.map(({ z, x, y }) => `${z}/${x}/${y}`));
  const sight = fc
    .tuple(share, share, share, share)
    .map(([east, south, turn, out]) => {
      const eye = fromMercator(
        (area.x + east) / 2 ** AREA_ZOOM,
        (area.y + south) / 2 ** AREA_ZOOM,
      );
      const rangeM = 0.9999 * VIEW_RANGE_M * out ** 2;
      return { eye, rangeM, target: destination(eye, 360 * turn, rangeM) };
    });

  it('has cells of at most d/300 wherever one can look, with all their ancestors', () => {
    fc.assert(
      fc.property(sight, ({ target, rangeM }) => {
        for (let z = COARSEST_ZOOM; z <= FINEST; z++) {
          const { x, y } = tileAt(target, z);
          if (!listed.has(`${z}/${x}/${y}`)) return false;
          if (cellSizeM(z, target.lat) <= rangeM / GUARANTEED_DETAIL) break;
        }
        return true;
      }),
      { numRuns: 2000 },
    );
  });

  it('measures gaps that no line of sight undercuts', () => {
    fc.assert(
      fc.property(sight, ({ eye, target }) => {
        const gapM = tileGapM(area, tileAt(target, FINEST));
        const diagonalsM =
          1.5 * 256 * (cellSizeM(AREA_ZOOM, lat) + cellSizeM(FINEST, 0));
        expect(gapM).toBeLessThanOrEqual(distanceM(eye, target) + 0.01);
        expect(gapM).toBeGreaterThan(distanceM(eye, target) - diagonalsM);
      }),
    );
  });

  it('takes the finest tiles only from its own ground and a narrow rim', () => {
    const finest = tiles.filter(tile => tile.z === FINEST);
    expect(finest.length).toBeGreaterThan(16 ** 2);
    expect(finest.length).toBeLessThanOrEqual(22 ** 2);
  });
});
