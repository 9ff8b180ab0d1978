import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { Tags } from './types';

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

/** The library throws on damaged input, which inside a stream would end the process. */
class PbfParser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    done: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }
}

/** One pass over an OSM PBF file. */
export async function scan(
  file: string,
  withTags: boolean,
  visit: (element: OsmElement) => void,
): Promise<void> {
  const parser = new PbfParser({ withTags });
  let visitError: unknown;
  parser.on('data', (block: OsmElement[]) => {
    try {
      block.forEach(visit);
    } catch (error) {
      // Such as a full disk, which is no fault of the file's.
      visitError = error;
      parser.destroy();
    }
  });
  await pipeline(createReadStream(file), parser).catch((cause: unknown) => {
    throw (
      visitError ??
      new Error('it is cut short, damaged or not an OSM PBF file', { cause })
    );
  });
}
