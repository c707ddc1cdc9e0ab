import { useCallback, useEffect, useState } from 'react';

import type { NearbyEvent } from '../stores/eventStore';
import type { VoteValue } from '../types/events';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';
import { useShowToast } from './useShowToast';
import { useTranslations } from './useTranslations';

export const QUESTION_DURATION_MS = 10_000;

interface StillThereQuestion {
  event: NearbyEvent;
  getRemainingMs: () => number;
  answerQuestion: (value: VoteValue) => void;
}

/** The question about another driver's event, for 10 s after the car passes it. */
export function useStillThereQuestion(): StillThereQuestion | null {
  const { events, platform } = useServices();
  const { toasts } = useTranslations().events;
  const showToast = useShowToast();
  const isSignedIn = useAppStore('session', ({ user }) => user !== null);
  const isInForeground = useAppStore('device', (state) => state.isInForeground);
  const passedAtMs = useAppStore('drive', ({ passedEvent }) => passedEvent?.passedAtMs ?? 0);
  const eventId = useAppStore('drive', ({ passedEvent }) => passedEvent?.eventId);
  const event = useAppStore('events', (state) => state.events.find(({ id }) => id === eventId));
  const [closedPassMs, setClosedPassMs] = useState(0);

  const getRemainingMs = useCallback(
    () => QUESTION_DURATION_MS - Math.max(0, platform.device.getTimeMs() - passedAtMs),
    [passedAtMs, platform],
  );

  useEffect(() => {
    const timer = setTimeout(() => setClosedPassMs(passedAtMs), Math.max(0, getRemainingMs()));
    return () => clearTimeout(timer);
  }, [passedAtMs, getRemainingMs]);

  const isOpen = isInForeground && closedPassMs !== passedAtMs && getRemainingMs() > 0;
  if (!isOpen || !isSignedIn || !event || event.isOwn) return null;
  return {
    event,
    getRemainingMs,
    answerQuestion(value) {
      setClosedPassMs(passedAtMs);
      if (events.voteOnEvent(event.id, value) === 'queued') {
        platform.device.playHaptic('success');
        showToast({ variant: 'success', message: toasts.voted });
      }
    },
  };
}
