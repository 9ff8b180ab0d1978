import { ensurePacks } from '../../packs/build';
import { Lattice } from '../../packs/lattice';
import { openArea } from '../../packs/packReader';
import type { LatLon } from '../../src/lib/geodesy/earth';
import { tileAt } from '../../src/lib/geodesy/mercator';
import { areaIdAt } from '../../src/lib/pack/area';
import { chunkKey, NAMES_ZOOM } from '../../src/lib/pack/chunkKey';
import { decodeHeightTile } from '../../src/lib/pack/heightCodec';
import { COVER_AMOUNT, COVER_IS_WATER } from '../../src/lib/pack/heightTile';
import { decodePlaces } from '../../src/lib/pack/placesCodec';
import { describeWithShared, sharedPath } from '../support/shared';

const MATTERHORN = { lat: 45.9764, lon: 7.6586 };
const WATER = COVER_IS_WATER | COVER_AMOUNT;

describeWithShared('packs of real data', () => {
  let packDir: string;
  beforeAll(async () => {
    ({ packDir } = await ensurePacks(sharedPath('data/sources')));
  }, 600_000);

  function nodeAt(position: LatLon, z: number) {
    const tile = tileAt(position, z);
    const bytes = openArea(packDir, areaIdAt(position)).read(
      chunkKey('elevation', tile),
    );
    const { heightsM, cover } = decodeHeightTile(bytes!);
    const node = Lattice.ofTile(tile).nodeAt(position)!;
    return { heightM: heightsM[node], cover: cover[node] };
  }

  const placesAround = (position: LatLon) =>
    decodePlaces(
      openArea(packDir, areaIdAt(position)).read(
        chunkKey('names', tileAt(position, NAMES_ZOOM)),
      )!,
    );

  it('keep the Matterhorn’s area under 20 MB', () => {
    const { chunks } = openArea(packDir, areaIdAt(MATTERHORN)).manifest;
    expect(chunks.reduce((sum, chunk) => sum + chunk.length, 0)).toBeLessThan(
      20e6,
    );
  });

  it('have one Matterhorn, 4,478 m high at every zoom', () => {
    const found = placesAround(MATTERHORN).filter(
      ({ name }) => name === 'Matterhorn',
    );
    expect(found).toMatchObject([
      { sourceRef: 'node/26863664', elevationM: 4478 },
    ]);
    for (const z of [7, 8, 9, 10, 11])
      expect(nodeAt(found[0], z).heightM).toBe(4478);
  });

  it.each([
    ['Dufourspitze', 'Grenzgipfel', MATTERHORN],
    ['Mont Blanc - ', 'Monte Bianco di Courmayeur', { lat: 45.83, lon: 6.86 }],
  ])('rank %s far over %s', (main, shoulder, near) => {
    const [high, low] = [main, shoulder].map(
      start =>
        placesAround(near).find(({ name }) => name.startsWith(start))!
          .importance,
    );
    expect(high).toBeGreaterThan(low + 5);
  });

  it.each([
    ['Lake Geneva', 46.45, 6.55, WATER, 365, 375],
    ['the Aletsch Glacier', 46.5, 8.04, COVER_AMOUNT, 2600, 2850],
    ['the Pacific off Chile', -28.3, -71.4, WATER, 0, 0],
    ['the hills behind Huasco', -28.575, -71.05, 0, 100, 900],
    ['Andorra la Vella', 42.5063, 1.5218, 0, 980, 1060],
  ])('show %s', (_, lat, lon, expectedCover, lowM, highM) => {
    const { heightM, cover } = nodeAt({ lat, lon }, 11);
    expect(cover).toBe(expectedCover);
    expect(heightM).toBeGreaterThanOrEqual(lowM);
    expect(heightM).toBeLessThanOrEqual(highM);
  });
});
