import { stopAllProcesses } from '../backend/startProcess';

const INTERRUPTED_EXIT_CODE = 130;

const stopSignal = new Promise<void>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
});

let isStopSignalExpected = false;

/** For a script that runs until it is stopped, and then cleans up by itself. */
export function waitForStopSignal(): Promise<void> {
  isStopSignalExpected = true;
  return stopSignal;
}

async function exitProcess(exitCode: number): Promise<never> {
  await stopAllProcesses();
  process.exit(exitCode);
}

/** Runs a script's `main` and exits with the code that it returns. No child process outlives it. */
export function runScript(main: () => Promise<number | void>): void {
  void stopSignal.then(() =>
    isStopSignalExpected ? undefined : exitProcess(INTERRUPTED_EXIT_CODE),
  );
  main().then(
    (exitCode) => exitProcess(exitCode ?? 0),
    (error: unknown) => {
      console.error(error);
      return exitProcess(1);
    },
  );
}
