import { UPLOADS_PER_PAID_EVENT } from '@cuelight/domain';
import { getJobReference, getUserReference, readOwnedJob, readUser } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';

export function applyEventCredit({ jobId }: { jobId: string }, uid: string): Promise<object> {
  return getDatabase().runTransaction(async (transaction) => {
    const user = await readUser(uid, transaction);
    const job = await readOwnedJob(jobId, uid, transaction);
    // A repeated request must not spend a second credit.
    if (job.eventUploadsLeft > 0) return {};
    if (user.eventCredits === 0) {
      throw buildRefusal(
        'failed-precondition',
        'noEventCredit',
        'You have no event left to use. Buy one in Plans.',
      );
    }
    transaction.update(getUserReference(uid), { eventCredits: user.eventCredits - 1 });
    transaction.update(getJobReference(jobId), {
      paidEvent: true,
      eventUploadsLeft: UPLOADS_PER_PAID_EVENT,
    });
    return {};
  });
}
