import fc from 'fast-check';
import { ensurePacks } from '../../packs/build';
import { areaAround, landscapeOf } from '../../scripts/packLandscape';
import { destination, distanceM } from '../../src/lib/geodesy/earth';
import { fromMercator } from '../../src/lib/geodesy/mercator';
import { areaIdAt } from '../../src/lib/pack/area';
import { findWay } from '../../src/lib/trails/findWay';
import { GRADES } from '../../src/lib/trails/grade';
import { positionOf, type Edge } from '../../src/lib/trails/network';
import { planRoute } from '../../src/lib/trails/planRoute';
import type { Route } from '../../src/lib/trails/route';
import { decodeTrails } from '../../src/lib/trails/trailsCodec';
import { TrailStore } from '../../src/lib/trails/trailStore';
import { offset } from '../packs/madeUpSources';
import { describeWithShared, sharedPath } from '../support/shared';
import { cones, madeUpLand } from '../terrain/madeUpLand';
import { expectAsCheap, plainRouter } from './dijkstra';
import { deviceWith, trail } from './madeUpTrails';

/** Where four areas meet. */
const CORNER = fromMercator(133 / 256, 91 / 256);
const DATE_LINE = fromMercator(0, 140 / 256);
const at = (eastM: number, northM = 0) => offset(CORNER, eastM, northM);

async function routeOver(edges: Edge[], from, to, heightAt = _ => 100) {
  const { landscape } = madeUpLand(CORNER, heightAt);
  const outcome = await planRoute(landscape, deviceWith(edges).store, from, to);
  return (outcome as { route: Route }).route;
}

test('finds what plain Dijkstra finds, across chunks, areas and the date line', () => {
  const link = fc.record({
    column: fc.nat(3),
    row: fc.nat(3),
    north: fc.boolean(),
    grade: fc.constantFrom(...GRADES),
    kind: fc.constantFrom('trail' as const, 'street' as const, 'road' as const),
  });
  const links = fc.uniqueArray(link, {
    minLength: 6,
    maxLength: 30,
    size: 'max',
    selector: ({ column, row, north }) => `${column} ${row} ${north}`,
  });
  const centres = fc.constantFrom(CORNER, DATE_LINE);
  return fc.assert(
    fc.asyncProperty(
      centres,
      links,
      fc.nat(),
      fc.nat(),
      async (centre, chosen, a, b) => {
        const spot = (column, row) =>
          offset(centre, 700 * column - 1200, 550 * row - 900);
        const edges = chosen.flatMap(({ column, row, north, ...tags }) =>
          trail(
            [
              spot(column, row),
              north ? spot(column, row + 1) : spot(column + 1, row),
            ],
            tags,
          ),
        );
        const { nodes, cheapest } = plainRouter(edges);
        const [start, goal] = [a, b].map(pick => nodes[pick % nodes.length]);
        const found = await findWay(
          deviceWith(edges).store,
          positionOf(start),
          positionOf(goal),
        );
        expectAsCheap(found, cheapest(start, goal));
        if (typeof found !== 'string') {
          expect([found[0].nodes[0], found.at(-1)!.nodes.at(-1)]).toEqual([
            start,
            goal,
          ]);
        }
      },
    ),
    { numRuns: 200 },
  );
});

test('begins and ends at the nearest nodes, also within one edge', async () => {
  const route = await routeOver(
    trail([at(0), at(390)]),
    at(290, 80),
    at(100, -30),
  );
  expect(route.distanceM).toBeCloseTo(195, -0.5);
  expect(distanceM(route.points[0], at(292.5))).toBeLessThan(2);
});

test.each([
  ['noTrailAtStart', at(0, 600), at(1000)],
  ['noTrailAtTarget', at(0), at(1000, -600)],
  ['notConnected', at(0), at(3000)],
  ['tooFar', at(0), at(51_000)],
])('says %s', async (cause, from, to) => {
  const { store } = deviceWith([
    ...trail([at(0), at(1000)]),
    ...trail([at(1010), at(3000)]),
  ]);
  expect(await findWay(store, from, to)).toBe(cause);
});

test('walks round an alpine short cut', async () => {
  const route = await routeOver(
    [
      ...trail([at(0), at(1000)], { grade: 'T5' }),
      ...trail([at(0), at(500, 700), at(1000)], { grade: 'T2' }),
    ],
    at(0),
    at(1000),
  );
  expect(route.segments.map(({ grade }) => grade)).toEqual(['T2']);
});

