import { useMemo } from 'react';
import { useCachedImagery } from '../../context/ImageryContext';
import type { MapPicture } from '../../device/flatMapApi';
import type { MapFrame } from '../../lib/map/frame';
import {
  imageryTiles,
  shadingTiles,
  tileName,
} from '../../lib/map/pictureTiles';
import { chunkKey } from '../../lib/pack/chunkKey';
import { useTheme } from '../../styles/theme';
import { mapInks } from './mapStyle';
import { usePictures, type WantedPicture } from './usePictures';
import type { OpenWorldMap } from './useWorldMap';

/** The frame's shaded relief and stored imagery, with the credit that the imagery needs. */
export function useMapPictures(
  frame: MapFrame | null,
  world: OpenWorldMap | null,
): { pictures: MapPicture[]; credit: string | null } {
  const imagery = useCachedImagery();
  const { shadingOpacity } = mapInks(useTheme());

  const { wanted, credit } = useMemo(() => {
    if (!frame || !world) {
      return { wanted: [], credit: null };
    }
    const shading = shadingTiles(frame).map((tile): WantedPicture => ({
      id: `shading-${tileName(tile)}`,
      tile,
      opacity: shadingOpacity,
      read: async () => world.shading[tileName(tile)] ?? null,
    }));
    if (!imagery) {
      return { wanted: shading, credit: null };
    }
    const stored = imageryTiles(frame, imagery.catalogue).map(
      (tile): WantedPicture => {
        const key = chunkKey('imagery', tile);
        return {
          id: `imagery-${tileName(tile)}-${imagery.catalogue[key]}`,
          tile,
          opacity: 1,
          read: () => imagery.read(key),
        };
      },
    );
    return {
      wanted: [...shading, ...stored],
      credit: stored.length > 0 ? imagery.credit : null,
    };
  }, [frame, world, imagery, shadingOpacity]);

  return { pictures: usePictures(wanted), credit };
}
