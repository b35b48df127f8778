import { spawn, type ChildProcess } from 'node:child_process';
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
  /** Match the output lines that are not worth printing. */
  hiddenPatterns?: RegExp[];
}

const children = new Set<ChildProcess>();

async function stopProcess(child: ChildProcess): Promise<void> {
  const isRunning = child.pid !== undefined && child.exitCode === null && child.signalCode === null;
  if (!isRunning) return;
  if (!child.killed) child.kill('SIGINT');
  await once(child, 'exit');
}

/** Await this before exiting: a Firebase CLI that loses its output pipe leaves Java running. */
export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...children].map(stopProcess));
}

/** Starts a long-running process and resolves once it is ready. */
export async function startProcess(options: ProcessOptions): Promise<RunningService> {
  const { label, command, args, cwd, env, readyPattern, hiddenPatterns = [] } = options;
  // In its own process group the child receives one SIGINT, from `stop`, and none from the
  // terminal. A second SIGINT would make the Firebase CLI skip its export.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  children.add(child);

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
        const isHidden = !line.trim() || hiddenPatterns.some((pattern) => pattern.test(line));
        if (!isHidden) console.log(`[${label}] ${line}`);
        if (readyPattern.test(line)) resolve();
      });
    }
  });

  return { stop: () => stopProcess(child) };
}
