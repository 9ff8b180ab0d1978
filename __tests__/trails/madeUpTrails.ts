import { chunksOf } from '../../packs/trails';
import { edgesOf } from '../../packs/trails/edges';
import type { LatLon } from '../../src/lib/geodesy/earth';
import { nodeAt, type Edge, type Way } from '../../src/lib/trails/network';
import { TrailStore } from '../../src/lib/trails/trailStore';
import { Landscape } from '../../src/lib/terrain/landscape';

export function way(tags: Partial<Way> = {}): Way {
  return {
    name: null,
    ref: null,
    grade: 'unknown',
    kind: 'trail',
    isDrawn: true,
    isOffGround: false,
    ...tags,
  };
}

/** A way that others may join at each of its points. */
export function trail(points: LatLon[], tags?: Partial<Way>): Edge[] {
  return edgesOf({
    way: way(tags),
    nodes: points.map(point => ({ at: nodeAt(point), isJunction: true })),
  });
}

/** A device that holds the chunks of these edges. */
export function deviceWith(edges: Edge[]) {
  const files = new Map(chunksOf(edges).map(({ key, bytes }) => [key, bytes]));
  const reportDamaged = jest.fn();
  const store = new TrailStore(
    new Landscape({ read: async key => files.get(key) ?? null, reportDamaged }),
  );
  const catalogue = Object.fromEntries(
    [...files.keys()].map(key => [key, '1']),
  );
  store.setCatalogue(catalogue);
  return { store, files, catalogue, reportDamaged };
}
