import { findArticle } from '../../src/lib/articles/article';
import { sourceLink } from '../../src/lib/articles/sourceLink';
import { MATTERHORN } from '../host/fixtures';
import { answerAsWikipedia, PICTURE_URL, type StandInPage } from './wikipedia';

const TAGGED = { wikipedia: 'de:Matterhorn', wikidata: 'Q1374' };
const GERMAN = { edition: 'de', title: 'Matterhorn', item: 'Q1374' };
const ENGLISH = { ...GERMAN, edition: 'en' };
const FRENCH = { ...GERMAN, edition: 'fr', title: 'Cervin / Le ? & #1' };
const NORWEGIAN = { ...GERMAN, edition: 'no' };

let asked: string[];

function find(fields: object, language: string, ...pages: StandInPage[]) {
  asked = [];
  return findArticle(
    { ...MATTERHORN.place, ...fields },
    language,
    async url => {
      asked.push(url);
      return answerAsWikipedia(pages, url);
    },
  );
}
const summaryOf = async (...args: Parameters<typeof find>) =>
  (await find(...args))?.summary ?? null;

describe('a place with a wikipedia tag', () => {
  it.each([
    ['de-CH', 'de: Matterhorn'],
    ['fr', 'fr: Cervin / Le ? & #1'],
    ['nb-NO', 'no: Matterhorn'],
    ['ko', 'en: Matterhorn'],
  ])('is read in %s through its language links', async (language, summary) => {
    expect(
      await summaryOf(TAGGED, language, GERMAN, ENGLISH, FRENCH, NORWEGIAN),
    ).toBe(summary);
    expect(asked).toHaveLength(2);
  });

  it.each([null, { type: 'disambiguation' }, { extract: ' ' }])(
    'falls back to English where the summary is %j',
    async summary => {
      expect(
        await summaryOf(TAGGED, 'de', { ...GERMAN, summary }, ENGLISH),
      ).toBe('en: Matterhorn');
    },
  );

  it('has no article if the tag leads to another subject', async () => {
    expect(await find(TAGGED, 'de', { ...GERMAN, item: 'Q1270' })).toBeNull();
  });

  it.each([
    'example.org/:Matterhorn',
    'de:Matterhorn#Nordwand',
    'Matterhorn',
    'de:Gone',
  ])('is looked for by position when the tag is %s', async wikipedia => {
    expect(
      await summaryOf({ wikipedia }, 'en', { ...ENGLISH, nearby: true }),
    ).toBe('en: Matterhorn');
    expect(
      asked.filter(url => !/^https:\/\/(de|en)\.wikipedia\.org\//.test(url)),
    ).toEqual([]);
  });
});

describe('a place without a tag', () => {
  const nearby = (title: string, item?: string) => ({
    edition: 'en',
    title,
    item,
    nearby: true,
  });

  it('is never guessed from its name alone', async () => {
    expect(await find({}, 'en', ENGLISH, nearby('Hörnli Hut'))).toBeNull();
    expect(new URL(asked[0]).searchParams.get('ggscoord')).toBe(
      '45.97640|7.65860',
    );
  });

  it('is known by its Wikidata id rather than its name', async () => {
    const pages = [nearby('Matterhorn', 'Q9'), nearby('The Horn', 'Q1374')];
    expect(await summaryOf({ wikidata: 'Q1374' }, 'en', ...pages)).toBe(
      'en: The Horn',
    );
    expect(await find({ wikidata: 'Q5' }, 'en', ...pages)).toBeNull();
  });

  it('takes a qualified title only if no other competes', async () => {
    const [peak, hotel] = [
      nearby('Matterhorn, Valais'),
      nearby('Matterhorn (hotel)'),
    ];
    expect(await summaryOf({}, 'en', peak)).toBe('en: Matterhorn, Valais');
    expect(await find({}, 'en', peak, hotel)).toBeNull();
    expect(await summaryOf({}, 'en', hotel, nearby('Matterhorn'))).toBe(
      'en: Matterhorn',
    );
  });

  it('reaches the reader’s edition from an English hit', async () => {
    expect(
      await summaryOf({}, 'de', GERMAN, { ...ENGLISH, nearby: true }),
    ).toBe('de: Matterhorn');
  });
});

describe('an answer', () => {
  it.each([
    [PICTURE_URL, true],
    ['https://thumb.wikimedia.org/a.jpg', true],
    ['http://upload.wikimedia.org/a.jpg', false],
    ['https://upload.wikimedia.org.example.org/a.jpg', false],
  ])('with the picture %s shows it: %s', async (source, shown) => {
    const article = await find(TAGGED, 'de', {
      ...GERMAN,
      summary: { thumbnail: { source } },
    });
    expect(article.imageUrl).toBe(shown ? source : null);
  });

  it.each(['tel:112', 'https://de.wikipedia.org@example.org/'])(
    'that links to %s is refused',
    page =>
      expect(
        find(TAGGED, 'de', {
          ...GERMAN,
          summary: { content_urls: { desktop: { page } } },
        }),
      ).rejects.toThrow(),
  );

  it('that is an error is not taken for "no article"', () =>
    expect(
      findArticle(MATTERHORN.place, 'en', async () => ({
        error: { code: 'ratelimited' },
      })),
    ).rejects.toThrow());
});

it.each([
  ['node/26863664', 'https://www.openstreetmap.org/node/26863664'],
  ['relation/7', 'https://www.openstreetmap.org/relation/7'],
  ['geonames/2659729', 'https://www.geonames.org/2659729'],
  ['node/1/../2', undefined],
  ['', undefined],
])('links the source "%s" to %s', (ref, url) => {
  expect(sourceLink(ref)?.url).toBe(url);
});
