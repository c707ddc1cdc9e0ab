import { findNextStep } from '../../engine/guidance/guidanceRoute';
import type { GuidanceEffect, GuidanceState } from '../../engine/guidance/guidanceState';
import type { Prompt } from '../../engine/guidance/prompts';
import { TRANSLATIONS } from '../../i18n';
import type { AudioQueue, Sound } from '../audio/audioQueue';
import { formatSpokenDistance } from '../audio/spokenDistance';
import type { ServiceContext } from '../serviceContext';
import type { TripPlan } from './guidanceStorage';

interface SpokenTrip {
  plan: TripPlan;
  state: GuidanceState;
}

/** Queues the speech of guidance, if the turn voice is on. */
export interface PromptSpeaker {
  speakText: (text: string) => void;
  speakDeparture: () => void;
  speakEffect: (effect: GuidanceEffect) => void;
}

export function createPromptSpeaker(
  { stores }: ServiceContext,
  audioQueue: AudioQueue,
  getTrip: () => SpokenTrip | null,
): PromptSpeaker {
  function enqueueSound(createSound: (trip: SpokenTrip) => Sound): void {
    audioQueue.enqueueSound('prompt', () => {
      const trip = getTrip();
      return trip && stores.settings.getState().isTurnVoiceEnabled ? createSound(trip) : null;
    });
  }

  function enqueueRouteText(getText: (trip: SpokenTrip) => string | undefined): void {
    enqueueSound((trip) => ({ text: getText(trip), language: trip.plan.language }));
  }

  return {
    speakText: (text) => enqueueSound(() => ({ text })),
    speakDeparture: () => enqueueRouteText(({ plan }) => plan.route.steps[0]?.spoken_instruction),
    speakEffect: (effect) =>
      enqueueRouteText((trip) =>
        effect.type === 'prompt'
          ? formatPrompt(effect.prompt, trip)
          : trip.plan.route.steps.at(-1)?.spoken_instruction,
      ),
  };
}

/** Returns nothing when the car has passed the maneuver or left the route in the meantime. */
function formatPrompt(prompt: Prompt, { plan, state }: SpokenTrip): string | undefined {
  const { route, tracking, lastPrompt } = state;
  const { step, offsetM, index } = findNextStep(route, tracking.offsetM);
  if (prompt !== lastPrompt || prompt.stepIndex !== index || tracking.lateralDistanceM === null) {
    return undefined;
  }
  if (prompt.isImmediate) {
    return step.spoken_instruction;
  }
  const translations = TRANSLATIONS[plan.language];
  const distance = formatSpokenDistance(offsetM - tracking.offsetM, translations);
  const action = step.spoken_alert.replace(/^./, (letter) => letter.toLowerCase());
  return translations.announcements.formatUpcomingStep(distance, action);
}
