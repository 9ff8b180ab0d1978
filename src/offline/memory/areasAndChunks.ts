import { areaOf } from '../../lib/downloads/areas';
import type { ContentId } from '../../lib/downloads/contentId';
import type { AreaId } from '../../lib/pack/area';
import { parseChunkKey } from '../../lib/pack/chunkKey';
import type { AreaState } from '../../lib/records';
import { PACK_ORIGIN, type ListedChunk, type Repository } from '../repository';

interface Need extends ListedChunk {
  areaId: AreaId;
  origin: string;
  index: number;
  /** Grows with each list; 0 is outdated. */
  listing: number;
}

function bytesOf(needs: Need[]): number {
  const sizes = new Map(needs.map(need => [need.contentId, need.bytes]));
  return [...sizes.values()].reduce((sum, bytes) => sum + bytes, 0);
}

export function memoryAreasAndChunks(): Pick<Repository, 'areas' | 'chunks'> {
  const areas = new Map<AreaId, AreaState>();
  let needs: Need[] = [];
  let stored = new Set<ContentId>();
  let listings = 0;

  const isDone = (need: Need): boolean => stored.has(need.contentId);
  const current = (areaId: AreaId): Need[] =>
    needs.filter(need => need.areaId === areaId && need.listing > 0);
  const idsOf = (list: Need[]): Set<ContentId> =>
    new Set(list.map(need => need.contentId));

  function listedOnlyBy(matches: (need: Need) => boolean): Need[] {
    const elsewhere = idsOf(needs.filter(need => !matches(need)));
    return needs.filter(need => !elsewhere.has(need.contentId));
  }

  function keep(kept: Need[]): void {
    needs = kept;
    stored = idsOf(needs.filter(isDone));
  }

  function listed(
    areaId: AreaId,
    origin: string,
    chunks: ListedChunk[],
  ): Need[] {
    const listing = ++listings;
    return chunks.map((c, index) => ({ ...c, areaId, origin, index, listing }));
  }

  function drop(matches: (need: Need) => boolean): ContentId[] {
    const unneeded = idsOf(listedOnlyBy(matches));
    keep(needs.filter(need => !matches(need)));
    return [...unneeded];
  }

  return {
    areas: {
      list: async () =>
        [...areas.values()].map(area =>
          areaOf(area, {
            bytesTotal: bytesOf(current(area.id)),
            bytesDone: bytesOf(current(area.id).filter(isDone)),
          }),
        ),
      async save(area) {
        areas.set(area.id, { ...area });
      },
      async remove(id) {
        areas.delete(id);
        keep(needs.filter(need => need.areaId !== id));
      },
    },
    chunks: {
      async setNeeded(areaId, origin, chunks) {
        const isReplaced = (need: Need): boolean =>
          need.areaId === areaId && need.origin === origin;
        const kept = new Set(chunks.map(c => `${c.key} ${c.contentId}`));
        const outdated = needs
          .filter(need => isReplaced(need) && isDone(need))
          .filter(need => !kept.has(`${need.key} ${need.contentId}`));
        keep([
          ...outdated.map(need => ({ ...need, listing: 0 })),
          ...needs.filter(need => !isReplaced(need)),
          ...listed(areaId, origin, chunks),
        ]);
      },
      async addStored(areaId, origin, chunks) {
        chunks.forEach(chunk => stored.add(chunk.contentId));
        keep([...needs, ...listed(areaId, origin, chunks)]);
      },
      dropOrigin: async origin => drop(need => need.origin === origin),
      needed: async areaId =>
        current(areaId).map(({ key, contentId, bytes, index }) => ({
          areaId,
          kind: parseChunkKey(key).kind,
          index,
          key,
          contentId,
          bytes,
          done: stored.has(contentId),
        })),
      dropOutdated: async areaId =>
        drop(need => need.areaId === areaId && need.listing === 0),
      async setDone(ids, done) {
        ids.forEach(id => (done ? stored.add(id) : stored.delete(id)));
        keep(
          needs.filter(
            need => done || need.origin === PACK_ORIGIN || isDone(need),
          ),
        );
      },
      exclusiveTo: async areaId => [
        ...idsOf(listedOnlyBy(need => need.areaId === areaId)),
      ],
      onShelf: async shelf =>
        [...idsOf(needs)]
          .filter(id => id.startsWith(shelf))
          .map(id => ({ id, done: stored.has(id) })),
      // Needs are kept in the order of their listings, so the latest comes last and wins.
      catalogue: async (origin = PACK_ORIGIN, areaId) =>
        Object.fromEntries(
          needs
            .filter(need => isDone(need) && need.origin === origin)
            .filter(need => !areaId || need.areaId === areaId)
            .map(need => [need.key, need.contentId]),
        ),
      storageUse: async () => ({
        totalBytes: bytesOf(needs.filter(isDone)),
        freeableBytes: Object.fromEntries(
          [...areas.keys()].map(id => [
            id,
            bytesOf(listedOnlyBy(need => need.areaId === id).filter(isDone)),
          ]),
        ),
      }),
    },
  };
}
