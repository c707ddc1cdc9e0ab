import type { LocationFix } from '../types/geo';
import { detectTargets } from './alerts/detection';
import {
  clearAlerts,
  getDetectionRangeM,
  toDriveAlert,
  updateAlerts,
  type AlertState,
} from './alerts/lifecycle';
import { selectNearbySets } from './alerts/targets';
import {
  estimateLocalization,
  ESTIMATION_DELAY_MS,
  getUncountedDistanceM,
  MAX_ESTIMATION_MS,
  type Localization,
} from './estimation';
import { createMemory, restoreAlerts, type EngineMemory } from './memory';
import {
  getMeasuredCarState,
  KMH_PER_MPS,
  MAX_FIX_AGE_MS,
  updateMotion,
  type CarState,
  type Motion,
} from './motion';
import { INITIAL_ROAD_TRACKING, updateRoadTracking, type RoadTracking } from './roads/roadTracking';
import {
  getSectionProgress,
  trackSection,
  updateSectionEntry,
  type SectionEntry,
  type SectionTracking,
} from './sections';
import type { EngineContext, EngineEffect, EngineInput, EngineView } from './types';

const MAX_SPEED_ACCURACY_M = 50;
/** A less accurate fix comes from cell towers, as in a tunnel, and counts as no fix. */
const MAX_POSITION_ACCURACY_M = 150;
const OVERSPEED_TONE_INTERVAL_MS = 10_000;

export interface EngineState {
  view: EngineView;
  /** Holds the last accepted fix. */
  motion: Motion | null;
  /** The localization at that fix, from which estimates start. */
  measured: Localization | null;
  /** The latest car state, measured or estimated. */
  car: CarState | null;
  alerts: AlertState;
  section: SectionTracking | null;
  sectionEntry: SectionEntry | null;
  lastToneAtMs: number;
}

export interface EngineUpdate {
  state: EngineState;
  effects: EngineEffect[];
}

export function createEngineState(memory: EngineMemory | null = null): EngineState {
  return {
    view: {
      position: null,
      courseDeg: null,
      speedKmh: null,
      limitKmh: null,
      isOverspeed: false,
      alerts: [],
      section: null,
    },
    motion: null,
    measured: null,
    car: null,
    alerts: restoreAlerts(memory),
    section: null,
    sectionEntry: memory?.sectionEntry ?? null,
    lastToneAtMs: -Infinity,
  };
}

/** Updates the alerts and the section for a new car state, measured or estimated. */
function advanceCar(
  state: EngineState,
  car: CarState,
  roads: RoadTracking,
  { targetSets, enabledTypes }: EngineContext,
): EngineUpdate {
  const nearbySets = selectNearbySets(targetSets, car.position);
  const rangeM = getDetectionRangeM(state.alerts, car);
  const detections = detectTargets(nearbySets, roads, car, rangeM).filter(({ target }) =>
    enabledTypes.includes(target.type),
  );
  const { state: alerts, effects } = updateAlerts(state.alerts, detections, car);
  const section = enabledTypes.includes('average_speed')
    ? trackSection(state.section, car, nearbySets, state.sectionEntry)
    : null;
  const sectionEntry = updateSectionEntry(state.sectionEntry, section, car);
  if (effects.length > 0 || sectionEntry !== state.sectionEntry) {
    effects.push({ type: 'save_memory', memory: createMemory(alerts, sectionEntry) });
  }
  return { state: { ...state, car, alerts, section, sectionEntry }, effects };
}

/** Ends the alerts and the section once the last fix is too old to estimate a position from. */
function expireTracking(state: EngineState, timeMs: number): EngineState {
  if (!state.measured || timeMs - state.measured.car.timeMs <= MAX_ESTIMATION_MS) return state;
  return { ...state, alerts: clearAlerts(state.alerts, () => true), section: null };
}

