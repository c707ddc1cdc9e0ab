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
import { createTileMemory } from './tileMemory';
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
  /** The loaded tiles in alert range of the position last given to `loadTilesAround`. */
  getTilesInRange: () => CameraTile[];
  /** Resolves when the stored tiles in alert range are in memory. It never waits for the network. */
  loadTilesAround: (position: Coordinates) => Promise<void>;
  /** Refreshes the tiles along a route, whatever their age, and protects them from eviction. */
  setRoute: (route: CachedRoute | null) => void;
  /** Asks the server for changes to the tiles around the car, whatever their age. */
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
  const memory = createTileMemory(tileStorage, publishState);
  let tiles: readonly CameraTile[] = [];
  let keysInRange: string[] = [];
  /** The car's tile is first. */
  let neighborhoodKeys: string[] = [];
  /** Tiles that the server has reported as changed, so they are due at any age. */
  let invalidatedKeys = new Set<string>();
  let route: (CachedRoute & { setAtMs: number }) | null = null;
  let routeKeys: string[] = [];
  let uncheckedRouteKeys = new Set<string>();
  let hasRefreshFailed = false;
  let hasReportedStorageError = false;
  let unsubscribe: Unsubscribe | undefined;

  /** Absolute, so that a time written under a clock that was set wrongly also expires. */
  const getElapsedMs = (timeMs: number): number => Math.abs(platform.device.getTimeMs() - timeMs);
  const isDue = (key: string, cached: CachedTile | null | undefined): boolean =>
    !cached || invalidatedKeys.has(key) || getElapsedMs(cached.checkedAtMs) >= REFRESH_AGE_MS;

  function getCoverage(): CameraState['coverage'] {
    const key = neighborhoodKeys[0] ?? '';
    const cached = memory.getTile(key);
    if (!cached) {
      const canDownload = stores.device.getState().isOnline && !hasRefreshFailed;
      return memory.hasReadTile(key) && !canDownload ? 'missing' : 'loading';
    }
    return getElapsedMs(cached.checkedAtMs) > OUTDATED_AGE_MS ? 'outdated' : 'current';
  }

  function publishState(): void {
    const nextTiles = memory.getAllTiles().map(({ tile }) => tile);
    if (nextTiles.length !== tiles.length || nextTiles.some((tile) => !tiles.includes(tile))) {
      tiles = nextTiles;
      const cameras = tiles.flatMap((tile) => tile.cameras);
      stores.cameras.setState({ cameras, coverage: getCoverage() });
    } else if (getCoverage() !== stores.cameras.getState().coverage) {
      stores.cameras.setState({ coverage: getCoverage() });
    }
  }

  function setNeighborhood(keys: string[]): void {
    const previousKeys = neighborhoodKeys;
    neighborhoodKeys = keys;
    // Keeping the previous neighborhood too, a drive along a tile edge reloads nothing.
    memory.retainTiles([...keys, ...previousKeys]);
  }

  async function refreshTile(key: string): Promise<void> {
    await memory.loadTiles([key]);
    const cached = memory.hasReadTile(key) ? memory.getTile(key) : await tileStorage.readTile(key);
    // A route can list a camera that the server has imported since the last daily refresh.
    if (!isDue(key, cached) && !uncheckedRouteKeys.has(key)) {
      return;
    }
    const current = await downloadTile(context, key, cached ?? null);
    invalidatedKeys.delete(key);
    memory.setTile(key, current);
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
    const dueKeys = neighborhoodKeys.filter((key) => isDue(key, memory.getTile(key)));
    return [...dueKeys, ...uncheckedRouteKeys];
  }

  /** A tile that the server refuses does not hold back the others. */
  async function refreshDueTiles(): Promise<void> {
    await memory.loadTiles(neighborhoodKeys);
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
  async function requestRefresh(): Promise<void> {
    await memory.loadTiles(neighborhoodKeys);
    await refreshTask.requestRun();
  }

  function checkTileAges(): void {
    ageTimer.schedule(AGE_CHECK_INTERVAL_MS);
    memory.resetEmptyReads();
    publishState();
    void requestRefresh();
  }

  return {
    async start() {
      // The last neighborhood usually holds the first fix, which then finds its tile loaded.
      setNeighborhood((await storedNeighborhood.readValue().catch(() => null)) ?? []);
      await memory.loadTiles(neighborhoodKeys.slice(0, 1));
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
    getTilesInRange: () => keysInRange.flatMap((key) => memory.getTile(key)?.tile ?? []),
    async loadTilesAround(position) {
      keysInRange = getTileKeysInAlertRange(position);
      const hasChangedTile = keysInRange[0] !== neighborhoodKeys[0];
      if (hasChangedTile) {
        setNeighborhood(getNeighborhoodTileKeys(position));
        storedNeighborhood.writeValue(neighborhoodKeys).catch(reportStorageError);
      }
      await memory.loadTiles(keysInRange);
      if (hasChangedTile) {
        void requestRefresh();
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
        void requestRefresh();
      }
    },
    refreshTiles() {
      invalidatedKeys = new Set(neighborhoodKeys);
      return requestRefresh();
    },
  };
}
