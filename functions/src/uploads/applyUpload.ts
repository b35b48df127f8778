import { isDeepStrictEqual } from 'node:util';
import {
  clearSheetShift,
  COLLECTION_PATHS,
  getLastEventDate,
  LIMITS,
  mergeSheet,
  runSheetItemSchema,
  shiftAddedItems,
  type ApplyUploadRequest,
  type Job,
} from '@cuelight/domain';
import { getJobReference, readOwnedJob } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';
import { closeUpload, readUpload } from './uploadDocuments';

function getJobFields({ rows }: ApplyUploadRequest, job: Job): Partial<Job> {
  // Phones stop listening to a job after its end date, so the job must span the sheet's days.
  const lastEventDate = getLastEventDate(rows, job.startDate);
  return {
    hasAppliedUpload: true,
    endDate: lastEventDate > job.endDate ? lastEventDate : job.endDate,
    ...(job.hasPlaceholderDate ? { hasPlaceholderDate: false } : {}),
  };
}

export async function applyUpload(request: ApplyUploadRequest, uid: string): Promise<object> {
  await getDatabase().runTransaction(async (transaction) => {
    const upload = await readUpload(uid, request.uploadId, transaction);
    if (upload?.status === 'applied') return;
    if (upload?.status !== 'review') {
      throw buildRefusal('not-found', 'uploadNotFound', 'This run sheet is no longer available.');
    }

    const job = await readOwnedJob(upload.jobId, uid, transaction);
    const collection = getDatabase().collection(COLLECTION_PATHS.items(job.id));
    const storedItems = (await transaction.get(collection.where('deleted', '==', false))).docs
      .map((snapshot) => runSheetItemSchema.parse(snapshot.data()))
      .sort((first, second) => first.sortKey - second.sortKey);
    const { items, removedItems } = mergeSheet(
      request,
      storedItems,
      job,
      () => collection.doc().id,
    );
    if (items.length > LIMITS.itemsPerJob) {
      throw buildRefusal(
        'failed-precondition',
        'tooManyItems',
        `A job holds up to ${LIMITS.itemsPerJob} items. Delete ${items.length - LIMITS.itemsPerJob} and try again.`,
      );
    }

    const storedItemsById = new Map(storedItems.map((item) => [item.id, item]));
    for (const item of items) {
      if (isDeepStrictEqual(item, storedItemsById.get(item.id))) continue;
      transaction.set(collection.doc(item.id), item, { merge: true });
    }
    for (const { id } of removedItems) transaction.update(collection.doc(id), { deleted: true });
    const shift = request.shouldResetShift
      ? clearSheetShift(job, request.rows, items)
      : shiftAddedItems(job, storedItems, items);
    transaction.update(getJobReference(job.id), { ...getJobFields(request, job), ...shift });
    closeUpload(transaction, uid, upload, 'applied');
  });
  return {};
}
