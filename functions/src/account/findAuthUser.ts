import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import { getAdminAuth } from '../common/firebaseAdmin';

export async function findAuthUser(identifier: UserIdentifier): Promise<UserRecord | null> {
  return (await getAdminAuth().getUsers([identifier])).users[0] ?? null;
}
