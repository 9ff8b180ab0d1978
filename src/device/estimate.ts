import * as v from 'valibot';
import { ESTIMATE_URL, USER_AGENT } from '../config';
import type { LatLon } from '../lib/geodesy/earth';
import type { Estimate } from '../lib/locating/state';
import { deviceTimeZone } from './locale';

const TIMEOUT_MS = 6000;

const answerSchema = v.object({
  location: v.object({
    lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
    lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  }),
});

/** The empty request holds nothing about the user; the service goes by the IP address. */
async function askService(): Promise<LatLon> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(ESTIMATE_URL, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'User-Agent': USER_AGENT },
      body: '{}',
      credentials: 'omit',
      signal: request.signal,
    });
    const { location } = v.parse(answerSchema, await response.json());
    return { lat: location.lat, lon: location.lng };
  } finally {
    clearTimeout(timer);
  }
}

/** The network's estimate, else the chief town of the phone's time zone, else null. */
export async function estimatePosition(
  chiefTown: (timeZone: string) => Promise<LatLon | null>,
): Promise<Estimate | null> {
  try {
    return { ...(await askService()), source: 'network' };
  } catch {
    const town = await chiefTown(deviceTimeZone()).catch(() => null);
    return town && { lat: town.lat, lon: town.lon, source: 'timeZone' };
  }
}
