import { z } from 'zod';

import { EVENT_TYPES } from '../../types/alerts';
import type { EventType } from '../../types/api';
import { DIRECTIONS, type Direction } from '../../types/events';
import type { Coordinates } from '../../types/geo';
import { countCharacters, normalizeText } from '../../utils/userText';

// The server enforces these limits. The app knows them to explain a refusal before the tap.
export const MAX_REPORT_DISTANCE_M = 1_000;
export const MAX_VOTE_DISTANCE_M = 2_000;
export const MAX_COMMENT_LENGTH = 140;

/** The server sets `expires_at`. The app needs these only for a report that is still queued. */
export const LIFETIME_HOURS_BY_TYPE: Record<EventType, number> = {
  mobile_radar: 2,
  police_check: 2,
  accident: 3,
  hazard: 6,
  closure: 24,
  road_works: 72,
  fixed_camera: 168,
};

export const EVENT_LIST_RADIUS_M = 20_000;

export const reportFormSchema = z.object({
  type: z.enum(EVENT_TYPES),
  direction: z.enum(DIRECTIONS),
  comment: z
    .string()
    .overwrite(normalizeText)
    .refine((comment) => countCharacters(comment) <= MAX_COMMENT_LENGTH),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;

/** `mapPoint` is the long-pressed point, when the report is not at the car's position. */
export function getDefaultDirection(courseDeg: number | null, mapPoint?: Coordinates): Direction {
  return courseDeg === null || mapPoint ? 'both' : 'same';
}
