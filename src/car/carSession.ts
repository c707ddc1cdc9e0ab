import type { CarBanner, CarMenu } from '../platform/carDisplay';
import type { MapViewpoint } from '../platform/mapView';
import type { StoreStates } from '../stores';

export type PointViewpoint = Extract<MapViewpoint, { kind: 'point' }>;

/** What the driver has done on the car's screen. It lasts for one connection. */
export interface CarSession {
  menuId: CarMenu['id'] | null;
  /** The response to the driver's last tap. */
  message: Omit<CarBanner, 'dismissLabel'> | null;
  dismissedBannerId: string | null;
  /** `null` while the map follows the car. */
  pannedViewpoint: PointViewpoint | null;
  zoomOffset: number;
}

export const INITIAL_SESSION: CarSession = {
  menuId: null,
  message: null,
  dismissedBannerId: null,
  pannedViewpoint: null,
  zoomOffset: 0,
};

export const PRESENTED_STORES = [
  'cameras',
  'car',
  'destinations',
  'device',
  'drive',
  'events',
  'navigation',
  'session',
  'settings',
] as const;

/** The app state that the car's screen depends on. */
export type AppState = Pick<StoreStates, (typeof PRESENTED_STORES)[number]>;
