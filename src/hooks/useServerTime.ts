import { useAppStore } from './useAppStore';
import { usePhoneTime } from './usePhoneTime';

const UPDATE_INTERVAL_MS = 15_000;

/** The server's time in milliseconds, precise enough for an age in minutes. */
export function useServerTime(): number {
  const clockOffsetMs = useAppStore('events', (state) => state.clockOffsetMs);
  return usePhoneTime(UPDATE_INTERVAL_MS) + clockOffsetMs;
}
