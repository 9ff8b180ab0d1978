import { vec3 } from 'gl-matrix';
import { toVector } from '../camera/projection';
import { RAD_PER_DEG, type Direction } from '../geodesy/earth';
import { lerp, smoothstep, tableAt } from '../maths';

export type Colour = number[];

/** The colours of one moment. Lights are linear; the sky and the haze are sRGB. */
export interface Daylight {
  sun: Direction;
  sunLight: Colour;
  skyLight: Colour;
  haze: Colour;
  glow: Colour;
  /** Rows of elevation, the colour away from the sun and the colour toward it. */
  gradient: number[][];
  /** 1 round sunset, 0 by day and by night. */
  dusk: number;
  night: number;
}

interface Mood {
  sunDeg: number;
  sunLight: Colour;
  skyLight: Colour;
  haze: number;
  glow: number;
  away: number[];
  toward: number[];
}

const GLOW_GAIN = 2;
const STOPS_DEG = [0, 6.5, 13, 22, 52];

const MOODS: Mood[] = [
  {
    sunDeg: -13,
    sunLight: [0.16, 0.2, 0.31],
    skyLight: [0.045, 0.066, 0.15],
    haze: 0x212f56,
    glow: 0x000000,
    away: [0x3c4c7c, 0x25335c, 0x172242, 0x0d152d, 0x070c1e],
    toward: [0x405182, 0x273660, 0x182344, 0x0d152d, 0x070c1e],
  },
  {
    sunDeg: -5,
    sunLight: [0.16, 0.15, 0.22],
    skyLight: [0.09, 0.115, 0.26],
    haze: 0x3a4474,
    glow: 0x2a1408,
    away: [0x404c7e, 0x55558a, 0x444c85, 0x2c3a74, 0x16204e],
    toward: [0xe88c55, 0xb08a84, 0x5a6294, 0x34427e, 0x16204e],
  },
  {
    sunDeg: -1.5,
    sunLight: [1.3, 0.26, 0.12],
    skyLight: [0.14, 0.18, 0.38],
    haze: 0x565d94,
    glow: 0x40220c,
    away: [0x7078a8, 0xd09ca4, 0x7f78ae, 0x3f5092, 0x1e2a5e],
    toward: [0xffa462, 0xeec096, 0x9492b2, 0x4c5c9c, 0x1e2a5e],
  },
  {
    sunDeg: 1.8,
    sunLight: [1.9, 0.55, 0.14],
    skyLight: [0.17, 0.22, 0.43],
    haze: 0x62699f,
    glow: 0x503214,
    away: [0x9692ba, 0xeab0aa, 0x8682b6, 0x44579a, 0x222f66],
    toward: [0xffb878, 0xfad5a4, 0xa5a4be, 0x5668a4, 0x222f66],
  },
  {
    sunDeg: 7,
    sunLight: [1.6, 1.12, 0.66],
    skyLight: [0.18, 0.27, 0.49],
    haze: 0x82a0d0,
    glow: 0x40321c,
    away: [0xe2dede, 0xb6c8e2, 0x8aaedb, 0x6192ce, 0x2f5fae],
    toward: [0xffe8c4, 0xe2dacc, 0xa5bfdc, 0x729fd3, 0x2f5fae],
  },
  {
    sunDeg: 15,
    sunLight: [1.3, 1.18, 0.95],
    skyLight: [0.19, 0.3, 0.52],
    haze: 0x86aede,
    glow: 0x24201a,
    away: [0xdce9f2, 0xa9cdec, 0x80b3e5, 0x5c9cdc, 0x2f6cbe],
    toward: [0xe2edf3, 0xb2d2ed, 0x88b9e7, 0x62a1de, 0x2f6cbe],
  },
];

function fromHex(hex: number): Colour {
  return [(hex >> 16) / 255, ((hex >> 8) & 255) / 255, (hex & 255) / 255];
}

export function toLinear(colour: Colour): Colour {
  return colour.map(part => part ** 2.2);
}

export function daylightFor(sun: Direction): Daylight {
  const blend = (pick: (mood: Mood) => Colour): Colour =>
    tableAt(
      MOODS.map(mood => [mood.sunDeg, ...pick(mood)]),
      sun.elevationDeg,
    ).slice(1);
  const night = smoothstep(-2, -6, sun.elevationDeg);
  return {
    sun,
    sunLight: blend(mood => mood.sunLight),
    skyLight: blend(mood => mood.skyLight),
    haze: blend(mood => fromHex(mood.haze)),
    glow: blend(mood => fromHex(mood.glow)),
    gradient: STOPS_DEG.map((deg, stop) => [
      deg,
      ...blend(mood => [
        ...fromHex(mood.away[stop]),
        ...fromHex(mood.toward[stop]),
      ]),
    ]),
    dusk: smoothstep(9, 2, sun.elevationDeg) * (1 - night),
    night,
  };
}

/** `horizonDeg` is where the sky meets the sea, below level for a raised eye. */
export function skyColour(
  { sun, gradient, glow }: Daylight,
  direction: Direction,
  horizonDeg: number,
): Colour {
  const overDeg = direction.elevationDeg - horizonDeg;
  // Three readings round off the corners between stops, which would show as bands.
  const rows = [0.75, 1, 1.25].map(share => tableAt(gradient, overDeg * share));
  const turn = (direction.bearingDeg - sun.bearingDeg) * RAD_PER_DEG;
  const sunward = (0.5 + 0.5 * Math.cos(turn)) ** 3;
  const nearSun =
    Math.max(0, vec3.dot(toVector(direction), toVector(sun))) ** 14;
  return glow.map((glowPart, part) => {
    const sum = rows.reduce(
      (total, row) => total + lerp(row[1 + part], row[4 + part], sunward),
      0,
    );
    // Eased toward white: cutting off one part alone would turn an orange glow green.
    return lerp(
      sum / rows.length,
      1,
      Math.min(1, GLOW_GAIN * glowPart * nearSun),
    );
  });
}

/** Relative luminance, as contrast ratios use it. */
export function luminanceOf(colour: Colour): number {
  const [red, green, blue] = toLinear(colour);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
