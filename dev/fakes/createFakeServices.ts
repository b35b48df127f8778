import type { Services } from '../../mobile/src/services/Services';
import type { Backend } from '../backend/addresses';
import { connectToEmulators } from '../backend/connectToEmulators';
import { buildFakeAppInfo } from './buildFakeAppInfo';
import { createFakeBilling, type FakeBilling } from './createFakeBilling';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeConnectivity, type FakeConnectivity } from './createFakeConnectivity';
import { createFakeCountdown, type FakeCountdown } from './createFakeCountdown';
import { createFakeFiles, type FakeFiles } from './createFakeFiles';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks, type FakeLinks } from './createFakeLinks';
import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import { createFakePermissions, type FakePermissions } from './createFakePermissions';
import { createFakePush, type FakePush } from './createFakePush';
import { createFakeSharing, type FakeSharing } from './createFakeSharing';
import { createFakeSignIn, type FakeSignIn } from './createFakeSignIn';
import { createFakeSpeech, type FakeSpeech } from './createFakeSpeech';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakePdfViewer } from './FakePdfViewer';

export interface FakeServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  countdown: FakeCountdown;
  files: FakeFiles;
  haptics: FakeHaptics;
  lifecycle: FakeLifecycle;
  links: FakeLinks;
  location: FakeLocation;
  permissions: FakePermissions;
  push: FakePush;
  sharing: FakeSharing;
  signIn: FakeSignIn;
  speech: FakeSpeech;
  storage: FakeStorage;
}

/** One phone's services. Firebase is the real SDK, connected to the emulators of `backend`. */
export function createFakeServices(
  backend: Backend,
  firebase = connectToEmulators(backend),
): FakeServices {
  return {
    appInfo: buildFakeAppInfo(),
    components: {
      PdfViewer: FakePdfViewer,
      DateTimePicker: FakeDateTimePicker,
      dateTimePickerPresentation: 'inline',
    },
    firebase,
    billing: createFakeBilling(backend),
    clock: createFakeClock(),
    connectivity: createFakeConnectivity(),
    countdown: createFakeCountdown(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    permissions: createFakePermissions(),
    push: createFakePush(),
    sharing: createFakeSharing(),
    signIn: createFakeSignIn(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
  };
}
