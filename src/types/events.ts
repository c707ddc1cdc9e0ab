import { z } from 'zod';

import { EVENT_TYPES } from './alerts';
import type { ApiSchemas, RoadEvent } from './api';

export const DIRECTIONS = ['same', 'opposite', 'both'] as const;
export const VOTE_VALUES = ['confirm', 'refute'] as const;
export const REACTION_EMOJIS = ['👍', '😂', '😡', '🙏', '🚓', '⚠️'] as const;

export type Direction = (typeof DIRECTIONS)[number];
export type VoteValue = (typeof VOTE_VALUES)[number];
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];
export type EventDetail = ApiSchemas['EventDetail'];

/** The signed-in driver's own vote and reaction on one event. */
export interface EventFeedback {
  vote: VoteValue | null;
  reaction: ReactionEmoji | null;
}

/** Checks an event that is read from phone storage. */
export const roadEventSchema = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  lat: z.number(),
  lon: z.number(),
  direction: z.enum(DIRECTIONS),
  heading_deg: z.number().nullable(),
  traffic_heading_deg: z.number().nullable(),
  comment: z.string(),
  author_id: z.string().nullable(),
  author_nickname: z.string().nullable(),
  created_at: z.string(),
  expires_at: z.string(),
  confirms: z.int(),
  refutes: z.int(),
  reactions: z.array(z.object({ emoji: z.enum(REACTION_EMOJIS), count: z.int() })),
  state: z.enum(['active', 'hidden', 'expired', 'deleted']),
  revision: z.int(),
  approaches: z.custom<RoadEvent['approaches']>((value) => typeof value === 'object'),
}) satisfies z.ZodType<RoadEvent>;
