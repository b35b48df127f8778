import { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import type { PendingWrite, PendingWrites } from './pendingWrites';
import type { RemoteDatabase } from './RemoteDatabase';
import { createRetryTimer } from './retryTimer';

const LAST_UPDATED_AT_ENTRY = 'lastUpdatedAt';
const CLOCK_TOLERANCE_MS = 10_000;

interface WriteReplayOptions {
  remote: RemoteDatabase;
  storage: AccountStorage;
  pendingWrites: PendingWrites;
  now(): number;
  onAccepted(write: PendingWrite, updatedAt: number): void;
  onRefused(write: PendingWrite): void;
}

/** Sends the pending writes one at a time, in order, while enabled. */
export interface WriteReplay {
  setEnabled(isEnabled: boolean): void;
  /** Call it after adding a write. */
  resume(): void;
}

export function createWriteReplay(options: WriteReplayOptions): WriteReplay {
  const { remote, storage, pendingWrites, now } = options;
  const retryTimer = createRetryTimer(() => void replayWrites());
  let lastUpdatedAt = storage.read(LAST_UPDATED_AT_ENTRY, z.number()) ?? 0;
  /** Server time minus phone time, measured once for each connection. */
  let clockOffsetMs: number | null = null;
  let isEnabled = false;
  let isReplaying = false;

  async function measureClockOffset(): Promise<number> {
    const serverTime = await remote.fetchServerTime();
    clockOffsetMs = serverTime - now();
    return clockOffsetMs;
  }

  /**
   * The edit's time on the server's clock. It is never in the future, which would lock the
   * document, and always after what the user saw or wrote before, which would lose the edit.
   */
  function computeUpdatedAt(write: PendingWrite, offsetMs: number): number {
    const editedAt = Math.round(Math.min(write.editedAt, now()) + offsetMs);
    return Math.max(editedAt, write.baseUpdatedAt + 1, lastUpdatedAt + 1);
  }

  function recordUpdatedAt(updatedAt: number): void {
    lastUpdatedAt = Math.max(lastUpdatedAt, updatedAt);
    void storage.save(LAST_UPDATED_AT_ENTRY, lastUpdatedAt);
  }

  async function sendWrite(write: PendingWrite, offsetMs: number): Promise<void> {
    if (write.updatedAt === null) {
      await pendingWrites.save({ ...write, updatedAt: computeUpdatedAt(write, offsetMs) });
      return;
    }
    if ((await remote.commit(write.patches, write.updatedAt)) === 'accepted') {
      recordUpdatedAt(write.updatedAt);
      options.onAccepted(write, write.updatedAt);
      return;
    }
    // The phone's clock may have been set forward since the offset was measured.
    const currentOffsetMs = await measureClockOffset();
    const updatedAt = computeUpdatedAt(write, currentOffsetMs);
    const wasInFuture = write.updatedAt > now() + currentOffsetMs + CLOCK_TOLERANCE_MS;
    if (wasInFuture && updatedAt < write.updatedAt) {
      await pendingWrites.save({ ...write, updatedAt });
      return;
    }
    // An attempt before a kill may have been accepted, so later edits must still follow this one.
    recordUpdatedAt(write.updatedAt);
    options.onRefused(write);
  }

  async function replayWrites(): Promise<void> {
    if (isReplaying) return;
    isReplaying = true;
    try {
      while (isEnabled) {
        const write = pendingWrites.list().find(({ isRefused }) => !isRefused);
        if (clockOffsetMs === null) await measureClockOffset();
        else if (write) await sendWrite(write, clockOffsetMs);
        else break;
        retryTimer.reset();
      }
    } catch {
      if (isEnabled) retryTimer.schedule();
    } finally {
      isReplaying = false;
    }
  }

  return {
    setEnabled(value) {
      isEnabled = value;
      clockOffsetMs = null;
      retryTimer.reset();
      void replayWrites();
    },
    resume: () => void replayWrites(),
  };
}
