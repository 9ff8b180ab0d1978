import type { LatLon } from './geodesy/earth';

export type PlaceKind = 'peak' | 'town' | 'village' | 'lake';

export interface Place extends LatLon {
  /** Unique across sources. Equal to `sourceRef` where the source has ids. */
  id: string;
  kind: PlaceKind;
  /** As written locally; may be compound, like "Mont Blanc - Monte Bianco". */
  name: string;
  altNames: string[];
  /** By language tag, such as `de` or `zh-Hant`. */
  names: Record<string, string>;
  /** Surveyed where that is known and plausible, else the terrain's. */
  elevationM: number | null;
  /** ISO 3166-1 alpha-2, or empty where unknown. */
  countryCode: string;
  /** Like `node/26863664` or `geonames/2659729`; empty if the source has no ids. */
  sourceRef: string;
  /** The part of a label's rank that holds from every viewpoint: about 0 to 18. */
  importance: number;
  /** Like `de:Matterhorn`. */
  wikipedia: string | null;
  wikidata: string | null;
}
