import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { ensurePacks } from '../../packs/build';
import { trailTilesFor } from '../../packs/trails';
import { gradeOf, isWalkable, wayOf } from '../../packs/trails/wayTags';
import { areaAround, landscapeOf } from '../../scripts/packLandscape';
import { findWay } from '../../src/lib/trails/findWay';
import {
  GRID_STEPS,
  LONGEST_EDGE_M,
  nodeOf,
  trailTitle,
  type Edge,
} from '../../src/lib/trails/network';
import { decodeTrails, encodeTrails } from '../../src/lib/trails/trailsCodec';
import { TrailStore } from '../../src/lib/trails/trailStore';
import { osmPbf } from '../features/sourceFiles';
import { offset } from '../packs/madeUpSources';
import { trail, way } from './madeUpTrails';

const tagsOf = (text: string) =>
  Object.fromEntries(text.split(' ').map(tag => tag.split('=')));

test.each([
  'highway=path',
  'highway=track access=private foot=yes',
  'highway=service access=destination',
  'highway=cycleway foot=designated',
  'highway=trunk sidewalk=both',
  'highway=track motor_vehicle=no',
])('walks on %s', text => expect(isWalkable(tagsOf(text))).toBe(true));

test.each([
  'highway=path foot=no',
  'highway=path access=yes foot=private',
  'highway=track access=private',
  'highway=track access=military',
  'highway=primary foot=use_sidepath',
  'highway=primary motorroad=yes',
  'highway=motorway',
  'highway=cycleway',
  'highway=construction',
  'highway=via_ferrata',
  'highway=path via_ferrata_scale=3',
  'waterway=stream',
])('never walks on %s', text => expect(isWalkable(tagsOf(text))).toBe(false));

test.each([
  ['hiking', 'T1'],
  ['difficult_alpine_hiking', 'T6'],
  ['hiking; demanding_mountain_hiking', 'T3'],
  ['T3-T4', 'T4'],
  ['steep', 'unknown'],
  ['', 'unknown'],
])('grades "%s" as %s', (value, grade) =>
  expect(gradeOf({ sac_scale: value })).toBe(grade),
);

test('takes numbers from the widest routes, and a name where the way has none', () => {
  const routes = [
    tagsOf('network=lwn ref=4 name=Local'),
    tagsOf('network=iwn ref=E5 name=Long'),
    tagsOf('network=nwn ref=1'),
  ];
  expect(trailTitle(wayOf(tagsOf('highway=path'), routes))).toBe(
    'E5, 1 · Long',
  );
  expect(wayOf(tagsOf('highway=path name=Own'), routes).name).toBe('Own');
});

test.each([
  ['GR11, GR 11', 'GR11 - Etapa 21', 'GR11 - Etapa 21'],
  ['GR11, GR 11', null, 'GR 11'],
  ['1', '1714 Way', '1 · 1714 Way'],
  [null, null, ''],
])('titles %s and %s as "%s"', (ref, name, title) =>
  expect(trailTitle({ ref, name })).toBe(title),
);

test('draws streets only under a hiking route, and no tunnel or pavement', () => {
  const isDrawn = (text: string, routes = []) =>
    wayOf(tagsOf(text), routes).isDrawn;
  expect(isDrawn('highway=residential')).toBe(false);
  expect(isDrawn('highway=residential', [{ ref: '1' }])).toBe(true);
  expect(isDrawn('highway=path tunnel=yes')).toBe(false);
  expect(isDrawn('highway=footway footway=sidewalk')).toBe(false);
});

test('cuts any way into short edges that add up', () =>
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 20_000 }), lengthM => {
      const start = { lat: 46, lon: 7 };
      const lengths = trail([start, offset(start, 0, lengthM)]).map(
        edge => edge.lengthM,
      );
      expect(Math.max(...lengths)).toBeLessThanOrEqual(LONGEST_EDGE_M);
      expect(Math.abs(lengths.reduce((a, b) => a + b) - lengthM)).toBeLessThan(
        1 + lengthM / 500,
      );
    }),
  ));

