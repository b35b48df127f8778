import {
  addDays,
  applyUploadCallable,
  buildConfirmedSheet,
  buildReviewDraft,
  countDaysBetween,
  discardUploadCallable,
  getLocalDate,
  parseUploadCallable,
  type Review,
  type ReviewDraft,
  type UploadInReview,
} from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { RequestError } from '../../sync/createFunctionCaller';
import { updateJob } from '../jobs/jobActions';
import type { SessionContext } from '../SessionContext';
import { waitForListeners } from '../waitForListeners';
import type { ImportStore, UploadAttempt } from './createImportStore';
import { getSourceKind, readSourceContent } from './uploadSource';

type ImportSession = SessionContext & { imports: ImportStore };

/** The failures that are not caused by the sheet, so the same upload can succeed later. */
const RETRYABLE_REASONS = [
  'offline',
  'unreachable',
  'rateLimited',
  'parserFailed',
  'planRequired',
  'noUploadsLeft',
];

function isRetryableFailure(error: unknown): boolean {
  return error instanceof RequestError && RETRYABLE_REASONS.includes(error.reason);
}

export function forgetAttempt({ imports }: ImportSession, uploadId: string): void {
  imports.setState(({ attempts }) => ({
    attempts: attempts.filter((attempt) => attempt.uploadId !== uploadId),
  }));
}

/** The result arrives in `account.uploads`. Rejects with a `RequestError`. */
export async function sendUpload(session: ImportSession, attempt: UploadAttempt): Promise<void> {
  const { uploadId, jobId, source } = attempt;
  const { timeZone } = session.device.store.getState();
  session.imports.setState(({ attempts }) => ({
    attempts: [...attempts.filter((other) => other.jobId !== jobId), attempt],
  }));
  try {
    await session.callFunction(parseUploadCallable, {
      uploadId,
      jobId,
      timeZone,
      today: getLocalDate(session.services.clock.now(), timeZone),
      supportsPlaceholderDate: true,
      kind: getSourceKind(source),
      content: await readSourceContent(source, session.services.files),
    });
  } catch (error) {
    if (!isRetryableFailure(error)) forgetAttempt(session, uploadId);
    throw error;
  }
}

export function updateDraft(
  { imports }: ImportSession,
  upload: UploadInReview,
  update: (draft: ReviewDraft) => ReviewDraft,
): void {
  imports.setState(({ draftsByUploadId }) => ({
    draftsByUploadId: {
      ...draftsByUploadId,
      [upload.id]: update(draftsByUploadId[upload.id] ?? buildReviewDraft(upload.runSheet)),
    },
  }));
}

/** Also answers the review's date question. */
export function setFirstDayOffset(
  session: ImportSession,
  upload: UploadInReview,
  jobStartDate: string,
  firstDayOffset: number,
): void {
  updateDraft(session, upload, (draft) => ({ ...draft, jobStartDate, firstDayOffset }));
}

/** Makes the job and the sheet both begin on `startDate`. The job keeps its length. */
export function moveReviewedJob(
  session: ImportSession,
  upload: UploadInReview,
  jobData: JobData,
  startDate: string,
): void {
  const { job } = jobData;
  const endDate = addDays(startDate, countDaysBetween(job.startDate, job.endDate));
  void updateJob(session, jobData, { startDate, endDate });
  setFirstDayOffset(session, upload, startDate, 0);
}

async function waitUntilReviewEnds(session: SessionContext, uploadId: string): Promise<void> {
  await waitForListeners(session, ({ uploads }) => uploads.every(({ id }) => id !== uploadId));
}

/** Rejects with a `RequestError`, and then the draft is unchanged. */
export async function applyReview(
  session: SessionContext,
  uploadId: string,
  review: Review,
  shouldResetShift: boolean,
): Promise<void> {
  // The server resolves the rows against the job's date, zone and items as this phone shows them.
  await session.waitUntilWritesSent();
  await session.callFunction(applyUploadCallable, {
    ...buildConfirmedSheet(review),
    uploadId,
    shouldResetShift,
  });
  await waitUntilReviewEnds(session, uploadId);
}

/** Rejects with a `RequestError`. */
export async function discardReview(session: SessionContext, uploadId: string): Promise<void> {
  await session.callFunction(discardUploadCallable, { uploadId });
  await waitUntilReviewEnds(session, uploadId);
}
