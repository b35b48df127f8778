import type { Job } from '@cuelight/domain';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AnyDocument, CollectionAddress } from './collections';
import type { Patch } from './patches';

export interface RemoteObserver<Document> {
  /** The whole result, as the server confirmed it. Cached and unconfirmed results are withheld. */
  onDocuments(documents: Document[]): void;
  /** Whether the listener is synchronized with the server. It starts as false. */
  onCurrentChange(isCurrent: boolean): void;
  /** A document that does not match its schema was left out of the result. */
  onInvalidDocument(): void;
  /** The listener has ended. */
  onError(kind: 'denied' | 'failed'): void;
}

/** One user's access to the server. */
export interface RemoteDatabase {
  listenToJobs(minimumEndDate: string, observer: RemoteObserver<Job>): Unsubscribe;
  listenToCollection(
    address: CollectionAddress,
    observer: RemoteObserver<AnyDocument>,
  ): Unsubscribe;
  /** Returns the latest jobs, newest first, that follow `after` and end before `endDateLimit`. */
  fetchPastJobs(endDateLimit: string, after: Job | null, pageSize: number): Promise<Job[]>;
  /** Writes `patches` atomically. Rejects on a failure that a retry can fix. */
  commit(patches: readonly Patch[], updatedAt: number): Promise<'accepted' | 'refused'>;
  fetchServerTime(): Promise<number>;
  setNetworkEnabled(isEnabled: boolean): Promise<void>;
}
