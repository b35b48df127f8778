import { randomUUID } from 'node:crypto';
import { buildUser, COLLECTION_PATHS, type User } from '@cuelight/domain';
import { getAdminAuth, getDatabase } from '../backend/admin';
import { createId } from './createId';

export type SeededUser = User & { email: string };

/** Creates an Auth account and its document. A plan never expires or resets unless `fields` say so. */
export async function seedUser(fields: Partial<SeededUser> = {}): Promise<SeededUser> {
  const { id = createId(), email = `${id}@example.com`, ...userFields } = fields;
  const user = buildUser({
    id,
    purchaseAccountToken: randomUUID(),
    createdAt: Date.now(),
    displayName: 'Alex Morgan',
    planPeriod: (userFields.planTier ?? 'none') === 'none' ? 'none' : 'month',
    ...userFields,
  });
  await Promise.all([
    getAdminAuth().createUser({
      uid: id,
      email,
      emailVerified: true,
      displayName: user.displayName || undefined,
    }),
    getDatabase().collection(COLLECTION_PATHS.users()).doc(id).set(user),
  ]);
  return { ...user, email };
}
