import type { ServiceContext } from '../serviceContext';

export type TimerContext = Pick<ServiceContext, 'platform' | 'stores'>;

export interface Timer {
  /** Replaces the deadline, if there is one. */
  schedule: (delayMs: number) => void;
  cancel: () => void;
  isScheduled: () => boolean;
}

/**
 * A one-shot timer that also checks its deadline at each drive update, because Android suspends
 * `setTimeout` in the background while fixes keep arriving.
 */
export function createTimer({ platform, stores }: TimerContext, onTimeout: () => void): Timer {
  let releaseDeadline: (() => void) | null = null;

  function cancel(): void {
    releaseDeadline?.();
    releaseDeadline = null;
  }

  function handleTimeout(): void {
    cancel();
    onTimeout();
  }

  return {
    schedule(delayMs) {
      cancel();
      const deadlineMs = platform.device.getTimeMs() + delayMs;
      const timeout = setTimeout(handleTimeout, delayMs);
      const unsubscribe = stores.drive.subscribe(() => {
        if (platform.device.getTimeMs() >= deadlineMs) {
          handleTimeout();
        }
      });
      releaseDeadline = () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    cancel,
    isScheduled: () => releaseDeadline !== null,
  };
}
