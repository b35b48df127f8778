import path from 'node:path';
import { WORKSPACE_ROOT } from './workspaceRoot';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench)\/|^(?!.*node_modules).*\.test\.tsx?$/;

/** Returns the inputs of a bundle that must not ship. A relative path starts at the workspace root. */
export function findDevelopmentInputs(inputPaths: string[]): string[] {
  return inputPaths
    .map((inputPath) => path.relative(WORKSPACE_ROOT, path.resolve(WORKSPACE_ROOT, inputPath)))
    .filter((relativePath) =>
      DEVELOPMENT_PATH_PATTERN.test(relativePath.replaceAll(path.sep, '/')),
    );
}
