import { getDistanceM } from '../../engine/geometry/spherical';
import type { EventType } from '../../types/api';
import type { Direction, ReactionEmoji, VoteValue } from '../../types/events';
import type { Coordinates } from '../../types/geo';
import type { WriteAction } from '../queue/queuedWrite';
import type { WriteQueue } from '../queue/writeQueue';
import { createTimer } from '../scheduling/timer';
import type { ServiceContext } from '../serviceContext';
import { getDefaultDirection, MAX_REPORT_DISTANCE_M } from './eventRules';

/** A report without a response after this long is announced as saved for later. */
const REPORT_FEEDBACK_DELAY_MS = 2_500;

type RefusalReason = 'signed_out' | 'no_position' | 'too_far_to_report' | 'queue_full';

export type ActionResult = 'queued' | RefusalReason;

/** Where the car was when the driver began a report. */
export interface ReportOrigin {
  position: Coordinates | null;
  courseDeg: number | null;
}

interface ReportInput {
  type: EventType;
  direction?: Direction;
  comment?: string;
  /** The long-pressed point. Without it, the event is at the origin. */
  mapPoint?: Coordinates;
  /** Defaults to the car's current position and course. */
  origin?: ReportOrigin;
}

/** Each action changes the event store at once. A refusal, local or remote, shows a toast. */
export interface EventActions {
  reportEvent: (report: ReportInput) => ActionResult;
  voteOnEvent: (eventId: string, value: VoteValue) => ActionResult;
  /** `null` removes the reaction. */
  setReaction: (eventId: string, emoji: ReactionEmoji | null) => ActionResult;
  deleteEvent: (eventId: string) => ActionResult;
  flagEvent: (eventId: string) => ActionResult;
}

export function createEventActions(
  context: ServiceContext,
  queue: WriteQueue,
): EventActions & { stop: () => void } {
  const { platform, stores, getTranslations } = context;
  const { showToast } = stores.toasts.getState();
  const feedbackTimer = createTimer(context, announceQueuedReport);

  function announceQueuedReport(): void {
    if (stores.events.getState().events.some(({ isPending }) => isPending)) {
      showToast({ variant: 'info', message: getTranslations().events.toasts.queued });
    }
  }

  function refuseAction(reason: RefusalReason): ActionResult {
    showToast({ variant: 'error', message: getTranslations().events.errors[reason] });
    return reason;
  }

  /** A report has no `targetId`: its own id becomes the event's. */
  function enqueueAction(action: WriteAction, targetId?: string): ActionResult {
    const { user } = stores.session.getState();
    if (!user) return refuseAction('signed_out');
    const id = platform.device.createUuid();
    const { events, mergedEventIds } = stores.events.getState();
    const eventId = targetId === undefined ? id : (mergedEventIds.get(targetId) ?? targetId);
    const isQueued = queue.enqueueWrite({
      id,
      userId: user.id,
      eventId,
      baseRevision: events.find((event) => event.id === eventId)?.revision ?? 0,
      tappedAtMs: platform.device.getTimeMs(),
      isAttempted: false,
      action,
    });
    return isQueued ? 'queued' : refuseAction('queue_full');
  }

  return {
    stop: feedbackTimer.cancel,
    reportEvent({ type, direction, comment = '', mapPoint, origin = stores.drive.getState() }) {
      const { position, courseDeg } = origin;
      if (!position) return refuseAction('no_position');
      if (mapPoint && getDistanceM(position, mapPoint) > MAX_REPORT_DISTANCE_M) {
        return refuseAction('too_far_to_report');
      }
      const result = enqueueAction({
        kind: 'report',
        type,
        position: copyCoordinates(mapPoint ?? position),
        reporterPosition: copyCoordinates(position),
        direction: direction ?? getDefaultDirection(courseDeg, mapPoint),
        courseDeg,
        comment,
      });
      if (result === 'queued') {
        feedbackTimer.schedule(stores.device.getState().isOnline ? REPORT_FEEDBACK_DELAY_MS : 0);
      }
      return result;
    },
    voteOnEvent(eventId, value) {
      const { position } = stores.drive.getState();
      if (!position) return refuseAction('no_position');
      const voterPosition = copyCoordinates(position);
      return enqueueAction({ kind: 'vote', value, voterPosition }, eventId);
    },
    setReaction: (eventId, emoji) => enqueueAction({ kind: 'reaction', emoji }, eventId),
    flagEvent: (eventId) => enqueueAction({ kind: 'flag' }, eventId),
    deleteEvent(eventId) {
      // A report that merged has no event of its own to delete.
      if (stores.events.getState().mergedEventIds.has(eventId)) return 'queued';
      if (!queue.isUnsent(eventId)) return enqueueAction({ kind: 'delete' }, eventId);
      queue.removeWrites((write) => write.eventId === eventId);
      return 'queued';
    },
  };
}

/** A value of this type may be a whole fix, whose other fields must not be sent or stored. */
function copyCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat, lon };
}
