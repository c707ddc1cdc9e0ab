import { movePosition } from '../../src/engine/geometry/spherical';
import type { ErrorCode, RoadEvent } from '../../src/types/api';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const CAR_POSITION = { lat: 51.34, lon: 12.37 };
export const VALID_CODE = '123456';

export function getPositionNorthOfCar(distanceM: number) {
  return movePosition(CAR_POSITION, 0, distanceM);
}

/** Another driver's police check, 500 m north of the car. */
export function createRoadEvent(overrides: Partial<RoadEvent> = {}): RoadEvent {
  return {
    ...getPositionNorthOfCar(500),
    id: 'event-1',
    type: 'police_check',
    direction: 'both',
    heading_deg: null,
    traffic_heading_deg: null,
    comment: '',
    author_id: 'owl',
    author_nickname: 'night_owl',
    created_at: new Date(Date.now()).toISOString(),
    expires_at: new Date(Date.now() + 2 * HOUR_MS).toISOString(),
    confirms: 0,
    refutes: 0,
    reactions: [],
    state: 'active',
    revision: 1,
    approaches: null,
    ...overrides,
  };
}

export function createErrorResponse(status: number, code: ErrorCode) {
  return Response.json({ code, message: code }, { status });
}

export function createCaptivePortalResponse(status = 200) {
  return new Response('<html>Accept the terms</html>', {
    status,
    headers: { 'Content-Type': 'text/html' },
  });
}
