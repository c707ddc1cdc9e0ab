import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import type { ApiSchemas } from '../../types/api';
import type { Unsubscribe } from '../../types/common';
import { settingsSchema } from '../../types/settings';
import { readResponse } from '../api/apiClient';
import { createSyncTask } from '../scheduling/syncTask';
import type { Service, ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';
import type { Session } from './session';

const syncedSettingsSchema = settingsSchema.pick({
  isSoundEnabled: true,
  isAlertVoiceEnabled: true,
  isTurnVoiceEnabled: true,
  toleranceKmh: true,
  enabledTypes: true,
  cursorId: true,
});
const SYNCED_KEYS = syncedSettingsSchema.keyof().options;

/** The phone's settings at the last synchronization. A field that differs is an unsent edit. */
const baselineSchema = z.object({ userId: z.string(), settings: syncedSettingsSchema });

type SyncedSettings = z.infer<typeof syncedSettingsSchema>;
type Baseline = z.infer<typeof baselineSchema>;

/** Merges the phone's settings with the account's, field by field. The phone's edits win. */
export function createSettingsSync(context: ServiceContext, session: Session): Service {
  const { api, platform, stores } = context;
  const storedBaseline = createStoredValue(platform.storage, 'settings-sync:v1', baselineSchema);
  const task = createSyncTask(context, synchronizeSettings);
  let baseline: Baseline | null = null;
  let subscriptions: Unsubscribe[] = [];

  function getLocalSettings(): SyncedSettings {
    return syncedSettingsSchema.parse(stores.settings.getState());
  }

  function setBaseline(newBaseline: Baseline | null): void {
    baseline = newBaseline;
    const write = baseline ? storedBaseline.writeValue(baseline) : storedBaseline.removeValue();
    // The settings service reports full storage. The copy in memory serves until the app closes.
    write.catch(() => undefined);
  }

  async function synchronizeSettings(): Promise<void> {
    const credentials = session.getCredentials();
    if (!credentials) return;
    const { settings } = await readResponse(api.GET('/settings'));
    if (session.getCredentials() !== credentials) return;

    const remote = settings && convertFromApi(settings);
    if (remote) {
      const edits = baseline ? getChanges(baseline.settings, getLocalSettings()) : {};
      setBaseline({ userId: credentials.userId, settings: remote });
      stores.settings.setState(getChanges(getLocalSettings(), { ...remote, ...edits }));
    }
    const local = getLocalSettings();
    if (!remote || hasChanges(remote, local)) {
      await readResponse(api.PUT('/settings', { body: convertToApi(local) }));
      if (session.getCredentials() === credentials) {
        setBaseline({ userId: credentials.userId, settings: local });
      }
    }
  }

  /** A new sign-in starts without edits, so the account's settings win. */
  function resetBaselineForUser(): void {
    const userId = stores.session.getState().user?.id;
    if (baseline?.userId !== userId) {
      setBaseline(userId ? { userId, settings: getLocalSettings() } : null);
    }
  }

  return {
    async start() {
      baseline = await storedBaseline.readValue().catch(() => null);
      resetBaselineForUser();
      subscriptions = [
        stores.session.subscribe(resetBaselineForUser),
        session.subscribeToCredentials(task.requestRun),
        stores.settings.subscribe((settings, previous) => {
          if (hasChanges(previous, settings)) void task.requestRun();
        }),
      ];
      task.start();
    },
    stop() {
      task.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function getChanges(before: SyncedSettings, after: SyncedSettings): Partial<SyncedSettings> {
  const changedKeys = SYNCED_KEYS.filter((key) => !shallow(before[key], after[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, after[key]]));
}

function hasChanges(before: SyncedSettings, after: SyncedSettings): boolean {
  return Object.keys(getChanges(before, after)).length > 0;
}

function convertFromApi(settings: ApiSchemas['Settings']): SyncedSettings {
  return syncedSettingsSchema.parse({
    isSoundEnabled: settings.sound,
    isAlertVoiceEnabled: settings.voice,
    isTurnVoiceEnabled: settings.turn_voice,
    toleranceKmh: settings.tolerance_kmh,
    enabledTypes: settings.enabled_types,
    cursorId: settings.cursor_id,
  });
}

function convertToApi(settings: SyncedSettings): ApiSchemas['Settings'] {
  return {
    sound: settings.isSoundEnabled,
    voice: settings.isAlertVoiceEnabled,
    turn_voice: settings.isTurnVoiceEnabled,
    tolerance_kmh: settings.toleranceKmh,
    enabled_types: settings.enabledTypes,
    cursor_id: settings.cursorId,
  };
}
