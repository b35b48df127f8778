import { setImmediate } from 'node:timers/promises';
import { startSyncEngine } from '../../mobile/src/sync/startSyncEngine';
import { JOB_ID, UID, type ModelServer } from './ModelServer';

/**
 * The real sync engine on a phone whose storage and network advance only when told to, so that a
 * test can disconnect or kill it between any two steps.
 */
class SimulatedDevice {
  engine;
  isOnline = true;
  clockErrorMs = 0;
  storedValues = new Map();
  storageError = null;
  listeners = new Set();
  private storageSteps = [];
  private networkSteps = [];
  private isCommitting = false;
  private idCount = 0;

  constructor(
    readonly name: string,
    private server: ModelServer,
  ) {}

  get state() {
    return this.engine.store.getState();
  }

  get items() {
    return this.state.jobs[JOB_ID]?.items ?? [];
  }

  get notes() {
    return this.state.notesByJobId[JOB_ID] ?? [];
  }

  private createStorage() {
    const steps = this.storageSteps;
    const defer = async (operation) => {
      await new Promise((resolve) => steps.push(resolve));
      if (this.storageError) throw this.storageError;
      operation();
    };
    return {
      getAllKeys: async () => [...this.storedValues.keys()],
      getItem: async (key) => this.storedValues.get(key) ?? null,
      setItem: (key, value) => defer(() => this.storedValues.set(key, value)),
      multiRemove: (keys) => defer(() => keys.forEach((key) => this.storedValues.delete(key))),
    };
  }

  private createRemote() {
    const { networkSteps, listeners, server } = this;
    const waitForNetwork = () => new Promise((resolve) => networkSteps.push(resolve));
    const listen = (listDocuments, observer) => {
      const listener = { listDocuments, observer };
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    return {
      listenToJobs: (minimumEndDate, observer) =>
        listen(() => server.listJobs(minimumEndDate), observer),
      listenToCollection: (address, observer) =>
        listen(() => server.listDocuments(address), observer),
      setNetworkEnabled: async () => undefined,
      fetchServerTime: () => waitForNetwork().then(() => server.now),
      commit: async (patches, updatedAt) => {
        this.isCommitting = true;
        await waitForNetwork();
        const result = server.commit(this.name, patches, updatedAt);
        await waitForNetwork();
        this.isCommitting = false;
        return result;
      },
    };
  }

  /** Starts the app, killing the running one: its unfinished storage and network steps never run. */
  async launch() {
    this.storageSteps = [];
    this.networkSteps = [];
    this.listeners = new Set();
    this.isCommitting = false;
    this.engine = await startSyncEngine({
      uid: UID,
      remote: this.createRemote(),
      storage: this.createStorage(),
      now: () => this.server.now + this.clockErrorMs,
      createId: () => `${this.name}${(this.idCount += 1)}`,
    });
    this.setOnline(this.isOnline);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    if (!isOnline) for (const { observer } of this.listeners) observer.onCurrentChange(false);
    this.engine.connect({ isOnline });
  }

  /** Returns whether there was a step to run. */
  private async runStep(steps) {
    await setImmediate();
    const step = steps.shift();
    step?.();
    await setImmediate();
    return step !== undefined;
  }

  advanceStorage() {
    return this.runStep(this.storageSteps);
  }

  advanceNetwork() {
    return this.runStep(this.isOnline ? this.networkSteps : []);
  }

  /** Like the Firestore adapter, it withholds snapshots while a write is unconfirmed. */
  deliverSnapshots() {
    if (!this.isOnline || this.isCommitting) return;
    for (const { listDocuments, observer } of this.listeners) {
      observer.onDocuments(listDocuments());
      observer.onCurrentChange(true);
    }
  }

  async runUntilIdle() {
    while ((await this.advanceStorage()) || (await this.advanceNetwork()));
    this.deliverSnapshots();
    while (await this.advanceStorage());
  }
}

export async function launchSyncedDevice(name, server) {
  const device = new SimulatedDevice(name, server);
  await device.launch();
  await device.runUntilIdle();
  return device;
}
