import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { BACKENDS } from '../backend/addresses';
import { runWithBackend } from '../backend/startBackend';
import { runScript } from './runScript';

// Usage: runWithBackend.ts COMMAND [ARGUMENT...]

async function runCommand(command: string, args: string[]): Promise<number> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, CUELIGHT_BACKEND: 'test', METADATA_SERVER_DETECTION: 'none' },
  });
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  return exitCode ?? 1;
}

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Expected the command to run as the first argument');
  return runWithBackend(BACKENDS.test, () => runCommand(command, args));
});
