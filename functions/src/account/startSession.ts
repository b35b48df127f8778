import { randomUUID } from 'node:crypto';
import { buildUser } from '@cuelight/domain';
import { getUserReference } from '../common/documents';
import { getAdminAuth, getDatabase } from '../common/firebaseAdmin';

async function createUserIfMissing(uid: string, displayName: string): Promise<void> {
  const reference = getUserReference(uid);
  if ((await reference.get()).exists) return;
  // An ID token outlives its deleted account by up to an hour, and must not create it again.
  await getAdminAuth().getUser(uid);
  await getDatabase().runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    transaction.create(
      reference,
      buildUser({
        id: uid,
        displayName,
        purchaseAccountToken: randomUUID(),
        createdAt: Date.now(),
      }),
    );
  });
}

export async function startSession(
  { displayName }: { displayName: string },
  uid: string,
): Promise<{ serverTime: number }> {
  await createUserIfMissing(uid, displayName);
  return { serverTime: Date.now() };
}
