import { persist, subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_SIMULATOR_STATE,
  SIMULATOR_STORAGE_KEY,
  type SimulatorState,
} from './simulatorState';

export const simulatorStore = createStore<SimulatorState>()(
  subscribeWithSelector(persist(() => DEFAULT_SIMULATOR_STATE, { name: SIMULATOR_STORAGE_KEY })),
);

/** Erases the app's data and the simulator's state, as on a new phone. */
export function reinstallApp(): void {
  // A fix that arrives before the page unloads would otherwise be stored again.
  window.addEventListener('pagehide', () => localStorage.clear());
  window.location.assign('/');
}
