/** Deliveries whose delays differ by less than this measure the same clock offset. */
const DELAY_TOLERANCE_MS = 2000;
const CONFIRMING_DELIVERY_COUNT = 3;

/**
 * Tells the time on the clock that stamps fixes. Android stamps them with satellite time, so on a
 * phone whose clock is wrong every fix would otherwise look stale, or never become stale.
 */
export interface FixClock {
  /** Takes the timestamp of the newest fix of each delivery. */
  recordDelivery: (timestampMs: number) => void;
  getTimeMs: () => number;
}

export function createFixClock(getDeviceTimeMs: () => number): FixClock {
  let offsetMs = 0;
  let candidate = { delayMs: 0, timestampMs: NaN, deliveryCount: 0 };

  return {
    recordDelivery(timestampMs) {
      if (timestampMs === candidate.timestampMs) {
        return;
      }
      const delayMs = getDeviceTimeMs() - timestampMs;
      // A single late fix is stale, but a steady delay is the difference between the two clocks.
      candidate =
        Math.abs(delayMs - candidate.delayMs) < DELAY_TOLERANCE_MS
          ? { ...candidate, timestampMs, deliveryCount: candidate.deliveryCount + 1 }
          : { delayMs, timestampMs, deliveryCount: 1 };
      if (candidate.deliveryCount >= CONFIRMING_DELIVERY_COUNT) {
        offsetMs = delayMs;
      }
    },
    getTimeMs: () => getDeviceTimeMs() - offsetMs,
  };
}
