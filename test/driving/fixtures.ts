import { createPolyline } from '../../src/engine/geometry/polyline';
import { movePosition } from '../../src/engine/geometry/spherical';
import type { NearbyEvent } from '../../src/stores/eventStore';
import type { Camera, CameraTile, Maneuver, Route } from '../../src/types/api';
import type { Coordinates } from '../../src/types/geo';

/** Meters east and north of `ORIGIN`. */
export type Offset = [eastM: number, northM: number];

export const ORIGIN = { lat: 55.75, lon: 37.75 };
export const ORIGIN_TILE_KEY = '55.5,37.5';

export function getPosition([eastM, northM]: Offset): Coordinates {
  return movePosition(movePosition(ORIGIN, 90, eastM), 0, northM);
}

export function createCamera(position: Coordinates, changes: Partial<Camera> = {}): Camera {
  return {
    id: 'test:1',
    ...position,
    kind: 'fixed',
    heading_deg: null,
    speed_limit_kmh: 60,
    source: 'test',
    updated_at: '2020-01-01T00:00:00Z',
    ...changes,
  };
}

/** Returns cameras that fill about 170 characters of tile text each, away from the test roads. */
export function createCameras(count: number): Camera[] {
  return Array.from({ length: count }, (_, index) =>
    createCamera(getPosition([5000 + index, 0]), { id: `bulk:${index}` }),
  );
}

export function createTile(tileKey: string, cameras: Camera[]): CameraTile {
  const version = `${cameras.length}-${cameras.at(-1)?.id}`;
  return { tile: tileKey, version, cameras, sections: [], approaches: null };
}

export function createEvent(position: Coordinates, changes: Partial<NearbyEvent> = {}) {
  return {
    id: 'event-1',
    type: 'police_check',
    ...position,
    traffic_heading_deg: null,
    approaches: null,
    confirms: 0,
    refutes: 0,
    created_at: new Date().toISOString(),
    isOwn: false,
    isPending: false,
    ...changes,
  } as NearbyEvent;
}

/** Builds a route, timed at 10 m/s, with a step at each corner. Step N says "Turn N." */
export function createRoute(corners: Offset[], changes: Partial<Route> = {}): Route {
  const positions = corners.map(getPosition);
  const polyline = positions.map(({ lat, lon }): [number, number] => [lat, lon]);
  const { vertices, lengthM } = createPolyline(polyline);
  const steps = vertices.map(({ offsetM }, index) => {
    const isLast = index === vertices.length - 1;
    const maneuver: Maneuver = index === 0 ? 'depart' : isLast ? 'arrive' : 'right';
    const text = index === 0 ? 'Depart.' : isLast ? 'Arrive.' : `Turn ${index}.`;
    const distanceM = (vertices[index + 1]?.offsetM ?? lengthM) - offsetM;
    return {
      maneuver,
      polyline_index: index,
      distance_m: Math.round(distanceM),
      duration_s: Math.round(distanceM / 10),
      street_name: null,
      instruction: text,
      spoken_alert: text,
      spoken_instruction: text,
      roundabout_exit: null,
      lanes: [],
    };
  });
  return {
    origin: positions[0] ?? ORIGIN,
    destination: positions.at(-1) ?? ORIGIN,
    polyline,
    distance_m: Math.round(lengthM),
    duration_s: Math.round(lengthM / 10),
    camera_ids: [],
    camera_distances_m: [],
    event_ids: [],
    steps,
    ...changes,
  };
}
