import {
  distanceM,
  EARTH_RADIUS_M,
  RAD_PER_DEG,
  type LatLon,
} from '../../src/lib/geodesy/earth';

const CELL_DEG = 0.05;
const COLUMNS = 360 / CELL_DEG;
const CELL_M = CELL_DEG * RAD_PER_DEG * EARTH_RADIUS_M;

function cellId(row: number, column: number): number {
  return row * COLUMNS + ((column + 2 * COLUMNS) % COLUMNS);
}

/** Finds what is near a point, while items are still being added. */
export class PlaceGrid<Item> {
  private readonly cells = new Map<number, { at: LatLon; item: Item }[]>();

  add(at: LatLon, item: Item): void {
    const id = cellId(
      Math.floor(at.lat / CELL_DEG),
      Math.floor(at.lon / CELL_DEG),
    );
    const cell = this.cells.get(id) ?? [];
    cell.push({ at, item });
    this.cells.set(id, cell);
  }

  /** Nearest first. */
  within(centre: LatLon, radiusM: number): { item: Item; rangeM: number }[] {
    const row = centre.lat / CELL_DEG;
    const column = centre.lon / CELL_DEG;
    const rows = radiusM / CELL_M;
    const columns = Math.min(
      COLUMNS / 2 - 1,
      rows / Math.cos(centre.lat * RAD_PER_DEG),
    );
    const found: { item: Item; rangeM: number }[] = [];
    for (let y = Math.floor(row - rows); y <= row + rows; y++) {
      for (let x = Math.floor(column - columns); x <= column + columns; x++) {
        for (const { at, item } of this.cells.get(cellId(y, x)) ?? []) {
          const rangeM = distanceM(centre, at);
          if (rangeM <= radiusM) {
            found.push({ item, rangeM });
          }
        }
      }
    }
    return found.sort((a, b) => a.rangeM - b.rangeM);
  }
}
