import { deleteApp, initializeApp } from 'firebase/app';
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

let appCount = 0;

/** Creates an independent Firebase client, so that one process can act as several phones. */
export function connectToEmulators(
  backend: Backend,
  persistence: Persistence = inMemoryPersistence,
): FirebaseService {
  appCount += 1;
  const app = initializeApp(
    { projectId: backend.projectId, apiKey: 'emulator' },
    `emulator-${appCount}`,
  );
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, getServerUrl('auth', backend), { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, backend.ports.firestore);
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, backend.ports.functions);
  return { auth, firestore, functions };
}

/** The Auth emulator accepts plain JSON in place of a signed custom token. */
export async function signInAs({ auth }: FirebaseService, uid: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid }));
}

export async function disconnectFromEmulators({ auth, firestore }: FirebaseService): Promise<void> {
  await terminate(firestore);
  await deleteApp(auth.app);
}
