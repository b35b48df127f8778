import { idSchema, reviewDraftSchema } from '@cuelight/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { AccountState } from '../../sync/AccountState';
import type { SessionContext } from '../SessionContext';
import { uploadSourceSchema } from './uploadSource';

const uploadAttemptSchema = z.object({
  uploadId: idSchema,
  jobId: idSchema.nullable(),
  source: uploadSourceSchema,
});
export type UploadAttempt = z.infer<typeof uploadAttemptSchema>;

const importStateSchema = z.object({
  /** An upload whose result has not arrived. A retry reuses its id, so it is charged once. */
  attempt: uploadAttemptSchema.nullable(),
  sourcesByUploadId: z.record(z.string(), uploadSourceSchema),
  draftsByUploadId: z.record(z.string(), reviewDraftSchema),
});
type ImportState = z.infer<typeof importStateSchema>;

export type ImportStore = StoreApi<ImportState>;

function pickEntries<Value>(
  values: Record<string, Value>,
  keys: Set<string>,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => keys.has(key)));
}

/** Completes the attempt once its upload arrives, and deletes the state of ended reviews. */
function reconcileUploads(state: ImportState, uploads: AccountState['uploads']): ImportState {
  const uploadIds = new Set(uploads.map(({ id }) => id));
  const sourcesByUploadId = pickEntries(state.sourcesByUploadId, uploadIds);
  const draftsByUploadId = pickEntries(state.draftsByUploadId, uploadIds);
  const { attempt } = state;
  if (!attempt || !uploadIds.has(attempt.uploadId)) {
    return { attempt, sourcesByUploadId, draftsByUploadId };
  }
  sourcesByUploadId[attempt.uploadId] = attempt.source;
  return { attempt: null, sourcesByUploadId, draftsByUploadId };
}

export function createImportStore(context: SessionContext): ImportStore {
  const store = context.createLocalStore<ImportState>('imports', importStateSchema, {
    attempt: null,
    sourcesByUploadId: {},
    draftsByUploadId: {},
  });
  function handleUploads(uploads: AccountState['uploads']): void {
    store.setState((state) => reconcileUploads(state, uploads));
  }

  const { uploads: storedUploads } = context.account.getState();
  // An empty list can mean that the offline copy is missing, which must not erase the drafts.
  if (storedUploads.length > 0) handleUploads(storedUploads);
  context.onStop(
    context.account.subscribe(({ uploads }, previous) => {
      if (uploads !== previous.uploads) handleUploads(uploads);
    }),
  );
  return store;
}
