import { COLLECTION_PATHS, uploadSchema, type Upload, type UploadInReview } from '@cuelight/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';

export function getUploadReference(uid: string, uploadId: string): DocumentReference {
  return getDatabase().collection(COLLECTION_PATHS.uploads(uid)).doc(uploadId);
}

export async function readUpload(
  uid: string,
  uploadId: string,
  transaction?: Transaction,
): Promise<Upload | null> {
  const snapshot = await readDocument(getUploadReference(uid, uploadId), transaction);
  return snapshot.exists ? uploadSchema.parse(snapshot.data()) : null;
}

/** Ends the review and drops the sheet's text, which the job's items now hold or nobody needs. */
export function closeUpload(
  transaction: Transaction,
  uid: string,
  { runSheet, hasCreatedJob, ...summary }: UploadInReview,
  status: 'applied' | 'discarded',
): void {
  const upload: Upload = { ...summary, status };
  transaction.set(getUploadReference(uid, upload.id), upload);
}
