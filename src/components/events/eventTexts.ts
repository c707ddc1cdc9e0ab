import type { Translations } from '../../i18n';
import { formatAge } from '../../i18n/formatters';
import type { NearbyEvent } from '../../stores/eventStore';

/** Names the affected traffic by compass point, since "my direction" was the reporter's. */
export function formatDirection(event: NearbyEvent, { events }: Translations): string {
  if (event.traffic_heading_deg === null) return events.bothDirections;
  const pointCount = events.compassPoints.length;
  const index = Math.round((event.traffic_heading_deg / 360) * pointCount) % pointCount;
  return events.formatOneDirection(events.compassPoints[index] ?? '');
}

export function formatEventAge(
  event: NearbyEvent,
  serverTimeMs: number,
  translations: Translations,
): string {
  return formatAge(serverTimeMs - Date.parse(event.created_at), translations);
}

export function formatAuthor(event: NearbyEvent, { events }: Translations): string {
  return event.isOwn ? events.detail.you : (event.author_nickname ?? events.detail.formerDriver);
}
