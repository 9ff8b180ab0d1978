import type {
  IsoTime,
  Marker,
  PlaceInfo,
  TileSource,
  Track,
} from '../../lib/records';
import type { Repository } from '../repository';
import { memoryAreasAndChunks } from './areasAndChunks';

/** As with a database, no caller shares an object with the store. */
function copy<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function newestFirst<Item extends { id: string }>(
  items: Map<string, Item>,
  timeOf: (item: Item) => IsoTime,
): Item[] {
  return [...items.values()].sort(
    (a, b) =>
      Date.parse(timeOf(b)) - Date.parse(timeOf(a)) || (a.id < b.id ? -1 : 1),
  );
}

function remover(items: Map<string, unknown>): (id: string) => Promise<void> {
  return async id => {
    items.delete(id);
  };
}

/** The repository with nothing behind it, for tests. */
export function memoryRepository(): Repository {
  const tracks = new Map<string, Track>();
  const markers = new Map<string, Marker>();
  const tileSources = new Map<string, TileSource>();
  const placeInfo = new Map<string, PlaceInfo>();

  return {
    ...memoryAreasAndChunks(),
    tracks: {
      list: async () =>
        newestFirst(tracks, track => track.importedAt).map(
          ({ id, name, importedAt, distanceM, ascentM }) => ({
            id,
            name,
            importedAt,
            distanceM,
            ascentM,
          }),
        ),
      get: async id => copy(tracks.get(id) ?? null),
      async save(track) {
        tracks.set(track.id, copy(track));
      },
      remove: remover(tracks),
    },
    markers: {
      list: async () => copy(newestFirst(markers, marker => marker.createdAt)),
      async save(saved) {
        saved.forEach(marker => markers.set(marker.id, copy(marker)));
      },
      remove: remover(markers),
    },
    async saveTogether(savedTracks, savedMarkers) {
      savedTracks.forEach(track => tracks.set(track.id, copy(track)));
      savedMarkers.forEach(marker => markers.set(marker.id, copy(marker)));
    },
    tileSources: {
      list: async () => copy([...tileSources.values()]),
      async save(source) {
        const selected = tileSources.get(source.id)?.selected ?? false;
        tileSources.set(source.id, { ...source, selected });
      },
      async select(id) {
        for (const source of tileSources.values()) {
          source.selected = source.id === id;
        }
      },
      remove: remover(tileSources),
    },
    placeInfo: {
      get: async (placeId, language) =>
        copy(placeInfo.get(`${language} ${placeId}`) ?? null),
      async save(info) {
        placeInfo.set(`${info.language} ${info.placeId}`, copy(info));
      },
    },
  };
}
