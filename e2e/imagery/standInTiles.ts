import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { LatLon } from '../../src/lib/geodesy/earth';
import {
  mercatorX,
  mercatorY,
  worldWidthM,
  type TileId,
} from '../../src/lib/geodesy/mercator';

export type Hue = 'red' | 'green' | 'blue';

const HUES = { red: [220, 20, 20], green: [20, 220, 20], blue: [20, 20, 220] };
const SIDE_PX = 256;
const CAP_RADIUS_M = 500;

/** A map that is green round the summit, and elsewhere red left of the line of sight to it and blue to its right. */
export function sightlineMap(eye: LatLon, summit: LatLon) {
  const [eyeX, eyeY] = [mercatorX(eye.lon), mercatorY(eye.lat)];
  const [topX, topY] = [mercatorX(summit.lon), mercatorY(summit.lat)];
  const capRadius = CAP_RADIUS_M / worldWidthM(summit.lat);
  const hueAt = (x: number, y: number): Hue => {
    if ((x - topX) ** 2 + (y - topY) ** 2 < capRadius ** 2) {
      return 'green';
    }
    return (topX - eyeX) * (y - eyeY) < (topY - eyeY) * (x - eyeX)
      ? 'red'
      : 'blue';
  };
  return ({ z, x, y }: TileId): Buffer => {
    const corners = [0, 1, 2, 3].map(n =>
      hueAt((x + (n % 2)) / 2 ** z, (y + (n >> 1)) / 2 ** z),
    );
    const isNearCap =
      Math.hypot((x + 0.5) / 2 ** z - topX, (y + 0.5) / 2 ** z - topY) <
      capRadius + 2 ** -z;
    // A tile of one colour is drawn as one pixel, which is quicker.
    const side = isNearCap || new Set(corners).size > 1 ? SIDE_PX : 1;
    const tile = new PNG({ width: side, height: side });
    tile.data.fill(255);
    for (let at = 0; at < side ** 2; at++) {
      const across = ((at % side) + 0.5) / side;
      const down = (Math.floor(at / side) + 0.5) / side;
      tile.data.set(
        HUES[hueAt((x + across) / 2 ** z, (y + down) / 2 ** z)],
        4 * at,
      );
    }
    return PNG.sync.write(tile, { filterType: 0, deflateLevel: 1 });
  };
}

/** Answers for the satellite source. Gives the list of the tiles asked for. */
export async function standInForSatellite(
  page: Page,
  draw: (tile: TileId) => Buffer,
) {
  const asked: TileId[] = [];
  await page.route('https://tiles.maps.eox.at/**', route => {
    const [z, y, x] = route
      .request()
      .url()
      .split('/')
      .slice(-3)
      .map(part => parseInt(part, 10));
    asked.push({ z, x, y });
    return route.fulfill({
      body: draw({ z, x, y }),
      headers: { 'Access-Control-Allow-Origin': '*' },
    });
  });
  return asked;
}

/** The screen's pure hues; null where a pixel is any other colour. */
export async function huesOnScreen(page: Page) {
  const { data, width } = PNG.sync.read(await page.screenshot());
  return (x: number, y: number): Hue | null => {
    const at = 4 * (Math.round(y) * width + Math.round(x));
    const channels = [...data.subarray(at, at + 3)];
    const [, second, first] = [...channels].sort((a, b) => a - b);
    return first > 1.5 * second
      ? (Object.keys(HUES) as Hue[])[channels.indexOf(first)]
      : null;
  };
}
