import type { TileId } from '../geodesy/mercator';
import { chunkKey, type Catalogue } from '../pack/chunkKey';
import { tilesIn, type MapFrame } from './frame';

/** The zooms of the bundled shading, whose tiles are 512 pixels wide. */
export const SHADING_ZOOMS = { coarse: 1, fine: 3 } as const;

export function tileName({ z, x, y }: TileId): string {
  return `${z}-${x}-${y}`;
}

/** Of one zoom only: shading is translucent, so two layers of it would add up. */
export function shadingTiles(frame: MapFrame): TileId[] {
  const { coarse, fine } = SHADING_ZOOMS;
  return tilesIn(frame, frame.zoom < fine - 1 ? coarse : fine);
}

/** For each part of the frame, the sharpest stored 256-pixel tile that the zoom calls for. */
export function imageryTiles(frame: MapFrame, stored: Catalogue): TileId[] {
  const isStored = (tile: TileId): boolean =>
    chunkKey('imagery', tile) in stored;
  const chosen = new Map<string, TileId>();
  for (let tile of tilesIn(frame, Math.round(frame.zoom) + 1)) {
    while (tile.z > 0 && !isStored(tile)) {
      tile = { z: tile.z - 1, x: tile.x >> 1, y: tile.y >> 1 };
    }
    if (isStored(tile)) {
      chosen.set(tileName(tile), tile);
    }
  }
  return [...chosen.values()];
}
