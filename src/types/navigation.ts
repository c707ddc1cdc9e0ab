import type { ErrorCode, Route, RouteStep } from './api';
import type { Coordinates } from './geo';

export interface Destination extends Coordinates {
  name: string;
  address: string;
}

export type PlanningError =
  | Extract<ErrorCode, 'no_map' | 'outside_map' | 'no_route'>
  | 'offline'
  | 'no_position'
  | 'server_error';

export type RoutePreview = { destination: Destination } & (
  | { status: 'loading' }
  | { status: 'failed'; error: PlanningError }
  | { status: 'ready'; routes: Route[]; selectedIndex: number }
);

export interface Guidance {
  destination: Destination;
  route: Route;
  /** `off_route`: a reroute has failed and the old route stays until a retry succeeds. */
  status: 'on_route' | 'rerouting' | 'off_route' | 'arrived';
  nextStep: RouteStep;
  distanceToNextStepM: number;
  /** The step after `nextStep`, when it follows closely enough to be shown with it. */
  followingStep: RouteStep | null;
  /** Index in `route.polyline` of the start of the segment that the car is on. */
  segmentIndex: number;
  remainingDistanceM: number;
  remainingDurationS: number;
  remainingCameraCount: number;
}
