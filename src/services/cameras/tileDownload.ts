import type { CameraTile } from '../../types/api';
import { readResponse } from '../api/apiClient';
import { createTimer } from '../scheduling/timer';
import type { ServiceContext } from '../serviceContext';
import { cameraTileSchema } from './tileSchema';
import type { CachedTile } from './tileStorage';

const HTTP_NOT_MODIFIED = 304;
/** The API client's timeouts stop on Android in the background, and a stall blocks later tiles. */
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Downloads a tile. When `cached` is still current, the result holds the same `tile` object. */
export async function downloadTile(
  context: ServiceContext,
  tileKey: string,
  cached: CachedTile | null,
): Promise<CachedTile> {
  const controller = new AbortController();
  const timeoutTimer = createTimer(context, () => controller.abort());
  timeoutTimer.schedule(DOWNLOAD_TIMEOUT_MS);
  const call = context.api.GET('/cameras', {
    params: { query: { tile: tileKey } },
    headers: { 'If-None-Match': cached?.etag },
    signal: controller.signal,
  });
  const response = (await call.catch(() => null))?.response;
  timeoutTimer.cancel();
  const checkedAtMs = context.platform.device.getTimeMs();
  if (cached && response?.status === HTTP_NOT_MODIFIED) {
    return { ...cached, checkedAtMs };
  }
  const tile = cameraTileSchema.parse(await readResponse(call));
  return { tile, etag: response?.headers.get('ETag') ?? null, checkedAtMs };
}

/** Compares with the previous version of a tile or, when there is none, with `sinceMs`. */
export function findAddedCameraIds(
  tile: CameraTile,
  previousTile: CameraTile | undefined,
  sinceMs: number,
): string[] {
  const previousIds = new Set(previousTile?.cameras.map(({ id }) => id));
  return tile.cameras
    .filter(({ id, updated_at }) =>
      previousTile ? !previousIds.has(id) : Date.parse(updated_at) > sinceMs,
    )
    .map(({ id }) => id);
}
