import type { UserFile } from '../../src/lib/userFile';

export function fileOf(
  content: string | Uint8Array,
  name: string | null = null,
): UserFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return {
    name,
    bytes: bytes.length,
    uri: '',
    read: async (from, length) => bytes.subarray(from, from + length),
    release: async () => {},
  };
}

export const gpx = (body: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">\n${body}\n</gpx>\n`;

export const trkpts = (points: number[][], tag = 'trkpt') =>
  points
    .map(
      ([lat, lon, eleM]) =>
        `<${tag} lat="${lat}" lon="${lon}">${eleM === undefined ? '' : `<ele>${eleM}</ele>`}</${tag}>`,
    )
    .join('\n');

export const trk = (name: string, ...segments: number[][][]) =>
  `<trk><name>${name}</name>${segments.map(points => `<trkseg>${trkpts(points)}</trkseg>`).join('')}</trk>`;

/** A winding walk with a receiver's jitter, a point a second. */
export function longWalk(count: number): string {
  const points = Array.from({ length: count }, (_, at) => {
    const lat = 46 + at * 4e-6 + 1e-5 * Math.sin(at * at);
    const lon = 7.7 + 2e-3 * Math.sin(at / 150) + 1e-5 * Math.cos(at * at);
    const eleM = 2000 + 500 * Math.sin(at / 3000);
    const time = new Date(1.7e12 + at * 1000).toISOString();
    return `  <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">\n   <ele>${eleM.toFixed(1)}</ele>\n   <time>${time}</time>\n  </trkpt>`;
  });
  return gpx(
    `<trk><name>Long walk</name><trkseg>\n${points.join('\n')}\n</trkseg></trk>`,
  );
}
