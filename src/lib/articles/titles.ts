import * as v from 'valibot';
import { nameParts } from '../names/compoundName';
import { foldName } from '../names/foldName';
import type { Place } from '../place';

/** The answer's JSON, or null for 404. Any other failure rejects. */
export type GetJson = (url: string) => Promise<unknown>;

export interface ArticleTitle {
  /** Which Wikipedia: the first part of its host name. */
  edition: string;
  title: string;
}

const FALLBACK_EDITION = 'en';
const SEARCH_RADIUS_M = 3000;
const SEARCH_HITS = 100;

/** A tag that names a section points into an article about something else. */
const TAG = /^([a-z]{2,3}(?:-[a-z]+)*|simple):\s*([^#|]+)$/;
/** "Eiger (mountain)", "Caryville, Tennessee". */
const QUALIFIER = /\s*[(（,].*$/;

const answerSchema = v.object({
  // Refusals come with status 200.
  error: v.optional(v.never()),
  query: v.optional(
    v.object({
      pages: v.optional(
        v.array(
          v.object({
            title: v.string(),
            missing: v.optional(v.boolean()),
            invalid: v.optional(v.boolean()),
            pageprops: v.optional(
              v.object({ wikibase_item: v.optional(v.string()) }),
            ),
            langlinks: v.optional(
              v.array(v.object({ lang: v.string(), title: v.string() })),
            ),
          }),
        ),
      ),
    }),
  ),
});

interface Page {
  title: string;
  wikidata: string | null;
  translations: ArticleTitle[];
}

/** Norwegian is `nb` on phones and in language links, and `no` as a host. */
function editionOf(code: string): string {
  return code === 'nb' ? 'no' : code;
}

export function wikipediaOrigin(edition: string): string {
  return `https://${edition}.wikipedia.org`;
}

async function queryPages(
  edition: string,
  parameters: Record<string, string | number>,
  getJson: GetJson,
): Promise<Page[]> {
  const query = Object.entries({
    action: 'query',
    format: 'json',
    formatversion: 2,
    origin: '*',
    ppprop: 'wikibase_item',
    ...parameters,
  })
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  const answer = await getJson(
    `${wikipediaOrigin(edition)}/w/api.php?${query}`,
  );
  return (v.parse(answerSchema, answer ?? {}).query?.pages ?? [])
    .filter(page => !page.missing && !page.invalid)
    .map(({ title, pageprops, langlinks = [] }) => ({
      title,
      wikidata: pageprops?.wikibase_item ?? null,
      translations: langlinks.map(link => ({
        edition: editionOf(link.lang),
        title: link.title,
      })),
    }));
}

function mayBeAbout(place: Place, page: Page): boolean {
  return !place.wikidata || !page.wikidata || page.wikidata === place.wikidata;
}

/** The article in all its editions; none if it is gone, or now leads to another subject. */
async function inEveryEdition(
  place: Place,
  { edition, title }: ArticleTitle,
  getJson: GetJson,
): Promise<ArticleTitle[]> {
  const [page] = await queryPages(
    edition,
    {
      titles: title,
      redirects: 1,
      prop: 'langlinks|pageprops',
      lllimit: 'max',
    },
    getJson,
  );
  return page && mayBeAbout(place, page)
    ? [{ edition, title: page.title }, ...page.translations]
    : [];
}

/** By its Wikidata id, else by a name that only one of the pages has. */
function pageAbout(place: Place, pages: Page[]): Page | undefined {
  const names = new Set(
    [...nameParts(place.name), ...Object.values(place.names), ...place.altNames]
      .map(foldName)
      .filter(name => name !== ''),
  );
  const possible = pages.filter(page => mayBeAbout(place, page));
  const matches = [
    possible.filter(page => place.wikidata && page.wikidata),
    possible.filter(({ title }) => names.has(foldName(title))),
    possible.filter(({ title }) =>
      names.has(foldName(title.replace(QUALIFIER, ''))),
    ),
  ];
  return matches.find(match => match.length === 1)?.[0];
}

async function foundAt(
  place: Place,
  edition: string,
  getJson: GetJson,
): Promise<ArticleTitle[]> {
  const nearby = await queryPages(
    edition,
    {
      generator: 'geosearch',
      ggscoord: `${place.lat.toFixed(5)}|${place.lon.toFixed(5)}`,
      ggsradius: SEARCH_RADIUS_M,
      ggslimit: SEARCH_HITS,
      prop: 'pageprops',
    },
    getJson,
  );
  const page = pageAbout(place, nearby);
  return page
    ? inEveryEdition(place, { edition, title: page.title }, getJson)
    : [];
}

/** The place's articles as Wikipedia itself titles them: the reader's, then the English one. */
export async function articleTitles(
  place: Place,
  language: string,
  getJson: GetJson,
): Promise<ArticleTitle[]> {
  const wanted = [
    ...new Set([editionOf(language.split('-')[0]), FALLBACK_EDITION]),
  ];
  const tag = TAG.exec(place.wikipedia?.trim() ?? '');
  let titles = tag
    ? await inEveryEdition(
        place,
        { edition: editionOf(tag[1]), title: tag[2] },
        getJson,
      )
    : [];
  for (const edition of wanted) {
    if (titles.length === 0) {
      titles = await foundAt(place, edition, getJson);
    }
  }
  return wanted.flatMap(edition =>
    titles.filter(title => title.edition === edition),
  );
}