function applyFix(
  previous: EngineState,
  fix: LocationFix,
  nowMs: number,
  context: EngineContext,
): EngineUpdate {
  const motion = updateMotion(previous.motion, fix, nowMs);
  if (motion === previous.motion || motion.fix !== fix) {
    return { state: { ...previous, motion }, effects: [] };
  }
  // A suspended app gets no ticks, so the gap before this fix may not have been handled.
  const state = expireTracking(previous, fix.timestampMs);
  const car = getMeasuredCarState(motion);
  const previousRoads = state.measured?.roads ?? INITIAL_ROAD_TRACKING;
  const roads = updateRoadTracking(previousRoads, car, context.route, context.targetSets);
  const drivenM = state.car?.isEstimated ? getUncountedDistanceM(state.car, car) : car.drivenM;
  const update = advanceCar(state, { ...car, drivenM }, roads, context);
  const measured = { car, roads, section: update.state.section };
  const view = { ...state.view, position: car.position, courseDeg: car.courseDeg };
  return { ...update, state: { ...update.state, motion, measured, view } };
}

function applySignalLoss(state: EngineState, nowMs: number, context: EngineContext): EngineUpdate {
  const { measured, car } = state;
  if (!measured || !car || nowMs <= car.timeMs) return { state, effects: [] };
  const gapMs = nowMs - measured.car.timeMs;
  if (gapMs < ESTIMATION_DELAY_MS) return { state, effects: [] };
  if (gapMs > MAX_ESTIMATION_MS) return { state: expireTracking(state, nowMs), effects: [] };

  const estimate = estimateLocalization(measured, car.timeMs, nowMs);
  const update = advanceCar(state, estimate.car, estimate.roads, context);
  if (!estimate.isOnRoad) return update;
  const { position, courseDeg } = estimate.car;
  const view = { ...state.view, position, courseDeg };
  return { ...update, state: { ...update.state, view } };
}

function applyInput(state: EngineState, input: EngineInput, context: EngineContext): EngineUpdate {
  if (input.type === 'tick') return applySignalLoss(state, input.nowMs, context);
  const { fix, nowMs } = input;
  if ((fix.accuracyM ?? 0) <= MAX_POSITION_ACCURACY_M) return applyFix(state, fix, nowMs, context);

  const update = applySignalLoss(state, nowMs, context);
  const hasBetterPosition = nowMs - (state.car?.timeMs ?? -Infinity) <= MAX_FIX_AGE_MS;
  const position = hasBetterPosition ? update.state.view.position : { lat: fix.lat, lon: fix.lon };
  const motion = state.motion && { ...state.motion, isSpeedKnown: false };
  return {
    ...update,
    state: { ...update.state, motion, view: { ...update.state.view, position } },
  };
}

function getSpeedKmh(motion: Motion | null, nowMs: number): number | null {
  if (!motion?.isSpeedKnown || motion.speedMps === null) return null;
  const { accuracyM, timestampMs } = motion.fix;
  if ((accuracyM ?? 0) > MAX_SPEED_ACCURACY_M || nowMs - timestampMs > MAX_FIX_AGE_MS) return null;
  return Math.round(motion.speedMps * KMH_PER_MPS);
}

/** The engine's only transition: a fix or a clock tick in, the next state and its effects out. */
export function updateEngine(
  previous: EngineState,
  input: EngineInput,
  context: EngineContext,
): EngineUpdate {
  const { state, effects } = applyInput(previous, input, context);
  const alerts = clearAlerts(state.alerts, ({ type }) => !context.enabledTypes.includes(type));
  const section = state.section && state.car && getSectionProgress(state.section, state.car);
  const nearestLimit = alerts.active.find(({ target }) => target.limitKmh !== null);
  const limitKmh = section?.limitKmh ?? nearestLimit?.target.limitKmh ?? null;
  const speedKmh = getSpeedKmh(state.motion, input.nowMs);
  const isOverspeed =
    speedKmh !== null && limitKmh !== null && speedKmh > limitKmh + context.toleranceKmh;

  // The absolute value keeps the tone working after the clock is set back.
  const isToneDue =
    isOverspeed && Math.abs(input.nowMs - state.lastToneAtMs) >= OVERSPEED_TONE_INTERVAL_MS;
  if (isToneDue) effects.push({ type: 'overspeed_tone' });
  const driveAlerts = alerts.active.map(toDriveAlert);
  return {
    state: {
      ...state,
      alerts,
      lastToneAtMs: isToneDue ? input.nowMs : state.lastToneAtMs,
      view: { ...state.view, speedKmh, limitKmh, isOverspeed, alerts: driveAlerts, section },
    },
    effects,
  };
}
