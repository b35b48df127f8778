import { buildItem, buildJob, MINUTE_MS } from '@cuelight/domain';

export const UID = 'owner';
export const JOB_ID = 'job';
const START_TIME = Date.parse('2027-03-13T00:00:00Z');

const getKey = ({ scopeId, collection }) => `${scopeId}/${collection}`;

/** Firestore and its rules about `updatedAt`, in memory. test/rules checks the real rules. */
export class ModelServer {
  now = START_TIME;
  shouldRefuseNextCommit = false;
  /** Every commit: `{ deviceName, patches, updatedAt, outcome }`. */
  commits = [];
  private collections = new Map();
  private lastWriterByDocument = new Map();

  constructor() {
    this.setJob({ id: JOB_ID });
    for (const sortKey of [1, 2, 3]) {
      const item = buildItem({ id: `item${sortKey}`, jobId: JOB_ID, title: 'Original', sortKey });
      this.getCollection({ scopeId: JOB_ID, collection: 'items' }).set(item.id, item);
    }
  }

  getCollection(address) {
    if (!this.collections.has(getKey(address))) this.collections.set(getKey(address), new Map());
    return this.collections.get(getKey(address));
  }

  listDocuments(address) {
    return [...this.getCollection(address).values()];
  }

  setJob(fields) {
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

  listJobs(minimumEndDate) {
    return [...this.collections]
      .flatMap(([key, documents]) => (key.endsWith('/jobs') ? [...documents.values()] : []))
      .filter((job) => job.memberIds.includes(UID) && job.endDate >= minimumEndDate);
  }

  private getOutcome(deviceName, patches, updatedAt) {
    if (this.shouldRefuseNextCommit) return 'denied';
    if (updatedAt > this.now + MINUTE_MS) return 'inFuture';
    for (const patch of patches) {
      const document = this.getCollection(patch).get(patch.id);
      if (!document && patch.operation === 'update') return 'missingDocument';
      if (document?.updatedAt > updatedAt) {
        const lastWriter = this.lastWriterByDocument.get(`${getKey(patch)}/${patch.id}`);
        return lastWriter === deviceName ? 'olderThanOwnWrite' : 'olderThanOtherWrite';
      }
    }
    return 'accepted';
  }

  commit(deviceName, patches, updatedAt) {
    const outcome = this.getOutcome(deviceName, patches, updatedAt);
    this.shouldRefuseNextCommit = false;
    this.commits.push({ deviceName, patches, updatedAt, outcome });
    if (outcome !== 'accepted') return 'refused';
    for (const patch of patches) {
      const documents = this.getCollection(patch);
      const base = patch.operation === 'update' ? documents.get(patch.id) : {};
      documents.set(patch.id, { ...base, ...patch.fields, updatedAt });
      this.lastWriterByDocument.set(`${getKey(patch)}/${patch.id}`, deviceName);
    }
    return 'accepted';
  }
}
