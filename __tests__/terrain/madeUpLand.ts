import { distanceM } from '../../src/lib/geodesy/earth';
import {
  fromMercator,
  tileAt,
  wrapTileX,
} from '../../src/lib/geodesy/mercator';
import {
  chunkKey,
  NAMES_ZOOM,
  parseChunkKey,
} from '../../src/lib/pack/chunkKey';
import { encodeHeightTile } from '../../src/lib/pack/heightCodec';
import {
  COVER_IS_ROUGH,
  nodeIndex,
  TILE_APRON,
  TILE_CELLS,
  TILE_NODES,
} from '../../src/lib/pack/heightTile';
import { encodePlaces } from '../../src/lib/pack/placesCodec';
import { Landscape } from '../../src/lib/terrain/landscape';
import { placeNamed } from '../names/placeNamed';

export function summit(name, { lat, lon }, elevationM) {
  return placeNamed(name, { lat, lon, elevationM });
}

/** Cones with 45° sides, on a plain at 100 m. */
export function cones(...tops) {
  return position =>
    Math.max(
      100,
      ...tops.map(top => top.elevationM - distanceM(top, position)),
    );
}

/** The 3 × 3 tiles of zoom 11 round a centre, made on demand from a height function. */
export function madeUpLand(
  centre,
  heightAt,
  { places = [], isRough = _position => false } = {},
) {
  const middle = tileAt(centre, 11);
  const catalogue = {};
  for (const dx of [-1, 0, 1]) {
    for (const dy of [-1, 0, 1]) {
      const tile = { z: 11, x: wrapTileX(middle.x + dx, 11), y: middle.y + dy };
      catalogue[chunkKey('elevation', tile)] = '1';
    }
  }
  const namesKeyOf = place => chunkKey('names', tileAt(place, NAMES_ZOOM));
  places.forEach(place => (catalogue[namesKeyOf(place)] = '1'));

  const bytesOf = key => {
    const { kind, tile } = parseChunkKey(key);
    if (kind === 'names') {
      return encodePlaces(places.filter(place => namesKeyOf(place) === key));
    }
    const heightsM = new Int16Array(TILE_NODES ** 2);
    const cover = new Uint8Array(TILE_NODES ** 2);
    const cells = TILE_CELLS * 2 ** tile.z;
    for (let row = -TILE_APRON; row <= TILE_CELLS + TILE_APRON; row++) {
      for (
        let column = -TILE_APRON;
        column <= TILE_CELLS + TILE_APRON;
        column++
      ) {
        const position = fromMercator(
          (tile.x * TILE_CELLS + column) / cells,
          (tile.y * TILE_CELLS + row) / cells,
        );
        heightsM[nodeIndex(column, row)] = Math.round(heightAt(position));
        cover[nodeIndex(column, row)] = isRough(position) ? COVER_IS_ROUGH : 0;
      }
    }
    return encodeHeightTile({ heightsM, cover });
  };

  const chunks = {
    read: jest.fn(async key => bytesOf(key)),
    reportDamaged: jest.fn(),
  };
  const landscape = new Landscape(chunks);
  landscape.setCatalogue(catalogue);
  return { landscape, chunks, catalogue };
}

/** Ridges a few kilometres apart, up to 2,000 m. */
export function ridges({ lat, lon }) {
  const east = ((lon + 360) % 360) * 150;
  return (
    1000 +
    600 * Math.sin(lat * 210) * Math.cos(east) +
    400 * Math.sin(lat * 530 + 2 * east)
  );
}
