import { z } from 'zod';

import type { Polyline } from '../../engine/geometry/polyline';
import type { CameraState } from '../../stores/cameraStore';
import type { CameraTile } from '../../types/api';
import type { Unsubscribe } from '../../types/common';
import type { Coordinates } from '../../types/geo';
import { ConnectionError } from '../api/apiClient';
import { createSyncTask } from '../scheduling/syncTask';
import { createTimer } from '../scheduling/timer';
import type { Service, ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';
import { downloadTile, findAddedCameraIds } from './tileDownload';
import { getNeighborhoodTileKeys, getRouteTileKeys, getTileKeysInAlertRange } from './tileGrid';
import { createTileStorage, type CachedTile } from './tileStorage';

const DAY_MS = 24 * 3_600_000;
const REFRESH_AGE_MS = DAY_MS;
const OUTDATED_AGE_MS = 7 * DAY_MS;
const AGE_CHECK_INTERVAL_MS = 10 * 60_000;

interface CachedRoute {
  polyline: Polyline;
  /** Receives the cameras that a download brings and that the route's planner may not have known. */
  onCamerasAdded: (cameraIds: string[]) => void;
}

/** Keeps the car's tile and its neighbors in memory, and every downloaded tile in storage. */
export interface CameraCache extends Service {
  /** The array is replaced only when a tile changes. */
  getTiles: () => readonly CameraTile[];
  /** Resolves when the stored tiles in alert range are in memory. It never waits for the network. */
  loadTilesAround: (position: Coordinates) => Promise<void>;
  /** Downloads the tiles along a route and protects them from eviction. */
  setRoute: (route: CachedRoute | null) => void;
  /** Downloads the tiles that are missing or a day old. */
  refreshTiles: () => Promise<void>;
}

export function createCameraCache(context: ServiceContext): CameraCache {
  const { platform, stores, getTranslations } = context;
  const tileStorage = createTileStorage(context);
  const storedNeighborhood = createStoredValue(
    platform.storage,
    'camera-neighborhood:v1',
    z.array(z.string()),
  );
  const refreshTask = createSyncTask(context, refreshDueTiles);
  const ageTimer = createTimer(context, checkTileAges);
  const loadedTiles = new Map<string, CachedTile>();
  const storageReads = new Map<string, Promise<void>>();
  /** Tiles that a completed storage read did not find. */
  const unstoredKeys = new Set<string>();
  let tiles: readonly CameraTile[] = [];
  /** The car's tile is first. */
  let neighborhoodKeys: string[] = [];
  /** Includes the previous neighborhood, so that driving along a tile edge reloads nothing. */
  let retainedKeys: string[] = [];
  let route: (CachedRoute & { setAtMs: number }) | null = null;
  let routeKeys: string[] = [];
  let uncheckedRouteKeys = new Set<string>();
  let hasRefreshFailed = false;
  let hasReportedStorageError = false;
  let unsubscribe: Unsubscribe | undefined;

  /** Absolute, so that a time written under a clock that was set wrongly also expires. */
  const getElapsedMs = (timeMs: number): number => Math.abs(platform.device.getTimeMs() - timeMs);
  const isDue = (cached: CachedTile | null | undefined): boolean =>
    !cached || getElapsedMs(cached.checkedAtMs) >= REFRESH_AGE_MS;

  function getCoverage(): CameraState['coverage'] {
    const key = neighborhoodKeys[0] ?? '';
    const cached = loadedTiles.get(key);
    if (!cached) {
      const canDownload = stores.device.getState().isOnline && !hasRefreshFailed;
      return unstoredKeys.has(key) && !canDownload ? 'missing' : 'loading';
    }
    return getElapsedMs(cached.checkedAtMs) > OUTDATED_AGE_MS ? 'outdated' : 'current';
  }

  function publishState(): void {
    const nextTiles = [...loadedTiles.values()].map(({ tile }) => tile);
    if (nextTiles.length !== tiles.length || nextTiles.some((tile) => !tiles.includes(tile))) {
      tiles = nextTiles;
      const cameras = tiles.flatMap((tile) => tile.cameras);
      stores.cameras.setState({ cameras, coverage: getCoverage() });
    } else if (getCoverage() !== stores.cameras.getState().coverage) {
      stores.cameras.setState({ coverage: getCoverage() });
    }
  }

  function retainTile(key: string, cached: CachedTile | null): void {
    if (cached && retainedKeys.includes(key)) {
      loadedTiles.set(key, cached);
    }
    publishState();
  }

  /** Reads one tile at a time, and each only once while it is retained. */
  async function loadStoredTiles(keys: string[]): Promise<void> {
    for (const key of keys) {
      if (!storageReads.has(key) && retainedKeys.includes(key)) {
        const read = tileStorage.readTile(key).then((stored) => {
          if (!stored) {
            unstoredKeys.add(key);
          }
          retainTile(key, loadedTiles.get(key) ?? stored);
        });
        storageReads.set(key, read);
      }
      await storageReads.get(key);
    }
  }

  function setNeighborhood(keys: string[]): void {
    retainedKeys = [...keys, ...neighborhoodKeys];
    neighborhoodKeys = keys;
    for (const key of [...loadedTiles.keys(), ...storageReads.keys()]) {
      if (!retainedKeys.includes(key)) {
        loadedTiles.delete(key);
        storageReads.delete(key);
        unstoredKeys.delete(key);
      }
    }
    publishState();
  }

  async function refreshTile(key: string): Promise<void> {
    const cached = loadedTiles.get(key) ?? (await tileStorage.readTile(key));
    retainTile(key, cached);
    if (!isDue(cached)) {
      return;
    }
    const current = await downloadTile(context, key, cached);
    retainTile(key, current);
    if (route && current.tile !== cached?.tile) {
      route.onCamerasAdded(findAddedCameraIds(current.tile, cached?.tile, route.setAtMs));
    }
    const write =
      current.tile === cached?.tile
        ? tileStorage.writeCheckTime(key, current)
        : tileStorage.writeTile(key, current, [...neighborhoodKeys, ...routeKeys]);
    await write.catch(reportStorageError);
  }

  function reportStorageError(): void {
    if (!hasReportedStorageError) {
      hasReportedStorageError = true;
      const message = getTranslations().common.saveFailed;
      stores.toasts.getState().showToast({ variant: 'error', message });
    }
  }

  function getDueKeys(): string[] {
    const dueKeys = neighborhoodKeys.filter((key) => isDue(loadedTiles.get(key)));
    return [...dueKeys, ...uncheckedRouteKeys];
  }

  /** A tile that the server refuses does not hold back the others. */
  async function refreshDueTiles(): Promise<void> {
    await loadStoredTiles(neighborhoodKeys);
    const failedKeys = new Set<string>();
    const getNextKey = (): string | undefined => getDueKeys().find((key) => !failedKeys.has(key));
    for (let key = getNextKey(); key; key = getNextKey()) {
      try {
        await refreshTile(key);
        uncheckedRouteKeys.delete(key);
      } catch (error) {
        failedKeys.add(key);
        if (error instanceof ConnectionError) {
          break;
        }
      }
    }
    hasRefreshFailed = failedKeys.size > 0;
    publishState();
    if (hasRefreshFailed) {
      throw new Error(`${failedKeys.size} camera tiles failed to download`);
    }
  }

  /** Loads the stored neighbors too, which `refreshTask` alone would skip while offline. */
  async function refreshTiles(): Promise<void> {
    await loadStoredTiles(neighborhoodKeys);
    await refreshTask.requestRun();
  }

  function checkTileAges(): void {
    ageTimer.schedule(AGE_CHECK_INTERVAL_MS);
    // A storage read may have failed only temporarily.
    unstoredKeys.forEach((key) => storageReads.delete(key));
    publishState();
    void refreshTiles();
  }

  return {
    async start() {
      // The last neighborhood usually holds the first fix, which then finds its tile loaded.
      setNeighborhood((await storedNeighborhood.readValue().catch(() => null)) ?? []);
      await loadStoredTiles(neighborhoodKeys.slice(0, 1));
      unsubscribe = stores.device.subscribe(publishState);
      ageTimer.schedule(AGE_CHECK_INTERVAL_MS);
      refreshTask.start();
    },
    stop() {
      unsubscribe?.();
      ageTimer.cancel();
      refreshTask.stop();
      // Leaves nothing for a running refresh to download.
      neighborhoodKeys = [];
      uncheckedRouteKeys.clear();
    },
    getTiles: () => tiles,
    async loadTilesAround(position) {
      const keysInRange = getTileKeysInAlertRange(position);
      const hasChangedTile = keysInRange[0] !== neighborhoodKeys[0];
      if (hasChangedTile) {
        setNeighborhood(getNeighborhoodTileKeys(position));
        storedNeighborhood.writeValue(neighborhoodKeys).catch(reportStorageError);
      }
      await loadStoredTiles(keysInRange);
      if (hasChangedTile) {
        void refreshTiles();
      }
    },
    setRoute(nextRoute) {
      route = nextRoute && { ...nextRoute, setAtMs: platform.device.getTimeMs() };
      const previousKeys = routeKeys;
      routeKeys = route ? getRouteTileKeys(route.polyline) : [];
      uncheckedRouteKeys = new Set(
        routeKeys.filter((key) => uncheckedRouteKeys.has(key) || !previousKeys.includes(key)),
      );
      if (uncheckedRouteKeys.size > 0) {
        void refreshTiles();
      }
    },
    refreshTiles,
  };
}
