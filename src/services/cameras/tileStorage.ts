import { z } from 'zod';

import type { CameraTile } from '../../types/api';
import type { ServiceContext } from '../serviceContext';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { cameraTileSchema } from './tileSchema';

/** Leaves the rest of Android's database to the write queue and the settings. */
export const MAX_STORED_CHARACTERS = 40_000_000;
/** Android cannot read a row over about 2 MB. This many UTF-16 units are under 1 MB of UTF-8. */
const MAX_ROW_CHARACTERS = 300_000;
/** What an almost empty tile counts for, which also bounds the number of tiles. */
const MIN_TILE_CHARACTERS = 50_000;
const MANIFEST_PREFIX = 'camera-tile:';
const ROW_PREFIX = 'camera-rows:';

const manifestSchema = z.object({
  tileKey: z.string(),
  etag: z.string().nullable(),
  checkedAtMs: z.number(),
  characterCount: z.int(),
  rowKeys: z.array(z.string()),
});

type Manifest = z.infer<typeof manifestSchema>;

export interface CachedTile {
  tile: CameraTile;
  etag: string | null;
  /** When the server last sent the tile or confirmed that it is unchanged. */
  checkedAtMs: number;
}

/** Tiles in phone storage. Writes must not overlap each other. */
export interface TileStorage {
  /** Resolves with `null` when the tile is absent, corrupt or unreadable. */
  readTile: (tileKey: string) => Promise<CachedTile | null>;
  /**
   * Evicts tiles to make room: first the least recently checked of those outside `priorityKeys`,
   * then those that follow `tileKey` in it. Rejects when the tile still does not fit.
   */
  writeTile: (tileKey: string, cached: CachedTile, priorityKeys: string[]) => Promise<void>;
  writeCheckTime: (tileKey: string, cached: CachedTile) => Promise<void>;
}

/**
 * A tile is JSON text split into rows, and a manifest that lists them. New rows get new keys and
 * the manifest is written last, so an interrupted write leaves the previous version readable.
 */
export function createTileStorage({ platform: { storage, device } }: ServiceContext): TileStorage {
  function openManifest(tileKey: string): StoredValue<Manifest> {
    return createStoredValue(storage, getManifestKey(tileKey), manifestSchema);
  }

  async function readManifests(): Promise<Manifest[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(MANIFEST_PREFIX));
    const manifests = await Promise.all(
      keys.map((key) => createStoredValue(storage, key, manifestSchema).readValue()),
    );
    return manifests.filter((manifest) => manifest !== null);
  }

  /** Removes every other tile entry, including rows that an interrupted write has orphaned. */
  async function retainTiles(manifests: Manifest[]): Promise<void> {
    const retainedKeys = new Set(
      manifests.flatMap(({ tileKey, rowKeys }) => [getManifestKey(tileKey), ...rowKeys]),
    );
    for (const key of await storage.getAllKeys()) {
      const isTileEntry = key.startsWith(MANIFEST_PREFIX) || key.startsWith(ROW_PREFIX);
      if (isTileEntry && !retainedKeys.has(key)) {
        await storage.removeItem(key);
      }
    }
  }

  return {
    async readTile(tileKey) {
      try {
        const manifest = await openManifest(tileKey).readValue();
        if (!manifest) {
          return null;
        }
        const rows = await Promise.all(manifest.rowKeys.map((key) => storage.getItem(key)));
        const text = rows.join('');
        if (text.length !== manifest.characterCount) {
          return null;
        }
        const tile = cameraTileSchema.parse(JSON.parse(text));
        return { tile, etag: manifest.etag, checkedAtMs: manifest.checkedAtMs };
      } catch {
        return null;
      }
    },

    async writeTile(tileKey, { tile, etag, checkedAtMs }, priorityKeys) {
      // Reading first also yields the thread between the tile's parsing and its serialization.
      const storedManifests = await readManifests();
      const text = JSON.stringify(tile);
      const writeId = device.createUuid();
      const rowKeys = Array.from(
        { length: Math.ceil(text.length / MAX_ROW_CHARACTERS) },
        (_, index) => `${ROW_PREFIX}${writeId}:${index}:v1`,
      );
      const manifest = { tileKey, etag, checkedAtMs, characterCount: text.length, rowKeys };
      const otherManifests = storedManifests.filter((stored) => stored.tileKey !== tileKey);
      const retainedManifests = selectWithinLimit([manifest, ...otherManifests], priorityKeys);
      if (!retainedManifests.includes(manifest)) {
        throw new Error(`The tile exceeds MAX_STORED_CHARACTERS (${MAX_STORED_CHARACTERS})`);
      }
      const retainedKeys = new Set(retainedManifests.map((retained) => retained.tileKey));
      await retainTiles(storedManifests.filter((stored) => retainedKeys.has(stored.tileKey)));
      try {
        for (const [index, key] of rowKeys.entries()) {
          const start = index * MAX_ROW_CHARACTERS;
          await storage.setItem(key, text.slice(start, start + MAX_ROW_CHARACTERS));
        }
        await openManifest(tileKey).writeValue(manifest);
      } catch (error) {
        // The phone is probably full, so the tiles that are not in use make room for later writes.
        await retainTiles(
          storedManifests.filter((stored) => priorityKeys.includes(stored.tileKey)),
        );
        throw error;
      }
      await retainTiles(retainedManifests);
    },

    async writeCheckTime(tileKey, { etag, checkedAtMs }) {
      const manifest = await openManifest(tileKey).readValue();
      // The stored version is an older one when writing the current one has failed.
      if (manifest?.etag === etag) {
        await openManifest(tileKey).writeValue({ ...manifest, checkedAtMs });
      }
    },
  };
}

function getManifestKey(tileKey: string): string {
  return `${MANIFEST_PREFIX}${tileKey}:v1`;
}

function selectWithinLimit(manifests: Manifest[], priorityKeys: string[]): Manifest[] {
  const getRank = ({ tileKey }: Manifest): number =>
    priorityKeys.includes(tileKey) ? priorityKeys.indexOf(tileKey) : priorityKeys.length;
  let totalCharacters = 0;
  return [...manifests]
    .sort((a, b) => getRank(a) - getRank(b) || b.checkedAtMs - a.checkedAtMs)
    .filter(({ characterCount }) => {
      totalCharacters += Math.max(characterCount, MIN_TILE_CHARACTERS);
      return totalCharacters <= MAX_STORED_CHARACTERS;
    });
}
