import type { Job } from '@cuelight/domain';
import type { Unsubscribe } from '../services/Unsubscribe';
import {
  ACCOUNT_SCOPE_ID,
  type AnyDocument,
  type CollectionAddress,
  type CollectionName,
} from './collections';
import { createListenerPool, type ListenerDefinition, type ListenerStatus } from './listenerPool';
import type { RemoteDatabase } from './RemoteDatabase';
import { getMinimumListenedEndDate, isScopeExpired } from './retention';
import type { ServerCopy } from './serverCopy';

interface SubscriptionOptions {
  uid: string;
  remote: RemoteDatabase;
  serverCopy: ServerCopy;
  now(): number;
  onScopesChange(scopeIds: string[]): void;
  onJobsLoaded(): void;
  onJobMissingChange(jobId: string, isMissing: boolean): void;
  onStatusChange(status: ListenerStatus): void;
  onInvalidDocument(): void;
}

/** Decides what to listen to: every unfinished job, and any job that is open. */
export interface Subscriptions {
  setEnabled(isEnabled: boolean): void;
  openJob(jobId: string): Unsubscribe;
}

export function createSubscriptions(options: SubscriptionOptions): Subscriptions {
  const { uid, remote, serverCopy, now, onInvalidDocument } = options;
  const pool = createListenerPool(options.onStatusChange);
  const openJobs = new Set<{ jobId: string }>();
  let unfinishedJobIds = new Set<string>();
  let isEnabled = false;

  function isOpen(jobId: string): boolean {
    return [...openJobs].some((handle) => handle.jobId === jobId);
  }

  function getStoredJob(jobId: string): Job | undefined {
    return serverCopy.getScope(jobId).jobs?.[0];
  }

  function getListenedJobIds(): Set<string> {
    return new Set([...unfinishedJobIds, ...[...openJobs].map(({ jobId }) => jobId)]);
  }

  function listJobCollections(jobId: string): CollectionName[] {
    const job = getStoredJob(jobId);
    const collections: CollectionName[] = unfinishedJobIds.has(jobId)
      ? ['notes']
      : ['notes', 'jobs'];
    if (!job) return collections;
    collections.push('items', 'checklistEntries', 'alarmOverrides');
    if (job.ownerId === uid) collections.push('clientDetails');
    if (job.shareToken !== null) collections.push('crew', 'crewSyncStates');
    return collections;
  }

  /** Returns whether the stored job changed. */
  function storeJob(job: Job): boolean {
    options.onJobMissingChange(job.id, false);
    return serverCopy.setDocuments({ scopeId: job.id, collection: 'jobs' }, [job]);
  }

  function deleteJobDocuments(jobId: string): void {
    const { notes } = serverCopy.getScope(jobId);
    serverCopy.setScope(jobId, notes ? { notes } : {});
    if (isOpen(jobId)) options.onJobMissingChange(jobId, true);
  }

  function removeOpenJob(jobId: string): void {
    deleteJobDocuments(jobId);
    options.onScopesChange([jobId]);
    updateListeners();
  }

  /** For a job that the query omits: true unless its end date explains the omission. */
  function isDeletedOrRevoked(jobId: string, minimumEndDate: string): boolean {
    const job = getStoredJob(jobId);
    if (!job || job.endDate < minimumEndDate) return false;
    // An owner's open job can also leave the query by moving into the past; its listener decides.
    return job.ownerId !== uid || !isOpen(jobId);
  }

  function receiveUnfinishedJobs(jobs: Job[], minimumEndDate: string): void {
    unfinishedJobIds = new Set(jobs.map(({ id }) => id));
    const changedIds = new Set<string>();
    for (const job of jobs) {
      if (storeJob(job)) changedIds.add(job.id);
    }

    const omittedIds = serverCopy
      .listScopeIds()
      .filter((scopeId) => scopeId !== ACCOUNT_SCOPE_ID && !unfinishedJobIds.has(scopeId));
    for (const jobId of omittedIds) {
      if (isDeletedOrRevoked(jobId, minimumEndDate)) {
        deleteJobDocuments(jobId);
        changedIds.add(jobId);
      }
      if (!isOpen(jobId) && isScopeExpired(serverCopy.getScope(jobId), now())) {
        serverCopy.setScope(jobId, {});
        changedIds.add(jobId);
      }
    }

    options.onScopesChange([...changedIds]);
    options.onJobsLoaded();
    updateListeners();
  }

  function receiveOpenJob(jobId: string, job: Job | undefined): void {
    if (!job || job.deleted) {
      removeOpenJob(jobId);
    } else if (storeJob(job)) {
      options.onScopesChange([jobId]);
      updateListeners();
    }
  }

  function defineJobsListener(): ListenerDefinition {
    return {
      listen(observer) {
        const minimumEndDate = getMinimumListenedEndDate(now());
        const onDocuments = (jobs: Job[]): void => receiveUnfinishedJobs(jobs, minimumEndDate);
        return remote.listenToJobs(minimumEndDate, { ...observer, onDocuments, onInvalidDocument });
      },
    };
  }

  function defineCollectionListener(address: CollectionAddress): ListenerDefinition {
    const { scopeId, collection } = address;
    function onDocuments(documents: AnyDocument[]): void {
      if (collection === 'jobs') receiveOpenJob(scopeId, documents[0] as Job | undefined);
      else if (serverCopy.setDocuments(address, documents)) options.onScopesChange([scopeId]);
    }
    return {
      listen: (observer) =>
        remote.listenToCollection(address, { ...observer, onDocuments, onInvalidDocument }),
      onDenied: collection === 'jobs' ? (): void => removeOpenJob(scopeId) : undefined,
    };
  }

  function updateListeners(): void {
    const definitions = new Map<string, ListenerDefinition>();
    function addListeners(scopeId: string, collections: CollectionName[]): void {
      for (const collection of collections) {
        definitions.set(
          `${scopeId}/${collection}`,
          defineCollectionListener({ scopeId, collection }),
        );
      }
    }
    if (isEnabled) {
      definitions.set('jobs', defineJobsListener());
      addListeners(ACCOUNT_SCOPE_ID, ['users', 'uploads', 'formerJobs']);
      for (const jobId of getListenedJobIds()) addListeners(jobId, listJobCollections(jobId));
    }
    pool.setListeners(definitions);
  }

  return {
    setEnabled(value) {
      isEnabled = value;
      updateListeners();
    },
    openJob(jobId) {
      const handle = { jobId };
      openJobs.add(handle);
      if (!unfinishedJobIds.has(jobId)) updateListeners();
      return () => {
        openJobs.delete(handle);
        if (!unfinishedJobIds.has(jobId)) updateListeners();
      };
    },
  };
}
