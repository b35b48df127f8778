import type { Alarm } from '@cuelight/domain';
import type { PushMessage, PushService } from '../../mobile/src/services/PushService';
import { createEmitter } from './createEmitter';

export interface FakePush extends PushService {
  getScheduledAlarms(): readonly Alarm[];
  tapAlarm(message: PushMessage): void;
  /** Makes `schedule` reject with `error` until it is set to `null`. */
  setFailure(error: Error | null): void;
}

const IOS_PENDING_LIMIT = 64;

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  let scheduledAlarms: readonly Alarm[] = [];
  let failure: Error | null = null;

  return {
    register: async () => ({ pendingLimit: IOS_PENDING_LIMIT }),
    onMessage: messages.subscribe,
    async schedule(alarms) {
      if (failure) throw failure;
      scheduledAlarms = alarms;
    },
    getScheduledAlarms: () => scheduledAlarms,
    tapAlarm: ({ kind, jobId, itemId }) => messages.emit({ kind, jobId, itemId }),
    setFailure(error) {
      failure = error;
    },
  };
}
