import { DevSettings } from 'react-native';
import { createDeviceServices } from '../../mobile/src/native/createDeviceServices';
import { createFirebaseService } from '../../mobile/src/native/createFirebaseService';
import { getAppVersion } from '../../mobile/src/native/getAppVersion';
import { registerApp } from '../../mobile/src/native/registerApp';
import { BACKENDS } from '../backend/addresses';
import { buildEmulatorOptions, redirectToEmulators, signInAs } from '../backend/connectToEmulators';
import { buildFakeAppInfo } from '../fakes/buildFakeAppInfo';
import { createFakeBilling, PURCHASE_OUTCOMES } from '../fakes/createFakeBilling';
import { createFakeSignIn } from '../fakes/createFakeSignIn';
import { TEST_LOGINS } from '../testLogins';

// The entry of a debug build: the phone's own adapters, with the emulators, sign-in and billing fakes.

const backend = BACKENDS.development;
const firebase = redirectToEmulators(createFirebaseService(buildEmulatorOptions(backend)), backend);
const billing = createFakeBilling(backend);

for (const { id, description } of Object.values(TEST_LOGINS)) {
  DevSettings.addMenuItem(`Sign in: ${description}`, () => void signInAs(firebase, id));
}
for (const outcome of PURCHASE_OUTCOMES) {
  DevSettings.addMenuItem(`Purchase outcome: ${outcome}`, () => billing.setOutcome(outcome));
}

registerApp({
  ...createDeviceServices(),
  appInfo: buildFakeAppInfo(getAppVersion()),
  billing,
  firebase,
  signIn: createFakeSignIn(),
});
