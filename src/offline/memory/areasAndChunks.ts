import { areaOf } from '../../lib/downloads/areas';
import type { ContentId } from '../../lib/downloads/contentId';
import type { AreaId } from '../../lib/pack/area';
import { parseChunkKey } from '../../lib/pack/chunkKey';
import type { AreaState } from '../../lib/records';
import type { ListedChunk, Repository } from '../repository';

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
        const listing = ++listings;
        const isReplaced = (need: Need): boolean =>
          need.areaId === areaId && need.origin === origin;
        const listed = new Set(chunks.map(c => `${c.key} ${c.contentId}`));
        const outdated = needs
          .filter(need => isReplaced(need) && isDone(need))
          .filter(need => !listed.has(`${need.key} ${need.contentId}`));
        keep([
          ...outdated.map(need => ({ ...need, listing: 0 })),
          ...needs.filter(need => !isReplaced(need)),
          ...chunks.map((c, index) => ({
            ...c,
            areaId,
            origin,
            index,
            listing,
          })),
        ]);
      },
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
      async dropOutdated(areaId) {
        const isOutdated = (need: Need): boolean =>
          need.areaId === areaId && need.listing === 0;
        const unneeded = idsOf(listedOnlyBy(isOutdated));
        keep(needs.filter(need => !isOutdated(need)));
        return [...unneeded];
      },
      async setDone(ids, done) {
        ids.forEach(id => (done ? stored.add(id) : stored.delete(id)));
        keep(needs);
      },
      exclusiveTo: async areaId => [
        ...idsOf(listedOnlyBy(need => need.areaId === areaId)),
      ],
      onShelf: async shelf =>
        [...idsOf(needs)]
          .filter(id => id.startsWith(shelf))
          .map(id => ({ id, done: stored.has(id) })),
      // Needs are kept in the order of their listings, so the latest comes last and wins.
      catalogue: async () =>
        Object.fromEntries(
          needs.filter(isDone).map(need => [need.key, need.contentId]),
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
