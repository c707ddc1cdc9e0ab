import type { RoadEvent } from '../../types/api';
import { affectsHeading } from '../alerts/targets';
import { projectOntoSegments, type Polyline } from '../geometry/polyline';

const MAX_CLOSURE_DISTANCE_M = 25;
/** Events are known within 20 km of the car, and a winding route is longer than that. */
const SEARCH_LENGTH_M = 40_000;

type ClosureCandidate = Pick<
  RoadEvent,
  'type' | 'lat' | 'lon' | 'traffic_heading_deg' | 'confirms' | 'refutes'
>;

/** Whether an event is a confirmed closure of the route beyond `offsetM`, in its direction. */
export function isClosureAhead(
  polyline: Polyline,
  offsetM: number,
  event: ClosureCandidate,
): boolean {
  if (event.type !== 'closure' || event.confirms <= event.refutes) {
    return false;
  }
  return projectOntoSegments(polyline, event, {
    fromM: offsetM,
    toM: offsetM + SEARCH_LENGTH_M,
    maxDistanceM: MAX_CLOSURE_DISTANCE_M,
  }).some(
    (projection) =>
      projection.offsetM > offsetM &&
      affectsHeading({ headingDeg: event.traffic_heading_deg }, projection.headingDeg),
  );
}
