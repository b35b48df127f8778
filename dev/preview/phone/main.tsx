import './phone.css';
import { fontFamilies } from '@cuelight/theme';
import { App } from '../../../mobile/src/App';
import { startRuntime } from '../../../mobile/src/store/startRuntime';
import { disconnectFromEmulators } from '../../backend/connectToEmulators';
import { createPreviewServices } from '../createPreviewServices';
import { parsePreviewParameters } from '../previewParameters';
import { renderInto } from '../renderInto';
import { emulateTextScale } from './emulateTextScale';
import { SystemBars } from './SystemBars';

const parameters = parsePreviewParameters(location.search);
if (parameters.textScale !== 1) emulateTextScale(parameters.textScale);

// A phone has its fonts before the first layout.
await Promise.all(Object.values(fontFamilies).map((name) => document.fonts.load(`16px ${name}`)));

const services = await createPreviewServices(parameters);
const runtime = startRuntime(services);
window.previewServices = services;
window.stopPreview = async () => {
  await runtime.stop();
  await disconnectFromEmulators(services.firebase);
};
renderInto('root', <App runtime={runtime} />);
renderInto('system-bars', <SystemBars services={services} />);
