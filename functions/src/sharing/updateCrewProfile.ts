import { COLLECTION_PATHS } from '@cuelight/domain';
import { readUser } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';

/** Does nothing when `uid` is not on the job. */
export function updateCrewProfile(jobId: string, uid: string): Promise<void> {
  const reference = getDatabase().collection(COLLECTION_PATHS.crew(jobId)).doc(uid);
  return getDatabase().runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) return;
    const { displayName, profession } = await readUser(uid, transaction);
    transaction.update(reference, { displayName, profession });
  });
}
