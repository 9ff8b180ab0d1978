import fc from 'fast-check';
import { DownloadFailure } from '../../src/lib/downloads/failure';
import { readManifest } from '../../src/lib/downloads/readManifest';
import {
  byUrgency,
  mergeIntoRequests,
} from '../../src/lib/downloads/requestPlan';
import { rowBatchesOf } from '../../src/lib/names/areaRows';
import { displayName } from '../../src/lib/names/displayName';
import { seal, unseal } from '../../src/lib/pack/envelope';
import {
  decodeHeightTile,
  encodeHeightTile,
} from '../../src/lib/pack/heightCodec';
import { TILE_NODES } from '../../src/lib/pack/heightTile';
import { decodePlaces, encodePlaces } from '../../src/lib/pack/placesCodec';
import { prepareTile } from '../../src/lib/terrain/terrainTile';
import { GRADES } from '../../src/lib/trails/grade';
import { positionOf, trailTitle } from '../../src/lib/trails/network';
import { decodeTrails, encodeTrails } from '../../src/lib/trails/trailsCodec';
import { placeNamed } from '../names/placeNamed';
import { trail } from '../trails/madeUpTrails';

const NODES = TILE_NODES ** 2;

/** Each has a whole chunk, and uses what is decoded as the renderer would. */
const CODECS = {
  'height tile': {
    whole: encodeHeightTile({
      heightsM: new Int16Array(NODES).map((_, at) => (at * at) % 701),
      cover: new Uint8Array(NODES),
    }),
    decode: decodeHeightTile,
    consume(tile) {
      expect([tile.heightsM.length, tile.cover.length]).toEqual([NODES, NODES]);
      prepareTile({ z: 10, x: 530, y: 360 }, tile);
    },
  },
  'names chunk': {
    whole: encodePlaces([
      placeNamed('Horn', { altNames: ['Corno'], names: { de: 'Horn' } }),
    ]),
    decode: decodePlaces,
    consume(places) {
      rowBatchesOf('names/8/133/91', places);
      for (const place of places) {
        expect(typeof displayName(place, 'de')).toBe('string');
        expect(Math.abs(place.lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(place.lon)).toBeLessThanOrEqual(360);
        expect(Number.isFinite(place.importance + place.elevationM)).toBe(true);
      }
    },
  },
  'trails chunk': {
    whole: encodeTrails(
      trail(
        [0, 1, 2].map(at => ({ lat: 46 + at / 1000, lon: 8 })),
        { name: 'Ridge', ref: '7' },
      ),
    ),
    decode: decodeTrails,
    consume(edges) {
      for (const { way, nodes, lengthM } of edges) {
        expect(typeof trailTitle(way)).toBe('string');
        expect(GRADES).toContain(way.grade);
        expect(lengthM).toBeGreaterThanOrEqual(0);
        expect(nodes.length).toBeGreaterThan(1);
        expect(nodes.every(node => Math.abs(positionOf(node).lat) < 86)).toBe(
          true,
        );
      }
    },
  },
};

const damage = fc.record({
  changes: fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 }),
  cutAt: fc.option(fc.nat(), { freq: 2 }),
});

function spoilt(bytes: Uint8Array, { changes, cutAt }) {
  const copy = Uint8Array.from(bytes);
  changes.forEach(([at, value]) => (copy[at % copy.length] = value));
  return cutAt === null ? copy : copy.slice(0, cutAt % copy.length);
}

const ODD_VALUES = [
  undefined,
  null,
  true,
  -1,
  0.5,
  1e15,
  1e300,
  '',
  '7',
  [],
  [null],
  {},
  { a: 1 },
];

/** The value with each of its parts in turn replaced by each odd one. */
function misshapen(value): unknown[] {
  const parts = typeof value === 'object' && value ? Object.keys(value) : [];
  return [
    ...ODD_VALUES,
    ...parts.flatMap(key =>
      misshapen(value[key]).map(part =>
        Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: part }),
      ),
    ),
  ];
}

describe.each(Object.entries(CODECS))(
  'a %s is refused by name, or is sound,',
  (name, { whole, decode, consume }) => {
    const format = { name, tag: whole[0], version: 1, maxContentBytes: 1e7 };
    const content = unseal(format, whole);
    const deflated = whole.subarray(10);

    function check(bytes: Uint8Array) {
      let decoded;
      try {
        decoded = decode(bytes);
      } catch (error) {
        return expect(String(error)).toContain(name);
      }
      consume(decoded);
    }

    it.each([
      ['after damage in transit', harm => spoilt(whole, harm)],
      [
        'after damage to its stream behind a valid checksum',
        harm => seal(format, content, () => spoilt(deflated, harm)),
      ],
      [
        'after damage to its content behind a valid checksum',
        harm => seal(format, spoilt(content, harm)),
      ],
    ])('%s', (_, make) => {
      fc.assert(
        fc.property(damage, harm => check(make(harm))),
        { numRuns: name === 'height tile' ? 25 : 300 },
      );
    });

    if (name !== 'height tile') {
      it('whatever its fields hold', () => {
        for (const value of misshapen(
          JSON.parse(Buffer.from(content).toString()),
        )) {
          check(seal(format, Buffer.from(JSON.stringify(value) ?? '')));
        }
      });
    }
  },
);

describe('a manifest is refused with a reason, or can be planned,', () => {
  const chunks = [0, 1].map(at => ({
    key: `elevation/9/266/18${at}`,
    file: 'chunks/a.bin',
    offset: 10 * at,
    length: 10,
    sha256: `${at}`.repeat(64),
  }));
  const whole = {
    version: 1,
    areaId: '8-133-91',
    name: 'Horn',
    credits: ['Us'],
    chunks,
  };

  function check(text: string) {
    let manifest;
    try {
      manifest = readManifest(text, whole.areaId);
    } catch (error) {
      return expect(error).toBeInstanceOf(DownloadFailure);
    }
    const requests = mergeIntoRequests(
      byUrgency(manifest.chunks, { lat: 46, lon: 8 }),
    );
    expect(requests.flatMap(request => request.chunks)).toHaveLength(
      manifest.chunks.length,
    );
    for (const { file, offset, length } of requests) {
      expect(file).not.toMatch(/^\/|\.\.|:/);
      expect(Number.isSafeInteger(offset) && offset >= 0 && length > 0).toBe(
        true,
      );
    }
  }

  it('whatever its bytes or fields hold', () => {
    const bytes = Buffer.from(JSON.stringify(whole));
    fc.assert(
      fc.property(damage, harm =>
        check(Buffer.from(spoilt(bytes, harm)).toString()),
      ),
      { numRuns: 300 },
    );
    misshapen(whole).forEach(value => check(JSON.stringify(value) ?? ''));
  });
});
