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

async function deleteOwnerDocuments({ id, ownerId }: Job): Promise<void> {
  const database = getDatabase();
  const paths = [COLLECTION_PATHS.notes, COLLECTION_PATHS.alarmOverrides, COLLECTION_PATHS.uploads];
  const snapshots = await Promise.all(
    paths.map((getPath) =>
      database.collection(getPath(ownerId)).where('jobId', '==', id).select().get(),
    ),
  );
  const writer = database.bulkWriter();
  const deletions = snapshots.flatMap(({ docs }) => docs.map(({ ref }) => writer.delete(ref)));
  await Promise.all([writer.close(), ...deletions]);
}

async function deleteContent(job: Job): Promise<void> {
  const collections = await getJobReference(job.id).listCollections();
  await Promise.all([
    ...collections.map((collection) => getDatabase().recursiveDelete(collection)),
    deleteOwnerDocuments(job),
  ]);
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
