import fc from 'fast-check';
import { tileAt } from '../../src/lib/geodesy/mercator';
import { pictureType } from '../../src/lib/imagery/picture';
import { BUILT_IN_SOURCES } from '../../src/lib/imagery/sources';
import { checkDraft, hostOf, tileUrl } from '../../src/lib/imagery/template';
import {
  DRAPE_ZOOMS,
  tilesInView,
  tilesOfArea,
  WINDOW_TILES,
} from '../../src/lib/imagery/tilePlan';
import { areaIdAt } from '../../src/lib/pack/area';

const GOOD = 'https://tiles.example.org/{z}/{x}/{y}.png';

describe('a custom source', () => {
  test.each([
    [GOOD, GOOD],
    [` ${GOOD}\n`, GOOD],
    ['HTTPS://tiles.example.org/%7Bz%7D/{X}/%7by%7d.png', GOOD],
    ...[
      'https://example.org:8443?key=a%20b&x={x}&y={y}&z={z}',
      ...BUILT_IN_SOURCES.map(source => source.urlTemplate),
    ].map(template => [template, template]),
  ])('may have the address %j', (typed, urlTemplate) => {
    expect(checkDraft({ name: ' Swiss 🏔 ', urlTemplate: typed })).toEqual({
      draft: { name: 'Swiss 🏔', urlTemplate },
    });
  });

  test.each([
    ['', 'templateMissing'],
    [GOOD.replace('https', 'http'), 'notHttps'],
    ['file:///{z}/{x}/{y}.png', 'notHttps'],
    ['https://example.org/{z}/{x}/1.png', 'lacksPlaceholder'],
    ['https://{s}.example.org/{z}/{x}/{y}.png', 'strangePlaceholder'],
    ['https:///{z}/{x}/{y}.png', 'notAnAddress'],
    ['https://example.org/my tiles/{z}/{x}/{y}', 'notAnAddress'],
    ['https://example.org/#map={z}/{x}/{y}', 'notAnAddress'],
    ['https://me:secret@example.org/{z}/{x}/{y}', 'notAnAddress'],
    [GOOD + 'a'.repeat(2000), 'templateTooLong'],
  ])('may not have the address %#', (urlTemplate, problem) => {
    expect(checkDraft({ name: 'Mine', urlTemplate })).toEqual({
      problems: { urlTemplate: problem },
    });
  });

  test.each([
    ['  ', 'nameMissing'],
    ['a'.repeat(61), 'nameTooLong'],
  ])('may not be named %j', (name, problem) => {
    expect(checkDraft({ name, urlTemplate: GOOD })).toEqual({
      problems: { name: problem },
    });
  });

  test('is shown by its host alone, which keeps its key private', () => {
    expect(hostOf('https://example.org:8443?key=secret&t={z}/{x}/{y}')).toBe(
      'example.org',
    );
  });
});

test('the satellite source takes the row before the column', () => {
  expect(
    tileUrl(BUILT_IN_SOURCES[0].urlTemplate, { z: 12, x: 2135, y: 1457 }),
  ).toBe(
    'https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless_3857/default/g/12/1457/2135.jpg',
  );
});

test.each([
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['\xff\xd8\xff\xe0\x00\x10JFIF', 'image/jpeg'],
  ['RIFF\n\x01\x00\x00WEBPVP8 ', 'image/webp'],
  ['RIFF\n\x01\x00\x00WAVEfmt ', null],
  ['<svg xmlns="http://www.w3.org/2000/svg"/>', null],
  ['{', null],
])('a file that opens with %j is %s', (opening, type) => {
  expect(pictureType(Buffer.from(opening, 'latin1').toString('base64'))).toBe(
    type,
  );
});

describe('anywhere on Earth', () => {
  const eyes = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const exists = ({ z, x, y }) => x >= 0 && y >= 0 && x < 2 ** z && y < 2 ** z;
  const distinct = (tiles, wrap = Infinity) =>
    new Set(tiles.map(({ z, x, y }) => `${z} ${x % wrap} ${y % wrap}`)).size;

  test('the view asks first for the tiles underfoot, and no two share a place', () => {
    fc.assert(
      fc.property(eyes, eye => {
        const tiles = tilesInView(eye);
        expect(tiles.slice(0, DRAPE_ZOOMS.length)).toEqual(
          DRAPE_ZOOMS.map(z => tileAt(eye, z)),
        );
        expect(tiles.every(exists)).toBe(true);
        expect(distinct(tiles, WINDOW_TILES)).toBe(tiles.length);
      }),
    );
  });

  test('an area keeps within fair use, and has the whole of the widest window', () => {
    fc.assert(
      fc.property(eyes, eye => {
        const tiles = tilesOfArea(areaIdAt(eye), eye);
        const widest = tilesInView(eye).filter(({ z }) => z === DRAPE_ZOOMS[0]);
        expect(tiles.length).toBeLessThanOrEqual(406);
        expect(tiles.every(exists)).toBe(true);
        expect(distinct([...tiles, ...widest, tileAt(eye, 12)])).toBe(
          tiles.length,
        );
      }),
    );
  });
});
