const cleanups: (() => Promise<void>)[] = [];

export function addCleanup(cleanup: () => Promise<void>): void {
  cleanups.push(cleanup);
}

/** Runs the registered cleanups, latest first. The test runners' setup files call it. */
export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
