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
  /** Each job's upload whose result has not arrived. A retry reuses its id, so it is charged once. */
  attempts: z.array(uploadAttemptSchema),
  sourcesByUploadId: z.record(z.string(), uploadSourceSchema),
  draftsByUploadId: z.record(z.string(), reviewDraftSchema),
});
type ImportState = z.infer<typeof importStateSchema>;

/** Migrates a stored state that has one `attempt` for the whole account. */
const singleAttemptStateSchema = importStateSchema
  .omit({ attempts: true })
  .extend({ attempt: uploadAttemptSchema.nullable() })
  .transform(({ attempt, ...state }) => ({ ...state, attempts: attempt ? [attempt] : [] }));
const storedStateSchema = z.union([importStateSchema, singleAttemptStateSchema]);

export type ImportStore = StoreApi<ImportState>;

function pickEntries<Value>(
  values: Record<string, Value>,
  keys: Set<string>,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => keys.has(key)));
}

/** Completes each attempt once its upload arrives, and deletes the state of ended reviews. */
function reconcileUploads(state: ImportState, uploads: AccountState['uploads']): ImportState {
  const uploadIds = new Set(uploads.map(({ id }) => id));
  const sourcesByUploadId = pickEntries(state.sourcesByUploadId, uploadIds);
  const draftsByUploadId = pickEntries(state.draftsByUploadId, uploadIds);
  for (const { uploadId, source } of state.attempts) {
    if (uploadIds.has(uploadId)) sourcesByUploadId[uploadId] = source;
  }
  const attempts = state.attempts.filter(({ uploadId }) => !uploadIds.has(uploadId));
  return { attempts, sourcesByUploadId, draftsByUploadId };
}

export function createImportStore(context: SessionContext): ImportStore {
  const store = context.createLocalStore<ImportState>('imports', storedStateSchema, {
    attempts: [],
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
