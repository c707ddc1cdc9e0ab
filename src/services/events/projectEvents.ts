import type { EventState, NearbyEvent } from '../../stores/eventStore';
import type { SessionUser } from '../../stores/sessionStore';
import type { RoadEvent } from '../../types/api';
import { REACTION_EMOJIS, type EventFeedback } from '../../types/events';
import {
  isWriteExpired,
  MAX_WRITE_AGE_MS,
  type QueuedWrite,
  type ReportAction,
} from '../queue/queuedWrite';
import type { CachedFeedback } from './eventCache';
import { LIFETIME_HOURS_BY_TYPE } from './eventRules';

const MS_PER_HOUR = 60 * 60 * 1000;
const NO_FEEDBACK: EventFeedback = { vote: null, reaction: null };

interface ProjectionInput {
  events: readonly RoadEvent[];
  feedback: readonly CachedFeedback[];
  writes: readonly QueuedWrite[];
  user: SessionUser | null;
  hiddenDriverIds: readonly string[];
  phoneTimeMs: number;
  clockOffsetMs: number;
}

type Projection = Pick<
  EventState,
  'events' | 'feedback' | 'pendingDeletionIds' | 'pendingWriteCount'
>;

/**
 * Applies the driver's queued writes on top of the server's events. Nothing optimistic is stored,
 * so a refused write is rolled back by leaving the queue.
 */
export function projectEvents(input: ProjectionInput): Projection {
  const { user, hiddenDriverIds, phoneTimeMs, clockOffsetMs } = input;
  const writes = input.writes.filter(
    (write) => write.userId === user?.id && !isWriteExpired(write, phoneTimeMs),
  );
  const eventsById = new Map<string, NearbyEvent>(
    input.events.map((event) => [
      event.id,
      { ...event, isPending: false, isOwn: event.author_id === user?.id },
    ]),
  );
  const feedback = new Map<string, EventFeedback>(
    input.feedback
      .filter(({ userId }) => userId === user?.id)
      .map(({ eventId, vote, reaction }) => [eventId, { vote, reaction }]),
  );
  const pendingDeletionIds = new Set<string>();

  function changeFeedback(write: QueuedWrite, change: Partial<EventFeedback>): void {
    const previous = feedback.get(write.eventId) ?? NO_FEEDBACK;
    const next = { ...previous, ...change };
    feedback.set(write.eventId, next);
    const event = eventsById.get(write.eventId);
    // The push for this very write may arrive before its response, and must not count twice.
    if (event?.revision === write.baseRevision) {
      eventsById.set(event.id, { ...event, ...recountFeedback(event, previous, next) });
    }
  }

  for (const write of writes) {
    const { action, eventId } = write;
    if (action.kind === 'report' && !eventsById.has(eventId)) {
      eventsById.set(eventId, createPendingEvent(write, action, input));
    } else if (action.kind === 'vote') {
      changeFeedback(write, { vote: action.value });
    } else if (action.kind === 'reaction') {
      changeFeedback(write, { reaction: action.emoji });
    } else if (action.kind === 'delete') {
      pendingDeletionIds.add(eventId);
    }
  }

  const events = [...eventsById.values()].filter(
    (event) =>
      Date.parse(event.expires_at) > phoneTimeMs + clockOffsetMs &&
      !pendingDeletionIds.has(event.id) &&
      (event.isOwn || !hiddenDriverIds.some((driverId) => driverId === event.author_id)),
  );
  return { events, feedback, pendingDeletionIds, pendingWriteCount: writes.length };
}

function recountFeedback(
  event: RoadEvent,
  previous: EventFeedback,
  next: EventFeedback,
): Pick<RoadEvent, 'confirms' | 'refutes' | 'reactions'> {
  const getDelta = <Key extends keyof EventFeedback>(key: Key, value: EventFeedback[Key]): number =>
    Number(next[key] === value) - Number(previous[key] === value);
  return {
    confirms: event.confirms + getDelta('vote', 'confirm'),
    refutes: event.refutes + getDelta('vote', 'refute'),
    reactions: REACTION_EMOJIS.map((emoji) => ({
      emoji,
      count: getReactionCount(event, emoji) + getDelta('reaction', emoji),
    })).filter(({ count }) => count > 0),
  };
}

export function getReactionCount(event: RoadEvent, emoji: string): number {
  return event.reactions.find((reaction) => reaction.emoji === emoji)?.count ?? 0;
}

/** A pending event ends with its lifetime or with its queued report, whichever is earlier. */
function createPendingEvent(
  write: QueuedWrite,
  report: ReportAction,
  { user, clockOffsetMs }: ProjectionInput,
): NearbyEvent {
  const createdAtMs = write.tappedAtMs + clockOffsetMs;
  const lifetimeMs = Math.min(LIFETIME_HOURS_BY_TYPE[report.type] * MS_PER_HOUR, MAX_WRITE_AGE_MS);
  return {
    ...report.position,
    id: write.eventId,
    type: report.type,
    direction: report.direction,
    heading_deg: report.courseDeg,
    traffic_heading_deg: getTrafficHeadingDeg(report),
    comment: report.comment,
    author_id: write.userId,
    author_nickname: user?.nickname ?? null,
    created_at: new Date(createdAtMs).toISOString(),
    expires_at: new Date(createdAtMs + lifetimeMs).toISOString(),
    confirms: 0,
    refutes: 0,
    reactions: [],
    state: 'active',
    revision: write.baseRevision,
    approaches: null,
    isPending: true,
    isOwn: true,
  };
}

function getTrafficHeadingDeg({ direction, courseDeg }: ReportAction): number | null {
  if (courseDeg === null || direction === 'both') return null;
  return direction === 'same' ? courseDeg : (courseDeg + 180) % 360;
}
