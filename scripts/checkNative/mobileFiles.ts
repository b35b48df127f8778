import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.resolve(__dirname, '../../mobile');

const BUILD_DIRECTORY_NAMES = new Set(['Pods', 'build', 'xcuserdata', '.cxx', '.gradle', '.idea']);

/** `directory` and the returned paths are relative to mobile/. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  const entries = readdirSync(path.join(MOBILE_DIRECTORY, directory), { withFileTypes: true });
  return entries.flatMap((entry) => {
    const entryPath = path.posix.join(directory, entry.name);
    if (entry.isDirectory()) {
      return BUILD_DIRECTORY_NAMES.has(entry.name) ? [] : listFiles(entryPath, pattern);
    }
    return pattern.test(entryPath) ? [entryPath] : [];
  });
}

/** `filePath` is absolute, or relative to mobile/. */
export function readText(filePath: string): string {
  return readFileSync(path.resolve(MOBILE_DIRECTORY, filePath), 'utf8');
}

/** Returns the first capture group of every match. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

/** Returns the standard output, and throws if the command fails. */
export function runReactNative(...commandArguments: string[]): string {
  const cliPath = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
  });
}
