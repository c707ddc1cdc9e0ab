import type { Route, RouteStep } from '../../types/api';
import type { Guidance } from '../../types/navigation';
import type { Polyline } from '../geometry/polyline';

/** Two maneuvers are shown together when the second follows within this distance or duration. */
const FOLLOWING_STEP_DISTANCE_M = 200;
const FOLLOWING_STEP_DURATION_S = 15;

interface MeasuredStep {
  step: RouteStep;
  /** Distance of the maneuver from the start of the route. */
  offsetM: number;
  /** Duration from the maneuver to the end of the route. */
  remainingDurationS: number;
}

/** A route whose steps are measured along its polyline. */
export interface GuidanceRoute {
  route: Route;
  polyline: Polyline;
  steps: MeasuredStep[];
}

export type RouteProgress = Omit<Guidance, 'destination' | 'route' | 'status' | 'segmentIndex'>;

export function createGuidanceRoute(route: Route, polyline: Polyline): GuidanceRoute {
  let remainingDurationS = route.steps.reduce((totalS, step) => totalS + step.duration_s, 0);
  const steps = route.steps.map((step) => {
    const offsetM = polyline.vertices[step.polyline_index]?.offsetM ?? polyline.lengthM;
    const measuredStep = { step, offsetM, remainingDurationS };
    remainingDurationS -= step.duration_s;
    return measuredStep;
  });
  return { route, polyline, steps };
}

/** Returns the first step beyond `offsetM`, or the last step at the end of the route. */
export function findNextStep(
  { steps }: GuidanceRoute,
  offsetM: number,
): MeasuredStep & { index: number } {
  const foundIndex = steps.findIndex((step) => step.offsetM > offsetM);
  const index = foundIndex === -1 ? steps.length - 1 : foundIndex;
  const measuredStep = steps[index];
  if (!measuredStep) {
    throw new Error('route.steps is empty');
  }
  return { ...measuredStep, index };
}

export function describeProgress(guidanceRoute: GuidanceRoute, offsetM: number): RouteProgress {
  const { route, polyline, steps } = guidanceRoute;
  const next = findNextStep(guidanceRoute, offsetM);
  const current = steps[next.index - 1] ?? next;
  const distanceToNextStepM = Math.max(0, next.offsetM - offsetM);
  const remainingFraction = distanceToNextStepM / (next.offsetM - current.offsetM || 1);
  const isFollowedClosely =
    next.step.distance_m <= FOLLOWING_STEP_DISTANCE_M ||
    next.step.duration_s <= FOLLOWING_STEP_DURATION_S;
  return {
    nextStep: next.step,
    distanceToNextStepM,
    followingStep: isFollowedClosely ? (steps[next.index + 1]?.step ?? null) : null,
    remainingDistanceM: polyline.lengthM - offsetM,
    remainingDurationS: next.remainingDurationS + remainingFraction * current.step.duration_s,
    remainingCameraCount: route.camera_distances_m.filter((cameraM) => cameraM > offsetM).length,
  };
}
