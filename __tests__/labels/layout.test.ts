import fc from 'fast-check';
import { projector } from '../../src/lib/camera/projection';
import { destination, directionTo } from '../../src/lib/geodesy/earth';
import type { ShownLabel } from '../../src/lib/labels/arrange';
import { Room } from '../../src/lib/labels/room';
import {
  bare,
  blinksInTurn,
  boxOf,
  cameraOn,
  EYE,
  idsOf,
  labellerFor,
  LANDSCAPE,
  outlookOf,
  overlap,
  PORTRAIT,
  scene,
  sightAt,
  summitsOf,
  TERRAINS,
  type TerrainName,
} from './scenes';

const terrains = Object.keys(TERRAINS) as TerrainName[];
const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 10, max: max * 10 })).map(n => n / 10);

const leaderOf = ({ dot, leaderTopPt, leaderBottomPt }: ShownLabel) => ({
  x: dot.x,
  y: dot.y + leaderTopPt,
  width: 0,
  height: leaderBottomPt - leaderTopPt,
});

test('no label overlaps another, a leader, a control or an edge, and each dot is on its anchor', () => {
  const outlooks = terrains.map((terrain, seed) => scene(terrain, seed));
  const look = fc.record({
    headingDeg: between(0, 360),
    pitchDeg: fc.oneof(
      { arbitrary: between(-15, 20), weight: 4 },
      between(-89, 89),
    ),
    rollDeg: fc.oneof(fc.constant(0), between(-180, 180)),
    fovDeg: between(3, 100),
  });
  let checked = 0;
  fc.assert(
    fc.property(
      fc.nat(outlooks.length - 1),
      fc.constantFrom(LANDSCAPE, PORTRAIT),
      fc.constantFrom(1, 1.3, 3),
      fc.array(look, { minLength: 2, maxLength: 2 }),
      between(0, 400),
      (index, screen, fontScale, looks, strayM) => {
        const labeller = labellerFor(outlooks[index], screen, { fontScale });
        labeller.setUser(outlooks[index].sights[0].anchor);
        const eye = { ...EYE, ...destination(EYE, 40, strayM) };
        for (const camera of looks.map(each => cameraOn(screen, each))) {
          const room = new Room(camera, []);
          const labels = labeller.labelsFor(camera, eye);
          const faults = labels.flatMap(label => {
            const { anchor, direction, id } = label.subject;
            const { x, y, width, height } = room.bounds(label.dot, label.box);
            const dot = room.turned(label.dot);
            const exact = projector(camera)(
              anchor ? directionTo(eye, anchor) : direction,
            )!;
            return Object.entries({
              astray: Math.hypot(dot.x - exact.x, dot.y - exact.y) > 1e-6,
              clipped:
                Math.min(x, y) < 8 ||
                x + width > screen.widthPt - 8 ||
                y + height > screen.heightPt - 8,
              covered: screen.keepClear.some(rect =>
                overlap(rect, { x, y, width, height }),
              ),
              overlaps: labels.some(
                other => other !== label && overlap(boxOf(label), boxOf(other)),
              ),
              crossed: labels.some(
                other =>
                  other !== label && overlap(boxOf(label), leaderOf(other)),
              ),
            }).flatMap(([fault, found]) => (found ? `${id} ${fault}` : []));
          });
          expect(faults).toEqual([]);
          checked += labels.length;
        }
      },
    ),
    { numRuns: 120 },
  );
  expect(checked).toBeGreaterThan(1000);
});

test.each([
  ['summit', LANDSCAPE, 60],
  ['summit', PORTRAIT, 60],
  ['valley', LANDSCAPE, 45],
  ['plane', LANDSCAPE, 45],
] as const)(
  'a full, shaky turn makes no label blink: %s, case %#',
  (terrain, screen, fovDeg) => {
    const { pitchDeg } = TERRAINS[terrain];
    expect(
      blinksInTurn(scene(terrain, 5), screen, { fovDeg, pitchDeg }),
    ).toEqual([]);
  },
);

test('a label at the edge does not flicker in a shaky hand', () => {
  const labeller = labellerFor(
    outlookOf([sightAt('Edge', 0, 2)]),
    bare(LANDSCAPE),
  );
  const forms = Array.from({ length: 2000 }, (_, step) => {
    const headingDeg = -60 + step * 0.02 + 0.15 * (-1) ** step;
    return summitsOf(
      labeller.labelsFor(cameraOn(LANDSCAPE, { headingDeg }), EYE),
    )[0]?.pose.form;
  });
  const changes = forms.filter(
    (form, step) => step > 0 && form !== forms[step - 1],
  );
  expect(changes.length).toBeGreaterThan(0);
  expect(changes.length).toBeLessThanOrEqual(3);
});

