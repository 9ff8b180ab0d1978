import {
  CombineRotation,
  Observer,
  Rotation_EQD_HOR,
  Rotation_EQJ_HOR,
  Rotation_GAL_EQJ,
} from 'astronomy-engine';
import { toDirection, toVector } from '../camera/projection';
import type { Direction, LatLon } from '../geodesy/earth';

/** Right ascension and declination, or galactic longitude and latitude, in degrees. */
export type SkyPoint = readonly [lonDeg: number, latDeg: number];

/** Star catalogues use the equator of the year 2000; the sky turns about the pole of the date. */
export type SkyFrame = 'catalogue' | 'ofDate' | 'galactic';

/** Finds where fixed points of the sky stand at one time and place, before refraction. */
export function skyPlacer(
  frame: SkyFrame,
  epochMs: number,
  { lat, lon }: LatLon,
): (point: SkyPoint) => Direction {
  const toHorizon = (frame === 'ofDate' ? Rotation_EQD_HOR : Rotation_EQJ_HOR)(
    new Date(epochMs),
    new Observer(lat, lon, 0),
  );
  const { rot } =
    frame === 'galactic'
      ? CombineRotation(Rotation_GAL_EQJ(), toHorizon)
      : toHorizon;
  return ([lonDeg, latDeg]) => {
    const [y, x, z] = toVector({ bearingDeg: lonDeg, elevationDeg: latDeg });
    const along = (axis: number): number =>
      rot[0][axis] * x + rot[1][axis] * y + rot[2][axis] * z;
    // The library's axes are north, west and up.
    return toDirection([-along(1), along(0), along(2)]);
  };
}
