import { distanceM } from '../../src/lib/geodesy/earth';
import { PlaceGrid } from './placeGrid';
import type { TaggedFeature } from './types';

/** Fewer points than this are someone's own list, which says nothing by being sparse. */
const MIN_POINTS = 50;
const ATLAS_POINT_SPACING_M = 50_000;
const ATLAS_VERTEX_SPACING_M = 300;

function isMajority(flags: boolean[]): boolean {
  return flags.filter(Boolean).length > flags.length / 2;
}

/**
 * Whether features were drawn for an atlas, where a symbol may be kilometres from
 * its summit. Such files have no OpenStreetMap ids, and either points that mostly
 * stand alone or outlines made of long straight edges.
 */
export function isAtlasScale(features: TaggedFeature[]): boolean {
  if (features.some(({ ref }) => ref)) {
    return false;
  }
  const points = features.flatMap(({ shape }) =>
    shape.type === 'point' ? [{ lon: shape.at[0], lat: shape.at[1] }] : [],
  );
  if (points.length === 0) {
    const rings = features.flatMap(({ shape }) =>
      shape.type === 'area' ? shape.rings : [],
    );
    return isMajority(
      rings.flatMap(ring =>
        ring
          .slice(1)
          .map(
            ([lon, lat], i) =>
              distanceM({ lon, lat }, { lon: ring[i][0], lat: ring[i][1] }) >
              ATLAS_VERTEX_SPACING_M,
          ),
      ),
    );
  }
  const grid = new PlaceGrid<null>();
  points.forEach(point => grid.add(point, null));
  const stride = Math.ceil(points.length / (4 * MIN_POINTS));
  const sample = points.filter((_, index) => index % stride === 0);
  return (
    points.length >= MIN_POINTS &&
    isMajority(
      sample.map(
        point => grid.within(point, ATLAS_POINT_SPACING_M).length === 1,
      ),
    )
  );
}
