import fc from 'fast-check';
import {
  destination,
  distanceM,
  type LatLon,
} from '../../src/lib/geodesy/earth';
import type { Fix } from '../../src/lib/locating/fix';
import { describeWithShared } from '../support/shared';
import { recordedHike, scatterer } from './noisyTrack';
import { GORNERGRAT, locatedAt, north, type Simulation } from './simulation';

function standOn(phone: Simulation, groundM: number, rough = false) {
  const eye = { ...phone.view, eleM: groundM + 20 };
  phone.send({
    type: 'stood',
    viewpoint: phone.view,
    standpoint: { eye, groundM, shownEleM: groundM, summit: null, rough },
  });
}

function repeat(
  phone: Simulation,
  times: number,
  at: LatLon,
  details: Partial<Fix> = {},
) {
  for (let count = 0; count < times; count++) phone.nextFix(at, details);
}

describe('standing still', () => {
  it('does not move the view in ten minutes of noise', () =>
    fc.assert(
      fc.property(
        fc.integer(),
        fc.constantFrom(4, 8, 25, 65),
        fc.constantFrom(null, 0),
        (seed, accuracyM, speedMps) => {
          const scatter = scatterer(accuracyM, seed);
          const phone = locatedAt(north(accuracyM / 2), { accuracyM });
          for (let second = 0; second < 600; second++) {
            phone.nextFix(scatter(GORNERGRAT), { accuracyM, speedMps });
          }
          expect(phone.moves).toHaveLength(1);
        },
      ),
      { numRuns: 25 },
    ));

  it('refines the view with each clearly better fix', () => {
    const phone = locatedAt(north(1200), { accuracyM: 1400 });
    phone.nextFix(north(50), { accuracyM: 65 });
    expect(distanceM(phone.view, north(50))).toBeLessThan(1);
    phone.nextFix(GORNERGRAT, { accuracyM: 5 });
    expect(distanceM(phone.view, GORNERGRAT)).toBeLessThan(2);
    expect(phone.view.snapM).toBe(30);
  });

  it('keeps a good fix when a poor one follows', () => {
    const phone = locatedAt(GORNERGRAT);
    phone.nextFix(north(900), { accuracyM: 1500 });
    expect(phone.moves).toHaveLength(1);
    expect(phone.shown.status).toMatchObject({ kind: 'located', accuracyM: 8 });
  });
});

describe('a wild outlier', () => {
  it.each([150, 3000, 800_000])('%d m off is ignored', rangeM => {
    const phone = locatedAt(GORNERGRAT);
    for (let round = 0; round < 3; round++) {
      phone.nextFix(north(rangeM));
      phone.nextFix(GORNERGRAT);
    }
    expect(phone.moves).toHaveLength(1);
  });

  it('is not confirmed by another somewhere else', () => {
    const phone = locatedAt(GORNERGRAT);
    [3000, 9000, -4000].forEach(rangeM => phone.nextFix(north(rangeM)));
    expect(phone.moves).toHaveLength(1);
  });

  it('is believed when it repeats', () => {
    const phone = locatedAt(GORNERGRAT);
    repeat(phone, 2, north(3000));
    expect(phone.moves[1]).toMatchObject({
      viewpoint: north(3000),
      travel: 'fly',
    });
  });

  it('is believed when the user taps', () => {
    const phone = locatedAt(GORNERGRAT);
    phone.nextFix(north(3000));
    phone.tap();
    expect(phone.view).toMatchObject(north(3000));
    expect(phone.all('setPointing')).toEqual([]);
  });
});

describe.each([
  ['a walk', 1.3, 30],
  ['a train', 45, 30],
  ['a plane', 250, 40],
])('%s', (_name, speedMps, maxLagM) => {
  it.each([speedMps, null])(
    'round a bend is followed in even glides, with the speed given as %s',
    reported => {
      const scatter = scatterer(8, 7);
      const phone = locatedAt(GORNERGRAT, { speedMps: reported });
      let user: LatLon = GORNERGRAT;
      for (let second = 1; second <= 300; second++) {
        const before = phone.view;
        // A sideways acceleration of 1 m/s² for a minute.
        const headingDeg =
          (Math.min(60, Math.max(0, second - 100)) * 57) /
          Math.max(speedMps, 20);
        user = destination(user, headingDeg, speedMps);
        phone.nextFix(scatter(user), { speedMps: reported });
        if (second > 5) {
          expect(distanceM(phone.view, user)).toBeLessThan(maxLagM);
          expect(distanceM(phone.view, before)).toBeLessThan(speedMps + 30);
        }
      }
      expect(new Set(phone.moves.slice(1).map(move => move.travel))).toEqual(
        new Set(['glide']),
      );
    },
  );
});

