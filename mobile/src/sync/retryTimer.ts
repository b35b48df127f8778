const DEFAULT_DELAYS = { firstDelayMs: 1000, maximumDelayMs: 30_000 };

export interface RetryTimer {
  /** Runs the callback after a delay that doubles on each use. Ignored while one is scheduled. */
  schedule(): void;
  /** Cancels the scheduled retry and restores the first delay. */
  reset(): void;
}

export function createRetryTimer(
  retry: () => void,
  { firstDelayMs, maximumDelayMs } = DEFAULT_DELAYS,
): RetryTimer {
  let delayMs = firstDelayMs;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule() {
      if (timeout !== undefined) return;
      timeout = setTimeout(() => {
        timeout = undefined;
        retry();
      }, delayMs);
      delayMs = Math.min(delayMs * 2, maximumDelayMs);
    },
    reset() {
      clearTimeout(timeout);
      timeout = undefined;
      delayMs = firstDelayMs;
    },
  };
}
