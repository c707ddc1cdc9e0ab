import type { Coordinates } from '../../types/geo';
import { getMetersPerLonDegree, METERS_PER_DEGREE } from './spherical';

const CELLS_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
/** Up to this many items are cheaper to return than to look up. */
const MAX_UNINDEXED_COUNT = 4;

export interface GridIndex<Item> {
  /** Returns at least the items within `radiusM` of `position`. */
  findNear(position: Coordinates, radiusM: number): readonly Item[];
}

function getCellNumber(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function getCellKey(row: number, column: number): number {
  return row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}

/** A hash grid builds in one pass. A packed tree has to sort, which is slow without a JIT. */
export function createGridIndex<Item extends Coordinates>(items: readonly Item[]): GridIndex<Item> {
  const cells = new Map<number, Item[]>();
  for (const item of items) {
    const key = getCellKey(getCellNumber(item.lat), getCellNumber(item.lon));
    const cell = cells.get(key);
    if (cell) cell.push(item);
    else cells.set(key, [item]);
  }

  return {
    findNear({ lat, lon }, radiusM) {
      if (items.length <= MAX_UNINDEXED_COUNT) return items;
      const latRadiusDeg = radiusM / METERS_PER_DEGREE;
      const lonRadiusDeg = Math.min(1, radiusM / getMetersPerLonDegree(lat));
      const firstRow = getCellNumber(lat - latRadiusDeg);
      const lastRow = getCellNumber(lat + latRadiusDeg);
      const firstColumn = getCellNumber(lon - lonRadiusDeg);
      const lastColumn = getCellNumber(lon + lonRadiusDeg);
      const nearItems: Item[] = [];
      for (let row = firstRow; row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          const cell = cells.get(getCellKey(row, column));
          if (cell) nearItems.push(...cell);
        }
      }
      return nearItems;
    },
  };
}