test.each([0, 90])(
  'labels stay calm at 250 m/s, looking %i° off the course',
  headingDeg => {
    const start = scene('plane', 3);
    const labeller = labellerFor(start, bare(LANDSCAPE));
    const camera = cameraOn(LANDSCAPE, {
      headingDeg,
      pitchDeg: -14,
      fovDeg: 45,
    });
    const goneAt = new Map<string, number>();
    let before: string[] = [];
    let changes = 0;
    let blinks = 0;
    // Twenty seconds at twenty frames a second, with four outlooks a second.
    for (let frame = 0; frame < 400; frame++) {
      const eye = { ...EYE, ...destination(EYE, 0, frame * 12.5) };
      if (frame % 5 === 1) {
        labeller.setOutlook(outlookOf(start.sights, -4, eye));
      }
      const labels = labeller.labelsFor(camera, eye, frame * 50);
      const now = idsOf(labels);
      const inner = idsOf(
        labels.filter(({ dot }) => dot.x > 64 && dot.x < camera.widthPt - 64),
      );
      before
        .filter(id => !now.includes(id))
        .forEach(id => goneAt.set(id, frame));
      const arrivals = frame > 0 ? now.filter(id => !before.includes(id)) : [];
      blinks += arrivals.filter(
        id => inner.includes(id) && frame - (goneAt.get(id) ?? -Infinity) < 20,
      ).length;
      changes += arrivals.filter(id => inner.includes(id)).length;
      before = now;
      expect(now.length).toBeGreaterThan(7);
    }
    expect(blinks).toBe(0);
    expect(changes).toBeLessThan(20);
  },
);

test('a main summit beside a control flips its label, and stays in the sky', () => {
  const outlook = outlookOf([sightAt('Weisshorn', 0, 3, { importance: 15 })]);
  const labeller = labellerFor(outlook, LANDSCAPE);
  const formAt = (headingDeg: number) =>
    summitsOf(labeller.labelsFor(cameraOn(LANDSCAPE, { headingDeg }), EYE))[0]
      .pose.form;
  expect([formAt(0), formAt(-44), formAt(0)]).toEqual([
    'right',
    'left',
    'right',
  ]);
});

test('tilting down and back up brings the labels back to the sky', () => {
  const labeller = labellerFor(scene('summit', 2), LANDSCAPE);
  const inSkyAt = (pitchDeg: number) =>
    labeller
      .labelsFor(cameraOn(LANDSCAPE, { pitchDeg }), EYE)
      .filter(({ pose }) => pose.sky).length;
  const down = Array.from({ length: 28 }, (_, step) => inSkyAt(-step));
  const up = Array.from({ length: 31 }, (_, step) => inSkyAt(step - 27));
  expect(down[27]).toBe(0);
  expect(up[30]).toBeGreaterThanOrEqual(down[0] - 2);
});

test('a summit with no sky on screen gets a plate', () => {
  const outlook = outlookOf([sightAt('Knoll', 0, -20)]);
  const camera = cameraOn(LANDSCAPE, { pitchDeg: -35 });
  const [label] = summitsOf(
    labellerFor(outlook, LANDSCAPE).labelsFor(camera, EYE),
  );
  expect(label.pose.form).toBe('plate');
});

test('a shoulder is named only once zooming has parted it from its summit', () => {
  const outlook = outlookOf([
    sightAt('Shoulder', 0.6, 1.9, { importance: 8 }),
    sightAt('Summit', 0, 2, { importance: 16 }),
  ]);
  const labeller = labellerFor(outlook, LANDSCAPE);
  const namedAt = (fovDeg: number) =>
    idsOf(
      summitsOf(
        labeller.labelsFor(cameraOn(LANDSCAPE, { fovDeg, pitchDeg: 2 }), EYE),
      ),
    );
  expect([namedAt(60), namedAt(4), namedAt(60)]).toEqual([
    ['Summit'],
    ['Summit', 'Shoulder'],
    ['Summit'],
  ]);
});

test('a compass badge steps below a summit on the horizon, also across north', () => {
  const outlook = outlookOf([sightAt('North Peak', 359.9, 0)], -1);
  const labels = labellerFor(outlook, LANDSCAPE).labelsFor(
    cameraOn(LANDSCAPE),
    EYE,
  );
  const badge = labels.find(({ caption }) => caption.spoken === 'N')!;
  const gapPt = boxOf(badge).y - summitsOf(labels)[0].dot.y;
  expect(gapPt).toBeGreaterThan(3);
  expect(gapPt).toBeLessThan(20);
});

test("the user's mark and the summit they stand on are both shown, until the mark is removed", () => {
  const summit = sightAt('Summit', 10, 3);
  const labeller = labellerFor(outlookOf([summit]), LANDSCAPE, {
    compassPoints: [],
  });
  labeller.setUser(summit.anchor);
  expect(idsOf(labeller.labelsFor(cameraOn(LANDSCAPE), EYE))).toEqual([
    'user',
    'Summit',
  ]);
  labeller.setUser(null);
  expect(idsOf(labeller.labelsFor(cameraOn(LANDSCAPE), EYE))).toEqual([
    'Summit',
  ]);
});

test('labels rise above a twilight glow', () => {
  const labeller = labellerFor(outlookOf([sightAt('Summit', 0, 2)]), LANDSCAPE);
  labeller.setGlow(12);
  const [label] = summitsOf(labeller.labelsFor(cameraOn(LANDSCAPE), EYE));
  expect(label.pose.sky!.rowDeg).toBeGreaterThan(9);
});
