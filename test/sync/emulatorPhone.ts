import { BACKENDS } from '../../dev/backend/addresses';
import {
  connectToEmulators,
  disconnectFromEmulators,
  signInAs,
} from '../../dev/backend/connectToEmulators';
import { createFakeConnectivity } from '../../dev/fakes/createFakeConnectivity';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createId, SAMPLE_NOW } from '../../dev/seeds';
import type { StorageService } from '../../mobile/src/services/StorageService';
import { createFirestoreRemote } from '../../mobile/src/sync/createFirestoreRemote';
import { createFunctionCaller } from '../../mobile/src/sync/createFunctionCaller';
import { startSyncEngine, type SyncEngine } from '../../mobile/src/sync/startSyncEngine';
import { waitForState } from '../../mobile/src/sync/waitForState';

const SYNC_TIMEOUT_MS = 30_000;

export interface EmulatorPhone {
  engine: SyncEngine;
  storage: StorageService;
  setOnline(isOnline: boolean): Promise<void>;
  waitUntilSynced(): Promise<void>;
  stop(): Promise<void>;
}

/** The real sync engine and Firestore adapter on the emulators, with its clock on the sample day. */
export async function launchPhone(
  uid: string,
  storage: StorageService = createFakeStorage(),
  isOnline = true,
): Promise<EmulatorPhone> {
  const firebase = connectToEmulators(BACKENDS.test);
  await signInAs(firebase, uid);
  const connectivity = createFakeConnectivity();
  const remote = createFirestoreRemote(
    firebase,
    uid,
    createFunctionCaller({ connectivity, firebase }),
  );
  const now = (): number => SAMPLE_NOW + Math.round(performance.now());
  const engine = await startSyncEngine({ uid, remote, storage, createId, now });

  async function setOnline(value: boolean): Promise<void> {
    connectivity.setOnline(value);
    engine.connect({ isOnline: value });
    await remote.setNetworkEnabled(value);
  }
  await setOnline(isOnline);

  return {
    engine,
    storage,
    setOnline,
    async waitUntilSynced() {
      const isSynced = await waitForState(
        engine.store,
        (state) => state.listenerStatus === 'live' && state.pendingWriteCount === 0,
        SYNC_TIMEOUT_MS,
      );
      if (!isSynced) throw new Error(`User ${uid} did not sync within ${SYNC_TIMEOUT_MS} ms`);
    },
    async stop() {
      await engine.stop();
      await disconnectFromEmulators(firebase);
    },
  };
}
