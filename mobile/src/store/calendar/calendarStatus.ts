import { getActiveTier, type User } from '@cuelight/domain';

/** `paused` is a connection whose plan has lapsed. */
export type CalendarStatus = 'disconnected' | 'paused' | 'needsReconnect' | 'connected';

export function getCalendarStatus(user: User | null, now: number): CalendarStatus {
  if (!user || (!user.calendarConnected && !user.calendarNeedsReconnect)) return 'disconnected';
  if (getActiveTier(user, now) === 'none') return 'paused';
  return user.calendarNeedsReconnect ? 'needsReconnect' : 'connected';
}
