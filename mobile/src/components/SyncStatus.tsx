import { formatAge, formatCount, MINUTE_MS } from '@cuelight/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useNow } from '../hooks/useNow';
import { useAccount } from '../hooks/useSession';
import { Notice } from '../ui/Notice';
import { SYNC_DELAY_LABELS, useSyncDelay, type SyncDelay } from './useSyncDelay';

export function SyncDelayNotice({ delay }: { delay: SyncDelay }): ReactElement {
  const pendingWriteCount = useAccount((state) => state.pendingWriteCount);
  const lastSyncedAt = useAccount((state) => state.lastSyncedAt);
  const now = useNow(MINUTE_MS);
  const sentences = [`${SYNC_DELAY_LABELS[delay]}.`];
  if (pendingWriteCount > 0)
    sentences.push(`${formatCount(pendingWriteCount, 'change')} saved on this phone.`);
  else if (lastSyncedAt !== null) sentences.push(`Last synced ${formatAge(now - lastSyncedAt)}.`);
  return <Notice icon={delay === 'offline' ? CloudOff : RefreshCw} message={sentences.join(' ')} />;
}

/** Says when the phone is offline or behind the server. Shows nothing while it is in sync. */
export function SyncStatus(): ReactElement | null {
  const delay = useSyncDelay();
  return delay && <SyncDelayNotice delay={delay} />;
}
