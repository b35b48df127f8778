import {
  jobSummarySchema,
  LIMITS,
  MINUTE_MS,
  type Job,
  type SharedJobPreview,
} from '@cuelight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getJobReference, readJob, readUser } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { enforceRateLimit, type RateLimit } from '../common/rateLimit';
import { buildRefusal } from '../common/refusal';
import { addMemberDocuments } from './membership';
import { buildRevokedRefusal, readSharedJob } from './shareTokens';

/** Previews and joins share it, because both test a token. */
export const JOIN_RATE_LIMIT: RateLimit = {
  name: 'join',
  maximumCount: 30,
  windowMs: 10 * MINUTE_MS,
};

function getRole(job: Job, uid: string): SharedJobPreview['role'] {
  if (job.ownerId === uid) return 'owner';
  return job.memberIds.includes(uid) ? 'crew' : null;
}

export async function previewSharedJob(token: string, uid: string): Promise<SharedJobPreview> {
  await enforceRateLimit(JOIN_RATE_LIMIT, uid);
  const job = await readSharedJob(token);
  const owner = await readUser(job.ownerId);
  return {
    job: jobSummarySchema.parse(job),
    ownerName: owner.displayName,
    ownerProfession: owner.profession,
    role: getRole(job, uid),
  };
}

export async function joinSharedJob(token: string, uid: string): Promise<{ jobId: string }> {
  await enforceRateLimit(JOIN_RATE_LIMIT, uid);
  // A query in the transaction would lock more than this job, so the token is checked again in it.
  const { id: jobId } = await readSharedJob(token);
  return getDatabase().runTransaction(async (transaction) => {
    const job = await readJob(jobId, transaction);
    if (job?.shareToken !== token) throw buildRevokedRefusal();
    if (getRole(job, uid) !== null) return { jobId };

    const crewCount = job.memberIds.length - 1;
    if (crewCount >= LIMITS.crewPerJob) {
      throw buildRefusal(
        'resource-exhausted',
        'crewFull',
        `This job already has ${LIMITS.crewPerJob} crew, which is the most it can have.`,
      );
    }
    addMemberDocuments(transaction, job, await readUser(uid, transaction));
    transaction.update(getJobReference(jobId), { memberIds: FieldValue.arrayUnion(uid) });
    return { jobId };
  });
}
