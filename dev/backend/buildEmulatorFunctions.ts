import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context, type Plugin } from 'esbuild';
import {
  getFunctionsBuildOptions,
  writeFunctionsManifest,
} from '../../scripts/release/functionsBuild';
import { WORKSPACE_ROOT } from '../../scripts/release/workspaceRoot';
import type { Backend } from './addresses';
import type { RunningService } from './RunningService';

const REBUILD_DELAY_MS = 3000;

/**
 * Every write makes the emulator restart its workers, so this writes only a successful build that
 * differs from the last one. After a failed build the previous bundle keeps serving.
 */
function createWritePlugin(outputDirectory: string): Plugin {
  let lastHash = '';
  return {
    name: 'write-changed-bundle',
    setup(build) {
      build.onEnd(({ outputFiles }) => {
        const bundle = outputFiles?.[0];
        if (!bundle || bundle.hash === lastHash) return;
        lastHash = bundle.hash;
        writeFunctionsManifest(outputDirectory);
        const temporaryPath = `${outputDirectory}.tmp`;
        writeFileSync(temporaryPath, bundle.contents);
        renameSync(temporaryPath, bundle.path);
      });
    },
  };
}

export async function buildEmulatorFunctions(
  backend: Backend,
  shouldWatch: boolean,
): Promise<RunningService> {
  // Below functions/, so that the bundle resolves the versions in functions/node_modules first.
  const outputDirectory = path.join(WORKSPACE_ROOT, 'functions/emulator/dist', backend.name);
  const buildContext = await context({
    ...getFunctionsBuildOptions('dev/functions/src/index.ts', outputDirectory),
    write: false,
    plugins: [createWritePlugin(outputDirectory)],
  });
  await buildContext.rebuild();
  if (shouldWatch) await buildContext.watch({ delay: REBUILD_DELAY_MS });
  return { stop: () => buildContext.dispose() };
}
