import type { Stores } from '../../stores';

/** Whether the driver can see the app, on the phone or on the car's display. */
export function isAppVisible(stores: Stores): boolean {
  return stores.device.getState().isInForeground || stores.car.getState().isConnected;
}
