import { getTimeZone, uses24HourClock } from 'react-native-localize';
import type { ClockService } from '../services/ClockService';
import type { LifecycleService } from '../services/LifecycleService';
import { findKnownTimeZone } from './findKnownTimeZone';

/** The zone can change while the app is in the foreground, and no library reports it. */
const TIME_ZONE_POLL_INTERVAL_MS = 30_000;

export function createClockService(
  lifecycle: Pick<LifecycleService, 'onForeground'>,
): ClockService {
  return {
    now: () => Date.now(),
    getTimeZone: () => findKnownTimeZone(getTimeZone()),
    uses24HourClock,
    onChange(listener) {
      let timeZone = getTimeZone();
      const timer = setInterval(() => {
        if (getTimeZone() !== timeZone) {
          timeZone = getTimeZone();
          listener();
        }
      }, TIME_ZONE_POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.onForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
