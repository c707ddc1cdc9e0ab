import type { Unsubscribe } from '../../types/common';
import type { ServiceContext } from '../serviceContext';
import { computeRetryDelayMs } from './backoff';
import { createTimer } from './timer';

export interface SyncTask {
  /** Runs the task now and whenever the app goes online or returns to the foreground. */
  start: () => void;
  stop: () => void;
  /** Runs the task now, or after the run in progress. Resolves when it has finished or failed. */
  requestRun: () => Promise<void>;
  /** Restarts the backoff, for a run that has made progress. */
  resetBackoff: () => void;
}

/**
 * Runs `synchronize` while the app is online, one run at a time. A run that rejects is repeated
 * with exponential backoff and jitter.
 */
export function createSyncTask(
  context: ServiceContext,
  synchronize: () => Promise<void>,
): SyncTask {
  const { device } = context.stores;
  const retryTimer = createTimer(context, requestRun);
  let unsubscribe: Unsubscribe | undefined;
  let isStarted = false;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;

  function resetBackoff(): void {
    failureCount = 0;
  }

  async function runOnce(): Promise<void> {
    isRunQueued = false;
    retryTimer.cancel();
    if (!isStarted || !device.getState().isOnline) {
      return;
    }
    try {
      await synchronize();
      resetBackoff();
    } catch {
      if (isStarted) {
        retryTimer.schedule(computeRetryDelayMs(failureCount++));
      }
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(runOnce);
    }
    return lastRun;
  }

  return {
    start() {
      isStarted = true;
      unsubscribe = device.subscribe((state, previous) => {
        const hasReconnected = state.isOnline && !previous.isOnline;
        if (hasReconnected || (state.isInForeground && !previous.isInForeground)) {
          resetBackoff();
          void requestRun();
        }
      });
      void requestRun();
    },
    stop() {
      isStarted = false;
      unsubscribe?.();
      retryTimer.cancel();
    },
    requestRun,
    resetBackoff,
  };
}
