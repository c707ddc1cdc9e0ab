import { z } from 'zod';

import { approachMapSchema } from '../../engine';
import { CAMERA_KINDS } from '../../types/alerts';
import type { CameraTile } from '../../types/api';

const cameraSchema = z.object({
  id: z.string(),
  lat: z.number(),
  lon: z.number(),
  // A kind that a newer server adds must not make the whole tile unreadable.
  kind: z.enum(CAMERA_KINDS).catch('fixed'),
  heading_deg: z.number().nullable(),
  speed_limit_kmh: z.number().nullable(),
  source: z.string(),
  updated_at: z.string(),
});

const sectionSchema = z.object({
  id: z.string(),
  speed_limit_kmh: z.number().nullable(),
  polyline: z.array(z.tuple([z.number(), z.number()])),
});

/** Compiled, because checking a dense tile would otherwise take longer than parsing it. */
export const cameraTileSchema: z.ZodType<CameraTile> = z.compile(
  z.object({
    tile: z.string(),
    version: z.string(),
    cameras: z.array(cameraSchema),
    sections: z.array(sectionSchema),
    approaches: approachMapSchema.nullable(),
  }),
);
