import fc from 'fast-check';
import { Fades } from '../../src/lib/labels/fades';
import { nearestTarget } from '../../src/lib/labels/hit';
import { glowTopDeg, inkFor, veilFor } from '../../src/lib/labels/ink';
import type { LabelSettings } from '../../src/lib/labels/labeller';
import type { Place } from '../../src/lib/place';
import {
  bare,
  cameraOn,
  EYE,
  labellerFor,
  outlookOf,
  PORTRAIT,
  sightAt,
  summitsOf,
} from './scenes';

function shown(place: Partial<Place>, settings: Partial<LabelSettings> = {}) {
  const outlook = outlookOf([sightAt('Matterhorn', 0, 8, place)]);
  const labeller = labellerFor(outlook, bare(PORTRAIT), {
    compassPoints: [],
    ...settings,
  });
  return labeller.labelsFor(cameraOn(PORTRAIT), EYE)[0];
}

describe('captions', () => {
  test.each([
    [{ elevationM: 4478 }, {}, 'Matterhorn, 4,478 m'],
    [{ elevationM: 4478 }, { units: 'imperial' }, 'Matterhorn, 14,692 ft'],
    [
      { elevationM: 4478, names: { ru: 'Маттерхорн' } },
      { language: 'ru' },
      'Маттерхорн, 4\u00a0478 м',
    ],
    [{ elevationM: null }, {}, 'Matterhorn, 4,412 m'],
    [{ kind: 'town', name: 'Zermatt' }, {}, 'Zermatt'],
  ] as [Partial<Place>, Partial<LabelSettings>, string][])(
    '%j with %j reads %s',
    (place, settings, spoken) => {
      expect(shown(place, settings).caption.spoken).toBe(spoken);
    },
  );

  test('a very long name is shortened between letters to fit, and spoken in full', () => {
    const name = '𠮷'.repeat(300);
    const { caption } = shown({ name }, { fontScale: 3 });
    expect(caption.name.text).toMatch(/^(𠮷)+…$/u);
    expect(caption.spoken).toContain(name);
  });

  test('text follows the system size up to one and a half times', () => {
    const sizes = [1, 1.25, 3].map(
      fontScale => shown({}, { fontScale }).caption.name.font.sizePt,
    );
    expect(sizes).toEqual([16, 20, 24]);
  });
});

describe('ink', () => {
  const linear = (value: number) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  const luminance = ([red, green, blue]: number[]) =>
    0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue);
  const rgb = (...bytes: number[]) => bytes.map(byte => byte / 255);
  const COLOURS = {
    dark: { text: rgb(0x11, 0x18, 0x27), veil: [1, 1, 1] },
    white: { text: [1, 1, 1], veil: rgb(0x14, 0x1a, 0x55) },
  };

  test('either ink keeps 4.5:1 on any sky, but for dark ink at night', () => {
    const channel = fc.noBias(fc.nat(255));
    fc.assert(
      fc.property(
        fc.tuple(channel, channel, channel),
        fc.constantFrom('dark', 'white'),
        (bytes, ink) => {
          // Skies are paler than the purest colours.
          const sky = rgb(...bytes.map(byte => (byte + bytes[1]) / 2));
          fc.pre(ink === 'white' || luminance(sky) > 0.08);
          const veil = veilFor(ink, {
            dimmest: luminance(sky),
            brightest: luminance(sky),
          });
          const behind = sky.map(
            (value, index) => value + (COLOURS[ink].veil[index] - value) * veil,
          );
          const [a, b] = [
            luminance(behind) + 0.05,
            luminance(COLOURS[ink].text) + 0.05,
          ];
          expect(Math.max(a / b, b / a)).toBeGreaterThanOrEqual(4.5);
        },
      ),
      { numRuns: 1000 },
    );
  });

  test('it is dark by day and white at night, with no veil, and holds in between', () => {
    const sky = (value: number) => ({ dimmest: value, brightest: value });
    expect([inkFor([sky(0.5)], 'white'), inkFor([sky(0.02)], 'dark')]).toEqual([
      'dark',
      'white',
    ]);
    expect([veilFor('dark', sky(0.5)), veilFor('white', sky(0.02))]).toEqual([
      0, 0,
    ]);
    expect([inkFor([sky(0.2)], 'white'), inkFor([sky(0.2)], 'dark')]).toEqual([
      'white',
      'dark',
    ]);
  });

  test('the glow is found at dusk only', () => {
    expect(glowTopDeg(() => 0.4)).toBeNull();
    expect(
      glowTopDeg(({ elevationDeg }) => (elevationDeg < 9 ? 0.4 : 0.1)),
    ).toBe(10);
    expect(glowTopDeg(() => 0.01)).toBe(-90);
  });
});

describe('fades', () => {
  const [first, second] = summitsOf(
    labellerFor(
      outlookOf([sightAt('First', -8, 2), sightAt('Second', 8, 2)]),
      PORTRAIT,
    ).labelsFor(cameraOn(PORTRAIT), EYE),
  );
  const opacities = (
    fades: Fades,
    labels: (typeof first)[],
    nowMs: number,
    instant = false,
  ) =>
    fades
      .advance(labels, nowMs, instant, () => first.dot)
      .map(({ opacity }) => opacity);

  test('the first labels need no fade; later ones cross-fade, however long the rest before', () => {
    const fades = new Fades();
    expect(opacities(fades, [first], 0)).toEqual([1]);
    expect(fades.moving).toBe(false);
    expect(opacities(fades, [second], 60_000)).toEqual([0.1, 0.9]);
    expect(fades.moving).toBe(true);
    expect(opacities(fades, [second], 60_200)).toEqual([1]);
    expect(fades.moving).toBe(false);
  });

  test('reduced motion changes labels at once', () => {
    const fades = new Fades();
    opacities(fades, [first], 0, true);
    expect(opacities(fades, [second], 1, true)).toEqual([1]);
    expect(fades.moving).toBe(false);
  });
});

describe('a tap', () => {
  const upper = {
    box: { x: 100, y: 100, width: 80, height: 24 },
    dot: { x: 100, y: 250 },
  };
  const lower = {
    box: { x: 115, y: 130, width: 80, height: 24 },
    dot: { x: 115, y: 245 },
  };

  test.each([
    ['on the text', 150, 122, upper],
    ['between two rows', 150, 128, lower],
    ['just above the text', 150, 91, upper],
    ['a thumb from a dot', 82, 262, upper],
    ['between two dots', 110, 250, lower],
    ['on empty sky', 300, 100, null],
  ])('%s', (_, x, y, meant) => {
    expect(nearestTarget([upper, lower], { x, y })).toBe(meant);
  });
});
