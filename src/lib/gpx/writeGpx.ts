import { DOMImplementation, XMLSerializer } from '@xmldom/xmldom';
import { breather } from '../breather';
import { wrap180 } from '../geodesy/earth';
import { DEGREE_DECIMALS, tidyName } from '../paths/markers';
import type { Marker } from '../records';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** GPX has no colour of its own for waypoints; OsmAnd's extension is the best known. */
const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Offline 3D Mountain Map" xmlns="http://www.topografix.com/GPX/1/1" xmlns:osmand="https://osmand.net">`;

const xml = new DOMImplementation().createDocument(null, '');

/** The schema takes no exponent. */
function decimal(value: number, decimals: number): string {
  return value.toFixed(decimals).replace(/\.?0+$/, '');
}

function leaf(name: string, text: string): string {
  const node = xml.createTextNode(text);
  return `<${name}>${new XMLSerializer().serializeToString(node)}</${name}>`;
}

function waypoint(marker: Marker): string {
  const { eleM, createdAt, name, colour } = marker;
  // Rounding comes first, since the schema takes −180 but not 180.
  const [lat, lon] = [marker.lat, marker.lon].map(deg =>
    decimal(wrap180(Number(deg.toFixed(DEGREE_DECIMALS))), DEGREE_DECIMALS),
  );
  return [
    `  <wpt lat="${lat}" lon="${lon}">`,
    eleM === null ? '' : leaf('ele', decimal(eleM, 2)),
    leaf('time', createdAt),
    leaf('name', tidyName(name)),
    `<extensions>${leaf('osmand:color', colour)}</extensions></wpt>`,
  ].join('');
}

/** GPX 1.1 with a waypoint for each marker. */
export async function writeGpx(markers: Marker[]): Promise<string> {
  const breathe = breather();
  const lines = [HEAD];
  for (const marker of markers) {
    lines.push(waypoint(marker));
    await breathe();
  }
  return `${lines.join('\n')}\n</gpx>\n`;
}
