import { buildItem, buildJob, MINUTE_MS, type Job } from '@cuelight/domain';
import type { AnyDocument, CollectionAddress } from '../../mobile/src/sync/collections';
import type { Patch } from '../../mobile/src/sync/patches';

export const UID = 'owner';
export const JOB_ID = 'job';
const START_TIME = Date.parse('2027-03-13T00:00:00Z');

type CommitOutcome =
  | 'accepted'
  | 'denied'
  | 'inFuture'
  | 'missingDocument'
  | 'olderThanOwnWrite'
  | 'olderThanOtherWrite';

interface Commit {
  deviceName: string;
  patches: readonly Patch[];
  updatedAt: number;
  outcome: CommitOutcome;
}

const getKey = ({ scopeId, collection }: CollectionAddress) => `${scopeId}/${collection}`;

/** Firestore and its rules about `updatedAt`, in memory. test/rules checks the real rules. */
export class ModelServer {
  now = START_TIME;
  shouldRefuseNextCommit = false;
  commits: Commit[] = [];
  private collections = new Map<string, Map<string, AnyDocument>>();
  private lastWriterByDocument = new Map<string, string>();

  constructor() {
    this.setJob({ id: JOB_ID });
    for (const sortKey of [1, 2, 3]) {
      const item = buildItem({ id: `item${sortKey}`, jobId: JOB_ID, title: 'Original', sortKey });
      this.getCollection({ scopeId: JOB_ID, collection: 'items' }).set(item.id, item);
    }
  }

  private getCollection(address: CollectionAddress) {
    const documents = this.collections.get(getKey(address)) ?? new Map<string, AnyDocument>();
    this.collections.set(getKey(address), documents);
    return documents;
  }

  listDocuments(address: CollectionAddress) {
    return [...this.getCollection(address).values()];
  }

  setJob(fields: Partial<Job> & Pick<Job, 'id'>) {
    const job = buildJob({
      ownerId: UID,
      title: 'Wedding',
      startDate: '2027-03-13',
      endDate: '2027-03-13',
      timeZone: 'UTC',
      ...fields,
    });
    this.getCollection({ scopeId: job.id, collection: 'jobs' }).set(job.id, job);
  }

  listJobs(minimumEndDate: string) {
    return [...this.collections]
      .flatMap(([key, documents]) =>
        key.endsWith('/jobs') ? ([...documents.values()] as Job[]) : [],
      )
      .filter((job) => job.memberIds.includes(UID) && job.endDate >= minimumEndDate);
  }

  private getOutcome(
    deviceName: string,
    patches: readonly Patch[],
    updatedAt: number,
  ): CommitOutcome {
    if (this.shouldRefuseNextCommit) return 'denied';
    if (updatedAt > this.now + MINUTE_MS) return 'inFuture';
    for (const patch of patches) {
      const document = this.getCollection(patch).get(patch.id);
      if (!document && patch.operation === 'update') return 'missingDocument';
      if (document && 'updatedAt' in document && document.updatedAt > updatedAt) {
        const lastWriter = this.lastWriterByDocument.get(`${getKey(patch)}/${patch.id}`);
        return lastWriter === deviceName ? 'olderThanOwnWrite' : 'olderThanOtherWrite';
      }
    }
    return 'accepted';
  }

  commit(deviceName: string, patches: readonly Patch[], updatedAt: number) {
    const outcome = this.getOutcome(deviceName, patches, updatedAt);
    this.shouldRefuseNextCommit = false;
    this.commits.push({ deviceName, patches, updatedAt, outcome });
    if (outcome !== 'accepted') return 'refused';
    for (const patch of patches) {
      const documents = this.getCollection(patch);
      const base = patch.operation === 'update' ? documents.get(patch.id) : {};
      documents.set(patch.id, { ...base, ...patch.fields, updatedAt } as AnyDocument);
      this.lastWriterByDocument.set(`${getKey(patch)}/${patch.id}`, deviceName);
    }
    return 'accepted';
  }
}
