import { useEffect, useState } from 'react';
import { useDevice } from '../hooks/useRuntime';
import { useAccount } from '../hooks/useSession';
import { hasUnsentWrites } from '../sync/AccountState';

/** A normal sync finishes sooner, so the status does not flash on each edit. */
const SLOW_SYNC_MS = 5000;

export const SYNC_DELAY_LABELS = { offline: 'Offline', slow: 'Waiting for signal' };

export type SyncDelay = keyof typeof SYNC_DELAY_LABELS;

function useIsSlow(isWaiting: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timeout = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timeout);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isSlow;
}

/** Why the phone is behind the server. `null` while it is in sync. */
export function useSyncDelay(): SyncDelay | null {
  const isOnline = useDevice((state) => state.isOnline);
  const isWaiting = useAccount(
    (state) => state.listenerStatus !== 'live' || hasUnsentWrites(state),
  );
  const isSlow = useIsSlow(isOnline && isWaiting);
  if (!isOnline) return 'offline';
  return isSlow ? 'slow' : null;
}
