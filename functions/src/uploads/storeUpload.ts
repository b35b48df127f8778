import {
  buildClientDetails,
  buildJob,
  chargeUpload,
  COLLECTION_PATHS,
  getLastEventDate,
  type Job,
  type JobCharge,
  type ParsedRunSheet,
  type ParseUploadRequest,
  type Upload,
  type UploadCharge,
  type UploadSummary,
} from '@cuelight/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  getClientDetailsReference,
  getJobReference,
  getUserReference,
  readOwnedJob,
  readUser,
} from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';
import { requireJobCharge } from '../jobs/createJob';
import { getUploadReference, readUpload } from './uploadDocuments';

const UNTITLED_JOB_TITLE = 'New job';

interface Charge {
  /** `null` when the upload creates the job. */
  job: Job | null;
  userFields: UploadCharge['userFields'] & JobCharge['userFields'];
  jobFields: Partial<JobCharge['jobFields']>;
}

/** Returns what an upload costs, with the job that it creates. Refuses if the user cannot pay. */
export async function readCharge(
  jobId: string | null,
  uid: string,
  transaction?: Transaction,
): Promise<Charge> {
  const now = Date.now();
  const user = await readUser(uid, transaction);
  const job = jobId === null ? null : await readOwnedJob(jobId, uid, transaction);
  const jobCharge = job ? null : requireJobCharge(user, now);
  const uploadCharge = chargeUpload(user, jobCharge?.jobFields ?? job, now);
  if (!uploadCharge) {
    throw buildRefusal('resource-exhausted', 'noUploadsLeft', 'You have no uploads left.');
  }
  return {
    job,
    userFields: { ...jobCharge?.userFields, ...uploadCharge.userFields },
    jobFields: { ...jobCharge?.jobFields, ...uploadCharge.jobFields },
  };
}

/** Returns the job of an upload that is already paid for, or `null`. */
export async function findChargedJobId(
  uploadId: string,
  uid: string,
  transaction?: Transaction,
): Promise<string | null> {
  const upload = await readUpload(uid, uploadId, transaction);
  return upload && upload.status !== 'failed' ? upload.jobId : null;
}

function buildSummary({ uploadId, kind, content }: ParseUploadRequest): UploadSummary {
  const fileName = 'files' in content ? (content.files[0]?.name ?? null) : null;
  return { id: uploadId, kind, fileName, createdAt: Date.now() };
}

function buildSheetJob(runSheet: ParsedRunSheet, request: ParseUploadRequest, uid: string): Job {
  const startDate = runSheet.startDate ?? request.today;
  return buildJob({
    id: getDatabase().collection(COLLECTION_PATHS.jobs()).doc().id,
    ownerId: uid,
    title: runSheet.title ?? UNTITLED_JOB_TITLE,
    startDate,
    endDate: getLastEventDate(runSheet.items, startDate),
    ...(request.supportsPlaceholderDate && { hasPlaceholderDate: runSheet.startDate === null }),
    timeZone: request.timeZone,
    venueAddress: runSheet.venue ?? '',
    isWedding: runSheet.isWedding,
    source: 'upload',
  });
}

function updateIfChanged(
  transaction: Transaction,
  reference: DocumentReference,
  fields: object,
): void {
  if (Object.keys(fields).length > 0) transaction.update(reference, { ...fields });
}

/** Stores the result, spends the upload and creates a missing job, atomically. Returns the job id. */
export function storeParsedUpload(
  request: ParseUploadRequest,
  runSheet: ParsedRunSheet,
  uid: string,
): Promise<string> {
  return getDatabase().runTransaction(async (transaction) => {
    const chargedJobId = await findChargedJobId(request.uploadId, uid, transaction);
    if (chargedJobId !== null) return chargedJobId;

    const charge = await readCharge(request.jobId, uid, transaction);
    const job = charge.job ?? buildSheetJob(runSheet, request, uid);
    if (charge.job) {
      updateIfChanged(transaction, getJobReference(job.id), charge.jobFields);
    } else {
      transaction.create(getJobReference(job.id), { ...job, ...charge.jobFields });
      transaction.create(getClientDetailsReference(job.id), buildClientDetails());
    }
    updateIfChanged(transaction, getUserReference(uid), charge.userFields);

    const upload: Upload = {
      ...buildSummary(request),
      status: 'review',
      jobId: job.id,
      hasCreatedJob: charge.job === null,
      runSheet,
    };
    transaction.set(getUploadReference(uid, upload.id), upload);
    return job.id;
  });
}

export function storeFailedUpload(
  request: ParseUploadRequest,
  error: string,
  uid: string,
): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    // A concurrent attempt with the same id may have succeeded, and its result is paid for.
    if ((await findChargedJobId(request.uploadId, uid, transaction)) !== null) return;
    const upload: Upload = {
      ...buildSummary(request),
      status: 'failed',
      jobId: request.jobId,
      error,
    };
    transaction.set(getUploadReference(uid, upload.id), upload);
  });
}
