import './selectDevelopmentBackend';
import path from 'node:path';
import { WORKSPACE_ROOT } from '../../scripts/release/workspaceRoot';
import { BACKENDS, getServerUrl, LOOPBACK_HOST } from '../backend/addresses';
import { startServices, type RunningService } from '../backend/RunningService';
import { isBackendRunning, startBackend } from '../backend/startBackend';
import { startProcess } from '../backend/startProcess';
import { startPreview } from '../preview/startPreview';
import { seedTestLogins } from '../seeds/seedTestLogins';
import { TEST_LOGINS } from '../testLogins';
import { runScript, waitForStopSignal } from './runScript';

const METRO_PORT = 8081;

const backend = BACKENDS.development;

function startMetro(): Promise<RunningService> {
  return startProcess({
    label: 'metro',
    command: path.join(WORKSPACE_ROOT, 'node_modules/.bin/react-native'),
    args: [
      'start',
      `--config=${path.join(WORKSPACE_ROOT, 'dev/phone/metro.config.js')}`,
      `--host=${LOOPBACK_HOST}`,
      `--port=${METRO_PORT}`,
      '--no-interactive',
    ],
    cwd: path.join(WORKSPACE_ROOT, 'mobile'),
    readyPattern: /Starting dev server/,
    hiddenPatterns: [/[▒▓]|Welcome to|Fast - Scalable/],
  });
}

function printAddresses(): void {
  const previewUrl = getServerUrl('preview', backend);
  const { auth, firestore, functions, fakes, smtp } = backend.ports;
  const rows: [label: string, value: string][] = [
    ['Preview', previewUrl],
    ...Object.entries(TEST_LOGINS).map(([name, { description }]): [string, string] => [
      `  ${description}`,
      `${previewUrl}/?login=${name}`,
    ]),
    ['Metro', `http://${LOOPBACK_HOST}:${METRO_PORT}`],
    ['Auth emulator', getServerUrl('auth', backend)],
    ['Firestore emulator', getServerUrl('firestore', backend)],
    ['Functions emulator', getServerUrl('functions', backend)],
    ['SMTP', `smtp://${LOOPBACK_HOST}:${smtp}`],
    ['Received mail', getServerUrl('inbox', backend)],
    ['HTTP fakes', getServerUrl('fakes', backend)],
    [
      'For Android',
      `for port in ${METRO_PORT} ${auth} ${firestore} ${functions} ${fakes}; do adb reverse tcp:$port tcp:$port; done`,
    ],
  ];
  console.log(`\n${rows.map(([label, value]) => `  ${label.padEnd(24)}${value}`).join('\n')}\n`);
  console.log('Cuelight is running. Press Ctrl-C to stop it and save the data.');
}

runScript(async () => {
  if (await isBackendRunning(backend)) {
    throw new Error(`The development backend already runs at ${getServerUrl('preview', backend)}`);
  }
  const services = await startServices([
    () => startBackend(backend, { shouldWatch: true }),
    startMetro,
    () => startPreview(backend),
  ]);
  await seedTestLogins();
  printAddresses();
  await waitForStopSignal();
  console.log('\nStopping…');
  await services.stop();
});
