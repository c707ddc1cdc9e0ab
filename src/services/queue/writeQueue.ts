import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../types/common';
import type { Session } from '../account/session';
import { ApiError } from '../api/apiClient';
import { createSyncTask } from '../scheduling/syncTask';
import type { Service, ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';
import { isWriteExpired, queuedWriteSchema, type QueuedWrite } from './queuedWrite';
import { sendWrite, type WriteResult } from './sendWrite';

/** Keeps the stored queue under 200 kB. */
export const MAX_QUEUED_WRITES = 200;

export interface WriteListener {
  onAccepted: (write: QueuedWrite, result: WriteResult) => void;
  onRefused: (write: QueuedWrite, error: ApiError) => void;
  onExpired: () => void;
}

export interface WriteQueue extends Service {
  /** The writes of every account that has used this phone, oldest first. */
  getWrites: () => readonly QueuedWrite[];
  subscribe: (listener: () => void) => Unsubscribe;
  /** Returns `false` when the queue is full. */
  enqueueWrite: (write: QueuedWrite) => boolean;
  removeWrites: (predicate: (write: QueuedWrite) => boolean) => void;
  /** Whether `writeId` is queued and cannot have reached the server. */
  isUnsent: (writeId: string) => boolean;
}

/** Stores each write until the server accepts or refuses it, and sends the writes in order. */
export function createWriteQueue(
  context: ServiceContext,
  session: Session,
  listener: WriteListener,
): WriteQueue {
  const { api, platform, stores, getTranslations } = context;
  const storedWrites = createStoredValue(platform.storage, 'queue:v1', z.array(queuedWriteSchema));
  const queue = createStore<readonly QueuedWrite[]>(() => []);
  const flushTask = createSyncTask(context, flushWrites);
  let isLoaded = false;
  let unsubscribe: Unsubscribe | undefined;

  async function loadWrites(): Promise<void> {
    const writes = isLoaded ? null : await storedWrites.readValue();
    if (!isLoaded) {
      isLoaded = true;
      queue.setState([...(writes ?? []), ...queue.getState()], true);
    }
  }

  /** Loads first, so that a failed read at launch cannot lead to overwriting the stored writes. */
  async function saveWrites(): Promise<void> {
    await loadWrites();
    await storedWrites.writeValue([...queue.getState()]);
  }

  /** After a failed save, the next launch repeats a finished write, which the server ignores. */
  function replaceWrites(writes: readonly QueuedWrite[]): void {
    queue.setState(writes, true);
    saveWrites().catch(() => undefined);
  }

  function removeWrites(predicate: (write: QueuedWrite) => boolean): void {
    replaceWrites(queue.getState().filter((write) => !predicate(write)));
  }

  function removeExpiredWrites(): void {
    const isExpired = (write: QueuedWrite): boolean =>
      isWriteExpired(write, platform.device.getTimeMs());
    const expiredWrites = queue.getState().filter(isExpired);
    if (expiredWrites.length > 0) removeWrites(isExpired);
    if (expiredWrites.some(({ userId }) => userId === stores.session.getState().user?.id)) {
      listener.onExpired();
    }
  }

  function getNextWrite(): QueuedWrite | undefined {
    removeExpiredWrites();
    return queue.getState().find(({ userId }) => userId === session.getCredentials()?.userId);
  }

  /**
   * Later writes follow a report into the event that it merged into, at its newest revision. A
   * deletion is dropped instead, since the driver deleted the report and not that older event.
   */
  function completeWrite(completed: QueuedWrite, result: WriteResult): void {
    const target = result && { eventId: result.event.id, baseRevision: result.event.revision };
    const isMerged = target !== null && target.eventId !== completed.eventId;
    const isObsolete = ({ id, eventId, action }: QueuedWrite): boolean =>
      id === completed.id ||
      (isMerged && eventId === completed.eventId && action.kind === 'delete');
    replaceWrites(
      queue
        .getState()
        .filter((write) => !isObsolete(write))
        .map((write) => (write.eventId === completed.eventId ? { ...write, ...target } : write)),
    );
  }

  function discardWrite({ id, eventId, action }: QueuedWrite): void {
    removeWrites((write) =>
      action.kind === 'report' ? write.eventId === eventId : write.id === id,
    );
  }

  /** With full storage, the write is still sent from memory. */
  async function markAttempted({ id }: QueuedWrite): Promise<void> {
    queue.setState(
      queue.getState().map((write) => (write.id === id ? { ...write, isAttempted: true } : write)),
      true,
    );
    await saveWrites().catch(() => undefined);
  }

  async function flushWrites(): Promise<void> {
    await loadWrites();
    for (let write = getNextWrite(); write; write = getNextWrite()) {
      if (!write.isAttempted) {
        // The account may change during the save, so the next write is selected again.
        await markAttempted(write);
        continue;
      }
      try {
        const result = await sendWrite(api, write, platform.device.getTimeMs());
        listener.onAccepted(write, result);
        completeWrite(write, result);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        listener.onRefused(write, error);
        discardWrite(write);
      }
      flushTask.resetBackoff();
    }
  }

  return {
    async start() {
      await loadWrites().catch(() => undefined);
      unsubscribe = session.subscribeToCredentials(flushTask.requestRun);
      flushTask.start();
    },
    stop() {
      unsubscribe?.();
      flushTask.stop();
    },
    getWrites: queue.getState,
    subscribe: queue.subscribe,
    removeWrites,
    isUnsent: (writeId) =>
      queue.getState().some(({ id, isAttempted }) => id === writeId && !isAttempted),
    enqueueWrite(write) {
      removeExpiredWrites();
      if (queue.getState().length >= MAX_QUEUED_WRITES) return false;
      queue.setState([...queue.getState(), write], true);
      saveWrites().catch(() => {
        const message = getTranslations().common.saveFailed;
        stores.toasts.getState().showToast({ variant: 'error', message });
      });
      void flushTask.requestRun();
      return true;
    },
  };
}

/** An ended session and the general rate limit say nothing about the write, so it stays queued. */
function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    error.code !== 'unauthenticated' &&
    error.code !== 'rate_limited'
  );
}