test('needs the chunk in the middle, and reports one that is damaged', async () => {
  const ends = [at(-5000, 900), at(20_000, 900)] as const;
  const { store, files, catalogue, reportDamaged } = deviceWith(
    trail([...ends]),
  );
  const middle = Object.keys(catalogue)[1];
  const others = { ...catalogue };
  delete others[middle];
  store.setCatalogue(others);
  expect(await findWay(store, ...ends)).toBe('notConnected');
  store.setCatalogue(catalogue);
  expect(await findWay(store, ...ends)).toBeInstanceOf(Array);

  files.get(middle)![20] ^= 1;
  store.setCatalogue({ ...catalogue, [middle]: '2' });
  expect(await findWay(store, ...ends)).toBe('notConnected');
  expect(reportDamaged.mock.calls).toEqual([[middle]]);
});

test('lists each named path once, with its hardest grade', async () => {
  const route = await routeOver(
    [
      ...trail([at(0), at(600)], { name: 'Ridge', grade: 'T1' }),
      ...trail([at(600), at(615)], { kind: 'street' }),
      ...trail([at(900), at(615)], { name: 'Ridge', grade: 'T3' }),
      ...trail([at(900), at(1400)], { kind: 'street' }),
      ...trail([at(1400), at(1500)], { ref: '7' }),
    ],
    at(0),
    at(1500),
  );
  expect(route.segments).toMatchObject([
    { name: 'Ridge', grade: 'T3', distanceM: expect.closeTo(900, -1) },
    { name: null, isRoad: true, distanceM: expect.closeTo(500, -1) },
    { ref: '7', grade: 'unknown' },
  ]);
  expect(
    distanceM(route.points[route.segments[1].firstPoint], at(900)),
  ).toBeLessThan(1);
});

test('climbs a hill, but not through its tunnel', async () => {
  const hill = cones({ ...at(1000), elevationM: 600 });
  const ascentM = async (isOffGround: boolean) => {
    const edges = [
      ...trail([at(0), at(400)]),
      ...trail([at(400), at(1600)], { isOffGround }),
      ...trail([at(1600), at(2000)]),
    ];
    return (await routeOver(edges, at(0), at(2000), hill)).ascentM;
  };
  expect(await ascentM(false)).toBeCloseTo(480, -2);
  expect(await ascentM(true)).toBe(0);
});

describeWithShared('in Andorra', () => {
  const LA_VELLA = { lat: 42.5063, lon: 1.5218 };
  const ARINSAL = { lat: 42.5795, lon: 1.4786 };
  const COMAPEDROSA = { lat: 42.5918, lon: 1.4437 };
  let device;
  let store: TrailStore;
  let plain: ReturnType<typeof plainRouter>;

  beforeAll(async () => {
    const { packDir } = await ensurePacks(sharedPath('data/sources'));
    const [west, east] = [{ lat: 42.55, lon: 1.3 }, LA_VELLA].map(spot =>
      areaAround(packDir, spot),
    );
    device = {
      catalogue: { ...west.catalogue, ...east.catalogue },
      read: key => west.read(key) ?? east.read(key),
    };
    expect(areaIdAt(LA_VELLA)).toBe('8-129-94');
    store = new TrailStore(landscapeOf(device));
    store.setCatalogue(device.catalogue);
    plain = plainRouter(
      Object.keys(device.catalogue)
        .filter(key => key.startsWith('features/'))
        .flatMap(key => decodeTrails(device.read(key))),
    );
  }, 600_000);

  test('agrees with plain Dijkstra on random pairs', () => {
    const spot = fc
      .tuple(fc.nat(359), fc.noBias(fc.nat(10_000)))
      .map(([bearing, awayM]) =>
        destination({ lat: 42.54, lon: 1.57 }, bearing, awayM),
      );
    const node = fc
      .noBias(fc.nat(plain.nodes.length - 1))
      .map(pick => plain.nodes[pick]);
    return fc.assert(
      fc.asyncProperty(node, node, spot, async (start, goal, offTrail) => {
        const found = await findWay(store, positionOf(start), positionOf(goal));
        expectAsCheap(found, plain.cheapest(start, goal));
        const stay = await findWay(store, offTrail, offTrail);
        const gapM =
          typeof stay === 'string'
            ? 500
            : distanceM(positionOf(stay[0].nodes[0]), offTrail);
        expect(gapM).toBeCloseTo(Math.min(500, plain.nearestM(offTrail)), 0);
      }),
      { numRuns: 25 },
    );
  }, 60_000);

  test('climbs Comapedrosa, 1,400 m over Arinsal, by the GR 11', async () => {
    const { route } = (await planRoute(
      landscapeOf(device),
      store,
      ARINSAL,
      COMAPEDROSA,
    )) as { route: Route };
    expect(route.distanceM / 1000).toBeCloseTo(6, -0.6);
    expect(route.ascentM).toBeGreaterThan(1300);
    expect(route.ascentM).toBeLessThan(1600);
    expect(route.segments.map(({ ref }) => ref).join()).toMatch(/GR.?11/);
  });
});
