import { getJobReference, readOwnedJob, readUser } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { addMemberDocuments } from './membership';
import { generateShareToken } from './shareTokens';

export function createShareLink(jobId: string, uid: string): Promise<{ token: string }> {
  return getDatabase().runTransaction(async (transaction) => {
    const job = await readOwnedJob(jobId, uid, transaction);
    if (job.shareToken !== null) return { token: job.shareToken };

    const owner = await readUser(uid, transaction);
    const token = generateShareToken();
    addMemberDocuments(transaction, job, owner);
    transaction.update(getJobReference(jobId), { shareToken: token });
    return { token };
  });
}
