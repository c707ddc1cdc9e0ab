import type { Unsubscribe } from '../../types/common';
import { settingsSchema } from '../../types/settings';
import type { Service, ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';

/** Loads the settings store from phone storage and saves each change. */
export function createSettingsService(context: ServiceContext): Service {
  const { platform, stores, getTranslations } = context;
  const storedSettings = createStoredValue(platform.storage, 'settings:v1', settingsSchema);
  let unsubscribe: Unsubscribe | undefined;
  let isLoaded = false;

  /** A field that differs from its default was changed before a late load, and is kept. */
  async function loadSettings(): Promise<void> {
    const settings = await storedSettings.readValue();
    if (isLoaded) return;
    isLoaded = true;
    const defaults: Record<string, unknown> = stores.settings.getInitialState();
    const changes = Object.entries(stores.settings.getState()).filter(
      ([key, value]) => value !== defaults[key],
    );
    stores.settings.setState({ ...settings, ...Object.fromEntries(changes) });
  }

  /** Loads first, so that a failed read at launch cannot lead to overwriting the stored settings. */
  async function saveSettings(): Promise<void> {
    try {
      if (!isLoaded) await loadSettings();
      await storedSettings.writeValue(stores.settings.getState());
    } catch {
      const message = getTranslations().common.saveFailed;
      stores.toasts.getState().showToast({ variant: 'error', message });
    }
  }

  return {
    async start() {
      await loadSettings().catch(() => undefined);
      unsubscribe = stores.settings.subscribe(saveSettings);
    },
    stop: () => unsubscribe?.(),
  };
}
