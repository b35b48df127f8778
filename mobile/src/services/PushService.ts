import type { Alarm } from '@cuelight/domain';
import type { Unsubscribe } from './Unsubscribe';

export interface PushRegistration {
  /** How many pending alarms the platform holds. */
  pendingLimit: number;
}

/** A tap on an alarm, including the tap that launched the app. */
export type PushMessage = Pick<Alarm, 'kind' | 'jobId' | 'itemId'>;

export interface PushService {
  /** Creates the channels and actions. It shows no permission prompt. */
  register(): Promise<PushRegistration>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Makes the system's pending list equal to `alarms`. Rejects if any could not be scheduled. */
  schedule(alarms: readonly Alarm[]): Promise<void>;
}
