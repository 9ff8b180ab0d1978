import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { ensurePacks } from '../../packs/build';
import { areaAround, landscapeOf } from '../../scripts/packLandscape';
import {
  apparentSlope,
  bearingDeg,
  destination,
  distanceM,
  RAD_PER_DEG,
} from '../../src/lib/geodesy/earth';
import { survey, WHOLE_CIRCLE } from '../../src/lib/sightlines/survey';
import { TerrainCursor } from '../../src/lib/terrain/terrainCursor';
import { standingAt } from '../../src/lib/viewpoint';
import { describeWithShared, sharedPath } from '../support/shared';

describeWithShared('sightlines on real terrain', () => {
  let packDir;
  beforeAll(async () => {
    ({ packDir } = await ensurePacks(sharedPath('data/sources')));
  }, 600_000);

  async function lookRound(position) {
    const landscape = landscapeOf(areaAround(packDir, position));
    const { eye } = await landscape.stand(standingAt(position));
    const { sights } = await survey(landscape, eye, { wedge: WHOLE_CIRCLE });
    return {
      landscape,
      eye,
      refs: new Set(sights.map(({ place }) => place.sourceRef)),
    };
  }

  test('98 % of the reference’s visible summits are found, and at most one hidden', async () => {
    const viewpoints = JSON.parse(
      readFileSync(sharedPath('reference/sightlines.json'), 'utf8'),
    );
    expect(viewpoints).toHaveLength(6);
    for (const { name, visible, hidden, ...position } of viewpoints) {
      const { refs } = await lookRound(position);
      const found =
        visible.filter(({ ref }) => refs.has(ref)).length / visible.length;
      const wrong = hidden.filter(ref => refs.has(ref));
      expect({ name, enough: found >= 0.98, tooMany: wrong.slice(1) }).toEqual({
        name,
        enough: true,
        tooMany: [],
      });
    }
  }, 120_000);

  test('at any viewpoint, they agree with a plain march over the finest heights', async () => {
    const lats = fc.integer({ min: 45_700, max: 46_700 });
    const lons = fc.integer({ min: 6700, max: 7900 });
    await fc.assert(
      fc.asyncProperty(fc.noBias(lats), fc.noBias(lons), async (lat, lon) => {
        const { landscape, eye, refs } = await lookRound({
          lat: lat / 1000,
          lon: lon / 1000,
        });
        const summits = (await landscape.placesIn(() => true)).filter(
          place =>
            place.sourceRef.startsWith('node/') &&
            place.kind === 'peak' &&
            distanceM(eye, place) > 1000 &&
            distanceM(eye, place) < 30_000,
        );
        const clearancesDeg = await landscape.settle(() => {
          const cursor = new TerrainCursor(landscape.terrain);
          return summits.map(place => {
            const awayM = distanceM(eye, place);
            const bearing = bearingDeg(eye, place);
            let highest = -Infinity;
            for (let rangeM = 20; rangeM < awayM - 300; rangeM += 40) {
              const groundM = cursor.heightAt(
                destination(eye, bearing, rangeM),
              );
              highest = Math.max(
                highest,
                apparentSlope(eye.eleM, groundM, rangeM),
              );
            }
            return (
              (apparentSlope(eye.eleM, place.elevationM, awayM) - highest) /
              RAD_PER_DEG
            );
          });
        });
        const wrong = summits.filter(
          (place, index) =>
            Math.abs(clearancesDeg[index]) > 0.3 &&
            clearancesDeg[index] > 0 !== refs.has(place.sourceRef),
        );
        expect(summits.length).toBeGreaterThan(20);
        expect(wrong.slice(1).map(place => place.name)).toEqual([]);
      }),
      { numRuns: 4, endOnFailure: true },
    );
  }, 120_000);
});
