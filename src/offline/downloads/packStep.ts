import { contentIdOf } from '../../lib/downloads/contentId';
import { DownloadFailure, suggestsNewPack } from '../../lib/downloads/failure';
import {
  byUrgency,
  distinctContent,
  downloadBytes,
} from '../../lib/downloads/requestPlan';
import type { Manifest } from '../../lib/pack/manifest';
import { PACK_ORIGIN } from '../repository';
import type { AreaOffers } from './areaOffers';
import { ChunkTransfer, type TransferTools } from './chunkTransfer';
import type { DownloadJob, DownloadStep } from './downloadQueue';

const FREE_SPACE_FACTOR = 1.2;

/** How often one download follows a pack that is rebuilt under it. */
const MAX_NEW_PACKS = 3;

async function install(
  tools: TransferTools,
  { name, credits, chunks }: Manifest,
  { areaId, viewer, signal }: DownloadJob,
): Promise<void> {
  const { store, files } = tools;
  await store.update(areaId, { name, credits });
  const missing = await store.setNeeded(
    areaId,
    PACK_ORIGIN,
    chunks.map(({ key, sha256, length }) => ({
      key,
      contentId: contentIdOf(sha256),
      bytes: length,
    })),
  );
  if (missing.size === 0) {
    return;
  }
  if ((await files.freeBytes()) < FREE_SPACE_FACTOR * downloadBytes(chunks)) {
    throw new DownloadFailure('storageFull');
  }
  const wanted = chunks.filter(({ sha256 }) =>
    missing.has(contentIdOf(sha256)),
  );
  const inOrder = distinctContent(byUrgency(wanted, viewer));
  await new ChunkTransfer(tools, inOrder).run(signal);
}

/** Brings an area's terrain, features and names from the pack host. */
export function packStep(
  tools: TransferTools,
  offers: AreaOffers,
): DownloadStep {
  return async job => {
    const { host } = tools;
    const fetchManifest = (): Promise<Manifest> =>
      host.persistently(
        () => host.manifest(job.areaId, job.signal),
        job.signal,
      );
    let manifest = offers.takeManifest(job.areaId) ?? (await fetchManifest());
    for (let newPacks = 0; ; newPacks++) {
      try {
        return await install(tools, manifest, job);
      } catch (error) {
        if (
          newPacks === MAX_NEW_PACKS ||
          !(error instanceof DownloadFailure && suggestsNewPack(error.reason))
        ) {
          throw error;
        }
        const latest = await fetchManifest();
        if (JSON.stringify(latest) === JSON.stringify(manifest)) {
          throw error;
        }
        manifest = latest;
      }
    }
  };
}
