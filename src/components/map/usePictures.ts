import { useEffect, useRef, useState } from 'react';
import type { MapPicture } from '../../device/flatMapApi';
import { mapFileUrl } from '../../device/mapFiles';
import type { TileId } from '../../lib/geodesy/mercator';
import { cornersOf } from '../../lib/map/shapes';
import { shelfFor } from './mapStyle';

export interface WantedPicture {
  id: string;
  tile: TileId;
  opacity: number;
  /** Base64, or null if there is no such picture. */
  read(): Promise<string | null>;
}

async function publish({ id, read }: WantedPicture): Promise<string | null> {
  const base64 = await read();
  return base64 === null ? null : mapFileUrl(id, base64);
}

/** Those that could be read; the map is plain under the others. Each is read once. */
export function usePictures(wanted: WantedPicture[]): MapPicture[] {
  const urls = useRef(new Map<string, Promise<string | null>>());
  const [pictures, setPictures] = useState<MapPicture[]>([]);

  useEffect(() => {
    let isLatest = true;
    const loads = wanted.map(async (picture): Promise<MapPicture[]> => {
      const { id, tile, opacity } = picture;
      if (!urls.current.has(id)) {
        urls.current.set(
          id,
          publish(picture).catch(() => null),
        );
      }
      const url = await urls.current.get(id);
      const corners = cornersOf(tile);
      return url
        ? [{ id, url, corners, opacity, under: shelfFor(tile.z) }]
        : [];
    });
    void Promise.all(loads).then(
      lists => isLatest && setPictures(lists.flat()),
    );
    return () => {
      isLatest = false;
    };
  }, [wanted]);

  return pictures;
}
