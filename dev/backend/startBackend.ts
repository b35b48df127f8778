import path from 'node:path';
import { WORKSPACE_ROOT } from '../../scripts/release/workspaceRoot';
import { fetchMail } from '../servers/fetchMail';
import { startMailServer } from '../servers/startMailServer';
import type { Backend } from './addresses';
import { buildEmulatorFunctions } from './buildEmulatorFunctions';
import { startServices, type RunningService } from './RunningService';
import { startEmulators } from './startEmulators';
import { startProcess } from './startProcess';

function startFakeServer(backend: Backend, shouldWatch: boolean): Promise<RunningService> {
  return startProcess({
    label: 'fakes',
    command: path.join(WORKSPACE_ROOT, 'node_modules/.bin/tsx'),
    args: [...(shouldWatch ? ['watch', '--clear-screen=false'] : []), 'dev/servers/serveFakes.ts'],
    cwd: WORKSPACE_ROOT,
    env: { CUELIGHT_BACKEND: backend.name },
    readyPattern: /Listening/,
  });
}

/** With `shouldWatch`, the functions and the HTTP fakes reload when their source changes. */
export function startBackend(
  backend: Backend,
  { shouldWatch }: { shouldWatch: boolean },
): Promise<RunningService> {
  return startServices([
    () => buildEmulatorFunctions(backend, shouldWatch),
    () => startFakeServer(backend, shouldWatch),
    () => startEmulators(backend),
    // Last, so that an answer from the inbox means that the whole backend is ready.
    () => startMailServer(backend),
  ]);
}

export function isBackendRunning(backend: Backend): Promise<boolean> {
  return fetchMail(backend, '').then(
    () => true,
    () => false,
  );
}

/** Runs `task` against `backend`, which is started and stopped unless it is already running. */
export async function runWithBackend<Result>(
  backend: Backend,
  task: () => Promise<Result>,
): Promise<Result> {
  if (await isBackendRunning(backend)) return task();
  const runningBackend = await startBackend(backend, { shouldWatch: false });
  try {
    return await task();
  } finally {
    await runningBackend.stop();
  }
}
