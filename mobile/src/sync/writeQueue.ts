import type { AccountStorage } from './accountStorage';
import { isSameDocument, type Patch } from './patches';
import type { PendingWrite, PendingWrites } from './pendingWrites';
import type { RemoteDatabase } from './RemoteDatabase';
import type { ServerCopy } from './serverCopy';
import type { SyncIssue } from './syncIssues';
import { createWriteReplay } from './writeReplay';

interface WriteQueueOptions {
  remote: RemoteDatabase;
  storage: AccountStorage;
  serverCopy: ServerCopy;
  pendingWrites: PendingWrites;
  now(): number;
  createId(): string;
  onScopesChange(scopeIds: string[]): void;
  onIssue(issue: SyncIssue): void;
}

export interface WriteQueue {
  add(description: string | null, patches: Patch[]): Promise<void>;
  retryRefusedNotes(): void;
  setEnabled(isEnabled: boolean): void;
}

export function createWriteQueue(options: WriteQueueOptions): WriteQueue {
  const { serverCopy, pendingWrites, now } = options;

  function reportChange({ patches }: PendingWrite): void {
    options.onScopesChange([...new Set(patches.map(({ scopeId }) => scopeId))]);
  }

  function acceptWrite(write: PendingWrite, updatedAt: number): void {
    // In this order, a kill between the two leaves the write to be replayed, never lost.
    serverCopy.applyCommit(write.patches, updatedAt);
    void pendingWrites.remove(write);
    reportChange(write);
  }

  function refuseWrite(write: PendingWrite): void {
    const { id, description, patches } = write;
    if (patches.every(({ collection }) => collection === 'notes')) {
      void pendingWrites.save({ ...write, isRefused: true });
      options.onIssue({ id: 'refusedNotes', kind: 'refusedNotes' });
    } else {
      if (description !== null) options.onIssue({ id, kind: 'refusedWrite', description });
      void pendingWrites.remove(write);
    }
    reportChange(write);
  }

  const replay = createWriteReplay({ ...options, onAccepted: acceptWrite, onRefused: refuseWrite });

  function enqueueWrite(
    content: Pick<PendingWrite, 'id' | 'sequence' | 'description' | 'patches'>,
  ): Promise<void> {
    const baseUpdatedAt = serverCopy.getUpdatedAt(content.patches);
    const write = { ...content, editedAt: now(), baseUpdatedAt, updatedAt: null, isRefused: false };
    const saved = pendingWrites.save(write);
    reportChange(write);
    replay.resume();
    return saved;
  }

  function retryRefusedWrites(isSelected: (write: PendingWrite) => boolean): void {
    const writes = pendingWrites.list().filter((write) => write.isRefused && isSelected(write));
    for (const write of writes) void enqueueWrite(write);
  }

  if (pendingWrites.list().some(({ isRefused }) => isRefused)) {
    options.onIssue({ id: 'refusedNotes', kind: 'refusedNotes' });
  }

  return {
    async add(description, patches) {
      if (patches.length === 0) return;
      // The user edited the refused note as this phone shows it, so that version goes first.
      retryRefusedWrites((write) =>
        write.patches.some((refused) => patches.some((patch) => isSameDocument(patch, refused))),
      );
      const sequence = (pendingWrites.list().at(-1)?.sequence ?? 0) + 1;
      await enqueueWrite({ id: options.createId(), sequence, description, patches });
    },
    retryRefusedNotes: () => retryRefusedWrites(() => true),
    setEnabled: replay.setEnabled,
  };
}
