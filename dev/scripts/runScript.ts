const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

let handleStopSignal = (): void => process.exit(130);

/** Resolves at the first stop signal, and ignores later ones so that the caller can clean up. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    handleStopSignal = resolve;
  });
}

/**
 * Runs a script's `main` and exits with the code that it returns. A stop signal goes through
 * `process.exit`, whose listeners stop the child processes.
 */
export function runScript(main: () => Promise<number | void>): void {
  for (const signal of STOP_SIGNALS) process.on(signal, () => handleStopSignal());
  main().then(
    (exitCode) => process.exit(exitCode ?? 0),
    (error: unknown) => {
      console.error(error);
      process.exit(1);
    },
  );
}
