import { findNextStep } from '../../engine/guidance/guidanceRoute';
import type { GuidanceEffect, GuidanceState } from '../../engine/guidance/guidanceState';
import type { AudioQueue } from '../audio/audioQueue';
import { formatSpokenDistance } from '../audio/spokenDistance';
import type { ServiceContext } from '../serviceContext';

/** Queues the speech of guidance, if the turn voice is on. */
export interface PromptSpeaker {
  speakText: (text: string | undefined) => void;
  speakEffect: (effect: GuidanceEffect) => void;
}

export function createPromptSpeaker(
  { stores, getTranslations }: ServiceContext,
  audioQueue: AudioQueue,
  getState: () => GuidanceState | undefined,
): PromptSpeaker {
  function enqueueText(getText: () => string | undefined): void {
    audioQueue.enqueueSound('prompt', () =>
      stores.settings.getState().isTurnVoiceEnabled ? { text: getText() } : null,
    );
  }

  /** Returns nothing when the car has passed the maneuver or left the route in the meantime. */
  function formatEffect(effect: GuidanceEffect): string | undefined {
    const state = getState();
    if (effect.type === 'arrival') {
      return state?.route.steps.at(-1)?.step.spoken_instruction;
    }
    if (state?.lastPrompt !== effect.prompt || state.tracking.lateralDistanceM === null) {
      return undefined;
    }
    const { step, offsetM, index } = findNextStep(state.route, state.tracking.offsetM);
    if (index !== effect.prompt.stepIndex) {
      return undefined;
    }
    if (effect.prompt.isImmediate) {
      return step.spoken_instruction;
    }
    const translations = getTranslations();
    const distance = formatSpokenDistance(offsetM - state.tracking.offsetM, translations);
    const action = step.spoken_alert.replace(/^./, (letter) => letter.toLowerCase());
    return translations.announcements.formatUpcomingStep(distance, action);
  }

  return {
    speakText: (text) => enqueueText(() => text),
    speakEffect: (effect) => enqueueText(() => formatEffect(effect)),
  };
}
