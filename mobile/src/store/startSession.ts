import { collection, doc } from 'firebase/firestore';
import { createStore } from 'zustand';
import type { Services } from '../services/Services';
import { hasUnsentWrites } from '../sync/AccountState';
import {
  buildOfflineError,
  buildUnreachableError,
  createFunctionCaller,
} from '../sync/createFunctionCaller';
import { createFirestoreRemote } from '../sync/createFirestoreRemote';
import { startSyncEngine } from '../sync/startSyncEngine';
import { waitForState } from '../sync/waitForState';
import { createAlarmStore, type AlarmStore } from './alarms/createAlarmStore';
import { createBillingStore, type BillingStore } from './billing/createBillingStore';
import type { DeviceStore } from './createDeviceStore';
import { createImportStore, type ImportStore } from './imports/createImportStore';
import { createJobStore, type JobStore } from './jobs/createJobStore';
import { createNoteStore, type NoteStore } from './notes/createNoteStore';
import type { SessionContext } from './SessionContext';
import { createSharingStore, type SharingStore } from './sharing/createSharingStore';
import { createTravelStore, type TravelStore } from './travel/createTravelStore';

/** A background task has 30 seconds in all. */
const SYNC_TIMEOUT_MS = 15_000;

export interface Session extends SessionContext {
  alarms: AlarmStore;
  billing: BillingStore;
  imports: ImportStore;
  jobs: JobStore;
  notes: NoteStore;
  sharing: SharingStore;
  travel: TravelStore;
  /** Connects to the server. Call it once Auth has this session's user. */
  authenticate(): void;
  /** Syncs if it can, then updates the leave times and the alarms. */
  refresh(): Promise<void>;
  stop(): Promise<void>;
}

export async function startSession(
  uid: string,
  services: Services,
  device: DeviceStore,
): Promise<Session> {
  const { auth, firestore } = services.firebase;
  const callFunction = createFunctionCaller(services);
  const remote = createFirestoreRemote(services.firebase, uid, callFunction);
  const createId = (): string => doc(collection(firestore, 'ids')).id;
  const sync = await startSyncEngine({
    uid,
    remote,
    createId,
    storage: services.storage,
    now: () => services.clock.now(),
  });
  const cleanUps: (() => void)[] = [];
  let isAuthenticated = false;

  const context: SessionContext = {
    uid,
    services,
    device,
    account: sync.store,
    write: sync.write,
    openJob: sync.openJob,
    dismissIssue: sync.dismissIssue,
    fetchPastJobs: remote.fetchPastJobs,
    createId,
    async callFunction(callable, request) {
      if (services.connectivity.isOnline()) await auth.authStateReady();
      return callFunction(callable, request);
    },
    async waitUntilWritesSent() {
      if (!services.connectivity.isOnline()) throw buildOfflineError();
      const isSent = await waitForState(
        sync.store,
        (state) => !hasUnsentWrites(state),
        SYNC_TIMEOUT_MS,
      );
      if (!isSent) throw buildUnreachableError();
    },
    createLocalStore(name, schema, initialState) {
      const store = createStore(() => sync.storage.read(`local/${name}`, schema) ?? initialState);
      store.subscribe((state) => void sync.storage.save(`local/${name}`, state));
      return store;
    },
    onStop: (cleanUp) => void cleanUps.push(cleanUp),
  };

  context.onStop(
    device.store.subscribe((state, previous) => {
      if (isAuthenticated && state.isOnline !== previous.isOnline) sync.connect(state);
    }),
  );
  const travel = createTravelStore(context);
  const alarms = createAlarmStore(context, travel);

  return {
    ...context,
    travel,
    alarms,
    billing: createBillingStore(context),
    imports: createImportStore(context),
    jobs: createJobStore(context),
    notes: createNoteStore(context),
    sharing: createSharingStore(context),

    authenticate() {
      if (isAuthenticated) return;
      isAuthenticated = true;
      sync.connect(device.store.getState());
    },

    async refresh() {
      if (device.store.getState().isOnline) {
        // The listeners of a suspended app look current until their connection is replaced.
        await sync.reconnect();
        await waitForState(
          sync.store,
          (state) => state.listenerStatus === 'live' && !hasUnsentWrites(state),
          SYNC_TIMEOUT_MS,
        );
      }
      // The synced times ring even if the route lookup outlasts the background task.
      await alarms.reconcile();
      await travel.refresh();
      await alarms.reconcile();
      await sync.storage.waitUntilSaved();
    },

    stop() {
      cleanUps.splice(0).forEach((cleanUp) => cleanUp());
      return sync.stop();
    },
  };
}
