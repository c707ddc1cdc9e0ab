import type { Services } from '../../src/services/createServices';
import type { DriveSimulator } from './DriveSimulator';
import type { simulatorStore } from './simulatorStore';
import type { systemUiStore } from './systemUiStore';

declare global {
  interface Window {
    /** The dev entry's objects, for the browser console and the end-to-end tests. */
    roadcue: {
      /** Settles when the services have started and the car is on the map. */
      ready: Promise<void>;
      services: Services;
      simulator: DriveSimulator;
      simulatorStore: typeof simulatorStore;
      systemUiStore: typeof systemUiStore;
    };
  }
}
