import type { CachedTile, TileStorage } from './tileStorage';

/** The tiles around the car, loaded from storage on demand. */
export interface TileMemory {
  getTile: (tileKey: string) => CachedTile | undefined;
  getAllTiles: () => CachedTile[];
  /** Whether a storage read of the tile has completed, with or without a result. */
  hasReadTile: (tileKey: string) => boolean;
  /** Releases every other tile. */
  retainTiles: (tileKeys: string[]) => void;
  /** Does nothing for a tile that is not retained. */
  setTile: (tileKey: string, cached: CachedTile) => void;
  /** Reads retained tiles from storage one at a time, each only once. */
  loadTiles: (tileKeys: string[]) => Promise<void>;
  /** Lets `loadTiles` repeat the reads that found nothing, since storage can fail temporarily. */
  resetEmptyReads: () => void;
}

interface Entry {
  /** `undefined` until a read completes, and `null` when it has found nothing. */
  cached?: CachedTile | null;
  read?: Promise<void>;
}

export function createTileMemory(storage: TileStorage, onChange: () => void): TileMemory {
  let entries = new Map<string, Entry>();

  async function readEntry(tileKey: string, entry: Entry): Promise<void> {
    const stored = await storage.readTile(tileKey);
    entry.cached ??= stored;
    onChange();
  }

  return {
    getTile: (tileKey) => entries.get(tileKey)?.cached ?? undefined,
    getAllTiles: () => [...entries.values()].flatMap(({ cached }) => cached ?? []),
    hasReadTile: (tileKey) => entries.get(tileKey)?.cached !== undefined,
    retainTiles(tileKeys) {
      entries = new Map(tileKeys.map((key) => [key, entries.get(key) ?? {}]));
      onChange();
    },
    setTile(tileKey, cached) {
      const entry = entries.get(tileKey);
      if (entry) {
        entry.cached = cached;
        onChange();
      }
    },
    async loadTiles(tileKeys) {
      for (const key of tileKeys) {
        const entry = entries.get(key);
        if (entry && !entry.cached) {
          await (entry.read ??= readEntry(key, entry));
        }
      }
    },
    resetEmptyReads() {
      for (const entry of entries.values()) {
        if (entry.cached === null) {
          entry.read = undefined;
        }
      }
    },
  };
}
