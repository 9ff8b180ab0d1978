import { surveyLake } from '../../packs/cover/lakes';
import { outlineOf } from '../../packs/cover/outlines';
import { finestZoomOf, type ElevationSource } from '../../packs/elevation/grid';
import { Mosaic } from '../../packs/elevation/mosaic';
import { Lattice } from '../../packs/lattice';
import { settlePlaces } from '../../packs/settlePlaces';
import { TileMaker } from '../../packs/tileMaker';
import {
  destination,
  distanceM,
  type LatLon,
} from '../../src/lib/geodesy/earth';
import { tileAt, tileBounds, wrapTileX } from '../../src/lib/geodesy/mercator';
import {
  COVER_AMOUNT,
  COVER_IS_ROUGH,
  COVER_IS_WATER,
  nodeIndex,
} from '../../src/lib/pack/heightTile';
import { ARC_3, nodeNear, offset, peak, sourceAround } from './madeUpSources';

const INLAND = { lat: 46.5, lon: 7.5 };
const OPEN_WATER = COVER_IS_WATER | COVER_AMOUNT;
const NOTHING = { lifts: [], lakes: [], glaciers: [] };

const makerOver = async (...sources: ElevationSource[]) =>
  new TileMaker(await Mosaic.over(sources), NOTHING);

async function heightsAround(
  sources: ElevationSource[],
  centre: LatLon,
  reach: number,
) {
  const mosaic = await Mosaic.over(sources);
  const { heightsM } = await mosaic.sample(Lattice.around(centre, 11, reach));
  return heightsM;
}

function circle(centre: LatLon, radiusM: number, corners: number) {
  const ring = Array.from({ length: corners + 1 }, (_, i) =>
    offset(
      centre,
      radiusM * Math.sin((2 * Math.PI * i) / corners),
      radiusM * Math.cos((2 * Math.PI * i) / corners),
    ),
  );
  return outlineOf([ring.map(({ lat, lon }) => [lon, lat])]);
}

it.each([
  [3, 0, 11],
  [3, -46, 11],
  [3, 70, 10],
  [1, 0, 12],
  [1, 48, 12],
  [1, 70, 11],
])('takes a %i″ source at %i° to zoom %i', (seconds, lat, z) => {
  const { grid } = sourceAround({ lat, lon: 0 }, 10, seconds / 3600, () => 0);
  expect(finestZoomOf(grid)).toBe(z);
});

describe('mending', () => {
  const slope = (column: number) => 1000 + 20 * column;

  it.each([
    [
      'a void',
      (c: number, r: number) => (Math.hypot(c - 40, r - 40) < 7 ? NaN : 0),
    ],
    ['a spike', (c: number, r: number) => (c === 40 && r === 40 ? 600 : 0)],
    [
      'a pair of pits',
      (c: number, r: number) => (c >> 1 === 20 && r === 40 ? -600 : 0),
    ],
    [
      'an impossible height',
      (c: number, r: number) => (Math.hypot(c - 40, r - 40) < 3 ? 30000 : 0),
    ],
  ])('closes %s with the slope around it', async (_, flaw) => {
    const [clean, mended] = await Promise.all(
      [() => 0, flaw].map(extra =>
        heightsAround(
          [
            sourceAround(
              INLAND,
              80,
              ARC_3,
              (__, c, r) => slope(c) + extra(c, r),
            ),
          ],
          INLAND,
          12,
        ),
      ),
    );
    expect(
      Math.max(...mended.map((m, i) => Math.abs(m - clean[i]))),
    ).toBeLessThan(8);
  });

  it('keeps a real needle and sharpens a crest only a little', async () => {
    const needle = sourceAround(INLAND, 80, ARC_3, (_, c, r) =>
      Math.max(1000, 1500 - 120 * Math.hypot(c - 40, r - 40)),
    );
    const topM = Math.max(...(await heightsAround([needle], INLAND, 2)));
    expect(topM).toBeGreaterThan(1490);
    expect(topM).toBeLessThan(1530);
  });

  it('lets a coarser source show through a large void', async () => {
    const holed = sourceAround(INLAND, 160, ARC_3, (_, c, r) =>
      Math.hypot(c - 80, r - 80) < 45 ? NaN : 1000,
    );
    const coarse = sourceAround(INLAND, 200, 5 * ARC_3, () => 1400);
    expect((await heightsAround([holed, coarse], INLAND, 0))[0]).toBeCloseTo(
      1400,
    );
  });
});

