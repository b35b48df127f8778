const FIRST_DELAY_MS = 1000;
const MAXIMUM_DELAY_MS = 30_000;

export interface RetryTimer {
  /** Runs the callback after a delay that doubles on each use. Ignored while one is scheduled. */
  schedule(): void;
  /** Cancels the scheduled retry and restores the first delay. */
  reset(): void;
}

export function createRetryTimer(retry: () => void): RetryTimer {
  let delayMs = FIRST_DELAY_MS;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule() {
      if (timeout !== undefined) return;
      timeout = setTimeout(() => {
        timeout = undefined;
        retry();
      }, delayMs);
      delayMs = Math.min(delayMs * 2, MAXIMUM_DELAY_MS);
    },
    reset() {
      clearTimeout(timeout);
      timeout = undefined;
      delayMs = FIRST_DELAY_MS;
    },
  };
}
