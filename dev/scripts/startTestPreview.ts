import { BACKENDS, getServerUrl } from '../backend/addresses';
import { startPreview } from '../preview/startPreview';
import { runScript, waitForStopSignal } from './runScript';

runScript(async () => {
  const preview = await startPreview(BACKENDS.test);
  console.log(`The test preview is at ${getServerUrl('preview', BACKENDS.test)}`);
  await waitForStopSignal();
  await preview.stop();
});
