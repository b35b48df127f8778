import { z } from 'zod';

export const refusedWriteIssueSchema = z.object({
  id: z.string(),
  kind: z.literal('refusedWrite'),
  description: z.string(),
});

export type StorageIssueKind = 'unreadableCopy' | 'unreadableWrites' | 'storageWriteFailed';

/** Something that the user must be told about their data. At most one issue has a given `id`. */
export type SyncIssue =
  | z.infer<typeof refusedWriteIssueSchema>
  | { id: string; kind: StorageIssueKind | 'refusedNotes' | 'invalidDocument' };
