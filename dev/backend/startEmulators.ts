import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WORKSPACE_ROOT } from '../../scripts/release/workspaceRoot';
import type { Backend } from './addresses';
import type { RunningService } from './RunningService';
import { startProcess } from './startProcess';

const ROUTINE_OUTPUT_PATTERNS = [
  /Beginning execution|Finished "|request verification passed/,
  /function initialized|function ignored|Serving at port|Watching "/,
  /not currently authenticated|requested "node" version|outdated version|drop support for Java/,
  /Detected demo project|Env variable override|Emulator UI|Emulator Hub|reserved ports|Issues\?/,
  /^\s*[│┌├└]/,
];

/**
 * Gives the CLI a configuration store of its own. The emulators then never use the developer's
 * Firebase login, and a current `motd.fetched` stops the CLI's request for a message of the day.
 */
function writeCliConfiguration(configurationDirectory: string): void {
  const storeDirectory = path.join(configurationDirectory, 'configstore');
  mkdirSync(storeDirectory, { recursive: true });
  writeFileSync(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Starts Auth, Firestore and Functions. Only the development backend keeps its data. */
export function startEmulators(backend: Backend): Promise<RunningService> {
  const stateDirectory = path.join(WORKSPACE_ROOT, '.data', backend.name);
  const exportDirectory = path.join(stateDirectory, 'export');
  writeCliConfiguration(stateDirectory);

  return startProcess({
    label: 'firebase',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--config=${path.join(WORKSPACE_ROOT, `firebase.${backend.name}.json`)}`,
      `--project=${backend.projectId}`,
      ...(backend.name === 'development'
        ? [`--import=${exportDirectory}`, `--export-on-exit=${exportDirectory}`]
        : []),
    ],
    cwd: stateDirectory,
    env: {
      CUELIGHT_BACKEND: backend.name,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      XDG_CONFIG_HOME: stateDirectory,
      // The CLI otherwise asks the registry for the latest firebase-functions.
      npm_config_offline: 'true',
    },
    readyPattern: /All emulators ready/,
    hiddenPatterns: ROUTINE_OUTPUT_PATTERNS,
  });
}
