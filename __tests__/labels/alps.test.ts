import { ensurePacks } from '../../packs/build';
import { areaAround, landscapeOf } from '../../scripts/packLandscape';
import { directionTo, type LatLon } from '../../src/lib/geodesy/earth';
import type { Outlook, Sight } from '../../src/lib/sightlines/sight';
import { survey, WHOLE_CIRCLE } from '../../src/lib/sightlines/survey';
import { standingAt } from '../../src/lib/viewpoint';
import { describeWithShared, sharedPath } from '../support/shared';
import {
  bare,
  blinksInTurn,
  cameraOn,
  idsOf,
  labellerFor,
  LANDSCAPE,
  PORTRAIT,
  summitsOf,
} from './scenes';

const VIEWPOINTS = {
  gornergrat: { lat: 45.9835, lon: 7.7845 },
  breithorn: { lat: 45.941055, lon: 7.74768 },
  niesen: { lat: 46.646174, lon: 7.652278 },
};
/** Long enough to build the packs, where that has not been done yet. */
const SET_UP_MS = 300_000;

async function outlookFrom(packDir: string, position: LatLon) {
  const landscape = landscapeOf(areaAround(packDir, position));
  const { eye } = await landscape.stand(standingAt(position));
  return (await survey(landscape, eye, { wedge: WHOLE_CIRCLE }))!;
}

function lookAt({ eye }: Outlook, { anchor }: Sight, fovDeg: number) {
  const { bearingDeg, elevationDeg } = directionTo(eye, anchor);
  return { headingDeg: bearingDeg, pitchDeg: elevationDeg, fovDeg };
}

describeWithShared('labels in the Alps', () => {
  const outlooks: Record<string, Outlook> = {};

  beforeAll(async () => {
    const { packDir } = await ensurePacks(sharedPath('data/sources'));
    for (const [name, position] of Object.entries(VIEWPOINTS)) {
      outlooks[name] = await outlookFrom(packDir, position);
    }
  }, SET_UP_MS);

  test.each([
    ['gornergrat', 'Matterhorn'],
    ['gornergrat', 'Dufourspitze'],
    ['breithorn', 'Dufourspitze'],
    ['breithorn', 'Mont Blanc'],
    ['niesen', 'Jungfrau'],
  ])('from %s, %s leads its neighbours at every zoom', (viewpoint, name) => {
    const outlook = outlooks[viewpoint];
    const [sight] = outlook.sights
      .filter(({ place }) => place.name.startsWith(name))
      .sort((a, b) => b.anchor.eleM - a.anchor.eleM);
    for (const screen of [LANDSCAPE, PORTRAIT]) {
      const labeller = labellerFor(outlook, screen);
      for (const fovDeg of [100, 60, 40, 20, 10, 5, 3, 12, 60]) {
        const camera = cameraOn(screen, lookAt(outlook, sight, fovDeg));
        const near = summitsOf(labeller.labelsFor(camera, outlook.eye)).filter(
          ({ dot }) => Math.abs(dot.x - screen.widthPt / 2) < 40,
        );
        expect([
          fovDeg,
          near[0].caption.spoken.split(',')[0],
          near[0].pose.sky !== null,
        ]).toEqual([fovDeg, name, true]);
      }
    }
  });

  test.each([60, 45])(
    'a landscape view from Niesen, %i° high, names at least 15 summits',
    fovDeg => {
      const { niesen } = outlooks;
      const counts = Array.from({ length: 12 }, (_, step) => {
        const camera = cameraOn(LANDSCAPE, { headingDeg: step * 30, fovDeg });
        return summitsOf(
          labellerFor(niesen, LANDSCAPE).labelsFor(camera, niesen.eye),
        ).length;
      });
      expect(counts.filter(count => count < 15)).toEqual([]);
    },
  );

  test.each(['gornergrat', 'niesen'])(
    'a summit in sight from %s can be had by zooming in on it',
    viewpoint => {
      const outlook = outlooks[viewpoint];
      const labeller = labellerFor(outlook, LANDSCAPE);
      const missed = outlook.sights
        .filter(({ place }) => place.kind === 'peak')
        .filter((_, index) => viewpoint === 'gornergrat' || index % 15 === 0)
        .filter(sight => {
          const camera = cameraOn(LANDSCAPE, lookAt(outlook, sight, 3));
          labeller.labelsFor(camera, outlook.eye, 0);
          labeller.labelsFor(camera, outlook.eye, 16);
          return !idsOf(labeller.labelsFor(camera, outlook.eye, 500)).includes(
            sight.place.id,
          );
        });
      expect(missed.map(({ place }) => place.name)).toEqual([]);
    },
  );

  test.each([
    ['gornergrat', 60],
    ['niesen', 60],
    ['niesen', 45],
  ])('no label blinks in a full turn on %s at %i°', (viewpoint, fovDeg) => {
    expect(
      blinksInTurn(outlooks[viewpoint], bare(LANDSCAPE), { fovDeg }),
    ).toEqual([]);
  });
});
