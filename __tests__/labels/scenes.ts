import fc from 'fast-check';
import type { Camera, ScreenRect } from '../../src/lib/camera/look';
import {
  destination,
  directionTo,
  distanceM,
  dropM,
  RAD_PER_DEG,
  type GeoPoint,
} from '../../src/lib/geodesy/earth';
import type { ShownLabel } from '../../src/lib/labels/arrange';
import type { MeasureText } from '../../src/lib/labels/caption';
import { Labeller, type LabelSettings } from '../../src/lib/labels/labeller';
import type { Place, PlaceKind } from '../../src/lib/place';
import type { Outlook, Sight } from '../../src/lib/sightlines/sight';

export const EYE: GeoPoint = { lat: 46, lon: 8, eleM: 3000 };

/** The fonts' mean letter widths. */
const measure: MeasureText = (text, font) =>
  Array.from(text).length *
  font.sizePt *
  (font.face === 'heading' ? 0.6 : 0.52);

export interface Screen {
  widthPt: number;
  heightPt: number;
  keepClear: ScreenRect[];
}

const rect = (x: number, y: number, width: number, height: number) => ({
  x,
  y,
  width,
  height,
});

export const LANDSCAPE: Screen = {
  widthPt: 844,
  heightPt: 390,
  keepClear: [
    rect(12, 12, 52, 366),
    rect(682, 12, 150, 32),
    rect(76, 327, 140, 51),
    rect(780, 166, 52, 212),
  ],
};
export const PORTRAIT: Screen = {
  widthPt: 390,
  heightPt: 844,
  keepClear: [
    rect(0, 0, 390, 47),
    rect(228, 54, 150, 32),
    rect(12, 762, 366, 56),
    rect(326, 538, 52, 212),
  ],
};
export const bare = (screen: Screen): Screen => ({ ...screen, keepClear: [] });

export function cameraOn(
  { widthPt, heightPt }: Screen,
  look: Partial<Camera> = {},
): Camera {
  return {
    headingDeg: 0,
    pitchDeg: 0,
    rollDeg: 0,
    fovDeg: 60,
    widthPt,
    heightPt,
    ...look,
  };
}

export function labellerFor(
  outlook: Outlook,
  { keepClear }: Screen,
  settings: Partial<LabelSettings> = {},
) {
  const labeller = new Labeller(measure);
  labeller.setSettings({
    units: 'metric',
    language: 'en',
    fontScale: 1,
    compassPoints: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
    userCaption: 'You',
    keepClear,
    ...settings,
  });
  labeller.setOutlook(outlook);
  return labeller;
}

export function sightAt(
  name: string,
  bearingDeg: number,
  elevationDeg: number,
  place: Partial<Place> = {},
  rangeM = 10_000,
): Sight {
  const eleM =
    EYE.eleM + dropM(rangeM) + rangeM * Math.tan(elevationDeg * RAD_PER_DEG);
  const anchor = { ...destination(EYE, bearingDeg, rangeM), eleM };
  return {
    anchor,
    distanceM: rangeM,
    sharpness: 0,
    place: {
      id: name,
      kind: 'peak',
      name,
      altNames: [],
      names: {},
      lat: anchor.lat,
      lon: anchor.lon,
      elevationM: Math.round(eleM),
      countryCode: '',
      sourceRef: '',
      importance: 10,
      wikipedia: null,
      wikidata: null,
      ...place,
    },
  };
}

/** The skyline falls away from each summit, down to `floorDeg`. */
export function outlookOf(sights: Sight[], floorDeg = 0, eye = EYE): Outlook {
  const skylineDeg = new Float32Array(1080).fill(floorDeg);
  for (const { anchor } of sights) {
    const { bearingDeg, elevationDeg } = directionTo(eye, anchor);
    for (let off = -30; off <= 30; off++) {
      const step = (Math.round(bearingDeg * 3) + off + 1080) % 1080;
      skylineDeg[step] = Math.max(
        skylineDeg[step],
        elevationDeg - Math.abs(off) / 6,
      );
    }
  }
  return {
    eye,
    skylineDeg,
    sights: sights.map(sight => ({
      ...sight,
      distanceM: distanceM(eye, sight.anchor),
    })),
  };
}

