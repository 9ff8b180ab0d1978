import fc from 'fast-check';
import { clearingArcM, eyeOnPath } from '../../src/lib/camera/eyePath';
import {
  destination,
  distanceM,
  VIEW_RANGE_M,
} from '../../src/lib/geodesy/earth';
import { fromMercator } from '../../src/lib/geodesy/mercator';
import { GroundTrack } from '../../src/lib/terrain/groundTrack';
import { Profile } from '../../src/lib/terrain/profile';
import {
  ladderFor,
  RayWalker,
  STANDARD,
} from '../../src/lib/terrain/rayWalker';
import { TerrainCursor } from '../../src/lib/terrain/terrainCursor';
import { standingAt } from '../../src/lib/viewpoint';
import { madeUpLand, ridges } from './madeUpLand';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const bearings = between(0, 360);

test('a ground track stays within a fifth of a drawn cell of the great circle', () => {
  fc.assert(
    fc.property(
      between(-72, 72),
      between(-180, 180),
      bearings,
      between(100, VIEW_RANGE_M),
      (lat, lon, bearing, rangeM) => {
        const track = new GroundTrack({ lat, lon });
        track.aim(bearing);
        const reached = fromMercator(track.x.at(rangeM), track.y.at(rangeM));
        expect(
          distanceM(reached, destination({ lat, lon }, bearing, rangeM)),
        ).toBeLessThan(rangeM / STANDARD.detail / 5);
      },
    ),
  );
});

describe.each([
  ['the Alps', { lat: 46, lon: 7.8 }],
  ['70° N', { lat: 70, lon: 20 }],
  ['the 180° meridian, in the south', { lat: -17, lon: 179.999 }],
])('at %s', (_name, centre) => {
  const { landscape } = madeUpLand(centre, ridges);
  const nearby = fc
    .tuple(bearings, between(0, 4000))
    .map(([bearing, awayM]) => destination(centre, bearing, awayM));
  const groundM = position =>
    new TerrainCursor(landscape.terrain).heightAt(position);
  const walkerFrom = eye =>
    new RayWalker(
      landscape.terrain,
      eye,
      ladderFor(landscape.terrain, eye.lat, STANDARD),
      false,
    );

  test('the drawn ground is the data', async () => {
    await fc.assert(
      fc.asyncProperty(nearby, async position => {
        const { eleM } = await landscape.groundAt(position);
        expect(Math.abs(eleM - ridges(position))).toBeLessThan(2);
      }),
    );
  });

  test('skipping blocks finds the skyline that sampling every rung finds', async () => {
    await fc.assert(
      fc.asyncProperty(
        nearby,
        bearings,
        between(5, 3000),
        async (position, bearing, overM) => {
          const eye = { ...position, eleM: ridges(position) + overM };
          const [skipping, everyRung] = await landscape.settle(() => {
            const walker = walkerFrom(eye);
            const profile = new Profile(walker);
            profile.trace(bearing);
            const slopes = walker.ladder.rangesM.map(
              (rangeM, rung) => walker.riseAtRung(rung) / rangeM,
            );
            return [profile.skylineSlope, Math.max(...slopes)];
          });
          expect(skipping).toBeGreaterThan(everyRung - 1e-4);
          expect(skipping).toBeLessThan(everyRung + 5e-3);
        },
      ),
      { numRuns: 60 },
    );
  });

  test('a sightline meets the profile on the ground', async () => {
    await fc.assert(
      fc.asyncProperty(
        nearby,
        bearings,
        between(-3, -0.5),
        async (position, bearing, slope) => {
          const eye = { ...position, eleM: 2600 };
          const rangeM = await landscape.settle(() => {
            const profile = new Profile(walkerFrom(eye));
            profile.trace(bearing);
            return profile.rangeAt(slope, profile.firstReaching(slope, 1));
          });
          const hit = destination(eye, bearing, rangeM);
          expect(
            Math.abs(eye.eleM + slope * rangeM - ridges(hit)),
          ).toBeLessThan(6);
        },
      ),
      { numRuns: 40 },
    );
  });

  test('the eye stands 20 to 60 m over the ground, and a flight never passes through it', async () => {
    await fc.assert(
      fc.asyncProperty(nearby, nearby, async (start, end) => {
        const { eye: from } = await landscape.stand(standingAt(start));
        const { eye: to } = await landscape.stand(standingAt(end));
        expect(from.eleM - groundM(from)).toBeGreaterThanOrEqual(19.99);
        expect(from.eleM - groundM(from)).toBeLessThanOrEqual(60.01);
        const arcM = await landscape.settle(() =>
          clearingArcM(from, to, groundM),
        );
        const path = {
          from,
          to,
          arcM,
          startMs: 0,
          durationMs: 1000,
          eased: true,
        };
        for (let nowMs = 0; nowMs < 1000; nowMs += 7) {
          const eye = eyeOnPath(path, nowMs);
          expect(eye.eleM).toBeGreaterThan(groundM(eye) + 5);
        }
        expect(eyeOnPath(path, 1000)).toBe(to);
      }),
      { numRuns: 15 },
    );
  });
});
