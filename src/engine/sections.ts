import type { SectionProgress } from '../types/alerts';
import type { Section, TargetSet } from './alerts/targets';
import {
  findMinimum,
  projectOntoSegments,
  trackProgress,
  type PolylinePoint,
} from './geometry/polyline';
import { getAngleDifferenceDeg, getDistanceM } from './geometry/spherical';
import { KMH_PER_MPS, type CarState } from './motion';

const MAX_ENTRY_DISTANCE_M = 20;
const MAX_ENTRY_COURSE_DIFFERENCE_DEG = 30;
const MAX_TRACKING_DISTANCE_M = 35;
const MAX_TRACKING_COURSE_DIFFERENCE_DEG = 60;
/** A car first seen within this distance of the start, plus its last step, has passed the start. */
const START_MARGIN_M = 30;
/** A car that joins midway could be on a bridge or a ramp until it has followed this far. */
const JOIN_CONFIRMATION_M = 60;
const MAX_OFF_SECTION_DISTANCE_M = 50;
const MAX_KNOWN_ENTRY_AGE_MS = 30 * 60_000;
/** Over a shorter time the average is dominated by position noise, so the speed stands in. */
const MIN_AVERAGING_S = 5;

/** When the car passed the start of a section. */
export interface SectionEntry {
  sectionId: string;
  enteredAtMs: number;
}

export interface SectionTracking {
  section: Section;
  /** `null` when the car joined the section midway. */
  enteredAtMs: number | null;
  firstOffsetM: number;
  offsetM: number;
  offSectionDistanceM: number;
}

function isAligned({ courseDeg }: CarState, point: PolylinePoint, maxAngleDeg: number): boolean {
  return courseDeg !== null && getAngleDifferenceDeg(courseDeg, point.headingDeg) <= maxAngleDeg;
}

function findEntryOffsetM({ polyline }: Section, car: CarState): number | null {
  const { position } = car;
  const [start] = polyline.vertices;
  if (!start || getDistanceM(start, position) > polyline.lengthM) return null;
  const projections = projectOntoSegments(polyline, position, {
    maxDistanceM: MAX_ENTRY_DISTANCE_M,
  });
  const nearest = findMinimum(projections, ({ distanceM }) => distanceM);
  const isInside =
    nearest !== null &&
    nearest.offsetM > 0 &&
    nearest.offsetM < polyline.lengthM &&
    isAligned(car, nearest, MAX_ENTRY_COURSE_DIFFERENCE_DEG);
  return isInside ? nearest.offsetM : null;
}

function enterSection(
  section: Section,
  car: CarState,
  knownEntry: SectionEntry | null,
): SectionTracking | null {
  const offsetM = findEntryOffsetM(section, car);
  if (offsetM === null) return null;
  const isEntryKnown =
    knownEntry?.sectionId === section.id &&
    Math.abs(car.timeMs - knownEntry.enteredAtMs) <= MAX_KNOWN_ENTRY_AGE_MS;
  let enteredAtMs = isEntryKnown ? knownEntry.enteredAtMs : null;
  if (offsetM <= START_MARGIN_M + car.drivenM) {
    enteredAtMs = car.timeMs - (1000 * offsetM) / Math.max(1, car.speedMps);
  }
  return { section, enteredAtMs, firstOffsetM: offsetM, offsetM, offSectionDistanceM: 0 };
}

function followSection(tracking: SectionTracking, car: CarState): SectionTracking | null {
  const { polyline } = tracking.section;
  const drivenM = tracking.offSectionDistanceM + car.drivenM;
  const progress = trackProgress(polyline, {
    position: car.position,
    courseDeg: car.courseDeg,
    previousOffsetM: tracking.offsetM,
    drivenM,
    maxDistanceM: MAX_TRACKING_DISTANCE_M,
  });
  if (progress && isAligned(car, progress, MAX_TRACKING_COURSE_DIFFERENCE_DEG)) {
    const { offsetM } = progress;
    return offsetM < polyline.lengthM ? { ...tracking, offsetM, offSectionDistanceM: 0 } : null;
  }
  const hasLeft =
    drivenM > Math.min(MAX_OFF_SECTION_DISTANCE_M, polyline.lengthM - tracking.offsetM);
  return hasLeft ? null : { ...tracking, offSectionDistanceM: drivenM };
}

/** `knownEntry` restores the average after a restart or a gap in the fixes. */
export function trackSection(
  tracking: SectionTracking | null,
  car: CarState,
  targetSets: readonly TargetSet[],
  knownEntry: SectionEntry | null,
): SectionTracking | null {
  const followed = tracking && followSection(tracking, car);
  if (followed) return followed;
  for (const set of targetSets) {
    for (const section of set.sections) {
      const entered = enterSection(section, car, knownEntry);
      if (entered) return entered;
    }
  }
  return null;
}

/** Returns the same object while the entry is unchanged. */
export function updateSectionEntry(
  entry: SectionEntry | null,
  tracking: SectionTracking | null,
  car: CarState,
): SectionEntry | null {
  // Only a measured car with a course is known to be outside the section.
  if (!tracking && (car.isEstimated || car.courseDeg === null)) return entry;
  if (tracking?.enteredAtMs == null) return null;
  if (tracking.enteredAtMs === entry?.enteredAtMs) return entry;
  return { sectionId: tracking.section.id, enteredAtMs: tracking.enteredAtMs };
}

export function getSectionProgress(
  { section, enteredAtMs, firstOffsetM, offsetM }: SectionTracking,
  car: CarState,
): SectionProgress | null {
  const { limitKmh, polyline } = section;
  const remainingM = polyline.lengthM - offsetM;
  const progress = { limitKmh, remainingDistanceM: Math.round(remainingM) };
  if (enteredAtMs === null) {
    const isConfirmed = offsetM - firstOffsetM >= JOIN_CONFIRMATION_M;
    return isConfirmed ? { ...progress, averageKmh: null, advisedKmh: null } : null;
  }

  const elapsedS = (car.timeMs - enteredAtMs) / 1000;
  const averageMps = elapsedS < MIN_AVERAGING_S ? car.speedMps : offsetM / elapsedS;
  const averageKmh = Math.round(averageMps * KMH_PER_MPS);
  if (limitKmh === null || averageKmh <= limitKmh) {
    return { ...progress, averageKmh, advisedKmh: null };
  }
  const remainingS = (polyline.lengthM * KMH_PER_MPS) / limitKmh - elapsedS;
  // Rounded down so that following it is enough; the margin absorbs floating-point error.
  const advisedKmh = Math.floor((remainingM * KMH_PER_MPS) / remainingS + 0.05);
  return { ...progress, averageKmh, advisedKmh: Math.min(limitKmh, advisedKmh) };
}
