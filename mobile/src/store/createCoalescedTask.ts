/**
 * Returns a function that requests a run of `task` and resolves when a run that started after the
 * request has finished. Runs never overlap, and all requests that wait together share one run.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  async function runAfter(previousRun: Promise<unknown>): Promise<void> {
    await previousRun;
    // The edit renders first. The delay is 0 because Android pauses longer timers in the background.
    await new Promise((resolve) => setTimeout(resolve, 0));
    waitingRun = null;
    await task();
  }

  return () => {
    if (waitingRun === null) {
      waitingRun = runAfter(lastRun);
      lastRun = Promise.allSettled([waitingRun]);
    }
    return waitingRun;
  };
}
