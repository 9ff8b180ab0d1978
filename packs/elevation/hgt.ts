import { unzipSync } from 'fflate';
import { open, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { crc32, gunzipSync } from 'node:zlib';
import type { ElevationSource, Grid } from './grid';

const VOID = -32768;

/** Columns and rows: 3″ and 1″ cells, and their half-width forms from beyond 50°. */
const SHAPES = [
  [1201, 1201],
  [3601, 3601],
  [601, 1201],
  [1801, 3601],
];

function hgtGrid(name: string, byteLength: number): Grid {
  const corner = /([ns])(\d{2})([ew])(\d{3})/i.exec(path.basename(name));
  if (!corner || Number(corner[2]) > 90 || Number(corner[4]) > 180) {
    throw new Error(
      'an .hgt file is named for its south-west corner, like N45E007.hgt',
    );
  }
  const shape = SHAPES.find(([wide, high]) => 2 * wide * high === byteLength);
  if (!shape) {
    throw new Error(
      `it is cut short or not an .hgt cell: ${byteLength} bytes are not 1201 × 1201 or 3601 × 3601 heights`,
    );
  }
  const [columns, rows] = shape;
  const southLat = Number(corner[2]) * (/n/i.test(corner[1]) ? 1 : -1);
  return {
    projection: 'geographic',
    columns,
    rows,
    westLon: Number(corner[4]) * (/e/i.test(corner[3]) ? 1 : -1),
    stepLon: 1 / (columns - 1),
    northY: -(southLat + 1),
    stepY: 1 / (rows - 1),
  };
}

function hgtSource(
  file: string,
  grid: Grid,
  readBytes: () => Promise<Uint8Array>,
): ElevationSource {
  async function read(): Promise<Float32Array> {
    const bytes = await readBytes();
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const heightsM = new Float32Array(grid.columns * grid.rows);
    for (let i = 0; i < heightsM.length; i++) {
      const heightM = view.getInt16(2 * i);
      heightsM[i] = heightM === VOID ? NaN : heightM;
    }
    return heightsM;
  }
  return { file, grid, read };
}

export async function openHgt(file: string): Promise<ElevationSource[]> {
  const grid = hgtGrid(file, (await stat(file)).size);
  return [hgtSource(file, grid, () => readFile(file))];
}

/** A gzip file ends with the length of its content. */
async function gzipContentLength(file: string): Promise<number> {
  const handle = await open(file);
  try {
    const at = Math.max(0, (await handle.stat()).size - 4);
    return (await handle.read(Buffer.alloc(4), 0, 4, at)).buffer.readUInt32LE();
  } finally {
    await handle.close();
  }
}

export async function openGzippedHgt(file: string): Promise<ElevationSource[]> {
  const maxOutputLength = await gzipContentLength(file);
  return [
    hgtSource(file, hgtGrid(file, maxOutputLength), async () =>
      gunzipSync(await readFile(file), { maxOutputLength }),
    ),
  ];
}

async function unzipEntry(file: string, name: string): Promise<Uint8Array> {
  const archive = await readFile(file);
  const bytes = unzipSync(archive, { filter: entry => entry.name === name })[
    name
  ];
  // fflate neither checks nor reports an entry's CRC, but an intact one's is in the archive.
  const crc = Buffer.alloc(4);
  crc.writeUInt32LE(crc32(bytes));
  if (!archive.includes(crc)) {
    throw new Error(`the checksum of ${name} does not match`);
  }
  return bytes;
}

/** An archive may hold many cells, in folders. */
export async function openZippedHgt(file: string): Promise<ElevationSource[]> {
  const sources: ElevationSource[] = [];
  unzipSync(await readFile(file), {
    filter({ name, originalSize }) {
      if (/(^|\/)[^./][^/]*\.hgt$/i.test(name)) {
        const grid = hgtGrid(name, originalSize);
        sources.push(hgtSource(file, grid, () => unzipEntry(file, name)));
      }
      return false;
    },
  });
  if (sources.length === 0) throw new Error('the archive holds no .hgt file');
  return sources;
}
