import { getDatabase } from '../common/firebaseAdmin';
import { closeUpload, readUpload } from './uploadDocuments';

/** The upload stays spent, because its sheet was read. */
export async function discardUpload(
  { uploadId }: { uploadId: string },
  uid: string,
): Promise<object> {
  await getDatabase().runTransaction(async (transaction) => {
    const upload = await readUpload(uid, uploadId, transaction);
    if (upload?.status === 'review') closeUpload(transaction, uid, upload, 'discarded');
  });
  return {};
}
