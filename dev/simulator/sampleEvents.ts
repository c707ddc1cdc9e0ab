import type { DevServerClient, Report } from './DevServerClient';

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
  for (const [index, report] of SAMPLE_REPORTS.entries()) {
    const position = positions[index];
    if (position) {
      await server.reportEvent(`local-${index}@example.com`, { ...position, ...report });
    }
  }
}
