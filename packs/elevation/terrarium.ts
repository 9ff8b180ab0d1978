import { decode as decodeWebp } from '@cwasm/webp';
import { PNG } from 'pngjs';
import { tileCentre, type TileId } from '../../src/lib/geodesy/mercator';
import { cellSizeM, TILE_CELLS } from '../../src/lib/pack/heightTile';
import type { ElevationSource } from './grid';

/** World data is surveyed at 30 m; finer tiles would quadruple a download for little. */
const COARSEST_CELL_M = 40;

/** The first zoom at which tiles of this many pixels are fine enough, in and around a tile. */
export function terrariumZoomAt(tile: TileId, pixels: number): number {
  const { lat } = tileCentre(tile);
  const worldCellM = (cellSizeM(0, lat) * TILE_CELLS) / pixels;
  return Math.ceil(Math.log2(worldCellM / COARSEST_CELL_M));
}

export function decodePicture(bytes: Buffer): {
  width: number;
  height: number;
  data: ArrayLike<number>;
} {
  return bytes.toString('latin1', 1, 4) === 'PNG'
    ? PNG.sync.read(bytes)
    : decodeWebp(bytes);
}

/** A WebP or PNG tile whose red, green and blue are 256ths, units and fractions above −32,768 m. */
export function terrariumSource(
  file: string,
  { z, x, y }: TileId,
  pixels: number,
  readBytes: () => Promise<Buffer>,
): ElevationSource {
  const step = 1 / (pixels * 2 ** z);
  async function read(): Promise<Float32Array> {
    const { width, height, data } = decodePicture(await readBytes());
    if (width !== pixels || height !== pixels) {
      throw new Error(
        `tile ${z}/${x}/${y} has ${width} × ${height} pixels, not ${pixels} × ${pixels}`,
      );
    }
    const heightsM = new Float32Array(pixels * pixels);
    for (let i = 0, at = 0; i < heightsM.length; i++, at += 4) {
      heightsM[i] =
        data[at + 3] === 0
          ? NaN
          : 256 * data[at] + data[at + 1] + data[at + 2] / 256 - 32_768;
    }
    return heightsM;
  }
  return {
    file,
    grid: {
      projection: 'mercator',
      columns: pixels,
      rows: pixels,
      westLon: (x * pixels + 0.5) * step * 360 - 180,
      stepLon: step * 360,
      northY: (y * pixels + 0.5) * step,
      stepY: step,
    },
    read,
  };
}
