/** Something that the user must be told about their data. At most one issue has a given `id`. */
export type SyncIssue =
  | { id: string; kind: 'refusedWrite'; description: string }
  | { id: 'refusedNotes'; kind: 'refusedNotes' }
  | { id: StorageIssueKind; kind: StorageIssueKind }
  | { id: 'invalidDocument'; kind: 'invalidDocument' };

export type StorageIssueKind = 'unreadableCopy' | 'unreadableWrites' | 'storageWriteFailed';
