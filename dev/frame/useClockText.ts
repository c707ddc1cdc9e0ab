import { useSyncExternalStore } from 'react';

import { useServices } from '../../src/hooks/useServices';

const REFRESH_INTERVAL_MS = 1000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the simulated phone's time of day, such as `9:41`. */
export function useClockText(): string {
  const { device } = useServices().platform;
  return useSyncExternalStore(subscribeToTicks, () =>
    new Date(device.getTimeMs()).toLocaleTimeString('en-GB', {
      hour: 'numeric',
      minute: '2-digit',
    }),
  );
}
