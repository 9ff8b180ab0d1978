import fc from 'fast-check';
import {
  directionTo,
  distanceM,
  RAD_PER_DEG,
} from '../../src/lib/geodesy/earth';
import { FLOATS_PER_CORNER } from '../../src/lib/lines/strokes';
import { frameNear } from '../../src/lib/picture/groundFrame';
import { STANDARD } from '../../src/lib/terrain/rayWalker';
import { chooseSigns, plateOver, platesMeet } from '../../src/lib/trails/signs';
import { projector } from '../../src/lib/camera/projection';
import { jobsOn } from '../../src/panorama/worker/jobs';
import { offset } from '../packs/madeUpSources';
import { cones, madeUpLand } from '../terrain/madeUpLand';
import { deviceWith, trail } from './madeUpTrails';

const EYE = { lat: 46.5, lon: 8, eleM: 400 };
const FRAME = frameNear(EYE, null);
const at = (eastM: number, northM: number) => offset(EYE, eastM, northM);
const HILL = { ...at(0, 2000), elevationM: 700 };
const { landscape } = madeUpLand(EYE, cones(HILL));

async function workerWith(edges = []) {
  const jobs = jobsOn(landscape, deviceWith(edges).store);
  await jobs.noise();
  return jobs;
}

/** Each stroke's corners, as bearings and elevations. */
async function strokesSeen(jobs, left = -40, right = 40) {
  const rect = { left, right, bottom: -20, top: 20 };
  const grid = { rect, columns: (right - left) * 10, rows: 400, rowsPerPt: 1 };
  const { strokes } = await jobs.depth({
    eye: EYE,
    frame: FRAME,
    grid,
    fineness: STANDARD,
    patient: true,
  });
  const found = [];
  for (let first = 0; first < strokes.length; first += FLOATS_PER_CORNER) {
    const [column, row, , halfWidth, red, , , opacity] =
      strokes.subarray(first);
    if (halfWidth === 0) found.push([]);
    else
      found.at(-1).push({
        bearingDeg: left + column / 10,
        elevationDeg: row / 10 - 20,
        halfWidth,
        red,
        opacity,
      });
  }
  return found.slice(0, -1);
}

test('a hill hides the part of a line that runs behind it', async () => {
  const jobs = await workerWith();
  await jobs.setLine('track', {
    segments: [[at(-2500, 4000), at(2500, 4000)]],
    colour: '#FF0000',
  });
  const [west, east, ...more] = await strokesSeen(jobs);
  // The sightline to the plain passes the hill at 250 m, where it is 450 m to each side.
  const flankDeg = Math.atan(450 / 2000) / RAD_PER_DEG;
  expect(more).toEqual([]);
  expect(west.at(-1).bearingDeg).toBeCloseTo(-flankDeg, -0.3);
  expect(east[0].bearingDeg).toBeCloseTo(flankDeg, -0.3);
  expect(east.at(-1)).toMatchObject({
    elevationDeg: expect.closeTo(
      directionTo(EYE, { ...at(2500, 4000), eleM: 100 }).elevationDeg,
      1,
    ),
    red: 1,
    opacity: 1,
  });
  await jobs.setLine('track', null);
  expect(await strokesSeen(jobs)).toEqual([]);
});

test('a line of two points follows the ground up a slope, and skips the gap between segments', async () => {
  const jobs = await workerWith();
  const segments = [
    [at(-300, 1600), at(300, 1600)],
    [at(900, 4500), at(2000, 4500)].map(p => offset(p, 600)),
  ];
  await jobs.setLine('track', { segments, colour: '#FF0000' });
  const strokes = await strokesSeen(jobs);
  expect(strokes).toHaveLength(2);
  const elevations = strokes[0].map(corner => corner.elevationDeg);
  const topDeg = directionTo(EYE, { ...at(0, 1600), eleM: 300 }).elevationDeg;
  expect(Math.max(...elevations)).toBeCloseTo(topDeg, -0.2);
  expect(topDeg - elevations[0]).toBeGreaterThan(2);
});

test('a line behind the eye does not cross the picture', async () => {
  const jobs = await workerWith();
  await jobs.setLine('track', {
    segments: [[at(-3000, -2500), at(3000, -2500), at(3000, 4000)]],
    colour: '#FF0000',
  });
  expect(await strokesSeen(jobs, -30, 30)).toEqual([]);
});