function randomNumbers(seed: number, count: number): number[] {
  return fc
    .sample(fc.noBias(fc.nat(9_999)), { seed, numRuns: count })
    .map(n => n / 10_000);
}

/** The skyline's height and swell, how far below it places lie, and where a person looks. */
export const TERRAINS = {
  summit: {
    skylineDeg: 1.5,
    swellDeg: 2,
    depthDeg: 16,
    pitchDeg: 0,
    nearM: 4_000,
  },
  valley: {
    skylineDeg: 14,
    swellDeg: 8,
    depthDeg: 8,
    pitchDeg: 12,
    nearM: 2_500,
  },
  plane: {
    skylineDeg: -3,
    swellDeg: 0,
    depthDeg: 35,
    pitchDeg: -14,
    nearM: 10_000,
  },
};
export type TerrainName = keyof typeof TERRAINS;

const KINDS: PlaceKind[] = ['town', 'village', 'lake'];

export function scene(
  terrain: TerrainName,
  seed: number,
  count = 400,
): Outlook {
  const { skylineDeg, swellDeg, depthDeg, nearM } = TERRAINS[terrain];
  const numbers = randomNumbers(seed, count * 6);
  const sights = Array.from({ length: count }, (_, index) => {
    const [bearing, depth, fame, length, range, kind] = numbers.slice(
      index * 6,
      index * 6 + 6,
    );
    const swell = swellDeg * Math.sin(bearing * 6 * Math.PI + seed);
    return sightAt(
      `${index}`.padEnd(5 + length ** 2 * 18, 'n'),
      bearing * 360,
      skylineDeg + swell - depthDeg * depth ** 3,
      {
        importance: 4 + 12 * fame,
        kind: KINDS[Math.floor(kind * 30)] ?? 'peak',
      },
      nearM * (1 + 12 * range),
    );
  });
  return outlookOf(sights, skylineDeg - swellDeg - 1);
}

export const idsOf = (labels: ShownLabel[]) =>
  labels.map(({ subject }) => subject.id);

export const summitsOf = (labels: ShownLabel[]) =>
  labels.filter(({ subject }) => ['major', 'summit'].includes(subject.role));

export const boxOf = ({ dot, box }: ShownLabel): ScreenRect => ({
  ...box,
  x: dot.x + box.x,
  y: dot.y + box.y,
});

export const overlap = (a: ScreenRect, b: ScreenRect) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

/** Each label that comes or goes while its dot is well inside the screen, during a full, shaky turn. */
export function blinksInTurn(
  outlook: Outlook,
  screen: Screen,
  look: Partial<Camera>,
): string[] {
  const labeller = labellerFor(outlook, bare(screen));
  const base = cameraOn(screen, look);
  const noise = randomNumbers(7, 997).map(n => (n - 0.5) * 0.4);
  const isInside = (label: ShownLabel) => {
    const { y, width, height } = boxOf(label);
    const sidePt = Math.min(label.dot.x, screen.widthPt - label.dot.x);
    return (
      sidePt > Math.max(width + 24, screen.widthPt / 6) &&
      y > 24 &&
      Math.max(y + height, label.dot.y) < screen.heightPt - 48
    );
  };
  const blinks: string[] = [];
  let before: ShownLabel[] = [];
  // The first steps let the top row settle.
  for (let step = -50; step < 3600; step++) {
    const shake = (axis: number) =>
      noise[((step + 50) * 3 + axis) % noise.length];
    const now = labeller.labelsFor(
      {
        ...base,
        headingDeg: step / 10 + shake(0),
        pitchDeg: base.pitchDeg + shake(1),
        rollDeg: shake(2),
      },
      outlook.eye,
    );
    for (const [labels, others] of step < 0
      ? []
      : [
          [before, now],
          [now, before],
        ]) {
      const ids = idsOf(others);
      for (const label of labels) {
        if (!ids.includes(label.subject.id) && isInside(label)) {
          blinks.push(
            `${label.caption.spoken} at ${step / 10}°, ${Math.round(label.dot.x)},${Math.round(label.dot.y)} ${label.pose.form}`,
          );
        }
      }
    }
    before = now;
  }
  return blinks;
}
