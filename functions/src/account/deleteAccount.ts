import { COLLECTION_PATHS, jobSchema } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import pLimit from 'p-limit';
import { disconnectCalendar } from '../calendar/disconnectCalendar';
import { getUserReference } from '../common/documents';
import { getAdminAuth, getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';
import type { FunctionServices } from '../FunctionServices';
import { deleteJobData } from '../jobs/deleteJob';
import { deletePurchaseData } from '../purchases/deletePurchaseData';
import { removeCrewMember } from '../sharing/removeCrewMember';
import { findAuthUser } from './findAuthUser';
import { revokeAppleToken } from './revokeAppleToken';

const CONCURRENT_JOB_COUNT = 10;

async function deleteOwnedJobs(uid: string): Promise<void> {
  const { docs } = await getDatabase()
    .collection(COLLECTION_PATHS.jobs())
    .where('ownerId', '==', uid)
    .get();
  const limit = pLimit(CONCURRENT_JOB_COUNT);
  await Promise.all(
    docs.map((snapshot) =>
      limit(async () => {
        await deleteJobData(jobSchema.parse(snapshot.data()));
        await snapshot.ref.delete();
      }),
    ),
  );
}

async function leaveSharedJobs(uid: string): Promise<void> {
  const { docs } = await getDatabase()
    .collection(COLLECTION_PATHS.jobs())
    .where('memberIds', 'array-contains', uid)
    .select()
    .get();
  for (const { id } of docs) await removeCrewMember(id, uid);
}

/** Each step is idempotent and the Auth account goes last, so an interrupted call can be repeated. */
export async function deleteAccount(
  uid: string,
  appleAuthorizationCode: string | null,
  services: FunctionServices,
): Promise<void> {
  if (appleAuthorizationCode !== null) {
    await revokeAppleToken(appleAuthorizationCode, services.account.getAppleSettings()).catch(
      (error: unknown) => {
        logger.error('Revocation of a Sign in with Apple token failed', error);
        throw buildRefusal(
          'unavailable',
          'appleRevocationFailed',
          'Apple didn’t confirm this. Nothing was deleted. Try again.',
        );
      },
    );
  }
  await disconnectCalendar(uid, services.calendar);
  await deleteOwnedJobs(uid);
  await leaveSharedJobs(uid);
  await getDatabase().recursiveDelete(getUserReference(uid));
  // While the user's document exists, a store notification can write a record again.
  await deletePurchaseData(uid);
  if (await findAuthUser({ uid })) await getAdminAuth().deleteUser(uid);
}
