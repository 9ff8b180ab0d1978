import { PNG } from 'pngjs';
import { Mosaic } from '../../packs/elevation/mosaic';
import { Lattice } from '../../packs/lattice';
import type { TileId } from '../../src/lib/geodesy/mercator';
import { SHADING_ZOOMS, tileName } from '../../src/lib/map/pictureTiles';
import { cellSizeM } from '../../src/lib/pack/heightTile';

const SIDE = 512;
/** Few steps of opacity keep the files small. */
const ALPHA_STEP = 6;
const GREY_WITH_ALPHA = 4;

/** Lit from the north-west: white on the sunny side, black in shadow, clear where it is flat. */
async function shadeTile(
  relief: Mosaic,
  { z, x, y }: TileId,
): Promise<Buffer | null> {
  const nodes = SIDE + 1;
  const lattice = new Lattice(z + 1, x * SIDE, y * SIDE, nodes);
  const { heightsM } = await relief.sample(lattice);
  const pixels = Buffer.alloc(2 * SIDE * SIDE);
  for (let row = 0; row < SIDE; row++) {
    // Slopes flatten as cells grow, so coarse cells are shaded harder.
    const steepM = 8 * Math.sqrt(cellSizeM(lattice.z, lattice.lats[row]));
    for (let column = 0; column < SIDE; column++) {
      const node = row * nodes + column;
      const light = (heightsM[node + nodes + 1] - heightsM[node]) / steepM;
      const across = (heightsM[node + nodes] - heightsM[node + 1]) / steepM;
      // Steep ground is also darker, so that ranges show whichever way they run.
      const tone = Math.tanh(light - 0.4 * Math.hypot(light, across));
      const alpha =
        ALPHA_STEP * Math.floor((Math.abs(tone) * 255) / ALPHA_STEP);
      const grey = tone > 0 && alpha > 0 ? 255 : 0;
      pixels.set([grey, alpha], 2 * (row * SIDE + column));
    }
  }
  if (pixels.every(value => value === 0)) {
    return null;
  }
  return PNG.sync.write(
    Object.assign(new PNG(), { width: SIDE, height: SIDE, data: pixels }),
    {
      colorType: GREY_WITH_ALPHA,
      inputColorType: GREY_WITH_ALPHA,
      filterType: 0,
      deflateStrategy: 0,
    },
  );
}

/** The world relief as pictures, in base64. */
export async function worldShading(): Promise<Record<string, string>> {
  const relief = await Mosaic.over([]);
  const pictures: Record<string, string> = {};
  for (const z of Object.values(SHADING_ZOOMS)) {
    for (let y = 0; y < 2 ** z; y++) {
      for (let x = 0; x < 2 ** z; x++) {
        const png = await shadeTile(relief, { z, x, y });
        if (png) pictures[tileName({ z, x, y })] = png.toString('base64');
      }
    }
  }
  return pictures;
}
