const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns the delay after `failureCount` consecutive failures. Jitter keeps devices from retrying in step. */
export function getBackoffDelayMs(failureCount: number, random = Math.random()): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + random / 2);
}
