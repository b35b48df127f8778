import type { ListenerStatus } from './listenerPool';
import type { RemoteDatabase } from './RemoteDatabase';
import { createRetryTimer } from './retryTimer';

/** The delay keeps growing, so that a slow first sync gets the time that it needs. */
export const RECONNECT_DELAYS = { firstDelayMs: 8000, maximumDelayMs: 300_000 };

/**
 * Firestore's connection. After a failure the SDK can back off for over a minute while the phone
 * has signal again, so a connection that makes no progress is replaced.
 */
export interface Connection {
  setEnabled(isEnabled: boolean): void;
  setListenerStatus(status: ListenerStatus): void;
  /** Replaces the connection, if it is enabled. */
  reconnect(): Promise<void>;
  stop(): void;
}

export function createConnection(remote: Pick<RemoteDatabase, 'setNetworkEnabled'>): Connection {
  let isEnabled = false;
  let listenerStatus: ListenerStatus = 'connecting';

  const retryTimer = createRetryTimer(() => {
    void reconnect();
    updateTimer();
  }, RECONNECT_DELAYS);

  function updateTimer(): void {
    if (isEnabled && listenerStatus !== 'live') retryTimer.schedule();
    else retryTimer.reset();
  }

  async function reconnect(): Promise<void> {
    if (isEnabled)
      await Promise.all([remote.setNetworkEnabled(false), remote.setNetworkEnabled(true)]);
  }

  return {
    reconnect,
    setEnabled(value) {
      isEnabled = value;
      void remote.setNetworkEnabled(value);
      updateTimer();
    },
    setListenerStatus(status) {
      listenerStatus = status;
      updateTimer();
    },
    stop() {
      isEnabled = false;
      updateTimer();
    },
  };
}
