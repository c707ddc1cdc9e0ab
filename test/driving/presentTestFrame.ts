import {
  INITIAL_SESSION,
  PRESENTED_STORES,
  type AppState,
  type CarSession,
} from '../../src/car/carSession';
import { presentFrame } from '../../src/car/presentFrame';
import { TRANSLATIONS } from '../../src/i18n';
import { createStores } from '../../src/stores';
import type { DriveAlert } from '../../src/types/alerts';
import type { Guidance } from '../../src/types/navigation';
import type { Language } from '../../src/types/settings';
import { createRoute } from './fixtures';

type StateChanges = { [Name in keyof AppState]?: Partial<AppState[Name]> };

const initialStores = createStores();
const route = createRoute([
  [0, 0],
  [0, 1000],
  [100, 1000],
  [100, 3000],
]);

export const ALERT: DriveAlert = {
  targetId: 'test:1',
  type: 'fixed',
  distanceM: 418,
  initialDistanceM: 720,
  limitKmh: 60,
};

export const GUIDANCE: Guidance = {
  destination: { ...route.destination, name: 'Zoo', address: '' },
  route,
  status: 'on_route',
  nextStep: { ...route.steps[1], street_name: 'Elm Street' },
  distanceToNextStepM: 250,
  followingStep: null,
  segmentIndex: 0,
  remainingDistanceM: 2350,
  remainingDurationS: 235,
  remainingCameraCount: 0,
};

/** Returns the car's frame for the initial app state with `changes` applied. */
export function presentTestFrame(
  changes: StateChanges = {},
  session: Partial<CarSession> = {},
  language: Language = 'en',
) {
  const state = Object.fromEntries(
    PRESENTED_STORES.map((name) => [name, { ...initialStores[name].getState(), ...changes[name] }]),
  ) as AppState;
  return presentFrame(state, { ...INITIAL_SESSION, ...session }, TRANSLATIONS[language]);
}
