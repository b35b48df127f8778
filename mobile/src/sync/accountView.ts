import { shallow } from 'zustand/shallow';
import type { AccountDocuments, JobData } from './AccountState';
import {
  ACCOUNT_SCOPE_ID,
  type AnyDocument,
  type CollectionName,
  type DocumentOf,
} from './collections';
import { applyPatches, type Patch } from './patches';
import type { PendingWrites } from './pendingWrites';
import type { ServerCopy } from './serverCopy';

const NO_DOCUMENTS: never[] = [];

export const EMPTY_ACCOUNT_DOCUMENTS: AccountDocuments = {
  user: null,
  jobs: {},
  notesByJobId: {},
  uploads: NO_DOCUMENTS,
  formerJobs: NO_DOCUMENTS,
};

interface CollectionView {
  serverDocuments: AnyDocument[];
  patches: Patch[];
  documents: AnyDocument[];
}

/** Returns `previous` with the given scopes derived again. Unchanged parts keep their identity. */
export type UpdateAccountView = (
  previous: AccountDocuments,
  scopeIds: readonly string[],
) => AccountDocuments;

function getOrderKey(document: AnyDocument): number {
  if ('sortKey' in document) return document.sortKey;
  return 'capturedAt' in document ? document.capturedAt : 0;
}

function compareDocuments(first: AnyDocument, second: AnyDocument): number {
  return getOrderKey(first) - getOrderKey(second) || (first.id < second.id ? -1 : 1);
}

function isDeleted(document: AnyDocument): boolean {
  return 'deleted' in document && document.deleted;
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

export function createAccountView(
  uid: string,
  serverCopy: ServerCopy,
  pendingWrites: PendingWrites,
): UpdateAccountView {
  const viewsByKey = new Map<string, CollectionView>();

  function getDocuments<Name extends CollectionName>(
    scopeId: string,
    collection: Name,
  ): DocumentOf<Name>[] {
    const key = `${scopeId}/${collection}`;
    const serverDocuments: AnyDocument[] = serverCopy.getScope(scopeId)[collection] ?? NO_DOCUMENTS;
    const patches = pendingWrites
      .list()
      .flatMap((write) => write.patches)
      .filter((patch) => patch.scopeId === scopeId && patch.collection === collection);
    if (serverDocuments.length === 0 && patches.length === 0) {
      viewsByKey.delete(key);
      return NO_DOCUMENTS;
    }
    let view = viewsByKey.get(key);
    if (view?.serverDocuments !== serverDocuments || !shallow(view.patches, patches)) {
      const patchedDocuments =
        patches.length > 0 ? applyPatches(serverDocuments, patches) : serverDocuments;
      const documents = patchedDocuments
        .filter((document) => !isDeleted(document))
        .sort(compareDocuments);
      view = { serverDocuments, patches, documents };
      viewsByKey.set(key, view);
    }
    return view.documents as DocumentOf<Name>[];
  }

  function getJobData(jobId: string): JobData | null {
    const [job] = getDocuments(jobId, 'jobs');
    if (!job) return null;
    const isShared = job.shareToken !== null;
    return {
      job,
      role: job.ownerId === uid ? 'owner' : 'crew',
      isLoaded: serverCopy.getScope(jobId).items !== undefined,
      clientDetails: getDocuments(jobId, 'clientDetails')[0] ?? null,
      items: getDocuments(jobId, 'items'),
      checklistEntries: getDocuments(jobId, 'checklistEntries'),
      alarmOverrides: getDocuments(jobId, 'alarmOverrides'),
      crew: isShared ? getDocuments(jobId, 'crew') : NO_DOCUMENTS,
      crewSyncStates: isShared ? getDocuments(jobId, 'crewSyncStates') : NO_DOCUMENTS,
    };
  }

  return (previous, scopeIds) => {
    const jobs = { ...previous.jobs };
    const notesByJobId = { ...previous.notesByJobId };
    for (const jobId of scopeIds.filter((scopeId) => scopeId !== ACCOUNT_SCOPE_ID)) {
      const jobData = getJobData(jobId);
      if (jobData) jobs[jobId] = reuseIfEqual(jobs[jobId], jobData);
      else delete jobs[jobId];
      notesByJobId[jobId] = getDocuments(jobId, 'notes');
    }
    return {
      user: getDocuments(ACCOUNT_SCOPE_ID, 'users')[0] ?? null,
      jobs: reuseIfEqual(previous.jobs, jobs),
      notesByJobId: reuseIfEqual(previous.notesByJobId, notesByJobId),
      uploads: getDocuments(ACCOUNT_SCOPE_ID, 'uploads'),
      formerJobs: getDocuments(ACCOUNT_SCOPE_ID, 'formerJobs'),
    };
  };
}
