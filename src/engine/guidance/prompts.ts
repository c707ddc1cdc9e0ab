import { KMH_PER_MPS } from '../motion';
import { findNextStep, type GuidanceRoute } from './guidanceRoute';

/** A stage falls due at `leadS` of driving before the maneuver, and no later than `minDistanceM`. */
const PROMPT_STAGES = [
  { name: 'notice', leadS: 60, minDistanceM: 0, minSpeedKmh: 70 },
  { name: 'approach', leadS: 22, minDistanceM: 200, minSpeedKmh: 0 },
  { name: 'maneuver', leadS: 6, minDistanceM: 40, minSpeedKmh: 0 },
] as const;
/** An early prompt is skipped when the next stage would fall due while it is being spoken. */
const SPEECH_DURATION_S = 5;
/** A driver cannot react to a maneuver that is nearer than this. */
const MIN_REACTION_TIME_S = 1.5;

export interface Prompt {
  stepIndex: number;
  stageIndex: number;
  /** Whether it calls for the maneuver itself, instead of announcing its distance. */
  isImmediate: boolean;
}

/** Returns the prompt that has fallen due since `lastPrompt`, if any. */
export function findDuePrompt(
  route: GuidanceRoute,
  offsetM: number,
  speedKmh: number,
  lastPrompt: Prompt | null,
): Prompt | null {
  const next = findNextStep(route, offsetM);
  const distanceM = next.offsetM - offsetM;
  const speedMps = speedKmh / KMH_PER_MPS;
  const findStageIndex = (remainingM: number): number =>
    PROMPT_STAGES.findLastIndex(
      ({ leadS, minDistanceM, minSpeedKmh }) =>
        speedKmh >= minSpeedKmh && remainingM <= Math.max(minDistanceM, leadS * speedMps),
    );
  const stageIndex = findStageIndex(distanceM);
  const isImmediate = PROMPT_STAGES[stageIndex]?.name === 'maneuver';
  const isRepeated =
    lastPrompt !== null &&
    (next.index < lastPrompt.stepIndex ||
      (next.index === lastPrompt.stepIndex && stageIndex <= lastPrompt.stageIndex));
  const isTooLate =
    distanceM < MIN_REACTION_TIME_S * speedMps ||
    findStageIndex(distanceM - SPEECH_DURATION_S * speedMps) !== stageIndex;
  // The arrival itself is announced when it happens.
  const isArrival = isImmediate && next.step.maneuver === 'arrive';
  return stageIndex === -1 || isRepeated || isTooLate || isArrival
    ? null
    : { stepIndex: next.index, stageIndex, isImmediate };
}
