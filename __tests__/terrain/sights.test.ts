import { destination, distanceM, dropM } from '../../src/lib/geodesy/earth';
import { survey, WHOLE_CIRCLE } from '../../src/lib/sightlines/survey';
import { standingAt } from '../../src/lib/viewpoint';
import { cones, madeUpLand, summit } from './madeUpLand';

const HOME = { lat: 46, lon: 7.8 };
const near = summit('Near', destination(HOME, 90, 4000), 1100);
const behind = summit('Behind', destination(HOME, 90, 8000), 1700);
const towering = summit('Towering', destination(HOME, 90, 12_000), 3600);
const west = summit('West', destination(HOME, 270, 9000), 900);
const places = [near, behind, towering, west];
const land = (options = {}) =>
  madeUpLand(HOME, cones(...places), { places, ...options });

async function namesFrom(landscape, viewpoint, wedge = WHOLE_CIRCLE) {
  const { eye } = await landscape.stand(viewpoint);
  const { sights } = await survey(landscape, eye, { wedge });
  return sights.map(({ place }) => place.name).sort();
}

describe('among four cones', () => {
  const { landscape } = land();

  test('only those with a free line of sight are named', async () => {
    expect(await namesFrom(landscape, standingAt(HOME))).toEqual([
      'Near',
      'Towering',
      'West',
    ]);
  });

  test('a wedge finds its own part of the circle', async () => {
    const wedge = { headingDeg: 265, halfWidthDeg: 10 };
    expect(await namesFrom(landscape, standingAt(HOME), wedge)).toEqual([
      'West',
    ]);
  });

  test('from the air, the hidden one appears and the altitude is shown', async () => {
    const flying = {
      ...HOME,
      snapM: 0,
      height: { kind: 'altitude' as const, eleM: 9000 },
    };
    expect(await namesFrom(landscape, flying)).toContain('Behind');
    expect(await landscape.stand(flying)).toMatchObject({
      shownEleM: 9000,
      groundM: 100,
    });
  });

  test('an altitude under the ground stands on it', async () => {
    const buried = {
      ...HOME,
      snapM: 0,
      height: { kind: 'altitude' as const, eleM: -50 },
    };
    expect(await landscape.stand(buried)).toMatchObject({
      shownEleM: 100,
      eye: { eleM: expect.closeTo(120) },
    });
  });

  test('a fix down the north face stands on the summit and sees south', async () => {
    const fix = destination(towering, 0, 20);
    const {
      summit: stoodOn,
      shownEleM,
      eye,
    } = await landscape.stand(standingAt(fix));
    expect([stoodOn.name, shownEleM, distanceM(eye, towering)]).toEqual([
      'Towering',
      3600,
      0,
    ]);
    expect(await namesFrom(landscape, standingAt(fix))).toEqual([
      'Behind',
      'Near',
      'West',
    ]);
  });

  test('a fix beyond its own accuracy stays where it is', async () => {
    const fix = destination(towering, 0, 80);
    expect((await landscape.stand(standingAt(fix, 30))).summit).toBeNull();
    expect((await landscape.stand(standingAt(fix, 100))).summit.name).toBe(
      'Towering',
    );
    expect((await landscape.stand(standingAt(towering, 0))).summit).toBeNull();
  });
});

test('curvature with refraction lowers a point 100 km away by 683 m', () => {
  expect(dropM(100_000)).toBeCloseTo(682.8, 1);
});

test('nothing is named through land known only from the world relief', async () => {
  const isRough = ({ lon }) => lon < 7.76 && lon > 7.74;
  expect(
    await namesFrom(land({ isRough }).landscape, standingAt(HOME)),
  ).toEqual(['Near', 'Towering']);
});

test('a damaged chunk is reported once, and used again when it has been replaced', async () => {
  const { landscape, chunks, catalogue } = land();
  chunks.read.mockResolvedValueOnce(new Uint8Array([1, 2, 3]));
  expect((await landscape.groundAt(HOME)).eleM).toBe(0);
  expect((await landscape.groundAt(HOME)).eleM).toBe(0);
  expect(chunks.reportDamaged.mock.calls).toEqual([
    [chunks.read.mock.calls[0][0]],
  ]);
  landscape.setCatalogue(catalogue);
  expect((await landscape.groundAt(HOME)).eleM).toBeCloseTo(100);
});
