import { z } from 'zod';

import type { Destination } from '../../types/navigation';
import type { DestinationState } from '../../stores/destinationStore';
import type { ServiceContext } from '../serviceContext';
import { createStoredValue, type StoredValue } from '../storage/storedValue';
import { destinationSchema } from './navigationSchemas';

const MAX_RECENT_COUNT = 10;

type Field = keyof DestinationState;

const FIELD_SCHEMAS: { [Name in Field]: z.ZodType<DestinationState[Name]> } = {
  home: destinationSchema.nullable(),
  work: destinationSchema.nullable(),
  recents: z.array(destinationSchema),
};

/** Home, Work and recent destinations. They are kept on the phone only. */
export interface DestinationService {
  loadDestinations: () => Promise<void>;
  savePlace: (name: 'home' | 'work', destination: Destination | null) => void;
  addRecent: (destination: Destination) => void;
  clearRecents: () => void;
}

export function createDestinationService(context: ServiceContext): DestinationService {
  const { platform, stores, getTranslations } = context;

  /** Each field has its own entry, so that a write after a failed read cannot erase the others. */
  function openField<Name extends Field>(name: Name): StoredValue<DestinationState[Name]> {
    return createStoredValue(platform.storage, `destinations:${name}:v1`, FIELD_SCHEMAS[name]);
  }

  async function loadField(name: Field): Promise<void> {
    const value = await openField(name)
      .readValue()
      .catch(() => null);
    if (value) {
      stores.destinations.setState({ [name]: value });
    }
  }

  function saveField<Name extends Field>(name: Name, value: DestinationState[Name]): void {
    stores.destinations.setState({ [name]: value });
    openField(name)
      .writeValue(value)
      .catch(() => {
        const message = getTranslations().common.saveFailed;
        stores.toasts.getState().showToast({ variant: 'error', message });
      });
  }

  return {
    async loadDestinations() {
      await Promise.all([loadField('home'), loadField('work'), loadField('recents')]);
    },
    savePlace: saveField,
    addRecent(destination) {
      const otherRecents = stores.destinations
        .getState()
        .recents.filter(({ lat, lon }) => lat !== destination.lat || lon !== destination.lon);
      saveField('recents', [destination, ...otherRecents].slice(0, MAX_RECENT_COUNT));
    },
    clearRecents: () => saveField('recents', []),
  };
}
