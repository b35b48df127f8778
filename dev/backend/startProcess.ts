import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import type { RunningService } from './RunningService';

export interface ProcessOptions {
  /** The prefix of each output line. */
  label: string;
  command: string;
  args: string[];
  cwd: string;
  env?: NodeJS.ProcessEnv;
  /** Matches the output line that reports readiness. */
  readyPattern: RegExp;
  /** Matches the output lines that are not worth printing. */
  hiddenPattern?: RegExp;
}

/** Starts a long-running process and resolves once it is ready. */
export async function startProcess(options: ProcessOptions): Promise<RunningService> {
  const { label, command, args, cwd, env, readyPattern, hiddenPattern } = options;
  // In its own process group the child receives one SIGINT, from `stop`, and none from the
  // terminal. A second SIGINT would make the Firebase CLI skip its export.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  process.once('exit', () => child.kill('SIGINT'));

  await new Promise<void>((resolve, reject) => {
    child.once('error', (error) => {
      reject(
        new Error(`Could not start "${command}". Is it installed and on PATH?`, { cause: error }),
      );
    });
    child.once('close', (exitCode) => {
      reject(new Error(`${label} exited with code ${exitCode} before it was ready`));
    });
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        if (line.trim() && !hiddenPattern?.test(line)) console.log(`[${label}] ${line}`);
        if (readyPattern.test(line)) resolve();
      });
    }
  });

  return {
    async stop() {
      if (child.kill('SIGINT')) await once(child, 'exit');
    },
  };
}
