import { COLLECTION_PATHS, jobSchema, type Job } from '@cuelight/domain';
import { getJobReference } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { removeMemberDocuments } from './membership';
import { recordRevocation } from './shareTokens';

/** Ends the link and every membership atomically. It also works on a job that is marked deleted. */
export function revokeShareLink({ id }: Pick<Job, 'id'>): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getJobReference(id));
    if (!snapshot.exists) return;
    const job = jobSchema.parse(snapshot.data());
    const crew = await transaction.get(getDatabase().collection(COLLECTION_PATHS.crew(id)));

    for (const member of crew.docs) removeMemberDocuments(transaction, job, member.id);
    if (job.shareToken !== null) recordRevocation(transaction, job.shareToken);
    transaction.update(snapshot.ref, {
      shareToken: null,
      memberIds: job.deleted ? [] : [job.ownerId],
    });
  });
}
