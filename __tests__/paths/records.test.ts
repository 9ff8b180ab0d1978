import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import initSqlJs from 'sql.js';
import * as v from 'valibot';
import { overSqlJs } from '../../src/device/sqlJs';
import { DrapedTracks } from '../../src/host/drapedTracks';
import { breather } from '../../src/lib/breather';
import { bearingDeg, distanceM } from '../../src/lib/geodesy/earth';
import { readGpx } from '../../src/lib/gpx/readGpx';
import { MAX_TRACK_POINTS, recordsOf } from '../../src/lib/gpx/recordsOf';
import { writeGpx } from '../../src/lib/gpx/writeGpx';
import {
  MARKER_COLOURS,
  MarkerNameSchema,
  newMarker,
  presetFor,
} from '../../src/lib/paths/markers';
import { pointCount, simplified } from '../../src/lib/paths/simplified';
import { vantageOn } from '../../src/lib/paths/vantage';
import { GpxImport } from '../../src/offline/gpxImport';
import { PathLibrary } from '../../src/offline/pathLibrary';
import { sqliteRepository } from '../../src/offline/sqlite';
import { fileOf, gpx, trk } from './gpxFiles';

const UNNAMED = { track: 'Track', marker: 'Marker' };
const STEP = [
  [46, 7],
  [46.01, 7],
];
const imported = async text =>
  recordsOf(await readGpx(fileOf(text)), UNNAMED, []);
const zigzag = count =>
  Array.from({ length: count }, (_, at) => ({
    lat: 46 + at * 1e-5,
    lon: 7 + 1e-3 * Math.abs((at % 200) / 100 - 1),
    eleM: null,
    timeMs: null,
  }));

describe('exported markers', () => {
  const typed = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 60 }),
    fc.string({
      unit: fc.constantFrom(
        ...'<>&"\' \t\r\n\0\x85\u2028\ufffe⛺😀',
        ']]>',
        '&amp;',
        '\ud83d',
        '  ',
      ),
    }),
  );
  const degrees = max =>
    fc.integer({ min: -max * 1e7, max: max * 1e7 - 1 }).map(e7 => e7 / 1e7);
  const anyMarker = fc.record({
    name: typed
      .map(text => v.safeParse(MarkerNameSchema, text))
      .filter(({ success }) => success)
      .map(({ output }) => output),
    colour: fc.constantFrom(...MARKER_COLOURS.map(({ hex }) => hex)),
    lat: degrees(90),
    lon: degrees(180),
    eleM: fc.option(fc.integer({ min: -4000, max: 88_000 }).map(dm => dm / 10)),
    createdAt: fc.constant('2027-01-06T09:15:00.123Z'),
  });

  it('come back whole, whatever their names hold', () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyMarker, { minLength: 1 }), async markers =>
        expect((await imported(await writeGpx(markers))).markers).toMatchObject(
          markers.map(marker => ({ ...marker })),
        ),
      ),
    ));

  it('are well-formed for libxml2, with decimals and a longitude that the schema allows', async () => {
    const edge = newMarker({ lat: 1e-7, lon: 179.99999999, eleM: 100 }, 'Edge');
    const text = await writeGpx([edge, ...fc.sample(anyMarker, 200)]);
    expect(text).toContain(
      '<wpt lat="0.0000001" lon="-180"><ele>100</ele><time>',
    );
    const count = execFileSync(
      'xmllint',
      ['--nonet', '--xpath', 'count(//*[local-name()="color"])', '-'],
      { input: text, encoding: 'utf8' },
    );
    expect(count.trim()).toBe('201');
  });
});

describe('waypoints of other programs', () => {
  it('get a name of 1 to 60 characters on one line', async () => {
    const wpt = name => `<wpt lat="1" lon="1"><name>${name}</name></wpt>`;
    const { markers } = await imported(
      gpx([' ', '😀'.repeat(70), '\n  Upper\n  hut\n'].map(wpt).join('')),
    );
    expect(markers.map(({ name }) => name)).toEqual([
      'Marker',
      '😀'.repeat(60),
      'Upper hut',
    ]);
  });

  it('get the nearest preset colour', () =>
    expect(
      ['#0000ff', '#b400ff00', '000000', 'teal'].map(c => presetFor(c).name),
    ).toEqual(['blue', 'green', 'black', 'red']));
});

