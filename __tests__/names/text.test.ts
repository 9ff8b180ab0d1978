import fc from 'fast-check';
import { formatCoordinates } from '../../src/lib/format';
import { displayName } from '../../src/lib/names/displayName';
import { foldName } from '../../src/lib/names/foldName';
import { parseCoordinates } from '../../src/lib/names/parseCoordinates';
import { withRecentSearch } from '../../src/lib/names/recentSearches';
import { placeNamed } from './placeNamed';

describe('foldName', () => {
  test.each([
    ['GROẞ-Glockner', 'grossglockner'],
    ['Dent d’Hérens', 'dentdherens'],
    ['Mo\u0308nch', 'monch'],
    ['Łysica Tromsø', 'lysicatromso'],
    ['İzmir Ağrı', 'izmiragri'],
    ['Mauna Kea ʻŌ', 'maunakeao'],
    ['ΌΛΥΜΠΟΣ', 'ολυμποσ'],
    ['ﾓﾝﾌﾞﾗﾝ', 'モンブラン'],
    ['50% "up"*', '50%"up"*'],
  ])('%s', (name, folded) => expect(foldName(name)).toBe(folded));
});

describe('displayName', () => {
  const montBlanc = placeNamed('Mont Blanc - Monte Bianco', {
    names: {
      it: 'Monte Bianco',
      ja: 'モンブラン',
      'zh-Hant': '白朗峰',
      zh: '勃朗峰',
    },
  });
  const elbrus = placeNamed('Эльбрус', {
    names: { de: 'Elbrus (Berg)', en: 'Mount Elbrus' },
  });
  const everest = placeNamed('珠穆朗玛峰 / सगरमाथा', {
    altNames: ['Эверест', 'Everest'],
  });

  test.each([
    [montBlanc, 'en-GB', 'Mont Blanc'],
    [montBlanc, 'it-CH', 'Monte Bianco'],
    [montBlanc, 'ja', 'モンブラン'],
    [montBlanc, 'zh-Hant-TW', '白朗峰'],
    [montBlanc, 'zh-CN', '勃朗峰'],
    [montBlanc, 'ru', 'Mont Blanc'],
    [elbrus, 'uk', 'Эльбрус'],
    [elbrus, 'fr', 'Mount Elbrus'],
    [everest, 'hi', 'सगरमाथा'],
    [everest, 'zh', '珠穆朗玛峰'],
    [everest, 'fr', 'Everest'],
    [placeNamed('Mönch', { names: { en: 'monch' } }), 'en', 'Mönch'],
    [
      placeNamed('Dufourspitze Monte Rosa', {
        altNames: ['Monte Rosa', 'Dufourspitze'],
      }),
      'en',
      'Dufourspitze',
    ],
    [
      placeNamed('Lyskamm West', { altNames: ['Lyskamm'] }),
      'en',
      'Lyskamm West',
    ],
    [
      placeNamed('Lytham St Annes', {
        kind: 'town',
        altNames: ['Lytham', 'St Annes'],
      }),
      'en',
      'Lytham St Annes',
    ],
    [placeNamed('富士山'), 'en', '富士山'],
    [placeNamed('Chamonix-Mont-Blanc'), 'en', 'Chamonix-Mont-Blanc'],
    [
      placeNamed('Mittaghorn (Nufenen/Novena)'),
      'en',
      'Mittaghorn (Nufenen/Novena)',
    ],

    [placeNamed('Punkt 12/3'), 'en', 'Punkt 12/3'],
  ])('case %#', (place, language, shown) =>
    expect(displayName(place, language)).toBe(shown),
  );
});

describe('parseCoordinates', () => {
  test.each([
    ['45.5, 7.75', 45.5, 7.75],
    ['(−33.5,-70.25)', -33.5, -70.25],
    ['45,5 7,75', 45.5, 7.75],
    ['45,5; 7,75', 45.5, 7.75],
    ['45,7', 45, 7],
    ['n 45.5 w 7.75', 45.5, -7.75],
    ['7.75E 45.5S', -45.5, 7.75],
    ["45°30′00″N 7°45'E", 45.5, 7.75],
  ])('reads %s', (text, lat, lon) =>
    expect(parseCoordinates(text, 'en')).toEqual({ lat, lon }),
  );

  test.each([
    '91, 7',
    '45, 181',
    '45.5',
    '45,5,7,75',
    '45N 7S',
    '-45S 7E',
    "45°61' 7°",
    'K2',
    '',
  ])('refuses "%s"', text => expect(parseCoordinates(text, 'en')).toBeNull());

  test('reads back what the 3D View shows', () => {
    const degrees = (limit: number) =>
      fc.double({ min: -limit, max: limit, noNaN: true });
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lon) => {
        const read = parseCoordinates(
          formatCoordinates({ lat, lon }, 'en'),
          'en',
        )!;
        expect(Math.hypot(read.lat - lat, read.lon - lon)).toBeLessThan(1e-4);
      }),
    );
  });
});

test('recent searches keep the newest ten, each once', () => {
  const recent = [...'abcdefghijkc'].reduce(withRecentSearch, []);
  expect(recent.join('')).toBe('ckjihgfedb');
});
