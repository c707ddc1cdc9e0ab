import { getDistanceM } from '../../src/engine/geometry/spherical';
import type { DevServerClient, Report } from './DevServerClient';

/** Keeps an event's marker from covering a camera's. */
const MIN_CAMERA_DISTANCE_M = 300;

export const SAMPLE_REPORTS = [
  { type: 'road_works', comment: 'Right lane closed for resurfacing' },
  { type: 'police_check', comment: 'Checking documents at the bus stop' },
  { type: 'hazard', comment: 'Deep pothole just after the crossing' },
  { type: 'accident', comment: 'Two cars, traffic is getting past slowly' },
  { type: 'mobile_radar', comment: 'Gray van behind the trees' },
] as const satisfies Pick<Report, 'type' | 'comment'>[];

/** Reports a few events on the central main roads, unless the map still has some. */
export async function seedEvents(server: DevServerClient): Promise<void> {
  const [center, ...positions] = (await server.fetchLoadedMap()).main_road_positions;
  if ((await server.fetchEvents(center)).length > 0) {
    return;
  }
  const cameras = await server.fetchCameras(center);
  const freePositions = positions.filter((position) =>
    cameras.every((camera) => getDistanceM(camera, position) > MIN_CAMERA_DISTANCE_M),
  );
  for (const [index, report] of SAMPLE_REPORTS.entries()) {
    const position = freePositions[index];
    if (position) {
      await server.reportEvent(`local-${index}@example.com`, { ...position, ...report });
    }
  }
}
