import * as v from 'valibot';
import type { Place } from '../place';
import type { PlaceInfo } from '../records';
import { articleTitles, wikipediaOrigin, type GetJson } from './titles';

export type Article = Pick<PlaceInfo, 'summary' | 'imageUrl' | 'articleUrl'>;

const ARTICLE_URL = /^https:\/\/[a-z-]+\.wikipedia\.org\/\S*$/;
const PICTURE_URL = /^https:\/\/(upload|thumb)\.wikimedia\.org\/\S*$/;

const kindSchema = v.nullable(v.object({ type: v.string() }));
const summarySchema = v.object({
  extract: v.string(),
  content_urls: v.object({
    desktop: v.object({ page: v.pipe(v.string(), v.regex(ARTICLE_URL)) }),
  }),
  thumbnail: v.fallback(
    v.nullable(v.object({ source: v.pipe(v.string(), v.regex(PICTURE_URL)) })),
    null,
  ),
});

/** Null if Wikipedia has none in the reader's language or English. Rejects if it does not say. */
export async function findArticle(
  place: Place,
  language: string,
  getJson: GetJson,
): Promise<Article | null> {
  const titles = await articleTitles(place, language, getJson);
  for (const { edition, title } of titles) {
    const path = encodeURIComponent(title.replace(/ /g, '_'));
    const answer = await getJson(
      `${wikipediaOrigin(edition)}/api/rest_v1/page/summary/${path}`,
    );
    if (v.parse(kindSchema, answer)?.type === 'standard') {
      const { extract, content_urls, thumbnail } = v.parse(
        summarySchema,
        answer,
      );
      if (extract.trim() !== '') {
        return {
          summary: extract,
          imageUrl: thumbnail?.source ?? null,
          articleUrl: content_urls.desktop.page,
        };
      }
    }
  }
  return null;
}
