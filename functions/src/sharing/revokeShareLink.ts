import { jobSchema, type Job } from '@cuelight/domain';
import { getJobReference } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { removeMemberDocuments } from './membership';
import { recordRevocation } from './shareTokens';

/** Ends the link and every membership atomically. A job's deletion calls it before it clears `memberIds`. */
export function revokeShareLink({ id }: Pick<Job, 'id'>): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getJobReference(id));
    if (!snapshot.exists) return;
    const job = jobSchema.parse(snapshot.data());

    for (const uid of job.memberIds) removeMemberDocuments(transaction, job, uid);
    if (job.shareToken !== null) recordRevocation(transaction, job.shareToken);
    transaction.update(snapshot.ref, {
      shareToken: null,
      memberIds: job.deleted ? [] : [job.ownerId],
    });
  });
}