describe('seams', () => {
  const fine = sourceAround(INLAND, 120, ARC_3, () => 1000);
  const eastEdge = { ...INLAND, lon: INLAND.lon + 60 * ARC_3 };
  const middleRow = (heightsM: Float32Array) => [
    ...heightsM.subarray(81 * 40, 81 * 41),
  ];

  it('lets the finest source win, and ramps to the one beneath', async () => {
    const coarse = sourceAround(INLAND, 200, 5 * ARC_3, () => 1200);
    const row = middleRow(await heightsAround([coarse, fine], eastEdge, 40));
    expect(row[0]).toBeCloseTo(1000);
    expect(row[80]).toBeCloseTo(1200);
    expect(
      Math.max(...row.slice(1).map((m, i) => Math.abs(m - row[i]))),
    ).toBeLessThan(15);
  });

  it.each([1, 3])(
    'leaves no trench between cells that meet, %i times as fine',
    async times => {
      const next = { ...INLAND, lon: INLAND.lon + 120 * ARC_3 };
      const neighbour = sourceAround(
        next,
        120 * times,
        ARC_3 / times,
        () => 1000,
      );
      const row = middleRow(
        await heightsAround([fine, neighbour], eastEdge, 40),
      );
      expect(new Set(row.map(Math.round))).toEqual(new Set([1000]));
    },
  );

  it('fills in from the world relief, and marks only its land as rough', async () => {
    const maker = await makerOver(fine);
    expect(await nodeNear(maker, INLAND)).toEqual({ heightM: 1000, cover: 0 });
    const outside = await nodeNear(maker, offset(INLAND, 9000));
    expect(outside.cover).toBe(COVER_IS_ROUGH);
    expect(outside.heightM).toBeGreaterThan(1200);
    expect(await nodeNear(maker, { lat: 42.5, lon: 6 }, 7)).toEqual({
      heightM: 0,
      cover: OPEN_WATER,
    });
  });

  it.each([
    ['the Alps', { lat: 46.5, lon: 7.5 }],
    ['70° N', { lat: 70, lon: 25 }],
    ['Fiji, across 180°', { lat: -16.8, lon: 179.99 }],
  ])('repeats each neighbour’s nodes in the apron in %s', async (_, place) => {
    const tile = tileAt(place, 10);
    const { minLat, maxLon } = tileBounds(tile);
    const corner = { lat: minLat, lon: maxLon };
    const summit = destination(corner, 60, 200);
    const mosaic = await Mosaic.over([
      sourceAround(corner, 200, ARC_3, at => 3000 - distanceM(at, summit) / 5),
    ]);
    const { lifts } = await settlePlaces(
      [peak('a', summit, 3090)],
      mosaic,
      tileAt(summit, 7),
    );
    expect(lifts).toHaveLength(1);
    const maker = new TileMaker(mosaic, {
      lifts,
      lakes: [],
      glaciers: [circle(corner, 900, 40)],
    });
    const own = await maker.make(tile);
    const east = await maker.make({ ...tile, x: wrapTileX(tile.x + 1, 10) });
    const south = await maker.make({ ...tile, y: tile.y + 1 });
    for (const part of ['heightsM', 'cover'] as const) {
      const strip = (at: (along: number, across: number) => number) =>
        Array.from({ length: 261 * 5 }, (__, i) =>
          at((i % 261) - 2, Math.floor(i / 261) - 2),
        );
      expect(strip((a, b) => own[part][nodeIndex(256 + b, a)])).toEqual(
        strip((a, b) => east[part][nodeIndex(b, a)]),
      );
      expect(strip((a, b) => own[part][nodeIndex(a, 256 + b)])).toEqual(
        strip((a, b) => south[part][nodeIndex(a, b)]),
      );
    }
    expect(own.heightsM[nodeIndex(256, 256)]).toBeGreaterThan(2970);
    expect(own.cover[nodeIndex(256, 256)]).toBe(COVER_AMOUNT);
  });
});

