import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { WORKSPACE_ROOT } from './workspaceRoot';

type Dependencies = Record<string, string>;

const WORKSPACE_SCOPE = '@cuelight/';

/** Returns the registry dependencies of a workspace and of the workspaces that it depends on. */
function collectDependencies(workspaceDirectory: string): Dependencies {
  const manifestPath = path.join(WORKSPACE_ROOT, workspaceDirectory, 'package.json');
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8')) as { dependencies: Dependencies };
  const dependencies: Dependencies = {};
  for (const [name, version] of Object.entries(manifest.dependencies)) {
    if (name.startsWith(WORKSPACE_SCOPE)) {
      Object.assign(dependencies, collectDependencies(name.replace(WORKSPACE_SCOPE, 'packages/')));
    } else {
      dependencies[name] = version;
    }
  }
  return dependencies;
}

/** The release and the emulators share these options and differ only in `entryPath`. */
export function getFunctionsBuildOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    absWorkingDir: WORKSPACE_ROOT,
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(collectDependencies('functions')),
  };
}

/** Cloud Functions cannot install workspace packages, so those are bundled and left out here. */
export function writeFunctionsManifest(outputDirectory: string): void {
  const manifest = {
    name: 'cuelight-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: collectDependencies('functions'),
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
