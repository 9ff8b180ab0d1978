import { Mosaic } from '../../packs/elevation/mosaic';
import type { SourcePlace } from '../../packs/features';
import { settlePlaces } from '../../packs/settlePlaces';
import { TileMaker } from '../../packs/tileMaker';
import { distanceM, type LatLon } from '../../src/lib/geodesy/earth';
import { tileAt } from '../../src/lib/geodesy/mercator';
import { ARC_3, nodeNear, offset, peak, sourceAround } from './madeUpSources';

const TOP = { lat: 46.5, lon: 7.5 };
const BLOCK = tileAt(TOP, 7);

/** A blunt 3,000 m mountain on a plain, with its ridge running east and west. */
function mountainM({ lat, lon }: LatLon) {
  const eastM = distanceM(TOP, { lat: TOP.lat, lon });
  const northM = distanceM(TOP, { lat, lon: TOP.lon });
  return Math.max(1000, 3080 - Math.hypot(80, 0.5 * eastM, northM));
}

let mosaic: Mosaic;
beforeAll(async () => {
  mosaic = await Mosaic.over([sourceAround(TOP, 240, ARC_3, mountainM)]);
});

async function settle(...places: SourcePlace[]) {
  const settled = await settlePlaces(places, mosaic, BLOCK);
  const maker = new TileMaker(mosaic, {
    lifts: settled.lifts,
    lakes: [],
    glaciers: [],
  });
  const heightAt = async (at: LatLon, z?: number) =>
    (await nodeNear(maker, at, z)).heightM;
  return { ...settled, heightAt };
}

it('lifts a summit where it stands, at every zoom', async () => {
  const surveyed = offset(TOP, 90, 30);
  const { labelled, heightAt } = await settle(peak('a', surveyed, 3140));
  expect(labelled[0]).toMatchObject({ ...surveyed, elevationM: 3140 });
  for (const z of [7, 8, 9, 10, 11])
    expect(await heightAt(surveyed, z)).toBe(3140);
  expect(await heightAt(TOP)).toBeLessThan(3140);
});

it('lifts the ridges more than the faces, and nothing far away', async () => {
  const [before, after] = [await settle(), await settle(peak('a', TOP, 3140))];
  const riseM = async (at: LatLon) =>
    (await after.heightAt(at)) - (await before.heightAt(at));
  expect(await riseM(offset(TOP, 260))).toBeGreaterThan(
    2 * (await riseM(offset(TOP, 0, 260))) + 10,
  );
  expect(await riseM(offset(TOP, 1000))).toBe(0);
});

it('takes the trees off a summit that the data has too high', async () => {
  expect(await (await settle(peak('a', TOP, 2980))).heightAt(TOP)).toBe(2980);
});

it('does not bury a shoulder under its summit’s lift, and ranks it lower however famous', async () => {
  const shoulder = offset(TOP, 260);
  const { all, heightAt } = await settle(
    peak('shoulder', shoulder, 2950, { importance: 3 }),
    peak('main', TOP, 3200),
  );
  expect(await heightAt(shoulder)).toBe(2950);
  expect(await heightAt(TOP)).toBe(3200);
  expect(all[0].importance).toBeCloseTo(3 + Math.log2(0.26) + 2950 / 500, 1);
  expect(all[1].importance).toBeCloseTo(Math.log2(30) + 3200 / 500, 1);
});

it('makes the better known of two equal summits the main one', async () => {
  const { all } = await settle(
    peak('a', TOP, 3050),
    peak('b', offset(TOP, 100), 3050, { importance: 1 }),
  );
  expect(all[1].importance - all[0].importance).toBeGreaterThan(8);
});

it.each([
  ['in feet', 10_000, 3048],
  ['missing', null, 3000],
  ['short of a digit', 305, 3000],
  ['far too great', 4050, 3000],
])('mends a height that is %s', async (_, statedM, expectedM) => {
  const { labelled } = await settle(peak('a', TOP, statedM));
  expect(Math.abs(labelled[0].elevationM! - expectedM)).toBeLessThan(20);
});

it('moves a summit off a face onto the top beside it', async () => {
  const { labelled } = await settle(peak('a', offset(TOP, 0, 330), 3100));
  expect(distanceM(labelled[0], TOP)).toBeLessThan(220);
  expect(labelled[0].elevationM).toBe(3100);
});

it('keeps doubtful places for search, unchanged, but never labels or lifts them', async () => {
  const { all, labelled, lifts } = await settle(
    peak('far down a face', offset(TOP, 0, 1500), 3100),
    peak('from an atlas', TOP, 3100, { rough: true }),
    peak('off the sources', offset(TOP, 50_000), 3100),
  );
  expect(all.map(place => place.elevationM)).toEqual([3100, 3100, 3100]);
  expect([labelled, lifts]).toEqual([[], []]);
});

it('believes a summit whose whole top is a void in the data', async () => {
  const topless = await Mosaic.over([
    sourceAround(TOP, 120, ARC_3, at =>
      mountainM(at) > 2300 ? NaN : mountainM(at),
    ),
  ]);
  const { labelled } = await settlePlaces(
    [peak('a', TOP, 3080)],
    topless,
    BLOCK,
  );
  expect(labelled).toMatchObject([{ ...TOP, elevationM: 3080 }]);
});

it('gives a village the terrain’s height', async () => {
  const { labelled, lifts } = await settle(
    peak('a', offset(TOP, 0, 5000), null, { kind: 'village' }),
  );
  expect(labelled[0].elevationM).toBe(1000);
  expect(lifts).toEqual([]);
});
