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
const syncedKeySchema = syncedSettingsSchema.keyof();

/** The fields that `userId` has changed on this phone and that the server has not acknowledged. */
const editsSchema = z.object({ userId: z.string(), keys: z.array(syncedKeySchema) });

type SyncedSettings = z.infer<typeof syncedSettingsSchema>;
type SyncedKey = keyof SyncedSettings;

/**
 * Merges the phone's settings with the account's, field by field: an unsent edit wins, and
 * otherwise the account does. A sign-in starts without edits.
 */
export function createSettingsSync(context: ServiceContext, session: Session): Service {
  const { api, platform, stores } = context;
  const storedEdits = createStoredValue(platform.storage, 'settings-edits:v1', editsSchema);
  const task = createSyncTask(context, synchronizeSettings);
  let editedKeys: SyncedKey[] = [];
  let isApplyingRemote = false;
  let subscriptions: Unsubscribe[] = [];

  function setEditedKeys(keys: SyncedKey[]): void {
    editedKeys = keys;
    const userId = stores.session.getState().user?.id;
    const write =
      userId && keys.length > 0
        ? storedEdits.writeValue({ userId, keys })
        : storedEdits.removeValue();
    // The settings service reports full storage. The copy in memory serves until the app closes.
    write.catch(() => undefined);
  }

  function recordEdits(settings: SyncedSettings, previous: SyncedSettings): void {
    const changedKeys = getChangedKeys(previous, settings);
    if (changedKeys.length > 0 && !isApplyingRemote && stores.session.getState().user) {
      setEditedKeys([...new Set([...editedKeys, ...changedKeys])]);
      void task.requestRun();
    }
  }

  function applyRemoteSettings(remote: SyncedSettings): void {
    const keys = getChangedKeys(stores.settings.getState(), remote).filter(
      (key) => !editedKeys.includes(key),
    );
    if (keys.length === 0) return;
    isApplyingRemote = true;
    stores.settings.setState(Object.fromEntries(keys.map((key) => [key, remote[key]])));
    isApplyingRemote = false;
  }

  async function synchronizeSettings(): Promise<void> {
    const credentials = session.getCredentials();
    if (!credentials) return;
    const { settings } = await readResponse(api.GET('/settings'));
    if (session.getCredentials() !== credentials) return;

    const remote = settings && convertFromApi(settings);
    if (remote) applyRemoteSettings(remote);
    const merged = stores.settings.getState();
    if (!remote || getChangedKeys(remote, merged).length > 0) {
      await readResponse(api.PUT('/settings', { body: convertToApi(merged) }));
    }
    if (session.getCredentials() === credentials) {
      setEditedKeys(getChangedKeys(merged, stores.settings.getState()));
    }
  }

  return {
    async start() {
      const edits = await storedEdits.readValue().catch(() => null);
      editedKeys = edits && edits.userId === stores.session.getState().user?.id ? edits.keys : [];
      subscriptions = [
        stores.settings.subscribe(recordEdits),
        session.subscribeToCredentials(task.requestRun),
        stores.session.subscribe((state, previous) => {
          if (state.user?.id !== previous.user?.id) setEditedKeys([]);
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

function getChangedKeys(before: SyncedSettings, after: SyncedSettings): SyncedKey[] {
  return syncedKeySchema.options.filter((key) => !shallow(before[key], after[key]));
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
