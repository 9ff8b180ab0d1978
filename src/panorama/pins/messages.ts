import type { ScreenRect } from '../../lib/camera/look';
import type { LatLon } from '../../lib/geodesy/earth';
import type { Pin } from '../../lib/paths/markers';
import type { Vantage } from '../../lib/paths/vantage';

export interface PinOnScreen {
  id: string;
  name: string;
  box: ScreenRect;
}

export type PinsToPage =
  /** All the user's markers. */
  | { type: 'pins'; pins: Pin[] }
  /** Answered by a `vantage` with the same serial. */
  | { type: 'findVantage'; spot: LatLon; serial: number };

export type PinsFromPage =
  | { type: 'pinsOnScreen'; pins: PinOnScreen[] }
  | { type: 'pinTapped'; id: string }
  | { type: 'vantage'; vantage: Vantage; serial: number };
