import fc from 'fast-check';
import { wrap180 } from '../../src/lib/geodesy/earth';
import { between } from '../camera/cameras';

/** Anywhere on the map, and often near 70° N, the equator or the 180° meridian. */
export const places = fc.record({
  lat: fc.oneof(between(-80, 80), between(69, 71), between(-1, 1)),
  lon: fc.oneof(between(-180, 180), between(179, 181)).map(wrap180),
});
