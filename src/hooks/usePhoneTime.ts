import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** The phone's time in milliseconds, updated every `intervalMs`. */
export function usePhoneTime(intervalMs: number): number {
  const { device } = useServices().platform;
  const [timeMs, setTimeMs] = useState(device.getTimeMs);

  useEffect(() => {
    const interval = setInterval(() => setTimeMs(device.getTimeMs()), intervalMs);
    return () => clearInterval(interval);
  }, [device, intervalMs]);

  return timeMs;
}
