import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { StorageService } from '../services/StorageService';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AccountState } from './AccountState';
import { openAccountStorage, type AccountStorage } from './accountStorage';
import { createAccountView, EMPTY_ACCOUNT_DOCUMENTS } from './accountView';
import { createConnection } from './connection';
import type { Patch } from './patches';
import { loadPendingWrites } from './pendingWrites';
import type { RemoteDatabase } from './RemoteDatabase';
import { loadServerCopy } from './serverCopy';
import { createSubscriptions } from './subscriptions';
import { refusedWriteIssueSchema, type SyncIssue } from './syncIssues';
import { createWriteQueue } from './writeQueue';

const LAST_SYNCED_AT_ENTRY = 'lastSyncedAt';
const REFUSED_WRITES_ENTRY = 'refusedWrites';

export interface SyncEngineOptions {
  uid: string;
  remote: RemoteDatabase;
  storage: StorageService;
  now(): number;
  createId(): string;
}

export interface SyncEngine {
  store: StoreApi<AccountState>;
  storage: AccountStorage;
  /**
   * Shows `patches` at once, resolves when they are stored on the phone, and sends them atomically
   * when it can. `description` names the edit if it is refused, such as `Your change to “Vows”`.
   */
  write(description: string | null, patches: Patch[]): Promise<void>;
  /** Loads a job, a past one included, and listens to it until the result is called. */
  openJob(jobId: string): Unsubscribe;
  /** For a refused note, this sends it again. */
  dismissIssue(issue: SyncIssue): void;
  /** Starts syncing. Call it once Auth has the user, and again when the network changes. */
  connect(network: { isOnline: boolean }): void;
  /** Replaces the connection, so that `listenerStatus` is `live` again only after a real sync. */
  reconnect(): Promise<void>;
  stop(): Promise<void>;
}

/** Resolves as soon as the stored data is loaded, without waiting for the network. */
export async function startSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { uid, remote, now, createId } = options;
  const store = createStore<AccountState>(() => ({
    ...EMPTY_ACCOUNT_DOCUMENTS,
    hasLoadedJobs: false,
    missingJobIds: [],
    listenerStatus: 'connecting',
    lastSyncedAt: null,
    pendingWriteCount: 0,
    refusedWriteCount: 0,
    issues: [],
  }));

  function addIssue(issue: SyncIssue): void {
    const { issues } = store.getState();
    if (!issues.some(({ id }) => id === issue.id)) store.setState({ issues: [...issues, issue] });
  }

  const storage = await openAccountStorage(options.storage, uid, (kind) =>
    addIssue({ id: kind, kind }),
  );
  const serverCopy = loadServerCopy(storage);
  const pendingWrites = loadPendingWrites(storage);
  const connection = createConnection(remote);
  const updateView = createAccountView(uid, serverCopy, pendingWrites);

  // A write can be refused during a background refresh, long before the user sees the banner.
  storage.read(REFUSED_WRITES_ENTRY, z.array(refusedWriteIssueSchema))?.forEach(addIssue);
  store.subscribe(({ issues }, previous) => {
    if (issues === previous.issues) return;
    void storage.save(
      REFUSED_WRITES_ENTRY,
      issues.filter(({ kind }) => kind === 'refusedWrite'),
    );
  });

  function publishScopes(scopeIds: string[]): void {
    const writes = pendingWrites.list();
    store.setState((state) => ({
      ...updateView(state, scopeIds),
      pendingWriteCount: writes.length,
      refusedWriteCount: writes.filter(({ isRefused }) => isRefused).length,
    }));
  }

  function recordSyncTime(): void {
    const lastSyncedAt = now();
    store.setState({ lastSyncedAt });
    void storage.save(LAST_SYNCED_AT_ENTRY, lastSyncedAt);
  }

  const queue = createWriteQueue({
    remote,
    storage,
    serverCopy,
    pendingWrites,
    now,
    createId,
    onScopesChange: publishScopes,
    onIssue: addIssue,
  });

  const subscriptions = createSubscriptions({
    uid,
    remote,
    serverCopy,
    now,
    onScopesChange(scopeIds) {
      publishScopes(scopeIds);
      if (store.getState().listenerStatus === 'live') recordSyncTime();
    },
    onJobsLoaded: () => store.setState({ hasLoadedJobs: true }),
    onJobMissingChange(jobId, isMissing) {
      const { missingJobIds } = store.getState();
      if (missingJobIds.includes(jobId) === isMissing) return;
      store.setState({
        missingJobIds: isMissing
          ? [...missingJobIds, jobId]
          : missingJobIds.filter((id) => id !== jobId),
      });
    },
    onStatusChange(listenerStatus) {
      if ([listenerStatus, store.getState().listenerStatus].includes('live')) recordSyncTime();
      connection.setListenerStatus(listenerStatus);
      store.setState({ listenerStatus });
    },
    onInvalidDocument: () => addIssue({ id: 'invalidDocument', kind: 'invalidDocument' }),
  });

  const pendingScopeIds = pendingWrites
    .list()
    .flatMap(({ patches }) => patches.map(({ scopeId }) => scopeId));
  publishScopes([...new Set([...serverCopy.listScopeIds(), ...pendingScopeIds])]);
  const lastSyncedAt = storage.read(LAST_SYNCED_AT_ENTRY, z.number()) ?? null;
  const { jobs, issues } = store.getState();
  const isCopyComplete =
    lastSyncedAt !== null && !issues.some(({ kind }) => kind === 'unreadableCopy');
  store.setState({ lastSyncedAt, hasLoadedJobs: isCopyComplete || Object.keys(jobs).length > 0 });

  return {
    store,
    storage,
    write: queue.add,
    openJob: subscriptions.openJob,

    dismissIssue(issue) {
      store.setState((state) => ({ issues: state.issues.filter(({ id }) => id !== issue.id) }));
      if (issue.kind === 'refusedNotes') queue.retryRefusedNotes();
      const hasUnreadableEntries = store
        .getState()
        .issues.some(({ kind }) => kind.startsWith('unreadable'));
      if (!hasUnreadableEntries) void storage.removeCorruptEntries();
    },

    connect({ isOnline }) {
      connection.setEnabled(isOnline);
      subscriptions.setEnabled(true);
      queue.setEnabled(isOnline);
    },

    reconnect() {
      // The listeners report the disconnection only in a later task.
      store.setState({ listenerStatus: 'connecting' });
      return connection.reconnect();
    },

    stop() {
      connection.stop();
      subscriptions.setEnabled(false);
      queue.setEnabled(false);
      return storage.close();
    },
  };
}
