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
import { getMinimumListenedEndDate, getRetainedScope } from './retention';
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

  function getListenedJobIds(): Set<string> {
    return new Set([...unfinishedJobIds, ...[...openJobs].map(({ jobId }) => jobId)]);
  }

  function listJobCollections(jobId: string): CollectionName[] {
    const job = serverCopy.getScope(jobId).jobs?.[0];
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

  function removeJob(jobId: string): void {
    const { notes } = serverCopy.getScope(jobId);
    serverCopy.setScope(jobId, notes ? { notes } : {});
    options.onJobMissingChange(jobId, true);
    options.onScopesChange([jobId]);
    updateListeners();
  }

  /** An owner's open job can also leave the query by moving into the past; its listener decides. */
  function isRevoked(jobId: string, minimumEndDate: string): boolean {
    const job = serverCopy.getScope(jobId).jobs?.[0];
    if (!job || job.ownerId === uid) return false;
    return job.endDate >= minimumEndDate && !unfinishedJobIds.has(jobId);
  }

  function receiveUnfinishedJobs(jobs: Job[], minimumEndDate: string): void {
    unfinishedJobIds = new Set(jobs.map(({ id }) => id));
    for (const { jobId } of openJobs) {
      if (isRevoked(jobId, minimumEndDate)) removeJob(jobId);
    }
    const listenedJobIds = getListenedJobIds();
    const unlistenedIds = serverCopy
      .listScopeIds()
      .filter((scopeId) => scopeId !== ACCOUNT_SCOPE_ID && !listenedJobIds.has(scopeId));
    const prunedIds = unlistenedIds.filter((scopeId) => {
      const scope = serverCopy.getScope(scopeId);
      const retainedScope = getRetainedScope(scope, minimumEndDate, now());
      if (retainedScope !== scope) serverCopy.setScope(scopeId, retainedScope);
      return retainedScope !== scope;
    });
    const changedIds = jobs.filter(storeJob).map(({ id }) => id);
    options.onScopesChange([...prunedIds, ...changedIds]);
    options.onJobsLoaded();
    updateListeners();
  }

  function receiveOpenJob(jobId: string, job: Job | undefined): void {
    if (!job || job.deleted) {
      removeJob(jobId);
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
      onDenied: collection === 'jobs' ? (): void => removeJob(scopeId) : undefined,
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
