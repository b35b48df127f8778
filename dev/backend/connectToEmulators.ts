import { deleteApp, initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  signInWithCustomToken,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseService } from '../../mobile/src/services/FirebaseService';
import { getServerUrl, LOOPBACK_HOST, type Backend } from './addresses';

export function buildEmulatorOptions({ projectId }: Backend): FirebaseOptions {
  return { projectId, apiKey: 'emulator' };
}

/** Call it before the first use of `firebase`. */
export function redirectToEmulators(firebase: FirebaseService, backend: Backend): FirebaseService {
  connectAuthEmulator(firebase.auth, getServerUrl('auth', backend), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, backend.ports.firestore);
  connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, backend.ports.functions);
  return firebase;
}

let appCount = 0;

/** Creates an independent Firebase client, so that one process can act as several phones. */
export function connectToEmulators(
  backend: Backend,
  persistence: Persistence = inMemoryPersistence,
): FirebaseService {
  appCount += 1;
  const app = initializeApp(buildEmulatorOptions(backend), `emulator-${appCount}`);
  const auth = initializeAuth(app, { persistence });
  return redirectToEmulators(
    { auth, firestore: getFirestore(app), functions: getFunctions(app) },
    backend,
  );
}

/** The Auth emulator accepts plain JSON in place of a signed custom token. */
export async function signInAs({ auth }: FirebaseService, uid: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid }));
}

export async function disconnectFromEmulators({ auth, firestore }: FirebaseService): Promise<void> {
  await terminate(firestore);
  await deleteApp(auth.app);
}
