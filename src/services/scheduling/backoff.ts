const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff. The jitter spreads out the phones that one outage disconnects together. */
export function computeRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
