import type { Unsubscribe } from '../services/Unsubscribe';
import type { RemoteObserver } from './RemoteDatabase';
import { createRetryTimer } from './retryTimer';

type StatusObserver = Pick<RemoteObserver<unknown>, 'onCurrentChange' | 'onError'>;

export interface ListenerDefinition {
  listen(observer: StatusObserver): Unsubscribe;
  /** Without it, a denial counts as a failure and the listener is retried. */
  onDenied?(): void;
}

interface Listener {
  status: 'waiting' | 'current' | 'denied' | 'failed';
  definition: ListenerDefinition;
  unsubscribe: Unsubscribe;
}

export type ListenerStatus = 'connecting' | 'live' | 'failed';

/** Keeps the running listeners equal to a set of definitions, and restarts those that fail. */
export interface ListenerPool {
  setListeners(definitionsByKey: ReadonlyMap<string, ListenerDefinition>): void;
}

export function createListenerPool(onStatusChange: (status: ListenerStatus) => void): ListenerPool {
  const listeners = new Map<string, Listener>();
  const retryTimer = createRetryTimer(() => {
    for (const [key, { status, definition }] of listeners) {
      if (status === 'failed') startListener(key, definition);
    }
  });
  let poolStatus: ListenerStatus = 'connecting';

  function getStatus(): ListenerStatus {
    const statuses = new Set([...listeners.values()].map(({ status }) => status));
    if (statuses.has('failed')) return 'failed';
    return statuses.size === 0 || statuses.has('waiting') ? 'connecting' : 'live';
  }

  function reportStatus(): void {
    const status = getStatus();
    if (status === 'live' || listeners.size === 0) retryTimer.reset();
    if (status === poolStatus) return;
    poolStatus = status;
    onStatusChange(status);
  }

  function startListener(key: string, definition: ListenerDefinition): void {
    const listener: Listener = {
      status: 'waiting',
      definition,
      unsubscribe: definition.listen({
        onCurrentChange(isCurrent) {
          listener.status = isCurrent ? 'current' : 'waiting';
          reportStatus();
        },
        onError(kind) {
          listener.status = kind === 'denied' && definition.onDenied ? 'denied' : 'failed';
          if (listener.status === 'denied') definition.onDenied?.();
          else retryTimer.schedule();
          reportStatus();
        },
      }),
    };
    listeners.set(key, listener);
  }

  return {
    setListeners(definitionsByKey) {
      for (const [key, listener] of listeners) {
        if (definitionsByKey.has(key)) continue;
        listener.unsubscribe();
        listeners.delete(key);
      }
      for (const [key, definition] of definitionsByKey) {
        if (!listeners.has(key)) startListener(key, definition);
      }
      reportStatus();
    },
  };
}