it('catches up with a walker who has stopped', () => {
  const phone = locatedAt(GORNERGRAT, { accuracyM: 30 });
  for (let step = 1; step <= 110; step++)
    phone.nextFix(north(step), { accuracyM: 30 });
  repeat(phone, 30, north(110), { accuracyM: 30 });
  expect(distanceM(phone.view, north(110))).toBeLessThan(15);
});

it('recentres on a tap when a slow drift has left the view behind', () => {
  const phone = locatedAt(GORNERGRAT, { accuracyM: 60 });
  repeat(phone, 60, north(100), { accuracyM: 60 });
  expect(phone.moves).toHaveLength(1);
  phone.tap();
  expect(distanceM(phone.view, north(100))).toBeLessThan(15);
});

describe('altitude', () => {
  it('is used after three fixes clearly in the air, and dropped after three on the ground', () => {
    const phone = locatedAt(GORNERGRAT);
    standOn(phone, 3100);
    repeat(phone, 2, GORNERGRAT, { altitudeM: 3600 });
    expect(phone.view.height.kind).toBe('ground');
    repeat(phone, 1, GORNERGRAT, { altitudeM: 3600 });
    expect(phone.view).toMatchObject({
      height: { kind: 'altitude', eleM: 3600 },
      snapM: 0,
    });
    repeat(phone, 5, GORNERGRAT, { altitudeM: 3200 });
    expect(phone.view.height).toEqual({ kind: 'altitude', eleM: 3200 });
    repeat(phone, 3, GORNERGRAT, { altitudeM: 3110 });
    expect(phone.view.height.kind).toBe('ground');
  });

  it.each([
    ['at the edge of a cliff', 3100, false, { altitudeM: 3250 }],
    [
      'when it is itself in doubt',
      3100,
      false,
      { altitudeM: 3600, altitudeAccuracyM: 200 },
    ],
    [
      'on the Matterhorn with only the world relief',
      2700,
      true,
      { altitudeM: 4478 },
    ],
  ])('is not used %s', (_where, groundM, rough, details) => {
    const phone = locatedAt(GORNERGRAT);
    standOn(phone, groundM, rough);
    repeat(phone, 10, GORNERGRAT, details);
    expect(phone.moves).toHaveLength(1);
  });

  it('is not used for spikes', () => {
    const phone = locatedAt(GORNERGRAT);
    standOn(phone, 3100);
    [4000, 4000, 3100, 4000, 4000].forEach(altitudeM =>
      phone.nextFix(GORNERGRAT, { altitudeM }),
    );
    expect(phone.moves).toHaveLength(1);
  });

  it('is used in an airliner before any terrain is known, and forgotten once it has landed', () => {
    const phone = locatedAt(GORNERGRAT);
    [1, 2, 3].forEach(second =>
      phone.nextFix(north(240 * second), { altitudeM: 10_500, speedMps: 240 }),
    );
    expect(phone.view.height).toEqual({ kind: 'altitude', eleM: 10_500 });
    phone.wait(1_800_000);
    phone.fix(north(300_000), { altitudeM: 400, speedMps: 0 });
    expect(phone.view.height.kind).toBe('ground');
  });
});

describeWithShared('a recorded hike with noise and outliers added', () => {
  it('is followed closely, on the ground and in short glides', () => {
    const hike = recordedHike();
    const scatter = scatterer(10, 3);
    const phone = locatedAt(hike[0], { accuracyM: 10 });
    const lagsM = hike.slice(1).map((point, index) => {
      const at =
        index % 97 === 50 ? destination(point, index, 700) : scatter(point);
      phone.nextFix(at, {
        accuracyM: 10,
        altitudeM: point.eleM + 40 * Math.sin(index),
      });
      standOn(phone, point.eleM);
      return distanceM(phone.view, point);
    });
    lagsM.sort((a, b) => a - b);
    expect(lagsM.length).toBeGreaterThan(1000);
    expect(lagsM[Math.floor(lagsM.length / 2)]).toBeLessThan(12);
    expect(lagsM[lagsM.length - 1]).toBeLessThan(50);
    expect(phone.moves.length).toBeLessThan(hike.length / 4);
    expect(
      phone.moves
        .slice(1)
        .filter(
          move =>
            move.travel !== 'glide' || move.viewpoint.height.kind !== 'ground',
        ),
    ).toEqual([]);
  });
});
