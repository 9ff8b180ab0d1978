import { TILE_CELLS } from '../../lib/pack/heightTile';
import { eastM, northM, type GroundFrame } from '../../lib/picture/groundFrame';
import { SURFACE_SLOTS, surfaceOf } from '../../lib/picture/surface';
import type { TerrainTile } from '../../lib/terrain/terrainTile';
import type { SurfaceUpload } from './protocol';

export interface SlotLoan {
  slotOf(tile: TerrainTile): number;
  uploads: SurfaceUpload[];
  placements: Float32Array;
}

/** Keeps track of which tile's surface is in which layer of the GPU's texture. */
export class SurfaceSlots {
  private readonly slots = new WeakMap<
    TerrainTile,
    { slot: number; tenancy: number }
  >();
  private readonly tenancies = new Uint32Array(SURFACE_SLOTS);
  private readonly lastLoans = new Uint32Array(SURFACE_SLOTS);
  private loans = 0;

  /** For one depth map. */
  lend(frame: GroundFrame): SlotLoan {
    const loan = ++this.loans;
    const uploads: SurfaceUpload[] = [];
    const placements = new Float32Array(SURFACE_SLOTS * 4);
    const slotOf = (tile: TerrainTile): number => {
      let held = this.slots.get(tile);
      if (!held || held.tenancy !== this.tenancies[held.slot]) {
        const slot = this.lastLoans.indexOf(Math.min(...this.lastLoans));
        held = { slot, tenancy: ++this.tenancies[slot] };
        this.slots.set(tile, held);
        uploads.push({ slot, bytes: surfaceOf(tile) });
      }
      if (this.lastLoans[held.slot] !== loan) {
        this.lastLoans[held.slot] = loan;
        const side = 2 ** -tile.z;
        const cellM = (side * frame.worldM) / TILE_CELLS;
        placements.set(
          [eastM(frame, tile.x * side), northM(frame, tile.y * side), cellM],
          held.slot * 4,
        );
      }
      return held.slot;
    };
    return { slotOf, uploads, placements };
  }
}
