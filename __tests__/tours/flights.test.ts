import fc from 'fast-check';
import {
  destination,
  directionTo,
  distanceM,
  wrap180,
} from '../../src/lib/geodesy/earth';
import { thinned } from '../../src/lib/tours/course';
import {
  between,
  durationS,
  poseAt,
  STATIONS_PER_S,
  type Flight,
} from '../../src/lib/tours/flight';
import { planOrbit } from '../../src/lib/tours/orbit';
import { smoothedOver } from '../../src/lib/tours/smoothing';
import { FASTEST_TURN_DEG_PER_S, planTour } from '../../src/lib/tours/tour';
import { hillsM, overHills, TRAILHEAD, walk } from './hills';

const FEW = { numRuns: 30 };

const anywhere = fc.record({
  lat: fc.integer({ min: -7000, max: 7000 }).map(lat => lat / 100),
  lon: fc.oneof(fc.integer({ min: -180, max: 179 }), fc.constant(179.995)),
});
const steps = fc.array(fc.tuple(fc.nat(359), fc.nat(2000)), { maxLength: 20 });
const tracks = fc
  .tuple(
    anywhere,
    fc.array(fc.tuple(fc.nat(5000), steps), { minLength: 1, maxLength: 3 }),
  )
  .map(([start, parts]) =>
    parts.map(([awayM, part]) => walk(destination(start, 90, awayM), part)),
  );

const posesOf = (flight: Flight, count = 1000) =>
  Array.from({ length: count + 1 }, (_, step) => poseAt(flight, step / count));
const lowestM = (flight: Flight) =>
  Math.min(...posesOf(flight).map(({ eye }) => eye.eleM - hillsM(eye)));

describe('a tour', () => {
  it('is never near the ground', () =>
    fc.assert(
      fc.asyncProperty(tracks, async segments => {
        expect(lowestM(await planTour(segments, overHills))).toBeGreaterThan(
          70,
        );
      }),
      FEW,
    ));

  it('looks at the start first and at the end last', () =>
    fc.assert(
      fc.asyncProperty(tracks, async segments => {
        const { stations } = await planTour(segments, overHills);
        const points = segments.flat();
        expect(distanceM(stations[0].focus, points[0])).toBeLessThan(1);
        expect(distanceM(stations.at(-1).focus, points.at(-1))).toBeLessThan(1);
      }),
      FEW,
    ));

  it('turns and climbs gently, however the track bends', () =>
    fc.assert(
      fc.asyncProperty(anywhere, steps, async (start, bends) => {
        const flight = await planTour([walk(start, bends)], overHills);
        const poses = posesOf(flight, flight.stations.length - 1);
        const fastest = (angle: 'headingDeg' | 'pitchDeg') =>
          STATIONS_PER_S *
          Math.max(
            ...poses
              .slice(1)
              .map((pose, at) =>
                Math.abs(wrap180(pose[angle] - poses[at][angle])),
              ),
          );
        expect(fastest('headingDeg')).toBeLessThan(
          FASTEST_TURN_DEG_PER_S + 0.5,
        );
        expect(fastest('pitchDeg')).toBeLessThan(15);
      }),
      FEW,
    ));

  it('faces up a flight of switchbacks, from behind and above', async () => {
    const zigzag = walk(
      TRAILHEAD,
      Array.from({ length: 40 }, (_, bend) => [bend % 2 ? 75 : 285, 80]),
    );
    const flight = await planTour([zigzag], overHills);
    for (const { headingDeg, pitchDeg } of posesOf(flight)) {
      expect(Math.abs(wrap180(headingDeg))).toBeLessThan(20);
      expect(pitchDeg).toBeLessThan(0);
    }
  });

  it('comes round for the way back', async () => {
    const outAndBack = walk(TRAILHEAD, [
      [90, 5000],
      [270, 5000],
    ]);
    const flight = await planTour([outAndBack], overHills);
    expect(poseAt(flight, 0.2).headingDeg).toBeCloseTo(90, 0);
    expect(poseAt(flight, 0.9).headingDeg).toBeCloseTo(270, 0);
  });

  it.each([
    [0, 4, 8],
    [5, 4, 8],
    [1000, 20, 40],
    [50_000, 120, 240],
    [3_000_000, 500, 620],
  ])('of %d m lasts between %d and %d s', async (lengthM, least, most) => {
    const line = walk(TRAILHEAD, Array(50).fill([80, lengthM / 50]));
    const flight = await planTour([line], overHills);
    expect(durationS(flight)).toBeGreaterThan(least);
    expect(durationS(flight)).toBeLessThan(most);
    expect(lowestM(flight)).toBeGreaterThan(70);
  });

  it('cuts across a wide gap, and flies across a narrow one', async () => {
    const leg = (awayM: number) =>
      walk(destination(TRAILHEAD, 0, awayM), [[0, 1000]]);
    const flight = await planTour([leg(0), leg(1200), leg(90_000)], overHills);
    expect(flight.cuts.size).toBe(1);
    const awayKm = posesOf(flight).map(
      ({ eye }) => distanceM(TRAILHEAD, eye) / 1000,
    );
    expect(awayKm.filter(km => km > 3 && km < 89)).toEqual([]);
    expect(durationS(flight)).toBeLessThan(60);
  });
});

describe('an orbit', () => {
  it('circles clear of the terrain, with its target in sight', () =>
    fc.assert(
      fc.asyncProperty(
        anywhere,
        fc.nat(359),
        fc.nat(50_000),
        async (spot, sideDeg, awayM) => {
          const seenFrom = destination(spot, sideDeg, awayM + 10);
          const flight = await planOrbit(spot, seenFrom, overHills);
          const target = { ...spot, eleM: hillsM(spot) };
          expect(lowestM(flight)).toBeGreaterThan(70);
          posesOf(flight, 36).forEach(({ eye, headingDeg, pitchDeg }, step) => {
            const { bearingDeg, elevationDeg } = directionTo(eye, target);
            expect(wrap180(headingDeg - bearingDeg)).toBeCloseTo(0, 1);
            expect(Math.abs(pitchDeg - elevationDeg)).toBeLessThan(10);
            const roundDeg = directionTo(target, eye).bearingDeg - sideDeg;
            expect(wrap180(roundDeg - step * 10)).toBeCloseTo(0, 0);
            for (const share of [0.15, 0.3, 0.5, 0.7, 0.9]) {
              expect(
                target.eleM + (eye.eleM - target.eleM) * share,
              ).toBeGreaterThan(hillsM(between(target, eye, share)));
            }
          });
        },
      ),
      FEW,
    ));
});

it('smooths heights without lowering any', () =>
  fc.assert(
    fc.property(
      fc.array(fc.nat(9000), { minLength: 5 }),
      fc.boolean(),
      (heights, loops) =>
        smoothedOver(heights, 4, loops).every(
          (height, at) => height > heights[at] - 1e-6,
        ),
    ),
  ));

it('thins a long track to bare positions, and keeps the ends of its segments', () => {
  const long = Array.from({ length: 50_000 }, (_, at) => ({
    lat: at / 1e5,
    lon: 7,
    timeMs: at,
  }));
  const short = walk(TRAILHEAD, [[0, 5]]);
  const [first, ...others] = thinned([[], long, [{ lat: 0, lon: 0 }], short]);
  expect(first.length).toBeLessThan(4002);
  expect([first[0], first.at(-1)]).toEqual([
    { lat: 0, lon: 7 },
    { lat: 0.49999, lon: 7 },
  ]);
  expect(others).toEqual([short]);
  expect(thinned([[TRAILHEAD], []])).toEqual([[TRAILHEAD]]);
});
