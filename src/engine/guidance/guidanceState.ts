import type { Coordinates } from '../../types/geo';
import { getDistanceM } from '../geometry/spherical';
import type { GuidanceRoute } from './guidanceRoute';
import { findDuePrompt, type Prompt } from './prompts';
import {
  createRouteTracking,
  updateRouteTracking,
  type MotionSample,
  type RouteTracking,
} from './routeTracking';

const ARRIVAL_DISTANCE_M = 30;
/** A car that leaves the route this near the destination is parking there. */
const PARKING_RADIUS_M = 60;
/** Farther from the route the car has probably missed the turn that a prompt would call for. */
const MAX_PROMPT_LATERAL_DISTANCE_M = 30;

export interface GuidanceState {
  route: GuidanceRoute;
  tracking: RouteTracking;
  lastPrompt: Prompt | null;
  /** The last known speed, which times the prompts in a tunnel. */
  speedKmh: number;
  hasArrived: boolean;
}

export type GuidanceEffect = { type: 'prompt'; prompt: Prompt } | { type: 'arrival' };

/** `progress` is where the car last was on the route, or where the route was planned. */
export function createGuidanceState(
  route: GuidanceRoute,
  progress: { position: Coordinates; offsetM: number },
): GuidanceState {
  const tracking = createRouteTracking(progress.position, progress.offsetM);
  return { route, tracking, lastPrompt: null, speedKmh: 0, hasArrived: false };
}

export function updateGuidance(
  previous: GuidanceState,
  sample: MotionSample,
): { state: GuidanceState; effect: GuidanceEffect | null } {
  if (previous.hasArrived) {
    return { state: previous, effect: null };
  }
  const { route, lastPrompt } = previous;
  const tracking = updateRouteTracking(previous.tracking, route.polyline, sample);
  const state = { ...previous, tracking, speedKmh: sample.speedKmh ?? previous.speedKmh };
  if (isAtDestination(state, sample.position)) {
    return { state: { ...state, hasArrived: true }, effect: { type: 'arrival' } };
  }
  const prompt =
    (tracking.lateralDistanceM ?? Infinity) <= MAX_PROMPT_LATERAL_DISTANCE_M
      ? findDuePrompt(route, tracking.offsetM, state.speedKmh, lastPrompt)
      : null;
  return prompt
    ? { state: { ...state, lastPrompt: prompt }, effect: { type: 'prompt', prompt } }
    : { state, effect: null };
}

function isAtDestination({ route, tracking }: GuidanceState, position: Coordinates): boolean {
  if (tracking.lateralDistanceM !== null) {
    return route.polyline.lengthM - tracking.offsetM <= ARRIVAL_DISTANCE_M;
  }
  return (
    tracking.missCount > 0 && getDistanceM(position, route.route.destination) <= PARKING_RADIUS_M
  );
}
