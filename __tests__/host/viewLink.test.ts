import fc from 'fast-check';
import { readViewLink } from '../../src/lib/viewLink';

it('reads a whole link', () => {
  expect(
    readViewLink(
      'http://127.0.0.1/?lat=-33.5&lon=%2D70.25&heading=-90&pitch=4&fov=120&time=2026-10-12T09:50:00+02:00&download=1#top',
    ),
  ).toEqual({
    link: {
      position: { lat: -33.5, lon: -70.25 },
      look: { headingDeg: 270, pitchDeg: 4, fovDeg: 100 },
      epochMs: Date.UTC(2026, 9, 12, 7, 50),
      download: true,
    },
  });
});

it.each([
  '',
  '/',
  '/?lat=&lon=&heading=&pitch=&fov=&time=',
  'content://files/1?name=%E9',
])('asks for nothing with "%s"', url => {
  expect(readViewLink(url)).toEqual({
    link: { position: null, look: {}, epochMs: null, download: false },
  });
});

it.each([
  ['lat=91&lon=7', 'lat'],
  ['lat=46,5&lon=7', 'lat'],
  ['lat=46', 'lon'],
  ['lat=46&lon=181', 'lon'],
  ['heading=west', 'heading'],
  ['pitch=Infinity', 'pitch'],
  ['fov=0', 'fov'],
  ['time=12', 'time'],
  ['time=2026-13-01', 'time'],
])('names the fault in %s', (query, badParameter) => {
  expect(readViewLink(`/?${query}`)).toEqual({ badParameter });
});

it('gives back any position as JavaScript writes it', () => {
  const degrees = (limit: number) =>
    fc.double({ min: -limit, max: limit, noNaN: true }).map(deg => deg + 0);
  fc.assert(
    fc.property(degrees(85), degrees(180), (lat, lon) => {
      expect(readViewLink(`/?lat=${lat}&lon=${lon}`)).toMatchObject({
        link: { position: { lat, lon } },
      });
    }),
  );
});
