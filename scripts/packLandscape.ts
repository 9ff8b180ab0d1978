import { openArea } from '../packs/packReader';
import type { LatLon } from '../src/lib/geodesy/earth';
import { areaIdAt } from '../src/lib/pack/area';
import type { Catalogue } from '../src/lib/pack/chunkKey';
import { Landscape } from '../src/lib/terrain/landscape';

export interface InstalledArea {
  catalogue: Catalogue;
  read(key: string): Uint8Array | null;
}

/** The chunks that a phone holds once it has downloaded the area round a position. */
export function areaAround(packDir: string, position: LatLon): InstalledArea {
  const area = openArea(packDir, areaIdAt(position));
  const catalogue = Object.fromEntries(
    area.manifest.chunks.map(({ key, sha256 }) => [key, sha256]),
  );
  return { catalogue, read: key => area.read(key) };
}

export function landscapeOf(area: InstalledArea): Landscape {
  const landscape = new Landscape({
    read: async key => area.read(key),
    reportDamaged: key => {
      throw new Error(`The chunk ${key} is damaged. Build the packs again.`);
    },
  });
  landscape.setCatalogue(area.catalogue);
  return landscape;
}
