import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';

/**
 * The emulator fails a commit with UNKNOWN when another client's listener closes during it. Seed
 * batches are idempotent, so one more attempt is safe.
 */
export async function commitBatch(batch: WriteBatch): Promise<void> {
  try {
    await batch.commit();
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.UNKNOWN) throw error;
    await batch.commit();
  }
}
