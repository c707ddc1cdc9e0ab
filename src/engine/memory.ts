import { z } from 'zod';

import type { AlertState } from './alerts/lifecycle';
import type { SectionEntry } from './sections';

/** The part of the engine's state that must survive a restart of the process. */
export const engineMemorySchema = z.object({
  alerts: z.array(
    z.object({ targetId: z.string(), bearingDeg: z.number(), detectedAtMs: z.number() }),
  ),
  sectionEntry: z.object({ sectionId: z.string(), enteredAtMs: z.number() }).nullable(),
});

export type EngineMemory = z.infer<typeof engineMemorySchema>;

export function createMemory(alerts: AlertState, sectionEntry: SectionEntry | null): EngineMemory {
  const unpassedAlerts = [
    ...alerts.active.map((alert) => ({ ...alert, targetId: alert.target.id })),
    ...alerts.inactive.filter(({ outcome }) => outcome !== 'passed'),
  ];
  return {
    alerts: unpassedAlerts.map(({ targetId, bearingDeg, detectedAtMs }) => ({
      targetId,
      bearingDeg,
      detectedAtMs,
    })),
    sectionEntry,
  };
}

/** A restored alert counts as not passed, so it gets its card back without a second alert. */
export function restoreAlerts(memory: EngineMemory | null): AlertState {
  const alerts = memory?.alerts ?? [];
  return {
    active: [],
    inactive: alerts.map((alert) => ({ ...alert, outcome: 'unknown', undetectedM: 0 })),
  };
}
