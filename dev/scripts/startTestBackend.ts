import { BACKENDS } from '../backend/addresses';
import { startBackend } from '../backend/startBackend';
import { runScript, waitForStopSignal } from './runScript';

runScript(async () => {
  const backend = await startBackend(BACKENDS.test, { shouldWatch: true });
  console.log('The test backend is ready. Press Ctrl-C to stop it.');
  await waitForStopSignal();
  await backend.stop();
});