describe('simplifying', () => {
  it('keeps the corners of a long track, and its full length on record', async () => {
    const points = zigzag(MAX_TRACK_POINTS + 1);
    const line = {
      name: 'Long',
      segments: [points],
      distanceM: 12,
      ascentM: 34,
    };
    const content = { title: '', lines: [line], waypoints: [] };
    const [track] = (await recordsOf(content, UNNAMED, [])).tracks;
    expect(track).toMatchObject({ distanceM: 12, ascentM: 34 });
    expect(track.segments[0]).toEqual(points.filter((_, at) => at % 100 === 0));
  });

  it('meets the budget and keeps order and ends', () => {
    const point = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const lines = fc.array(
      fc.array(point, { minLength: 1, maxLength: 60, size: 'max' }),
    );
    return fc.assert(
      fc.asyncProperty(lines, fc.nat(100), async (segments, budget) => {
        const kept = await simplified(segments, budget, breather());
        expect(pointCount(kept)).toBeLessThanOrEqual(
          Math.max(budget, 2 * segments.length),
        );
        segments.forEach((line, at) => {
          expect(kept[at]).toEqual(line.filter(p => kept[at].includes(p)));
          expect([kept[at][0], kept[at].at(-1)]).toEqual([
            line[0],
            line.at(-1),
          ]);
        });
      }),
    );
  });
});

describe('an import', () => {
  const TRIP = gpx(
    `<wpt lat="1" lon="2"><name>Hut</name></wpt>${trk('', STEP)}${trk('Day 2', STEP)}`,
  );

  async function bench() {
    const database = new (await initSqlJs()).Database();
    const library = new PathLibrary(
      sqliteRepository(async () => overSqlJs(database)),
    );
    const names = async () => {
      await library.load();
      return [...library.tracks.get(), ...library.markers.get()]
        .map(({ name }) => name)
        .sort();
    };
    return { database, names, importer: new GpxImport(library, () => UNNAMED) };
  }

  it('stores each track and waypoint once, however often the file comes', async () => {
    const { importer, names } = await bench();
    await Promise.all(
      [1, 2].map(() => importer.take(fileOf(TRIP, 'Trip.gpx'))),
    );
    expect(await names()).toEqual(['Day 2', 'Hut', 'Trip']);
    expect(importer.state.get()).toEqual({ status: 'idle' });
  });

  it('changes nothing if its last write fails', async () => {
    const { importer, names, database } = await bench();
    await importer.take(fileOf(gpx(trk('Old', STEP))));
    database.run(`CREATE TRIGGER full BEFORE INSERT ON markers
      BEGIN SELECT RAISE(FAIL, 'disk full'); END`);
    expect(await importer.take(fileOf(TRIP))).toBeNull();
    expect(importer.state.get()).toMatchObject({
      problem: { kind: 'notSaved' },
    });
    expect(await names()).toEqual(['Old']);
  });

  it('stores nothing of a file that breaks late, and frees its copy', async () => {
    const { importer, names } = await bench();
    const file = { ...fileOf(TRIP.slice(0, -8)), release: jest.fn() };
    await importer.take(file);
    expect(importer.state.get()).toMatchObject({ problem: { kind: 'cutOff' } });
    expect(await names()).toEqual([]);
    expect(file.release).toHaveBeenCalled();
  });
});

describe('in the 3D View', () => {
  it('the newest tracks are drawn within a budget, and any that is chosen', async () => {
    const drawn = new Map();
    const tracks = new DrapedTracks(
      { set: (id, line) => (line ? drawn.set(id, line) : drawn.delete(id)) },
      async () => ({ segments: [zigzag(6000)] }),
    );
    const ids = Array.from({ length: 30 }, (_, at) => `${at}`);
    await tracks.follow(ids);
    expect(drawn.size).toBe(10);
    await tracks.draw('29');
    await tracks.follow(ids.slice(1));
    expect(['0', '10', '11', '29'].map(id => drawn.has(`track/${id}`))).toEqual(
      [false, true, false, true],
    );
  });

  it('a marker is seen from the side where the ground falls away', async () => {
    const spot = { lat: 46, lon: 7 };
    const { viewpoint, look } = await vantageOn(spot, async spots =>
      spots.map(({ lon }) => 2000 - (lon - 7) * 40_000),
    );
    expect(bearingDeg(spot, viewpoint)).toBeCloseTo(90);
    expect(distanceM(spot, viewpoint)).toBeCloseTo(1200);
    expect(look.headingDeg).toBeCloseTo(270, 1);
    expect(viewpoint.height.heightM).toBeCloseTo(871, -1);
  });
});
