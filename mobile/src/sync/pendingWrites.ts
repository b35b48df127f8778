import { z } from 'zod';
import { WRITE_ENTRY_PREFIX, type AccountStorage } from './accountStorage';
import { patchSchema } from './patches';

const pendingWriteSchema = z.object({
  id: z.string(),
  sequence: z.number(),
  /** Names the edit in the banner if it is refused. `null` for a write that the user did not make. */
  description: z.string().nullable(),
  patches: z.array(patchSchema),
  /** The moment of the edit on the phone's clock. */
  editedAt: z.number(),
  /** The highest `updatedAt` of the documents as the user saw them. */
  baseUpdatedAt: z.number(),
  /** Fixed before the first attempt, so that a replay after a kill is the same write. */
  updatedAt: z.number().nullable(),
  /** A refused note stays visible on the phone, and is sent again only on request. */
  isRefused: z.boolean(),
});
export type PendingWrite = z.infer<typeof pendingWriteSchema>;

/** The unsent writes in order, each in its own entry so that one corrupt entry loses no other. */
export interface PendingWrites {
  list(): readonly PendingWrite[];
  /** Adds or replaces `write` in memory at once, and resolves when it is stored. */
  save(write: PendingWrite): Promise<void>;
  remove(write: PendingWrite): Promise<void>;
}

function compareSequences(first: PendingWrite, second: PendingWrite): number {
  return first.sequence - second.sequence;
}

export function loadPendingWrites(storage: AccountStorage): PendingWrites {
  let writes = storage
    .listNames(WRITE_ENTRY_PREFIX)
    .flatMap((name) => storage.read(name, pendingWriteSchema) ?? [])
    .sort(compareSequences);

  return {
    list: () => writes,
    save(write) {
      writes = [...writes.filter(({ id }) => id !== write.id), write].sort(compareSequences);
      return storage.save(WRITE_ENTRY_PREFIX + write.id, write);
    },
    remove(write) {
      writes = writes.filter(({ id }) => id !== write.id);
      return storage.remove(WRITE_ENTRY_PREFIX + write.id);
    },
  };
}
