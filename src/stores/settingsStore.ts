import { createStore, type StoreApi } from 'zustand/vanilla';

import { settingsSchema, type Settings } from '../types/settings';

export function createSettingsStore(): StoreApi<Settings> {
  return createStore<Settings>(() => settingsSchema.parse({}));
}
