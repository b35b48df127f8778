import { FieldValue } from 'firebase-admin/firestore';
import { getJobReference, readJob } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';
import { removeMemberDocuments } from './membership';

/** Does nothing when `uid` is not on the job. */
export function removeCrewMember(jobId: string, uid: string): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const job = await readJob(jobId, transaction);
    if (!job?.memberIds.includes(uid)) return;
    if (job.ownerId === uid) {
      throw buildRefusal(
        'failed-precondition',
        'ownerCannotLeave',
        'You can’t leave your own job.',
      );
    }
    removeMemberDocuments(transaction, job, uid);
    transaction.update(getJobReference(jobId), { memberIds: FieldValue.arrayRemove(uid) });
  });
}
