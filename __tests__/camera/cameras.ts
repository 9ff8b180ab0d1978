import fc from 'fast-check';
import { vec3 } from 'gl-matrix';
import { axesOf } from '../../src/lib/camera/projection';

/** Evenly spread, unlike `fc.double`, which crowds around zero. */
export const between = (min, max) =>
  fc.integer({ min: 0, max: 1e6 }).map(n => min + ((max - min) * n) / 1e6);

export const attitudes = fc.record({
  headingDeg: between(0, 360),
  pitchDeg: between(-90, 90),
  rollDeg: between(-180, 180),
});

export const screens = fc.constantFrom(
  { widthPt: 390, heightPt: 844 },
  { widthPt: 844, heightPt: 390 },
);

/** Shares of the screen's width and height. */
export const spots = fc.record({ x: between(0, 1), y: between(0, 1) });

export const pointOn = ({ widthPt, heightPt }, { x, y }) => ({
  x: x * widthPt,
  y: y * heightPt,
});

export const gapPt = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** How far apart two pictures are, however their angles are written. */
export function pictureGapDeg(a, b) {
  const [from, to] = [axesOf(a), axesOf(b)];
  const chords = ['forward', 'up'].map(axis =>
    vec3.distance(from[axis], to[axis]),
  );
  return (2 * Math.asin(Math.min(1, Math.max(...chords) / 2)) * 180) / Math.PI;
}
