import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { focalMmOf } from '../../src/lib/photo/lens';
import { readTags } from '../../src/lib/photo/readTags';
import {
  cameraViewpoint,
  headingOf,
  momentOf,
  positionOf,
} from '../../src/lib/photo/shot';
import { describeWithShared, sharedPath } from '../support/shared';
import { fileOf, heicOf, jpegOf, tiffOf } from './madeUpPhotos';

const ZERMATT = { lat: 46.02, lon: 7.75 };
const tagsOf = (content: Buffer) => readTags(fileOf(content));
const near = ({ lat, lon }) => ({
  lat: expect.closeTo(lat, 4),
  lon: expect.closeTo(lon, 4),
});
const iso = epochMs => epochMs && new Date(epochMs).toISOString().slice(0, 19);

// The magnetic model says so when a photo is older than it.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

describeWithShared('real photos', () => {
  const read = name => tagsOf(readFileSync(sharedPath('data/photos', name)));

  // At both magnetic photos, north lay between 1° and 2° east when they were taken.
  it.each([
    [
      'aletschhorn-from-eggishorn-added-exif.jpg',
      46.43142,
      8.0933,
      296.6,
      null,
      null,
    ],
    [
      'iphone4-gps-dir.jpg',
      41.853,
      12.48883,
      177.6,
      '2011-01-13T13:33:39',
      null,
    ],
    [
      'sony-hx5v-gps-dir.jpg',
      51.77862,
      8.36564,
      46.5 + 1.5,
      '2010-05-15T15:12:07',
      null,
    ],
    [
      'iphone11-gps-dir.heic',
      39.05134,
      -94.28877,
      348.1 + 1.5,
      '2021-04-11T20:47:53',
      26,
    ],
    [
      'kodak-gps-south.jpg',
      -0.3713,
      36.05642,
      null,
      '2005-08-13T06:47:23',
      102,
    ],
    [
      'pixel-gps-no-dir.jpg',
      50.2996,
      14.82029,
      null,
      '2018-07-25T14:34:23',
      26,
    ],
  ])('reads %s', async (name, lat, lon, headingDeg, utc, focalMm) => {
    const tags = await read(name);
    const position = positionOf(tags)!;
    expect(position).toEqual(near({ lat, lon }));
    expect(headingOf(tags, position)).toEqual(
      headingDeg && expect.closeTo(headingDeg, 0),
    );
    expect(iso(momentOf(tags, position))).toBe(utc);
    expect(focalMmOf(tags)).toBe(focalMm);
  });

  it.each(['exif-no-gps.jpg', 'no-exif.jpg', 'no-gps.heic'])(
    'finds no position in %s',
    async name => expect(positionOf(await read(name))).toBeNull(),
  );

  it('works the focal length out from the size of the sensor', async () => {
    // The long end of a 7.1–21.3 mm zoom that is sold as 35–105 mm.
    expect(focalMmOf(await read('exif-no-gps.jpg'))).toBeCloseTo(104, 0);
  });
});

it('reads any position from JPEG, TIFF and each layout of HEIC', () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        lat: fc.integer({ min: -8999, max: 8999 }).map(n => n / 100 + 0.003),
        lon: fc.integer({ min: -17999, max: 17999 }).map(n => n / 100),
      }),
      fc.record({
        pixelBytes: fc.nat(5000),
        brands: fc.nat(12),
        version: fc.nat(2),
      }),
      async (place, layout) => {
        for (const content of [
          jpegOf(place),
          tiffOf(place),
          heicOf(place, layout),
        ]) {
          expect(positionOf(await tagsOf(content))).toEqual(near(place));
        }
      },
    ),
  ));

it.each([
  ['JPEG', Buffer.concat([jpegOf(ZERMATT), Buffer.alloc(10e6)])],
  ['HEIC', heicOf(ZERMATT, { pixelBytes: 10e6 })],
])('reads only a little of a 10 MB %s', async (_kind, content) => {
  const file = fileOf(content);
  expect(positionOf(await readTags(file))).toEqual(near(ZERMATT));
  expect(file.bytesRead).toBeLessThan(300_000);
});

it('gives usable tags or none, however a file is damaged', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(jpegOf, heicOf),
      fc.array(fc.tuple(fc.nat(400), fc.constantFrom(0, 1, 127, 255))),
      fc.nat(600),
      async (write, damage, length) => {
        const content = write({
          ...ZERMATT,
          headingDeg: 90,
          taken: '2024:07:01 12:00:00',
        });
        damage.forEach(([at, byte]) => (content[at] = byte));
        const tags = await tagsOf(content.subarray(0, length));
        const { lat, lon } = positionOf(tags) ?? ZERMATT;
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
        expect(headingOf(tags, ZERMATT)).not.toBeNaN();
        expect(momentOf(tags, ZERMATT)).not.toBeNaN();
      },
    ),
    { numRuns: 500 },
  ));

it.each([0, NaN])('takes a position wiped to %d as none', async wiped => {
  const tags = await tagsOf(
    jpegOf({ lat: wiped, lon: wiped, headingDeg: NaN }),
  );
  expect(positionOf(tags)).toBeNull();
  expect(headingOf(tags, ZERMATT)).toBeNull();
});

it('adds the declination to a magnetic direction only', async () => {
  const rainier = { lat: 46.85, lon: -121.76 };
  const facing = async north =>
    headingOf(
      await tagsOf(
        jpegOf({ headingDeg: 350, north, taken: '2026:01:01 12:00:00' }),
      ),
      rainier,
    );
  expect(await facing('T')).toBe(350);
  expect(await facing('M')).toBeCloseTo(4.7, 0);
});

const NOON = { taken: '2024:07:01 12:00:00' };
const FIX = { gpsDate: '2024:07:01', gpsTime: [9, 30, 0] };

it.each([
  ['its offset', { ...NOON, ...FIX, offset: '-03:30' }, '2024-07-01T15:30:00'],
  [
    'the satellites',
    { ...NOON, ...FIX, offset: '   :  ' },
    '2024-07-01T09:30:00',
  ],
  ['summer time at the place', NOON, '2024-07-01T10:00:00'],
  [
    'the place, if the fix has no date',
    { ...NOON, ...FIX, gpsDate: '1970:01:01' },
    '2024-07-01T10:00:00',
  ],
  ['nothing, if the clock was not set', { taken: '0000:00:00 00:00:00' }, null],
])('times a photo by %s', async (_source, facts, utc) => {
  expect(iso(momentOf(await tagsOf(jpegOf(facts)), ZERMATT))).toBe(utc);
});

it('does not take a depth below the sea for a height', async () => {
  const heightAt = async eleM =>
    cameraViewpoint(await tagsOf(jpegOf({ eleM })), ZERMATT, null).height;
  expect(await heightAt(400)).toMatchObject({ eleM: 400 });
  expect(await heightAt(-400)).toMatchObject({ eleM: null });
});
