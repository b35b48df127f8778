import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';
import { WORKSPACE_ROOT } from '../../scripts/release/workspaceRoot';
import { getServerUrl, LOOPBACK_HOST, type Backend } from '../backend/addresses';
import type { RunningService } from '../backend/RunningService';

// These select the libraries' own web files. The app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_FILE_PATTERN =
  /\/(mobile\/src|node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler|keyboard-controller)))\/.*\.[jt]sx?$/;
const WORKLET_CODE_PATTERN = /['"]worklet['"]|react-native-(reanimated|gesture-handler)/;

/** Without this transform, Reanimated's animations freeze and report no error. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (!WORKLET_FILE_PATTERN.test(id) || !WORKLET_CODE_PATTERN.test(code)) return null;
    const result = await transformAsync(code, {
      filename: id,
      cwd: WORKSPACE_ROOT,
      babelrc: false,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
      plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
    });
    return result?.code ? { code: result.code, map: null } : null;
  },
};

function buildViteConfig(backend: Backend): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(WORKSPACE_ROOT, 'node_modules/.vite', `preview-${backend.name}`),
    appType: 'mpa',
    clearScreen: false,
    logLevel: 'warn',
    plugins: [workletsPlugin],
    define: {
      global: 'globalThis',
      __DEV__: 'true',
      'process.env.CUELIGHT_BACKEND': JSON.stringify(backend.name),
    },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // Each icon is an entry point, so a newly used one would rebuild every dependency.
      exclude: ['lucide-react-native'],
      include: ['react-native-svg'],
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        resolve: { extensions: EXTENSIONS },
        plugins: [workletsPlugin],
      },
    },
    server: {
      host: LOOPBACK_HOST,
      port: backend.ports.preview,
      strictPort: true,
      fs: { allow: [WORKSPACE_ROOT] },
      // A reload on save would interrupt a test or a screenshot.
      hmr: backend.name === 'development',
      forwardConsole: false,
    },
  };
}

export async function startPreview(backend: Backend): Promise<RunningService> {
  const { createServer } = await import('vite');
  const server = await createServer(buildViteConfig(backend));
  await server.listen();
  return { stop: () => server.close() };
}

/** Starts the preview unless it is already running, in which case `stop` leaves it running. */
export async function ensurePreview(backend: Backend): Promise<RunningService> {
  const isRunning = await fetch(getServerUrl('preview', backend), { method: 'HEAD' }).then(
    () => true,
    () => false,
  );
  return isRunning ? { stop: () => Promise.resolve() } : startPreview(backend);
}
