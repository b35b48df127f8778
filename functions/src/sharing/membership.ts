import {
  COLLECTION_PATHS,
  jobSummarySchema,
  type CrewMember,
  type Job,
  type User,
} from '@cuelight/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { getDatabase } from '../common/firebaseAdmin';

function getReference(collectionPath: string, id: string): DocumentReference {
  return getDatabase().collection(collectionPath).doc(id);
}

/** The caller updates `job.memberIds` in the same transaction. */
export function addMemberDocuments(transaction: Transaction, job: Job, user: User): void {
  const member: CrewMember = {
    id: user.id,
    jobId: job.id,
    userId: user.id,
    displayName: user.displayName,
    profession: user.profession,
    role: user.id === job.ownerId ? 'owner' : 'crew',
    joinedAt: Date.now(),
  };
  transaction.set(getReference(COLLECTION_PATHS.crew(job.id), user.id), member);
  transaction.delete(getReference(COLLECTION_PATHS.formerJobs(user.id), job.id));
}

/**
 * The caller updates `job.memberIds` in the same transaction. Every crew member gets a
 * `formerJobs` entry, because their notes may exist only on their phone so far.
 */
export function removeMemberDocuments(transaction: Transaction, job: Job, uid: string): void {
  transaction.delete(getReference(COLLECTION_PATHS.crew(job.id), uid));
  transaction.delete(getReference(COLLECTION_PATHS.crewSyncStates(job.id), uid));
  if (uid !== job.ownerId) {
    const reference = getReference(COLLECTION_PATHS.formerJobs(uid), job.id);
    transaction.set(reference, jobSummarySchema.parse(job));
  }
}
