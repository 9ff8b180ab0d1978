import fc from 'fast-check';
import { packHeights } from '../../packs/output/packHeights';
import { seal } from '../../src/lib/pack/envelope';
import {
  decodeHeightTile,
  encodeHeightTile,
} from '../../src/lib/pack/heightCodec';
import { TILE_NODES } from '../../src/lib/pack/heightTile';
import { decodePlaces, encodePlaces } from '../../src/lib/pack/placesCodec';

const NODES = TILE_NODES ** 2;

function hills(amplitudeM: number, wavelength: number) {
  return {
    heightsM: new Int16Array(NODES).map(
      (_, i) =>
        amplitudeM *
        Math.sin((i % TILE_NODES) / wavelength) *
        Math.cos(Math.floor(i / TILE_NODES) / wavelength),
    ),
    cover: new Uint8Array(NODES),
  };
}

const bytesOf = (array: Int16Array | Uint8Array) =>
  Buffer.from(array.buffer, array.byteOffset, array.byteLength);

const height = fc.integer({ min: -32768, max: 32767 });
const node = fc.nat(NODES - 1);

describe('height tiles', () => {
  it('come back exactly, however wild the heights', () => {
    fc.assert(
      fc.property(
        height,
        fc.integer({ min: 1, max: 60 }),
        fc.array(fc.tuple(node, height, fc.nat(255)), { maxLength: 40 }),
        fc.constantFrom(encodeHeightTile, packHeights),
        (amplitudeM, wavelength, outliers, encode) => {
          const tile = hills(amplitudeM, wavelength);
          for (const [at, heightM, cover] of outliers) {
            tile.heightsM[at] = heightM;
            tile.cover[at] = cover;
          }
          const back = decodeHeightTile(encode(tile));
          return (
            bytesOf(back.heightsM).equals(bytesOf(tile.heightsM)) &&
            bytesOf(back.cover).equals(bytesOf(tile.cover))
          );
        },
      ),
      { numRuns: 30 },
    );
  });

  it('take under 3 bits a node when smooth, and next to nothing when flat', () => {
    expect(packHeights(hills(2000, 20)).length).toBeLessThan((3 * NODES) / 8);
    expect(packHeights(hills(0, 1)).length).toBeLessThan(300);
  });

  it('are read from the middle of a larger buffer', () => {
    const tile = hills(900, 9);
    const padded = Buffer.concat([Buffer.alloc(3), encodeHeightTile(tile)]);
    expect(decodeHeightTile(padded.subarray(3)).heightsM[777]).toBe(
      tile.heightsM[777],
    );
  });

  it('are refused if any byte changes or the end is missing', () => {
    const bytes = encodeHeightTile(hills(900, 9));
    const position = fc.oneof(fc.nat(12), fc.nat(bytes.length - 1));
    fc.assert(
      fc.property(position, fc.integer({ min: 1, max: 255 }), (at, flip) => {
        const changed = bytes.slice();
        changed[at] ^= flip;
        expect(() => decodeHeightTile(changed)).toThrow(/height tile/);
        expect(() => decodeHeightTile(bytes.subarray(0, at))).toThrow(
          /Damaged height tile/,
        );
      }),
    );
  });

  it('name a later format, another kind of chunk and an impossible size', () => {
    const format = { name: '', tag: 0x48, version: 1, maxContentBytes: 1e7 };
    const decode =
      (content: Uint8Array, version = 1) =>
      () =>
        decodeHeightTile(seal({ ...format, version }, content));
    expect(decode(new Uint8Array(9), 2)).toThrow('format version 2');
    expect(decode(new Uint8Array(9))).toThrow('too few nodes');
    expect(decode(new Uint8Array(3 * NODES))).toThrow('too many heights');
    expect(decode(new Uint8Array(1e6))).toThrow('not 1000000');
    expect(() => decodeHeightTile(encodePlaces([]))).toThrow('another kind');
  });
});

describe('names chunks', () => {
  const text = fc.string({ unit: 'grapheme' });
  const degrees = fc.integer({ min: -85e6, max: 85e6 }).map(n => n / 1e6);
  const place = fc.record({
    id: text,
    kind: fc.constantFrom('peak', 'town', 'village', 'lake'),
    name: text,
    altNames: fc.array(text),
    names: fc.dictionary(fc.constantFrom('de', 'zh-Hant'), text),
    lat: degrees,
    lon: degrees,
    elevationM: fc.option(fc.integer()),
    countryCode: text,
    sourceRef: text,
    importance: fc.nat(18),
    wikipedia: fc.option(text),
    wikidata: fc.option(text),
  });

  it('come back exactly, in any script', () => {
    fc.assert(
      fc.property(fc.array(place, { maxLength: 4 }), places => {
        expect(decodePlaces(encodePlaces(places))).toEqual(places);
      }),
      { numRuns: 30 },
    );
  });

  it('are refused if they are anything else', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 40 }), bytes => {
        expect(() => decodePlaces(bytes)).toThrow(/names chunk/);
      }),
    );
  });
});
