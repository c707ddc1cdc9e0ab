import { z } from 'zod';

import type { Destination } from '../../types/navigation';

export const positionSchema = z.object({ lat: z.number(), lon: z.number() });

/** A maneuver that a newer server adds is drawn as straight; its instruction is still exact. */
const maneuverSchema = z
  .enum([
    'depart',
    'arrive',
    'straight',
    'slight_left',
    'slight_right',
    'left',
    'right',
    'sharp_left',
    'sharp_right',
    'uturn_left',
    'uturn_right',
    'keep_left',
    'keep_right',
    'exit_left',
    'exit_right',
    'merge',
    'roundabout',
    'roundabout_exit',
    'ferry',
  ])
  .catch('straight');

const stepSchema = z.object({
  maneuver: maneuverSchema,
  polyline_index: z.int(),
  distance_m: z.number(),
  duration_s: z.number(),
  street_name: z.string().nullable(),
  instruction: z.string(),
  spoken_alert: z.string(),
  spoken_instruction: z.string(),
  roundabout_exit: z.int().nullable(),
  lanes: z.array(
    z.object({ directions: z.array(maneuverSchema), active_direction: maneuverSchema.nullable() }),
  ),
});

export const routeSchema = z.object({
  origin: positionSchema,
  destination: positionSchema,
  polyline: z.array(z.tuple([z.number(), z.number()])).min(2),
  distance_m: z.number(),
  duration_s: z.number(),
  camera_ids: z.array(z.string()),
  camera_distances_m: z.array(z.number()),
  event_ids: z.array(z.string()),
  steps: z.array(stepSchema).min(1),
});

/** Compiled, because long routes have tens of thousands of points to check. */
export const routeListSchema = z.compile(z.object({ routes: z.tuple([routeSchema], routeSchema) }));

export const destinationSchema: z.ZodType<Destination> = positionSchema.extend({
  name: z.string(),
  address: z.string(),
});
