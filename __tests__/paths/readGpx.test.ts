import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { ascentM } from '../../src/lib/ascent';
import { readGpx } from '../../src/lib/gpx/readGpx';
import { GPX_LIMITS, GpxRefusal } from '../../src/lib/gpx/refusal';
import { Slicer } from '../../src/lib/gpx/slicer';
import { timeIn } from '../../src/lib/gpx/values';
import { walkSlice } from '../../src/lib/gpx/walkSlice';
import { describeWithShared, sharedPath } from '../support/shared';
import { fileOf, gpx, longWalk, trk, trkpts } from './gpxFiles';

const read = content => readGpx(fileOf(content));

async function problemWith(content) {
  try {
    await read(content);
    return null;
  } catch (error) {
    expect(error).toBeInstanceOf(GpxRefusal);
    return error.problem;
  }
}

/** 0.01° of the meridian at 46° N is 1,111.51 m on WGS84. */
const NORTH = [
  [45.995, 7, 1000],
  [46.005, 7, 1100],
];
const HIKE = gpx(trk('Grüße', NORTH));

describeWithShared('files from real devices', () => {
  const real = name => readFileSync(sharedPath(`data/gpx/${name}`));

  it('give the names, points and lengths that gpxpy and PROJ find', async () => {
    const answers = JSON.parse(
      readFileSync(sharedPath('reference/gpx.json'), 'utf8'),
    );
    expect(answers.length).toBeGreaterThan(10);
    for (const answer of answers) {
      if (answer.points + answer.waypoints === 0) {
        expect(await problemWith(real(answer.file))).toEqual({
          kind: 'noTrack',
        });
        continue;
      }
      const { lines, waypoints } = await read(real(answer.file));
      expect({
        file: answer.file,
        names: lines.map(({ name }) => name || null),
        points: lines.flatMap(({ segments }) => segments.flat()).length,
        waypoints: waypoints.length,
        distanceM: Math.round(lines.reduce((sum, l) => sum + l.distanceM, 0)),
      }).toEqual(answer);
    }
  });

  it('climb as far as their range of heights demands', async () => {
    const { lines } = await read(real('garmin-gpsmap64s-2seg.gpx'));
    expect(Math.round(lines[0].ascentM)).toBe(1353);
  });
});

describe('measuring', () => {
  it('adds up a gentle slope, and leaves out jitter and missing heights', () => {
    expect(ascentM([0, 1, 2, 3, 4, 5, 6, 7, 8])).toBe(8);
    expect(ascentM([100, 103, 97, 103, 97])).toBe(0);
    expect(ascentM([null, 100, null, 110, 90, 95])).toBe(15);
  });

  it('counts nothing across a gap', async () => {
    const higher = NORTH.map(([lat, , eleM]) => [lat, 8, eleM + 2000]);
    const { lines } = await read(gpx(trk('Two days', NORTH, [], higher)));
    expect(lines[0].segments).toHaveLength(2);
    expect(lines[0].distanceM).toBeCloseTo(2 * 1111.51, 1);
    expect(lines[0].ascentM).toBe(200);
  });

  it('takes the short way over the date line', async () => {
    const { lines } = await read(
      gpx(
        trk('Fiji', [
          [0, 179.995],
          [0, -179.995],
        ]),
      ),
    );
    expect(lines[0].distanceM).toBeCloseTo(1113.19, 1);
  });

  it('takes a route only where no track has points', async () => {
    const route = `<rte><name>Plan</name>${trkpts(NORTH, 'rtept')}</rte>`;
    const names = async body => (await read(gpx(body))).lines.map(l => l.name);
    expect(await names(route + trk('Walked', NORTH))).toEqual(['Walked']);
    expect(await names(route + trk('Walked', []))).toEqual(['Plan']);
  });

  it.each([
    ['2020-01-02T03:04:05.1234567Z', '2020-01-02T03:04:05.123Z'],
    ['2020-01-02T03:04:05', '2020-01-02T03:04:05.000Z'],
    [' 2020-01-02 03:04:05+0230\n', '2020-01-02T00:34:05.000Z'],
  ])('reads the time %j', (text, iso) =>
    expect(timeIn(text)).toBe(Date.parse(iso)),
  );

  it.each(['', 'NaN', '-32768', '1e25'])('has no height for %j', async text => {
    const { lines } = await read(HIKE.replace('1100', text));
    expect(lines[0].segments[0][1].eleM).toBeNull();
  });
});

