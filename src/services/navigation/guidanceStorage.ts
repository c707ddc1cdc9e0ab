import polylineCodec from '@mapbox/polyline';
import { z } from 'zod';

import type { Route } from '../../types/api';
import type { Coordinates } from '../../types/geo';
import type { Destination } from '../../types/navigation';
import { LANGUAGES, type Language } from '../../types/settings';
import type { ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';
import { destinationSchema, positionSchema, routeSchema } from './navigationSchemas';

/** A trip that has been untouched for longer was abandoned, not interrupted. */
const MAX_RESUME_AGE_MS = 6 * 3_600_000;
const PROGRESS_SAVE_INTERVAL_MS = 15_000;
const POLYLINE_PRECISION = 6;

/** Encoding the polyline keeps a transcontinental route within Android's row size. */
const tripSchema = z.object({
  id: z.string(),
  destination: destinationSchema,
  route: routeSchema.extend({ polyline: z.string() }),
  language: z.enum(LANGUAGES),
  addedCameraIds: z.array(z.string()),
});

const progressSchema = z.object({
  tripId: z.string(),
  savedAtMs: z.number(),
  position: positionSchema,
  offsetM: z.number(),
});

export interface TripPlan {
  destination: Destination;
  route: Route;
  /** The language of the route's texts. The app's language can change during the trip. */
  language: Language;
  /** Cameras that reached the phone after planning, so `route.camera_ids` may lack them. */
  addedCameraIds: string[];
}

export interface Progress {
  position: Coordinates;
  offsetM: number;
}

/** The guidance to resume after a restart. A failed write costs only that, so none rejects. */
export interface GuidanceStorage {
  readTrip: () => Promise<{ plan: TripPlan; progress: Progress } | null>;
  saveTrip: (plan: TripPlan, progress: Progress) => void;
  /** Writes at most once in `PROGRESS_SAVE_INTERVAL_MS`. */
  saveProgress: (progress: Progress) => void;
  removeTrip: () => void;
}

export function createGuidanceStorage({ platform }: ServiceContext): GuidanceStorage {
  const { storage, device } = platform;
  const storedTrip = createStoredValue(storage, 'guidance-trip:v1', tripSchema);
  const storedProgress = createStoredValue(storage, 'guidance-progress:v1', progressSchema);
  let tripId = '';
  let savedAtMs = 0;

  function writeProgress({ position, offsetM }: Progress): void {
    savedAtMs = device.getTimeMs();
    storedProgress.writeValue({ tripId, savedAtMs, position, offsetM }).catch(() => undefined);
  }

  function removeTrip(): void {
    Promise.all([storedTrip.removeValue(), storedProgress.removeValue()]).catch(() => undefined);
  }

  return {
    async readTrip() {
      const [trip, progress] = await Promise.all([
        storedTrip.readValue().catch(() => null),
        storedProgress.readValue().catch(() => null),
      ]);
      if (!trip || progress?.tripId !== trip.id) {
        return null;
      }
      if (Math.abs(device.getTimeMs() - progress.savedAtMs) > MAX_RESUME_AGE_MS) {
        removeTrip();
        return null;
      }
      tripId = trip.id;
      const polyline = polylineCodec.decode(trip.route.polyline, POLYLINE_PRECISION);
      return { plan: { ...trip, route: { ...trip.route, polyline } }, progress };
    },
    saveTrip(plan, progress) {
      tripId = device.createUuid();
      const polyline = polylineCodec.encode(plan.route.polyline, POLYLINE_PRECISION);
      storedTrip
        .writeValue({ ...plan, id: tripId, route: { ...plan.route, polyline } })
        .catch(() => undefined);
      writeProgress(progress);
    },
    saveProgress(progress) {
      if (Math.abs(device.getTimeMs() - savedAtMs) >= PROGRESS_SAVE_INTERVAL_MS) {
        writeProgress(progress);
      }
    },
    removeTrip,
  };
}
