import { shallow } from 'zustand/vanilla/shallow';

import {
  createEngineState,
  engineMemorySchema,
  updateEngine,
  type AlertRoute,
  type EngineEffect,
  type EngineInput,
} from '../../engine';
import type { DriveAlert } from '../../types/alerts';
import type { LocationFix } from '../../types/geo';
import type { CameraCache } from '../cameras/createCameraCache';
import type { ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';
import type { AlertAnnouncer } from './createAlertAnnouncer';
import { createFixClock } from './fixClock';
import { createTargetSetSelector } from './targetSets';

/** Feeds fixes and time to the engine, and applies its results to the store and the announcer. */
export interface DriveController {
  /** Restores which targets had alerted before the process ended. */
  loadMemory: () => Promise<void>;
  /** Runs the engine on a delivery, or on a clock tick when it is empty. Calls must not overlap. */
  processFixes: (fixes: LocationFix[]) => Promise<readonly EngineEffect[]>;
  /** Publishes the engine's state. Resolves when the alerts are recorded and notified. */
  applyResults: (effects: readonly EngineEffect[]) => Promise<void>;
}

interface Dependencies {
  announcer: AlertAnnouncer;
  cameraCache: CameraCache;
  getRoute: () => AlertRoute | null;
  onAlert?: (alert: DriveAlert) => void;
}

export function createDriveController(
  { platform, stores }: ServiceContext,
  { announcer, cameraCache, getRoute, onAlert }: Dependencies,
): DriveController {
  const storedMemory = createStoredValue(platform.storage, 'alert-memory:v1', engineMemorySchema);
  const selectTargetSets = createTargetSetSelector();
  const fixClock = createFixClock(() => platform.device.getTimeMs());
  let engineState = createEngineState();

  function runEngine(input: EngineInput): readonly EngineEffect[] {
    const { toleranceKmh, enabledTypes } = stores.settings.getState();
    const { state, effects } = updateEngine(engineState, input, {
      targetSets: selectTargetSets(
        cameraCache.getTilesInRange(),
        stores.events.getState(),
        platform.device.getTimeMs(),
      ),
      route: getRoute(),
      toleranceKmh,
      enabledTypes,
    });
    engineState = state;
    return effects;
  }

  function publishView(): void {
    const { position, courseDeg, speedKmh, limitKmh, isOverspeed, alerts, section } =
      engineState.view;
    const current = stores.drive.getState();
    // Subscribers compare by reference, and the engine builds new objects for each input.
    const hasSameAlerts =
      alerts.length === current.alerts.length &&
      alerts.every((alert, index) => shallow(alert, current.alerts[index]));
    const next = {
      ...current,
      position,
      courseDeg,
      speedKmh,
      limitKmh,
      isOverspeed,
      alerts: hasSameAlerts ? current.alerts : alerts,
      section: shallow(section, current.section) ? current.section : section,
    };
    if (!shallow(next, current)) {
      stores.drive.setState(next);
    }
  }

  async function applyEffect(effect: EngineEffect): Promise<void> {
    switch (effect.type) {
      case 'alert':
        onAlert?.(effect.alert);
        return effect.isAnnounced ? announcer.announceAlert(effect.alert.targetId) : undefined;
      case 'overspeed_tone':
        return announcer.announceOverspeed();
      case 'pass':
        if (stores.events.getState().events.some(({ id }) => id === effect.targetId)) {
          const passedAtMs = platform.device.getTimeMs();
          stores.drive.setState({ passedEvent: { eventId: effect.targetId, passedAtMs } });
        }
        return;
      case 'save_memory':
        // Without it a restart repeats an alert, which is no reason to withhold this one.
        return storedMemory.writeValue(effect.memory).catch(() => undefined);
    }
  }

  /** Only the final state is published, so a late batch announces only what is still ahead. */
  async function applyResults(effects: readonly EngineEffect[]): Promise<void> {
    try {
      publishView();
    } finally {
      // The engine emits an alert only once, so a subscriber that throws must not discard it.
      announcer.dismissEndedAlerts();
      await Promise.all(effects.map(applyEffect));
    }
  }

  return {
    async loadMemory() {
      engineState = createEngineState(await storedMemory.readValue().catch(() => null));
    },
    async processFixes(fixes) {
      if (fixes.length === 0) {
        return runEngine({ type: 'tick', nowMs: fixClock.getTimeMs() });
      }
      fixClock.recordDelivery(Math.max(...fixes.map((fix) => fix.timestampMs)));
      const receivedAtMs = fixClock.getTimeMs();
      const effects: EngineEffect[] = [];
      for (const fix of [...fixes].sort((a, b) => a.timestampMs - b.timestampMs)) {
        if (!engineState.view.position) {
          await cameraCache.loadTilesAround(fix);
        }
        effects.push(...runEngine({ type: 'fix', fix, nowMs: receivedAtMs }));
        // The accepted position, unlike the fix, does not jump to another region by mistake.
        await cameraCache.loadTilesAround(engineState.view.position ?? fix);
      }
      return effects;
    },
    applyResults,
  };
}