describe('files as programs save them', () => {
  const utf16 = text => Buffer.from(`\ufeff${text}`, 'utf16le');
  it.each([
    ['a byte-order mark', `\ufeff${HIKE}`],
    ['UTF-16', utf16(HIKE.replace('UTF-8', 'UTF-16'))],
    ['big-endian UTF-16', utf16(HIKE).swap16()],
    ['UTF-8 declared as UTF-16', HIKE.replace('UTF-8', 'utf-16')],
    ['Latin-1', Buffer.from(HIKE.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['a leading newline', `\n${HIKE}`],
    ['Windows line ends', HIKE.replaceAll('\n', '\r\n')],
    ['padding', `${HIKE}\0\0\0`],
    [
      'a document type',
      HIKE.replace('<gpx', '<!DOCTYPE gpx SYSTEM "g.dtd"><gpx'),
    ],
    ['an undeclared prefix', HIKE.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['no segment', HIKE.replace(/<\/?trkseg>/g, '')],
    ['decimal commas', HIKE.replace(/lat="(\d+)\./g, 'lat="$1,')],
    ['CDATA', HIKE.replace('Grüße', '<![CDATA[Grü]]>&#223;e')],
    [
      'a point in a comment',
      HIKE.replace('</trkseg>', '<!-- <trkpt lat="1" lon="1"/> -->$&'),
    ],
    [
      'a height in an extension',
      HIKE.replace(
        '</trkpt>',
        '<extensions><x:ele y:z="a>b">5</x:ele></extensions>$&',
      ),
    ],
    ['a bare ampersand', HIKE.replace('<trk>', '<link href="?a=1&b=2"/>$&')],
  ])('reads the same with %s', async (_, content) => {
    const content0 = await read(HIKE);
    expect(content0.lines[0].name).toBe('Grüße');
    expect(await read(content)).toEqual(content0);
  });

  it('reads a letter that straddles two reads', async () => {
    const before = Buffer.byteLength(HIKE.slice(0, HIKE.indexOf('ü')));
    const padded = HIKE.replace('<trk>', `${' '.repeat(65_535 - before)}$&`);
    expect((await read(padded)).lines[0].name).toBe('Grüße');
  });

  it('hears the same wherever the text is cut', () => {
    const text = gpx(
      `<!-- c --><wpt lat='1' lon='2'/><desc>a<b>b</b><![CDATA[<c>]]>&lt;<b/></desc><?pi x?>${trk('T', NORTH, NORTH)}`,
    );
    function heard(cuts) {
      let events = '';
      const slicer = new Slicer();
      [0, ...cuts].forEach((from, at) => {
        const slice = slicer.cut(text.slice(from, cuts[at]));
        if (slice) {
          walkSlice(slice, {
            open: ({ localName }) => (events += `(${localName} `),
            text: content => (events += content),
            close: () => (events += ')'),
          });
        }
      });
      slicer.finish();
      return events;
    }
    expect(heard([])).toContain('(wpt )(desc a(b b)<c><(b ))(trk (name T)');
    fc.assert(
      fc.property(
        fc.array(fc.nat(text.length), { maxLength: 80, size: 'max' }),
        cuts => expect(heard(cuts.sort((a, b) => a - b))).toBe(heard([])),
      ),
    );
  });

  it('tells its progress through a long file', async () => {
    const shares: number[] = [];
    const { lines } = await readGpx(fileOf(longWalk(3000)), s =>
      shares.push(s),
    );
    expect(lines[0].segments[0]).toHaveLength(3000);
    expect(shares.length).toBeGreaterThan(3);
    expect(shares.at(-1)).toBe(1);
  });
});

describe('refusals', () => {
  const over = limit => ({ kind: 'overLimit', limit });
  it.each([
    ['nothing', '', { kind: 'noTrack' }],
    ['an empty root', '<gpx/>', { kind: 'noTrack' }],
    ['an empty track', gpx(trk('Empty', [])), { kind: 'noTrack' }],
    ['KML', '<?xml version="1.0"?><kml></kml>', { kind: 'notGpx' }],
    ['a web page', '<!doctype html><html></html>', { kind: 'notGpx' }],
    ['a ZIP file', 'PK\x03\x04', { kind: 'notGpx' }],
    ['a missing end', HIKE.slice(0, -30), { kind: 'cutOff' }],
    [
      'a wrong end tag',
      HIKE.replace('1100</ele>', '1100</el>'),
      { kind: 'malformed', line: 4 },
    ],
    [
      'a repeated attribute',
      HIKE.replace('lat="46', 'lon="1" $&'),
      { kind: 'malformed', line: 4 },
    ],
    ['a second document', HIKE + HIKE, { kind: 'malformed', line: 7 }],
    [
      'a latitude of 146',
      HIKE.replace('"46', '"146'),
      { kind: 'badPosition', position: 'lat="146.005" lon="7"' },
    ],
    [
      'no longitude',
      gpx('<wpt lat="1"/>'),
      { kind: 'badPosition', position: 'lat="1" lon=""' },
    ],
    [
      'entities',
      `<!DOCTYPE gpx [<!ENTITY a "aa">]><gpx>${trk('&a;', NORTH)}</gpx>`,
      { kind: 'entities' },
    ],
    ['deep nesting', gpx('<a>'.repeat(1e5)), over('depth')],
    [
      'an endless comment',
      gpx(`<!--${'-'.repeat(4e5)}`),
      over('textCharacters'),
    ],
    [
      'an endless tag',
      gpx(`<a ${'b="" '.repeat(3000)}/>`),
      over('tagCharacters'),
    ],
    [
      'too many waypoints',
      gpx('<wpt lat="1" lon="1"/>'.repeat(GPX_LIMITS.waypoints + 1)),
      over('waypoints'),
    ],
    [
      'too many tracks',
      gpx(trk('T', NORTH).repeat(GPX_LIMITS.tracks + 1)),
      over('tracks'),
    ],
  ])('names the cause for %s', async (_, content, problem) =>
    expect(await problemWith(content)).toEqual(problem),
  );

  it('never takes a file that is cut off', async () => {
    for (let length = 1; length < HIKE.trimEnd().length; length++) {
      expect(await problemWith(HIKE.slice(0, length))).not.toBeNull();
    }
  });

  it('gives sound records or a refusal, whatever the damage', async () => {
    const whole = Buffer.from(
      gpx(`<wpt lat="1" lon="2"><name>W</name></wpt>${trk('T', NORTH, NORTH)}`),
    );
    const junk = fc.oneof(
      fc.uint8Array({ maxLength: 6 }),
      fc
        .constantFrom(
          ...'< > </ /> " \' & &#0; &#x110000; : <!-- <![CDATA[ <? <trk> <wpt> <constructor/> xmlns: __proto__: xml: e999'.split(
            ' ',
          ),
        )
        .map(text => Buffer.from(text)),
    );
    const edit = fc.tuple(fc.nat(whole.length), fc.nat(12), junk);
    const outcomes = new Set();
    await fc.assert(
      fc.asyncProperty(
        fc.array(edit, { minLength: 1, maxLength: 4 }),
        async edits => {
          const bytes = edits.reduce(
            (so, [at, cut, put]) =>
              Buffer.concat([so.subarray(0, at), put, so.subarray(at + cut)]),
            whole,
          );
          const problem = await problemWith(bytes);
          outcomes.add(problem?.kind);
          for (const line of problem ? [] : (await read(bytes)).lines) {
            expect(line.distanceM + line.ascentM).toBeLessThan(1e8);
          }
        },
      ),
      { numRuns: 1500 },
    );
    expect([...outcomes]).toEqual(
      expect.arrayContaining([undefined, 'malformed', 'notGpx', 'badPosition']),
    );
  });
});
