import type { CameraKind, EventType } from './api';

export const CAMERA_KINDS = [
  'fixed',
  'mobile_fixed_spot',
  'average_speed',
  'red_light',
] as const satisfies readonly CameraKind[];

export const EVENT_TYPES = [
  'fixed_camera',
  'mobile_radar',
  'police_check',
  'closure',
  'road_works',
  'accident',
  'hazard',
] as const satisfies readonly EventType[];

export const ALERT_TYPES = [...CAMERA_KINDS, ...EVENT_TYPES] as const;

export type AlertType = (typeof ALERT_TYPES)[number];

/** A camera or road event that has alerted and is still ahead. */
export interface DriveAlert {
  targetId: string;
  type: AlertType;
  distanceM: number;
  /** The value of `distanceM` when the alert started. */
  initialDistanceM: number;
  limitKmh: number | null;
}

/** The car's progress through an average-speed section. */
export interface SectionProgress {
  limitKmh: number | null;
  remainingDistanceM: number;
  /** `null` when the car joined the section midway. */
  averageKmh: number | null;
  /** The speed that returns the average to the limit; `null` unless the average exceeds it. */
  advisedKmh: number | null;
}
