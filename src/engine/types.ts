import type { AlertType, DriveAlert, SectionProgress } from '../types/alerts';
import type { Coordinates, LocationFix } from '../types/geo';
import type { TargetSet } from './alerts/targets';
import type { EngineMemory } from './memory';
import type { AlertRoute } from './roads/routeRoads';

/** `nowMs` is on the same clock as the timestamps of the fixes. Ticks are due once a second. */
export type EngineInput =
  { type: 'fix'; fix: LocationFix; nowMs: number } | { type: 'tick'; nowMs: number };

/** A target set and the route must stay the same objects while their content is unchanged. */
export interface EngineContext {
  targetSets: readonly TargetSet[];
  route: AlertRoute | null;
  toleranceKmh: number;
  enabledTypes: readonly AlertType[];
}

export type EngineEffect =
  /** `isAnnounced` is `false` when the alert shares the announcement of a nearby camera. */
  | { type: 'alert'; alert: DriveAlert; isAnnounced: boolean }
  | { type: 'pass'; targetId: string; targetType: AlertType }
  | { type: 'overspeed_tone' }
  | { type: 'save_memory'; memory: EngineMemory };

export interface EngineView {
  /** Extrapolated along the road while fixes have stopped. */
  position: Coordinates | null;
  courseDeg: number | null;
  /** `null` when the fix is missing, inaccurate or stale. */
  speedKmh: number | null;
  limitKmh: number | null;
  isOverspeed: boolean;
  /** Nearest first. */
  alerts: readonly DriveAlert[];
  section: SectionProgress | null;
}