test('a chunk gives back any edges, and refuses any changed byte', () => {
  const step = fc.nat(GRID_STEPS - 1);
  const edge = fc.record({
    way: fc.option(fc.string({ unit: 'grapheme' })).map(name => way({ name })),
    nodes: fc.array(
      fc.tuple(step, step).map(([x, y]) => nodeOf(x, y)),
      { minLength: 2 },
    ),
    lengthM: fc.nat(5000).map(decimetres => decimetres / 10),
  });
  fc.assert(
    fc.property(fc.array(edge), fc.nat(), (edges, at) => {
      const bytes = encodeTrails(edges);
      expect(decodeTrails(bytes)).toEqual(edges);
      bytes[at % bytes.length] ^= 0x10;
      expect(() => decodeTrails(bytes)).toThrow(/trails chunk/);
    }),
  );
});

test('an area brings its own trails and a rim of its neighbours’', () => {
  expect(trailTilesFor({ z: 8, x: 133, y: 91 })).toHaveLength(10 * 10);
});

describe('packs of two overlapping extracts', () => {
  const HOME = { lat: 36.2, lon: -84.23 };
  const SPOTS = [
    [0, 0],
    [1000, 0],
    [2000, 0],
    [1000, 1000],
    [1000, 2000],
    [1000, -1000],
    [1000, -2000],
    [3000, 0],
    [500, 900],
    [500, -900],
  ];
  const spot = (id: number) =>
    offset(HOME, ...(SPOTS[id - 1] as [number, number]));
  const node = (id: number, tags?) =>
    [id, spot(id).lon, spot(id).lat, tags] as never;
  const PATH = { highway: 'path' };
  let dir: string;
  let store: TrailStore;

  beforeAll(async () => {
    dir = mkdtempSync(path.join(tmpdir(), 'trails-'));
    ['features', 'elevation'].forEach(part => mkdirSync(path.join(dir, part)));
    writeFileSync(
      path.join(dir, 'elevation/N36W085.hgt'),
      Buffer.alloc(2 * 1201 ** 2, 1),
    );
    const main = [
      10,
      [1, 2, 3],
      { ...PATH, sac_scale: 'mountain_hiking' },
    ] as never;
    writeFileSync(
      path.join(dir, 'features/a.osm.pbf'),
      osmPbf(
        [
          node(1),
          node(2),
          node(3),
          node(6, { barrier: 'gate', access: 'private' }),
          node(7),
          node(8),
          node(9),
          node(10),
        ],
        [
          main,
          [11, [2, 6, 7], PATH],
          [12, [3, 8], { ...PATH, foot: 'no' }],
          [13, [9, 10], { ...PATH, bridge: 'yes' }],
        ],
        [
          [
            20,
            [10],
            { type: 'route', route: 'hiking', ref: '5', name: 'Crest' },
          ],
        ],
      ),
    );
    writeFileSync(
      path.join(dir, 'features/b.osm.pbf'),
      osmPbf(
        [1, 2, 3, 4, 5].map(id => node(id)),
        [main, [14, [2, 4, 5, 99], PATH]],
        [],
      ),
    );
    const { packDir } = await ensurePacks(dir, {
      outDir: path.join(dir, 'out'),
      worldTowns: false,
    });
    const area = areaAround(packDir, HOME);
    store = new TrailStore(landscapeOf(area));
    store.setCatalogue(area.catalogue);
  }, 120_000);
  afterAll(() => rmSync(dir, { recursive: true }));

  test('join at their shared junction, with grade, name and number', async () => {
    const edges = (await findWay(store, spot(1), spot(5))) as Edge[];
    expect(edges[0].way).toMatchObject({
      name: 'Crest',
      ref: '5',
      grade: 'T2',
    });
    expect(edges.reduce((sum, edge) => sum + edge.lengthM, 0)).toBeCloseTo(
      3000,
      -1.3,
    );
  });

  test.each([
    ['through a private gate', 7],
    ['over a closed way', 8],
    ['onto a bridge from under it', 9],
  ])('have no route %s', async (_, id) => {
    expect(await findWay(store, spot(1), spot(id))).toMatch(
      /notConnected|noTrailAtTarget/,
    );
  });
});
