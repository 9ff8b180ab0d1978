import fc from 'fast-check';
import {
  epochOf,
  FIRST_WALL_MS,
  formatOffset,
  formatWall,
  LAST_WALL_MS,
  wallOf,
  zoneAt,
} from '../../src/lib/sky/localTime';
import { places } from '../geodesy/places';

const ZERMATT = { lat: 46.02, lon: 7.75 };
const NAMCHE = { lat: 27.8, lon: 86.71 };
const wall = (text: string) => Date.parse(`${text}Z`);
const { DateTimeFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

test.each([
  [ZERMATT, '2027-01-22T21:00', 'Europe/Zurich', 'UTC+1', '2027-01-22T20:00'],
  [ZERMATT, '2027-07-01T00:30', 'Europe/Zurich', 'UTC+2', '2027-06-30T22:30'],
  [
    NAMCHE,
    '2027-01-03T12:00',
    'Asia/Kathmandu',
    'UTC+5:45',
    '2027-01-03T06:15',
  ],
  [
    { lat: 63.07, lon: -151 },
    '2027-12-25T23:00',
    'America/Anchorage',
    'UTC−9',
    '2027-12-26T08:00',
  ],
  [
    { lat: 64.8, lon: -18 },
    '2027-07-01T12:00',
    'Atlantic/Reykjavik',
    'UTC',
    '2027-07-01T12:00',
  ],
  [
    { lat: -40, lon: -120 },
    '2027-07-01T12:00',
    null,
    'UTC−8',
    '2027-07-01T20:00',
  ],
])('at %j, %s is in %s (%s)', (place, local, name, offset, utc) => {
  const zone = zoneAt(place);
  expect(zone.name).toBe(name);
  expect(epochOf(wall(local), zone)).toBe(wall(utc));
  expect(formatOffset(zone.offsetMsAt(wall(utc)))).toBe(offset);
});

test('a skipped time moves on, and a repeated one is its first', () => {
  const zone = zoneAt(ZERMATT);
  expect(wallOf(epochOf(wall('2027-03-28T02:30'), zone), zone)).toBe(
    wall('2027-03-28T03:30'),
  );
  expect(epochOf(wall('2027-10-31T02:30'), zone)).toBe(
    wall('2027-10-31T00:30'),
  );
});

test('any moment, anywhere, is found again from what the clock reads', () => {
  const minutes = fc.integer({
    min: FIRST_WALL_MS / 60_000,
    max: LAST_WALL_MS / 60_000,
  });
  fc.assert(
    fc.property(places, minutes, (place, minute) => {
      const zone = zoneAt(place);
      const wallMs = wallOf(minute * 60_000, zone);
      expect(Math.abs(wallMs / 60_000 - minute)).toBeLessThanOrEqual(14 * 60);
      expect(wallOf(epochOf(wallMs, zone), zone)).toBe(wallMs);
    }),
  );
});

describe('on a phone', () => {
  const refuse = (...names: string[]) =>
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((tag, options) => {
      if (names.includes(options.timeZone))
        throw new RangeError('Incorrect timeZone information provided');
      return new DateTimeFormat(tag, options);
    });

  test('that lists a zone by its older name, the time is the same', () => {
    refuse('Asia/Kathmandu');
    expect(
      formatOffset(zoneAt(NAMCHE).offsetMsAt(wall('2027-01-03T06:15'))),
    ).toBe('UTC+5:45');
  });

  test('that lacks the zone, the time goes by longitude and claims no name', () => {
    refuse('Asia/Kathmandu', 'Asia/Katmandu');
    const zone = zoneAt(NAMCHE);
    expect([zone.name, formatOffset(zone.offsetMsAt(0))]).toEqual([
      null,
      'UTC+6',
    ]);
  });

  test.each(['h23', 'h24'] as const)(
    'that forces the %s clock, the time is the same',
    hourCycle => {
      jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation(
          (tag, options) => new DateTimeFormat(tag, { ...options, hourCycle }),
        );
      for (const utc of [
        '2027-01-22T23:10',
        '2027-01-22T11:10',
        '2027-01-22T20:00',
      ]) {
        expect(zoneAt(ZERMATT).offsetMsAt(wall(utc))).toBe(3_600_000);
      }
    },
  );
});

test('the time is written as the language writes it', () => {
  expect(formatWall(wall('2027-01-22T21:00'), 'en-GB')).toBe(
    '22 Jan 2027, 21:00',
  );
  expect(formatWall(wall('2027-01-22T21:00'), 'ja')).toBe(
    '2027年1月22日 21:00',
  );
});
