import { z } from 'zod';

import type { Destination } from '../../types/navigation';
import type { DestinationState } from '../../stores/destinationStore';
import type { ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';
import { destinationSchema } from './navigationSchemas';

const MAX_RECENT_COUNT = 10;

/** Each field has a fallback, so one unreadable stored value does not reset the others. */
const destinationStateSchema = z.object({
  home: destinationSchema.nullable().catch(null),
  work: destinationSchema.nullable().catch(null),
  recents: z.array(destinationSchema).catch([]),
});

/** Home, Work and recent destinations. They are kept on the phone only. */
export interface DestinationService {
  loadDestinations: () => Promise<void>;
  savePlace: (name: 'home' | 'work', destination: Destination | null) => void;
  addRecent: (destination: Destination) => void;
  clearRecents: () => void;
}

export function createDestinationService(context: ServiceContext): DestinationService {
  const { platform, stores, getTranslations } = context;
  const storedState = createStoredValue(
    platform.storage,
    'destinations:v1',
    destinationStateSchema,
  );

  function updateState(changes: Partial<DestinationState>): void {
    stores.destinations.setState(changes);
    storedState.writeValue(stores.destinations.getState()).catch(() => {
      const message = getTranslations().common.saveFailed;
      stores.toasts.getState().showToast({ variant: 'error', message });
    });
  }

  return {
    async loadDestinations() {
      stores.destinations.setState((await storedState.readValue().catch(() => null)) ?? {});
    },
    savePlace: (name, destination) => updateState({ [name]: destination }),
    addRecent(destination) {
      const otherRecents = stores.destinations
        .getState()
        .recents.filter(({ lat, lon }) => lat !== destination.lat || lon !== destination.lon);
      updateState({ recents: [destination, ...otherRecents].slice(0, MAX_RECENT_COUNT) });
    },
    clearRecents: () => updateState({ recents: [] }),
  };
}
