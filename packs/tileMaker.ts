import type { TileId } from '../src/lib/geodesy/mercator';
import { lerp, smoothstep } from '../src/lib/maths';
import {
  cellSizeM,
  COVER_AMOUNT,
  COVER_IS_ROUGH,
  COVER_IS_WATER,
  type HeightTile,
} from '../src/lib/pack/heightTile';
import { BoundsIndex, widened } from './boundsIndex';
import { floodLake, type Lake } from './cover/lakes';
import { forCoveredNodes, type Outline } from './cover/outlines';
import type { Ground, Mosaic } from './elevation/mosaic';
import { seaLevelM } from './elevation/sea';
import { Lattice } from './lattice';
import { applyLifts } from './summits/applyLifts';
import type { Lift } from './summits/lift';

export interface Landmarks {
  lifts: Lift[];
  lakes: Lake[];
  glaciers: Outline[];
}

/** Takes the shore down to sea level before the water begins. Returns the water's shares. */
function floodSea(
  { heightsM, seaShare }: Ground,
  lattice: Lattice,
): Float32Array {
  const { size, lats, lons } = lattice;
  const water = new Float32Array(seaShare.length);
  for (let node = 0; node < water.length; node++) {
    const share = seaShare[node];
    if (share === 0) continue;
    const levelM = seaLevelM(lats[Math.floor(node / size)], lons[node % size]);
    heightsM[node] = lerp(heightsM[node], levelM, smoothstep(0, 0.5, share));
    water[node] = smoothstep(0.5, 0.8, share);
  }
  return water;
}

function coverByte(water: number, ice: number, roughShare: number): number {
  const amount = Math.round(COVER_AMOUNT * Math.min(1, Math.max(water, ice)));
  const isWater = amount > 0 && water > ice;
  const isRough = roughShare >= 0.5 && !(isWater && amount === COVER_AMOUNT);
  return (
    amount + (isWater ? COVER_IS_WATER : 0) + (isRough ? COVER_IS_ROUGH : 0)
  );
}

/** Makes any tile of the pyramid from the sources. */
export class TileMaker {
  private readonly mosaic: Mosaic;
  private readonly lifts: BoundsIndex<Lift>;
  private readonly lakes: BoundsIndex<Lake>;
  private readonly glaciers: BoundsIndex<Outline>;

  constructor(mosaic: Mosaic, { lifts, lakes, glaciers }: Landmarks) {
    this.mosaic = mosaic;
    this.lifts = new BoundsIndex(lifts, lift => lift.risesM.lattice.bounds);
    this.lakes = new BoundsIndex(lakes, lake => lake.bounds);
    this.glaciers = new BoundsIndex(glaciers, glacier => glacier.bounds);
  }

  async make(tile: TileId): Promise<HeightTile> {
    const lattice = Lattice.ofTile(tile);
    const vicinity = widened(lattice.bounds, cellSizeM(tile.z, 0));
    const ground = await this.mosaic.sample(lattice);
    const water = floodSea(ground, lattice);
    for (const lake of this.lakes.within(vicinity)) {
      floodLake(lake, lattice, ground.heightsM, water);
    }
    const lifts = this.lifts.within(vicinity);
    applyLifts(ground.heightsM, lattice, lifts, water);
    const ice = new Float32Array(water.length);
    for (const glacier of this.glaciers.within(vicinity)) {
      forCoveredNodes(glacier, lattice, (node, share) => (ice[node] += share));
    }
    const heightsM = new Int16Array(water.length);
    const cover = new Uint8Array(water.length);
    for (let node = 0; node < water.length; node++) {
      heightsM[node] = Math.round(ground.heightsM[node]);
      const isBare = water[node] + ice[node] + ground.roughShare[node] === 0;
      if (isBare) continue;
      cover[node] = coverByte(water[node], ice[node], ground.roughShare[node]);
    }
    return { heightsM, cover };
  }
}
