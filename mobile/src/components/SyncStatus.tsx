import { formatAge, formatCount, MINUTE_MS } from '@cuelight/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactElement } from 'react';
import { useNow } from '../hooks/useNow';
import { useDevice } from '../hooks/useRuntime';
import { useAccount } from '../hooks/useSession';
import { Notice } from '../ui/Notice';

/** A normal sync finishes sooner, so the status does not flash on each edit. */
const SLOW_SYNC_MS = 5000;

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

function UnsyncedNotice({ isOnline }: { isOnline: boolean }): ReactElement {
  const pendingWriteCount = useAccount((state) => state.pendingWriteCount);
  const lastSyncedAt = useAccount((state) => state.lastSyncedAt);
  const now = useNow(MINUTE_MS);
  const sentences = [isOnline ? 'Waiting for signal.' : 'Offline.'];
  if (pendingWriteCount > 0)
    sentences.push(`${formatCount(pendingWriteCount, 'change')} saved on this phone.`);
  else if (lastSyncedAt !== null) sentences.push(`Last synced ${formatAge(now - lastSyncedAt)}.`);
  return <Notice icon={isOnline ? RefreshCw : CloudOff} message={sentences.join(' ')} />;
}

/** Says when the phone is offline or behind the server. Shows nothing while it is in sync. */
export function SyncStatus(): ReactElement | null {
  const isOnline = useDevice((state) => state.isOnline);
  const isWaiting = useAccount(
    (state) => state.listenerStatus !== 'live' || state.pendingWriteCount > state.refusedWriteCount,
  );
  const isSlow = useIsSlow(isOnline && isWaiting);
  return !isOnline || isSlow ? <UnsyncedNotice isOnline={isOnline} /> : null;
}
