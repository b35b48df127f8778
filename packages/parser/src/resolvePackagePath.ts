import { createRequire } from 'node:module';
import path from 'node:path';

/** Returns the absolute path of a directory of data that ships inside an installed package. */
export function resolvePackagePath(packageName: string, directory: string): string {
  const manifestPath = createRequire(__filename).resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), directory);
}
