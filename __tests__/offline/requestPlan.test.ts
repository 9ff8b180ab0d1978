import fc from 'fast-check';
import {
  MAX_REQUEST_BYTES,
  byUrgency,
  downloadBytes,
  mergeIntoRequests,
} from '../../src/lib/downloads/requestPlan';

const entry = (key, rest = {}) => ({
  key,
  file: 'a.bin',
  offset: 0,
  length: 10,
  sha256: key,
  ...rest,
});

const urgency = (keys, viewer) =>
  byUrgency(
    [...keys].reverse().map(key => entry(key)),
    viewer,
  ).map(c => c.key);

test('names and coarse terrain come first, then parents before children, outwards', () => {
  const keys = [
    'elevation/5/16/11',
    'names/8/133/91',
    'elevation/8/131/91',
    'elevation/9/267/182',
    'elevation/12/2136/1457',
    'elevation/12/2139/1457',
    'elevation/9/264/182',
  ];
  expect(urgency(keys, { lat: 45.9835, lon: 7.7845 })).toEqual(keys);
});

test('nearness reaches across the 180° meridian', () => {
  const keys = ['elevation/10/0/512', 'elevation/10/1020/512'];
  expect(urgency(keys, { lat: -0.1, lon: 179.99 })).toEqual(keys);
});

test('equal content counts once', () => {
  const sea = { sha256: 'sea' };
  expect(downloadBytes([entry('a', sea), entry('b', sea), entry('c')])).toBe(
    20,
  );
});

test('neighbours on both sides share a request', () => {
  const chunks = [10, 20, 0, 40].map(offset => entry(`${offset}`, { offset }));
  expect(mergeIntoRequests(chunks)).toMatchObject([
    { offset: 0, length: 30 },
    { offset: 40, length: 10 },
  ]);
});

test('requests cover each wanted chunk once and no other byte, the most urgent first', () => {
  const wantedChunks = fc
    .array(fc.integer({ min: 1, max: 300_000 }), {
      minLength: 1,
      maxLength: 40,
    })
    .chain(lengths => {
      const ends = [0, 0];
      const all = lengths.map((length, at) => {
        const file = at % 5 === 0 ? 1 : 0;
        const offset = (ends[file] += length) - length;
        return entry(`${at}`, { file: `${file}.bin`, offset, length });
      });
      return fc.shuffledSubarray(all, { minLength: 1 });
    });
  fc.assert(
    fc.property(wantedChunks, chunks => {
      const requests = mergeIntoRequests(chunks);
      expect(requests[0].chunks).toContain(chunks[0]);
      expect(requests.flatMap(r => r.chunks.map(c => c.key)).sort()).toEqual(
        chunks.map(c => c.key).sort(),
      );
      for (const request of requests) {
        let end = request.offset;
        for (const c of [...request.chunks].sort(
          (a, b) => a.offset - b.offset,
        )) {
          expect([c.file, c.offset]).toEqual([request.file, end]);
          end += c.length;
        }
        expect(end).toBe(request.offset + request.length);
        expect(request.length).toBeLessThanOrEqual(
          Math.max(MAX_REQUEST_BYTES, request.chunks[0].length),
        );
      }
    }),
  );
});
