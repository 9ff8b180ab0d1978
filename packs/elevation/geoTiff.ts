import { fromFile, type GeoTIFFImage } from 'geotiff';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { M_PER_FOOT } from '../features/elevationTag';
import { COPERNICUS_CREDITS } from './credits';
import type { ElevationSource, Grid } from './grid';

/** A larger image is read in blocks of this many samples a side. */
const BLOCK_SAMPLES = 3601;

const MERCATOR_WIDTH_M = 2 * Math.PI * 6_378_137;
const MERCATOR_CODES = [3857, 3785, 900913];
const GEOGRAPHIC_MODEL = 2;
const PIXEL_IS_POINT = 2;
const FOOT_CODES = [9002, 9003];

async function withImage<T>(
  file: string,
  work: (image: GeoTIFFImage) => Promise<T>,
): Promise<T> {
  const tiff = await fromFile(file);
  try {
    return await work(await tiff.getImage());
  } finally {
    await tiff.close();
  }
}

function imageGrid(image: GeoTIFFImage): Grid {
  const keys = image.getGeoKeys() ?? {};
  const isMercator = MERCATOR_CODES.includes(keys.ProjectedCSTypeGeoKey);
  if (!isMercator && keys.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL) {
    throw new Error(
      `its projection (EPSG:${keys.ProjectedCSTypeGeoKey ?? 'unknown'}) is neither geographic nor Web Mercator; convert it with gdalwarp -t_srs EPSG:4326`,
    );
  }
  if (image.getSamplesPerPixel() !== 1) {
    throw new Error(
      `it has ${image.getSamplesPerPixel()} bands, not one band of heights`,
    );
  }
  const matrix = image.fileDirectory.getValue('ModelTransformation');
  const [stepEast, stepNorth] = matrix
    ? [matrix[0], matrix[5]]
    : image.getResolution();
  if (!(stepEast > 0 && stepNorth < 0) || matrix?.[1] || matrix?.[4]) {
    throw new Error('its rows do not run west to east, from the north down');
  }
  // The origin is the first sample where pixels are points, and its corner where they are areas.
  const inset = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  const [east, north] = image.getOrigin();
  const unit = isMercator ? 1 / MERCATOR_WIDTH_M : 1;
  const degPerUnit = isMercator ? 360 * unit : 1;
  return {
    projection: isMercator ? 'mercator' : 'geographic',
    columns: image.getWidth(),
    rows: image.getHeight(),
    westLon: (east + inset * stepEast) * degPerUnit,
    stepLon: stepEast * degPerUnit,
    northY: (isMercator ? 0.5 : 0) - (north + inset * stepNorth) * unit,
    stepY: -stepNorth * unit,
  };
}

/** geotiff reads zeros past the end of a file. */
async function checkComplete(file: string, image: GeoTIFFImage): Promise<void> {
  const { fileDirectory, isTiled } = image;
  const part = isTiled ? 'Tile' : 'Strip';
  const offsets = await fileDirectory.loadValue(`${part}Offsets`);
  const lengths = await fileDirectory.loadValue(`${part}ByteCounts`);
  const { size } = await stat(file);
  const isComplete =
    offsets &&
    lengths &&
    Array.from(offsets).every(
      (at, i) => Number(at) + Number(lengths[i]) <= size,
    );
  if (!isComplete) throw new Error(`it is cut short at ${size} bytes`);
}

async function readWindow(
  image: GeoTIFFImage,
  window: number[],
): Promise<Float32Array> {
  const [samples] = await image.readRasters({ window });
  const noData = Math.fround(image.getGDALNoData() ?? NaN);
  const band = await image.getGDALMetadata(0);
  const inFeet = FOOT_CODES.includes(image.getGeoKeys()?.VerticalUnitsGeoKey);
  const scale = Number(band?.SCALE ?? 1);
  const offset = Number(band?.OFFSET ?? 0);
  const mPerUnit = inFeet ? M_PER_FOOT : 1;
  return new Float32Array(samples).map(sample =>
    sample === noData ? NaN : (sample * scale + offset) * mPerUnit,
  );
}

/** [first, end) of each block. Blocks share their edge samples, as .hgt cells do. */
function blocksAlong(samples: number): number[][] {
  const count = Math.ceil((samples - 1) / (BLOCK_SAMPLES - 1));
  const edge = (i: number): number => Math.round((i * (samples - 1)) / count);
  return Array.from({ length: count }, (_, i) => [edge(i), edge(i + 1) + 1]);
}

export function openGeoTiff(file: string): Promise<ElevationSource[]> {
  return withImage(file, async image => {
    const whole = imageGrid(image);
    await checkComplete(file, image);
    const isCopernicus = /^Copernicus_DSM_(COG_)?10_/.test(path.basename(file));
    return blocksAlong(whole.rows).flatMap(([top, bottom]) =>
      blocksAlong(whole.columns).map(([left, right]) => ({
        file,
        credits: isCopernicus ? COPERNICUS_CREDITS : [],
        grid: {
          ...whole,
          columns: right - left,
          rows: bottom - top,
          westLon: whole.westLon + left * whole.stepLon,
          northY: whole.northY + top * whole.stepY,
        },
        read: () =>
          withImage(file, reopened =>
            readWindow(reopened, [left, top, right, bottom]),
          ),
      })),
    );
  });
}
