import { getDistanceM } from '../engine/geometry/spherical';
import { EVENT_LIST_RADIUS_M } from '../services/events/eventRules';
import type { NearbyEvent } from '../stores/eventStore';
import { useAppStore } from './useAppStore';
import { useFocusedPosition } from './useFocusedPosition';

export interface EventWithDistance {
  event: NearbyEvent;
  distanceM: number;
}

/** The events within the list's radius, nearest first. `null` without a position. */
export function useNearbyEvents(): EventWithDistance[] | null {
  const events = useAppStore('events', (state) => state.events);
  const position = useFocusedPosition();
  if (!position) return null;
  return events
    .map((event) => ({ event, distanceM: getDistanceM(position, event) }))
    .filter(({ distanceM }) => distanceM <= EVENT_LIST_RADIUS_M)
    .sort((first, second) => first.distanceM - second.distanceM);
}
