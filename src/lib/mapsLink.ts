import type { LatLon } from './geodesy/earth';

/** The link that shows a pin in the system's maps app, or in OpenStreetMap where there is no such app. */
export function mapsLink(
  system: string,
  place: LatLon,
  pinName: string,
): string {
  const [lat, lon] = [place.lat, place.lon].map(deg => deg.toFixed(6));
  switch (system) {
    case 'android':
      return `geo:${lat},${lon}?q=${lat},${lon}`;
    case 'ios':
      return `https://maps.apple.com/?ll=${lat},${lon}&q=${encodeURIComponent(pinName)}`;
    default:
      return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=14/${lat}/${lon}`;
  }
}
