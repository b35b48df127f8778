import {
  buildClientDetails,
  buildJob,
  chargeJob,
  type CreateJobRequest,
  type JobCharge,
  type User,
} from '@cuelight/domain';
import {
  getClientDetailsReference,
  getJobReference,
  getUserReference,
  readUser,
} from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';

export function requireJobCharge(user: User, now: number): JobCharge {
  const charge = chargeJob(user, now);
  if (!charge) {
    throw buildRefusal(
      'failed-precondition',
      'planRequired',
      'Choose a plan or buy one event to add a job.',
    );
  }
  return charge;
}

export async function createJob(
  { jobId, details }: CreateJobRequest,
  uid: string,
): Promise<object> {
  await getDatabase().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getJobReference(jobId));
    if (snapshot.exists) {
      const isRetry = snapshot.get('ownerId') === uid && !snapshot.get('deleted');
      if (isRetry) return;
      throw buildRefusal('already-exists', 'jobIdInUse', 'This job couldn’t be saved. Try again.');
    }

    const { userFields, jobFields } = requireJobCharge(
      await readUser(uid, transaction),
      Date.now(),
    );
    const { clientName, clientContactNote, ...fields } = details;
    transaction.create(
      snapshot.ref,
      buildJob({ ...fields, ...jobFields, id: jobId, ownerId: uid }),
    );
    transaction.create(
      getClientDetailsReference(jobId),
      buildClientDetails({ clientName, clientContactNote }),
    );
    if (jobFields.paidEvent) transaction.update(getUserReference(uid), userFields);
  });
  return {};
}
