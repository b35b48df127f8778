/**
 * Returns a function that requests a run of `task` and resolves when a run that started after the
 * request has finished. Runs never overlap, and all requests that wait together share one run.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<void> | null = null;

  async function runAfter(previousRun: Promise<unknown>): Promise<void> {
    await previousRun;
    // The timer lets an edit render first. Android pauses it in the background, as it does the
    // timer on which Firestore delivers snapshots, and resumes both for a background refresh.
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