describe('water and ice', () => {
  it.each([
    [
      'the sea floor',
      { lat: 43.3, lon: 8.5 },
      -2000,
      { heightM: 0, cover: OPEN_WATER },
    ],
    [
      'Death Valley',
      { lat: 36.25, lon: -116.82 },
      -80,
      { heightM: -80, cover: 0 },
    ],
    [
      'the Dead Sea’s shore',
      { lat: 31.85, lon: 35.5 },
      -380,
      { heightM: -380, cover: 0 },
    ],
    [
      'the Caspian',
      { lat: 42, lon: 51 },
      -500,
      { heightM: -28, cover: OPEN_WATER },
    ],
  ])(
    'knows %s from other ground below sea level',
    async (_, at, dataM, expected) => {
      const maker = await makerOver(sourceAround(at, 60, ARC_3, () => dataM));
      expect(await nodeNear(maker, at)).toEqual(expected);
    },
  );

  async function withLake(
    heightAt: (at: LatLon, column: number) => number,
    outline,
  ) {
    const mosaic = await Mosaic.over([
      sourceAround(INLAND, 200, ARC_3, heightAt),
    ]);
    const lake = await surveyLake(outline, mosaic);
    return lake && new TileMaker(mosaic, { ...NOTHING, lakes: [lake] });
  }

  it('levels noisy ground inside a precise outline', async () => {
    const maker = await withLake(
      (_, column) => 800 + 4 * (column % 3),
      circle(INLAND, 600, 60),
    );
    const middle = await nodeNear(maker!, INLAND);
    expect(middle.cover).toBe(OPEN_WATER);
    expect(await nodeNear(maker!, offset(INLAND, 330))).toEqual(middle);
    expect((await nodeNear(maker!, offset(INLAND, 750))).cover).toBe(0);
  });

  it('takes the shore from the terrain where the outline is rough', async () => {
    const basin = (at: LatLon) =>
      800 + Math.max(0, distanceM(at, INLAND) - 2000) / 3;
    const maker = await withLake(basin, circle(offset(INLAND, 900), 2000, 8));
    expect(await nodeNear(maker!, offset(INLAND, -1700))).toEqual({
      heightM: 800,
      cover: OPEN_WATER,
    });
    expect((await nodeNear(maker!, offset(INLAND, 2400))).cover).toBe(0);
  });

  it('ignores an outline on a mountainside', async () => {
    expect(
      await withLake((_, column) => 20 * column, circle(INLAND, 2000, 8)),
    ).toBeNull();
  });

  it('paints as much ice as a glacier has, with soft edges and without its holes', async () => {
    const glacier = outlineOf([
      ...circle(INLAND, 1000, 90).rings,
      ...circle(INLAND, 400, 90).rings,
    ]);
    const maker = new TileMaker(
      await Mosaic.over([sourceAround(INLAND, 100, ARC_3, () => 3000)]),
      {
        ...NOTHING,
        glaciers: [glacier],
      },
    );
    const amounts = (await maker.make(tileAt(INLAND, 9))).cover.map(
      cover => cover & COVER_AMOUNT,
    );
    const areaM2 =
      (amounts.reduce((sum, amount) => sum + amount, 0) / COVER_AMOUNT) *
      210.2 ** 2;
    expect(areaM2 / (Math.PI * (1000 ** 2 - 400 ** 2))).toBeCloseTo(1, 1);
    expect(new Set(amounts).size).toBeGreaterThan(10);
  });
});
