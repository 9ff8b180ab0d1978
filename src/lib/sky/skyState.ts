import { vec3 } from 'gl-matrix';
import type { Camera } from '../camera/look';
import {
  axesOf,
  focalLengthPt,
  toVector,
  type Vector,
} from '../camera/projection';
import {
  horizonDeg,
  RAD_PER_DEG,
  type Direction,
  type GeoPoint,
} from '../geodesy/earth';
import { smoothstep, tableAt } from '../maths';
import { moonAt, moonLitFraction, sunAt, type Disc } from './bodies';
import { refracted } from './refraction';

/** A disc as the air shows it: raised, and flattened near the horizon. */
export interface SeenDisc extends Disc {
  /** Its height over its width. */
  squash: number;
}

/** The sky over one eye at one moment. */
export interface SkyState {
  epochMs: number;
  eye: GeoPoint;
  sun: SeenDisc;
  moon: SeenDisc;
  litFraction: number;
  /** Toward the sun from the moon's face: to the right, up, and toward the viewer. */
  moonLighting: Vector;
  /** The faintest star that shows overhead. */
  limitingMagnitude: number;
}

export const SKY_DEG_PER_MS = 360 / 86_164_000;

/** True to size they would be 3 pt in the usual view, and the phase could not be read. */
const SMALLEST_RADIUS_PT = 10;
const FULL_MOON_MAGNITUDES = 1.3;
const LIMITING_MAGNITUDE_BY_SUN_DEG = [
  [-17, 6.6],
  [-12, 5],
  [-9, 3.6],
  [-6, 1.8],
  [-2, -1.5],
];

function seen(disc: Disc, eyeM: number): SeenDisc {
  const [bottomDeg, topDeg] = [-1, 1].map(
    side =>
      refracted(
        { ...disc, elevationDeg: disc.elevationDeg + side * disc.radiusDeg },
        eyeM,
      ).elevationDeg,
  );
  return {
    ...disc,
    elevationDeg: (bottomDeg + topDeg) / 2,
    squash: (topDeg - bottomDeg) / (2 * disc.radiusDeg),
  };
}

/** `other` for a viewer who faces `faced`: to the right, up, and toward the viewer. */
export function relativeTo(faced: Direction, other: Direction): Vector {
  const { right, up, forward } = axesOf({
    headingDeg: faced.bearingDeg,
    pitchDeg: faced.elevationDeg,
    rollDeg: 0,
  });
  const vector = toVector(other);
  return [
    vec3.dot(vector, right),
    vec3.dot(vector, up),
    -vec3.dot(vector, forward),
  ];
}

export function skyStateAt(epochMs: number, eye: GeoPoint): SkyState {
  const sun = sunAt(epochMs, eye);
  const moon = moonAt(epochMs, eye);
  const litFraction = moonLitFraction(epochMs);
  const moonlight = litFraction ** 2 * smoothstep(-2, 15, moon.elevationDeg);
  return {
    epochMs,
    eye,
    sun: seen(sun, eye.eleM),
    moon: seen(moon, eye.eleM),
    litFraction,
    moonLighting: relativeTo(moon, sun),
    limitingMagnitude: Math.min(
      tableAt(LIMITING_MAGNITUDE_BY_SUN_DEG, sun.elevationDeg)[1],
      LIMITING_MAGNITUDE_BY_SUN_DEG[0][1] - FULL_MOON_MAGNITUDES * moonlight,
    ),
  };
}

/** Whether any of the disc is over the sea's horizon. Terrain may still hide it. */
export function isUp(disc: SeenDisc, eyeM: number): boolean {
  return disc.elevationDeg + disc.radiusDeg * disc.squash > horizonDeg(eyeM);
}

export function degreesPerPoint(camera: Camera): number {
  return 1 / focalLengthPt(camera) / RAD_PER_DEG;
}

export function drawnRadiusDeg(disc: Disc, camera: Camera): number {
  return Math.max(disc.radiusDeg, SMALLEST_RADIUS_PT * degreesPerPoint(camera));
}

/** At least how far something has to move to come on screen; 0 or less if it may be there. */
export function gapToViewDeg(direction: Direction, camera: Camera): number {
  const halfDiagonalPt = Math.hypot(camera.widthPt, camera.heightPt) / 2;
  const offAxis = vec3.angle(toVector(direction), axesOf(camera).forward);
  return (
    (offAxis - Math.atan(halfDiagonalPt / focalLengthPt(camera))) / RAD_PER_DEG
  );
}
