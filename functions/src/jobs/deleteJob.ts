import { buildJob, COLLECTION_PATHS, jobSchema, type Job } from '@cuelight/domain';
import { getJobReference } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';
import { revokeShareLink } from '../sharing/revokeShareLink';

/** The tombstone keeps a replayed write, or a calendar sync, from creating the job again. */
function buildTombstone({
  id,
  ownerId,
  source,
  startDate,
  endDate,
  timeZone,
  updatedAt,
}: Job): Job {
  const keptFields = { id, ownerId, source, startDate, endDate, timeZone, updatedAt };
  return buildJob({ ...keptFields, title: 'Deleted job', memberIds: [], deleted: true });
}

const JOB_COLLECTIONS = [
  'clientDetails',
  'items',
  'checklistEntries',
  'crew',
  'crewSyncStates',
] as const;
/** The owner's own collections, whose documents refer to a job by `jobId`. */
const OWNER_COLLECTIONS = ['notes', 'alarmOverrides', 'uploads'] as const;

async function deleteContent({ id, ownerId }: Job): Promise<void> {
  const database = getDatabase();
  const queries = [
    ...JOB_COLLECTIONS.map((name) => database.collection(COLLECTION_PATHS[name](id))),
    ...OWNER_COLLECTIONS.map((name) =>
      database.collection(COLLECTION_PATHS[name](ownerId)).where('jobId', '==', id),
    ),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select().get()));
  const writer = database.bulkWriter();
  const deletions = snapshots.flatMap(({ docs }) => docs.map(({ ref }) => writer.delete(ref)));
  await Promise.all([writer.close(), ...deletions]);
}

/** Each step is idempotent, so calling it again finishes an interrupted run. */
export async function deleteJobData(job: Job): Promise<void> {
  await revokeShareLink(job);
  // The job stays listed until its content is gone, so that its owner can retry after a failure.
  await deleteContent(job);
  await getJobReference(job.id).set(buildTombstone(job));
  // Rules accepted the owner's writes until the tombstone was stored.
  await deleteContent(job);
}

export async function deleteJob({ jobId }: { jobId: string }, uid: string): Promise<object> {
  const snapshot = await getJobReference(jobId).get();
  if (snapshot.get('ownerId') !== uid) {
    throw buildRefusal('not-found', 'jobNotFound', 'This job is no longer available.');
  }
  await deleteJobData(jobSchema.parse(snapshot.data()));
  return {};
}
