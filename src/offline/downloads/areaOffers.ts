import {
  DownloadFailure,
  type FailureReason,
} from '../../lib/downloads/failure';
import { downloadBytes } from '../../lib/downloads/requestPlan';
import type { AreaId } from '../../lib/pack/area';
import type { Manifest } from '../../lib/pack/manifest';
import type { PackHost } from './packHost';

/** What the host says about an area before it is downloaded. */
export type AreaOffer =
  | { kind: 'available'; bytes: number }
  | { kind: Extract<FailureReason, 'notOnHost' | 'packTooNew'> }
  /** The host gave no usable answer; asking again may help. */
  | { kind: 'unknown' };

/** Asks the host once about each area. */
export class AreaOffers {
  private readonly offers = new Map<AreaId, Promise<AreaOffer>>();
  private latestManifest: Manifest | null = null;

  constructor(private readonly host: PackHost) {}

  offer(areaId: AreaId): Promise<AreaOffer> {
    const offer = this.offers.get(areaId) ?? this.ask(areaId);
    this.offers.set(areaId, offer);
    return offer;
  }

  /** The manifest behind the latest offer, once, so that accepting it needs no second request. */
  takeManifest(areaId: AreaId): Manifest | null {
    const manifest = this.latestManifest;
    this.latestManifest = null;
    return manifest?.areaId === areaId ? manifest : null;
  }

  private async ask(areaId: AreaId): Promise<AreaOffer> {
    try {
      const manifest = await this.host.manifest(areaId);
      this.latestManifest = manifest;
      return { kind: 'available', bytes: downloadBytes(manifest.chunks) };
    } catch (error) {
      const reason = error instanceof DownloadFailure ? error.reason : null;
      if (reason === 'notOnHost' || reason === 'packTooNew') {
        return { kind: reason };
      }
      this.offers.delete(areaId);
      return { kind: 'unknown' };
    }
  }
}
