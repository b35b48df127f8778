import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence, signOut } from 'firebase/auth';
import type { StorageService } from '../../mobile/src/services/StorageService';
import { getBackend } from '../backend/addresses';
import { connectToEmulators, signInAs } from '../backend/connectToEmulators';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { findTestLogin } from '../testLogins';
import { CanvasPdfViewer } from './phone/CanvasPdfViewer';
import { openFileInput } from './phone/openFileInput';
import { parseClock, SIGNED_OUT_LOGIN, type PreviewParameters } from './previewParameters';

export type PreviewServices = Omit<FakeServices, 'storage'> & { storage: StorageService };

declare global {
  interface Window {
    /** The phone page publishes its fakes here for the dev panel and for Playwright. */
    previewServices?: PreviewServices;
    /** Ends the page's Firestore listeners, which the emulator would keep after the page closes. */
    stopPreview?(): Promise<void>;
  }
}

/** Another login starts from empty storage, as on another phone. */
async function applyLogin({ firebase }: PreviewServices, login: string): Promise<void> {
  const uid = login === SIGNED_OUT_LOGIN ? undefined : (findTestLogin(login)?.id ?? login);
  await firebase.auth.authStateReady();
  if (uid !== undefined && firebase.auth.currentUser?.uid === uid) return;
  await signOut(firebase.auth);
  await AsyncStorage.clear();
  if (uid !== undefined) await signInAs(firebase, uid);
}

function applyDeviceParameters(services: PreviewServices, parameters: PreviewParameters): void {
  const { clock, connectivity, links, permissions } = services;
  const timeZone = parameters.zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  clock.setTimeZone(timeZone);
  clock.setTime(parseClock(parameters.clock ?? 'now', timeZone, Date.now()));
  clock.setUses24HourClock(parameters.hours === '24');
  connectivity.setOnline(!parameters.offline);
  links.setInitialUrl(parameters.link ?? null);
  for (const name of parameters.denied) permissions.setStatus(name, 'denied');
  for (const name of parameters.undetermined) permissions.setStatus(name, 'undetermined');
}

export async function createPreviewServices(
  parameters: PreviewParameters,
): Promise<PreviewServices> {
  const backend = getBackend();
  const fakes = createFakeServices(backend, connectToEmulators(backend, browserLocalPersistence));
  const files = createFakeFiles(openFileInput);
  const services: PreviewServices = {
    ...fakes,
    files,
    storage: AsyncStorage,
    components: {
      ...fakes.components,
      PdfViewer: (props) => <CanvasPdfViewer {...props} readBytes={files.readBytes} />,
    },
  };
  if (parameters.login) await applyLogin(services, parameters.login);
  applyDeviceParameters(services, parameters);
  return services;
}
