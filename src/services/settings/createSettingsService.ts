import type { Unsubscribe } from '../../types/common';
import { settingsSchema, type Settings } from '../../types/settings';
import type { Service, ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';

/** Loads the settings store from phone storage and saves each change. */
export function createSettingsService(context: ServiceContext): Service {
  const { platform, stores, getTranslations } = context;
  const storedSettings = createStoredValue(platform.storage, 'settings:v1', settingsSchema);
  let unsubscribe: Unsubscribe | undefined;

  async function saveSettings(settings: Settings): Promise<void> {
    try {
      await storedSettings.writeValue(settings);
    } catch {
      const message = getTranslations().common.saveFailed;
      stores.toasts.getState().showToast({ variant: 'error', message });
    }
  }

  return {
    async start() {
      stores.settings.setState((await storedSettings.readValue().catch(() => null)) ?? {});
      unsubscribe = stores.settings.subscribe(saveSettings);
    },
    stop: () => unsubscribe?.(),
  };
}