test('trails keep their width, fade with distance, and can be switched off', async () => {
  const jobs = await workerWith(
    trail([at(2000, 3800), at(5500, 10_500)], { grade: 'T3' }),
  );
  const corners = (await strokesSeen(jobs)).flat();
  expect(new Set(corners.map(corner => corner.halfWidth)).size).toBe(1);
  expect(Math.max(...corners.map(corner => corner.opacity))).toBeGreaterThan(
    0.9,
  );
  expect(Math.min(...corners.map(corner => corner.opacity))).toBeLessThan(0.05);
  await jobs.showTrails(false);
  expect(await strokesSeen(jobs)).toEqual([]);
});

test('only trails in sight get a name, and only near ones a place in the legend', async () => {
  const jobs = await workerWith([
    ...trail([at(-200, 3500), at(200, 3500)], { name: 'Hidden', grade: 'T2' }),
    ...trail([at(-900, -3000), at(900, -3000)], { name: 'Open' }),
    ...trail([at(11_500, 0), at(11_500, 900)], { name: 'Far', grade: 'T5' }),
  ]);
  const { grades, stretches } = await jobs.trailView(
    EYE,
    FRAME,
    STANDARD.detail,
  );
  expect(grades).toEqual(['T2', 'unknown']);
  expect(new Set(stretches.map(({ name }) => name))).toEqual(new Set(['Open']));
  expect(distanceM(EYE, at(0, -3000))).toBeCloseTo(
    Math.min(...stretches.flatMap(s => s.stitches.map(t => t.rangeM))),
    -1,
  );
});

describe('signs', () => {
  const style = {
    ptPerRad: 700,
    heightPt: 15,
    widthOf: (text: string) => 6 * text.length + 10,
  };
  const run = (
    bearingDeg: number,
    slope: number,
    turnDeg: number,
    rise: number,
  ) =>
    Array.from({ length: 31 }, (_, step) => ({
      bearingDeg: (bearingDeg + (turnDeg * step) / 30 + 360) % 360,
      slope: slope + (rise * step) / 30,
      rangeM: 2000,
    }));

  test('give the number alone where the name does not fit, and nothing on an upright trail', () => {
    const textsOn = stitches =>
      chooseSigns(
        [{ name: 'Camí de Comapedrosa', ref: 'GR 11', stitches }],
        style,
      ).map(({ text }) => text);
    expect(textsOn(run(355, 0, 10, 0))).toEqual([
      'GR 11 · Camí de Comapedrosa',
    ]);
    expect(textsOn(run(355, 0, 3, 0))).toEqual(['GR 11']);
    expect(textsOn(run(355, 0, 1, -0.3))).toEqual([]);
  });

  test('stand upright and apart on screen', () => {
    const share = (most: number) =>
      fc.integer({ min: -100, max: 100 }).map(n => (n * most) / 100);
    const stretch = fc.record({
      name: fc.string({ minLength: 1, maxLength: 60 }),
      ref: fc.constantFrom(null, '7', 'GR 11'),
      stitches: fc
        .tuple(share(15), share(0.15), share(20), share(0.2))
        .map(args => run(...args)),
    });
    fc.assert(
      fc.property(
        fc.array(stretch, { minLength: 5, maxLength: 20 }),
        share(10),
        (stretches, headingDeg) => {
          const project = projector({
            headingDeg,
            pitchDeg: 0,
            rollDeg: 0,
            fovDeg: 53,
            widthPt: 700,
            heightPt: 700,
          });
          const point = ({ bearingDeg, slope }) =>
            project({
              bearingDeg,
              elevationDeg: Math.atan(slope) / RAD_PER_DEG,
            })!;
          const plates = chooseSigns(stretches, style).map(
            ({ left, right, widthPt }) =>
              plateOver(point(left), point(right), widthPt, style.heightPt),
          );
          plates.forEach((plate, index) => {
            expect(Math.cos(plate.turnRad)).toBeGreaterThan(0.4);
            expect(
              plates.slice(0, index).some(other => platesMeet(plate, other, 0)),
            ).toBe(false);
          });
        },
      ),
    );
  });

  test('plates meet where they cross, and not where only their bounds do', () => {
    const plate = (x: number, y: number, turnRad: number) => ({
      centre: { x, y },
      turnRad,
      widthPt: 100,
      heightPt: 10,
    });
    expect(platesMeet(plate(0, 0, 0.7), plate(10, 0, -0.7), 0)).toBe(true);
    expect(platesMeet(plate(0, 0, 0.7), plate(30, 0, 0.7), 0)).toBe(false);
  });
});
