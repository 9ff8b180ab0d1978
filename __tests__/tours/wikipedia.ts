export interface StandInPage {
  edition: string;
  title: string;
  /** Pages with the same one link to each other. */
  item?: string;
  /** Found by a geosearch. */
  nearby?: boolean;
  /** Replaces fields of the summary; null answers 404. */
  summary?: object | null;
}

export const PICTURE_URL = 'https://upload.wikimedia.org/thumb/330px-Top.png';

/** Answers as Wikipedia's query API (format version 2) and summary service are documented to. Null is 404. */
export function answerAsWikipedia(pages: StandInPage[], address: string) {
  const { hostname, pathname, searchParams, origin } = new URL(address);
  const own = pages.filter(
    ({ edition }) => hostname === `${edition}.wikipedia.org`,
  );
  const listed = ({ title, item }: StandInPage) => ({
    title,
    pageprops: item && { wikibase_item: item },
  });

  if (pathname !== '/w/api.php') {
    const path = pathname.replace('/api/rest_v1/page/summary/', '');
    const page = own.find(
      ({ title }) => encodeURIComponent(title.replace(/ /g, '_')) === path,
    );
    return page && page.summary !== null
      ? {
          type: 'standard',
          extract: `${page.edition}: ${page.title}`,
          thumbnail: { source: PICTURE_URL },
          content_urls: { desktop: { page: `${origin}/wiki/${path}` } },
          ...page.summary,
        }
      : null;
  }
  if (searchParams.get('generator') === 'geosearch') {
    const hits = own.filter(({ nearby }) => nearby).map(listed);
    return {
      batchcomplete: true,
      ...(hits.length && { query: { pages: hits } }),
    };
  }
  const title = searchParams.get('titles');
  const page = own.find(candidate => candidate.title === title);
  const langlinks = pages
    .filter(other => other !== page && other.item && other.item === page?.item)
    .map(other => ({
      lang: other.edition === 'no' ? 'nb' : other.edition,
      title: other.title,
    }));
  return {
    query: {
      pages: [page ? { ...listed(page), langlinks } : { title, missing: true }],
    },
  };
}
