import { resolveLanguage, TRANSLATIONS, type Translations } from '../i18n';
import type { Platform } from '../platform';
import { createStores, type Stores } from '../stores';
import type { Language } from '../types/settings';
import { createApiClient, type ApiClient } from './api/apiClient';

/** What every service is built from. Nothing in it imports React Native, so it also runs in Node. */
export interface ServiceContext {
  platform: Omit<Platform, 'MapView' | 'SheetTextInput'>;
  stores: Stores;
  api: ApiClient;
  getLanguage: () => Language;
  getTranslations: () => Translations;
}

export interface Service {
  /** Loads stored state and subscribes. It never waits for the network and never rejects. */
  start: () => Promise<void>;
  /** Releases every subscription, timer and socket. */
  stop: () => void;
}

export function createServiceContext(platform: ServiceContext['platform']): ServiceContext {
  const stores = createStores();
  const getLanguage = (): Language =>
    resolveLanguage(stores.settings.getState().language, stores.device.getState().systemLanguage);
  return {
    platform,
    stores,
    api: createApiClient({ platform, stores }),
    getLanguage,
    getTranslations: () => TRANSLATIONS[getLanguage()],
  };
}
