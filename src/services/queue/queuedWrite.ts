import { z } from 'zod';

import { EVENT_TYPES } from '../../types/alerts';
import { DIRECTIONS, REACTION_EMOJIS, VOTE_VALUES } from '../../types/events';

export const MAX_WRITE_AGE_MS = 24 * 60 * 60 * 1000;

const coordinatesSchema = z.object({ lat: z.number(), lon: z.number() });

const actionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('report'),
    type: z.enum(EVENT_TYPES),
    position: coordinatesSchema,
    reporterPosition: coordinatesSchema,
    direction: z.enum(DIRECTIONS),
    courseDeg: z.number().nullable(),
    comment: z.string(),
  }),
  z.object({
    kind: z.literal('vote'),
    value: z.enum(VOTE_VALUES),
    voterPosition: coordinatesSchema,
  }),
  z.object({ kind: z.literal('reaction'), emoji: z.enum(REACTION_EMOJIS).nullable() }),
  z.object({ kind: z.literal('delete') }),
  z.object({ kind: z.literal('flag') }),
]);

export const queuedWriteSchema = z.object({
  /** Created at the tap. The server applies each id once. */
  id: z.string(),
  userId: z.string(),
  /** For a report this equals `id`, which becomes the id of the created event. */
  eventId: z.string(),
  /** A revision of the event that does not include this write. A later one may include it. */
  baseRevision: z.int(),
  /** On the phone's clock. Only the age leaves the phone, so a wrong clock has no effect. */
  tappedAtMs: z.number(),
  /** Stored before the first request. While it is `false`, the server cannot have the write. */
  isAttempted: z.boolean(),
  action: actionSchema,
});

export type QueuedWrite = z.infer<typeof queuedWriteSchema>;
export type WriteAction = QueuedWrite['action'];
export type ReportAction = Extract<WriteAction, { kind: 'report' }>;

/** Returns 0 when the clock has been set back past the tap. */
export function getWriteAgeMs(write: QueuedWrite, nowMs: number): number {
  return Math.max(0, nowMs - write.tappedAtMs);
}

export function isWriteExpired(write: QueuedWrite, nowMs: number): boolean {
  return getWriteAgeMs(write, nowMs) >= MAX_WRITE_AGE_MS;
}
