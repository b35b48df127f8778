import { syncCalendar } from '../store/calendar/calendarActions';
import { getCalendarStatus } from '../store/calendar/calendarStatus';
import { useRequest } from './useRequest';
import { useSession } from './useSession';

interface CalendarSync {
  isSyncing: boolean;
  errorMessage: string | null;
  /** Does nothing without a connected calendar and a plan. Never rejects. */
  syncCalendar(): Promise<void>;
}

export function useCalendarSync(): CalendarSync {
  const session = useSession();
  const request = useRequest();
  return {
    isSyncing: request.isPending,
    errorMessage: request.errorMessage,
    async syncCalendar() {
      const status = getCalendarStatus(
        session.account.getState().user,
        session.services.clock.now(),
      );
      if (status === 'connected' || status === 'needsReconnect') {
        await request.run(() => syncCalendar(session));
      }
    },
  };
}
