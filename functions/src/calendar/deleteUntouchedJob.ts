import { COLLECTION_PATHS } from '@cuelight/domain';
import { getClientDetailsReference, getJobReference, readJob } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { getLinkReference, type EventLink } from './eventLinks';

/** Deletes the job and its link if the job holds nothing but what the calendar gave it. */
export function deleteUntouchedJob(uid: string, { jobId, eventId }: EventLink): Promise<void> {
  const database = getDatabase();
  const contentQueries = [
    database.collection(COLLECTION_PATHS.items(jobId)),
    database.collection(COLLECTION_PATHS.notes(uid)).where('jobId', '==', jobId),
    database.collection(COLLECTION_PATHS.uploads(uid)).where('jobId', '==', jobId),
  ];
  return database.runTransaction(async (transaction) => {
    const job = await readJob(jobId, transaction);
    if (!job || job.updatedAt > 0 || job.paidEvent || job.shareToken !== null) return;
    const clientDetails = await transaction.get(getClientDetailsReference(jobId));
    const contents = await Promise.all(
      contentQueries.map((query) => transaction.get(query.limit(1))),
    );
    if (clientDetails.get('updatedAt') > 0 || contents.some((snapshot) => !snapshot.empty)) return;

    transaction.delete(clientDetails.ref);
    transaction.delete(getJobReference(jobId));
    transaction.delete(getLinkReference(uid, eventId));
  });
}
