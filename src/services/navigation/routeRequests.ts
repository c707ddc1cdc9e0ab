import type { Route } from '../../types/api';
import type { Coordinates } from '../../types/geo';
import type { PlanningError } from '../../types/navigation';
import { ApiError, ConnectionError, readResponse } from '../api/apiClient';
import type { ServiceContext } from '../serviceContext';
import { routeListSchema } from './navigationSchemas';

/** Below this speed the car can leave in either direction, and its course is unreliable. */
const MIN_HEADING_SPEED_KMH = 7;

export type PlanningResult = { routes: [Route, ...Route[]] } | { error: PlanningError };

/** Requests routes from the car's position and heading. It never rejects. */
export async function requestRoutes(
  { api, stores, getLanguage }: ServiceContext,
  destination: Coordinates,
  signal: AbortSignal,
): Promise<PlanningResult> {
  const { position, courseDeg, speedKmh } = stores.drive.getState();
  if (!stores.device.getState().isOnline) {
    return { error: 'offline' };
  }
  if (!position) {
    return { error: 'no_position' };
  }
  const body = {
    origin: { lat: position.lat, lon: position.lon },
    destination: { lat: destination.lat, lon: destination.lon },
    heading_deg: (speedKmh ?? 0) >= MIN_HEADING_SPEED_KMH ? courseDeg : null,
    language: getLanguage(),
  };
  try {
    return routeListSchema.parse(await readResponse(api.POST('/routes', { body, signal })));
  } catch (error) {
    return { error: getPlanningError(error) };
  }
}

function getPlanningError(error: unknown): PlanningError {
  if (error instanceof ConnectionError) {
    return 'offline';
  }
  const code = error instanceof ApiError ? error.code : null;
  return code === 'no_map' || code === 'outside_map' || code === 'no_route' ? code : 'server_error';
}
