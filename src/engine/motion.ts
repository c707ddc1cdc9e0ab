import type { Coordinates, LocationFix } from '../types/geo';
import { getBearingDeg, getDistanceM } from './geometry/spherical';

export const KMH_PER_MPS = 3.6;
export const MAX_FIX_AGE_MS = 5000;

const SPEED_SAMPLE_COUNT = 3;
/** A shorter interval is a repeated fix, and too short to derive a speed from. */
const MIN_FIX_INTERVAL_MS = 200;
const MAX_PLAUSIBLE_SPEED_MPS = 100;
const JUMP_MARGIN_M = 100;
/** This many mutually consistent outliers mean that the accepted fix was the wrong one. */
const RESYNC_FIX_COUNT = 3;
const MIN_MOVING_SPEED_MPS = 0.5;
const MIN_RELIABLE_COURSE_SPEED_MPS = 2.5;
const MIN_COURSE_BASELINE_M = 10;

/** The car's filtered movement at the last accepted fix. */
export interface Motion {
  fix: LocationFix;
  /** Oldest first. */
  speedSamplesMps: readonly number[];
  /** Mean of the samples; `null` without any. */
  speedMps: number | null;
  /** `false` once a later fix has been too inaccurate to accept. */
  isSpeedKnown: boolean;
  courseDeg: number | null;
  /** The position at which `courseDeg` last changed; the next derived course starts there. */
  courseOrigin: Coordinates;
  /** Distance driven since the previous accepted fix. */
  drivenM: number;
  outliers: readonly LocationFix[];
}

function isPlausibleSuccessor(previous: LocationFix, fix: LocationFix): boolean {
  const intervalS = (fix.timestampMs - previous.timestampMs) / 1000;
  const reachM = MAX_PLAUSIBLE_SPEED_MPS * intervalS + JUMP_MARGIN_M;
  return intervalS > 0 && getDistanceM(previous, fix) <= reachM;
}

function getCourseDeg(previous: Motion | null, fix: LocationFix, speedMps: number): number | null {
  if (speedMps < MIN_MOVING_SPEED_MPS) return null;
  const isReportReliable = speedMps >= MIN_RELIABLE_COURSE_SPEED_MPS;
  if (fix.courseDeg !== null && isReportReliable) return fix.courseDeg;
  const baselineM = Math.max(MIN_COURSE_BASELINE_M, 2 * (fix.accuracyM ?? 0));
  if (previous && getDistanceM(previous.courseOrigin, fix) >= baselineM) {
    return getBearingDeg(previous.courseOrigin, fix);
  }
  return previous?.courseDeg == null ? fix.courseDeg : null;
}

/** The position of a parked car jitters, which must read as a speed of 0. */
function deriveSpeedMps(displacementM: number, intervalMs: number): number {
  const speedMps = (1000 * displacementM) / intervalMs;
  return speedMps < MIN_MOVING_SPEED_MPS ? 0 : speedMps;
}

function acceptFix(previous: Motion | null, fix: LocationFix): Motion {
  const intervalMs = previous ? fix.timestampMs - previous.fix.timestampMs : Infinity;
  const displacementM = previous ? getDistanceM(previous.fix, fix) : 0;
  const isContinuous = intervalMs <= MAX_FIX_AGE_MS;
  const sampleMps = fix.speedMps ?? (previous ? deriveSpeedMps(displacementM, intervalMs) : null);
  const earlierSamplesMps = previous && isContinuous ? previous.speedSamplesMps : [];
  const speedSamplesMps =
    sampleMps === null ? [] : [...earlierSamplesMps, sampleMps].slice(-SPEED_SAMPLE_COUNT);
  const speedSumMps = speedSamplesMps.reduce((sum, speedMps) => sum + speedMps, 0);
  const newCourseDeg = getCourseDeg(previous, fix, sampleMps ?? 0);
  const isMoving = (sampleMps ?? 0) >= MIN_MOVING_SPEED_MPS;
  return {
    fix,
    speedSamplesMps,
    speedMps: sampleMps === null ? null : speedSumMps / speedSamplesMps.length,
    isSpeedKnown: true,
    courseDeg: newCourseDeg ?? previous?.courseDeg ?? null,
    courseOrigin: newCourseDeg === null && previous ? previous.courseOrigin : fix,
    // The displacement of a stopped car is only GPS noise.
    drivenM: isMoving || !isContinuous ? displacementM : 0,
    outliers: [],
  };
}

/** Filters one fix. The result's `fix` is the given object only if that fix was accepted. */
export function updateMotion(motion: Motion | null, fix: LocationFix, nowMs: number): Motion {
  if (!motion) return acceptFix(null, fix);

  const intervalMs = fix.timestampMs - motion.fix.timestampMs;
  // An accepted fix that lies in the future has a wrong timestamp, or the clock has been set back.
  const isTimestampTrusted = motion.fix.timestampMs - nowMs <= MAX_FIX_AGE_MS;
  if (intervalMs < MIN_FIX_INTERVAL_MS && isTimestampTrusted) return motion;
  if (isPlausibleSuccessor(motion.fix, fix)) return acceptFix(motion, fix);

  const lastOutlier = motion.outliers.at(-1);
  const isConsistent = lastOutlier !== undefined && isPlausibleSuccessor(lastOutlier, fix);
  const outliers = isConsistent ? [...motion.outliers, fix] : [fix];
  return outliers.length < RESYNC_FIX_COUNT ? { ...motion, outliers } : acceptFix(null, fix);
}

/** The car at one instant, either measured by a fix or estimated without one. */
export interface CarState {
  position: Coordinates;
  timeMs: number;
  courseDeg: number | null;
  speedMps: number;
  /** Distance driven since the previous car state. */
  drivenM: number;
  isEstimated: boolean;
  isBraking: boolean;
}

const MIN_BRAKING_SPEED_LOSS_MPS = 2;

export function getMeasuredCarState(motion: Motion): CarState {
  const { fix, speedSamplesMps } = motion;
  const speedLossMps = (speedSamplesMps[0] ?? 0) - (speedSamplesMps.at(-1) ?? 0);
  return {
    position: { lat: fix.lat, lon: fix.lon },
    timeMs: fix.timestampMs,
    courseDeg: motion.courseDeg,
    speedMps: motion.speedMps ?? 0,
    drivenM: motion.drivenM,
    isEstimated: false,
    isBraking: speedLossMps >= MIN_BRAKING_SPEED_LOSS_MPS,
  };
}
