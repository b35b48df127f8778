import { formatAge, MINUTE_MS } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useAccount } from '../../hooks/useSession';
import { getCalendarStatus, type CalendarStatus } from '../../store/calendar/calendarStatus';
import { ListRow, type ListRowProps } from '../../ui/ListRow';

export function CalendarSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const openGatedAction = usePlanGate();
  const user = useAccount((state) => state.user);
  const now = useNow(MINUTE_MS);
  const status = getCalendarStatus(user, now);
  const syncedAt = user?.calendarSyncedAt ?? null;

  const rows: Record<CalendarStatus, ListRowProps> = {
    disconnected: { title: 'Connect calendar', subtitle: 'Jobs appear from Google Calendar' },
    connected: {
      title: 'Google Calendar',
      subtitle: syncedAt === null ? 'Connected' : `Synced ${formatAge(now - syncedAt)}`,
    },
    paused: { title: 'Google Calendar', subtitle: 'Paused until you have a plan', tone: 'warning' },
    needsReconnect: {
      title: 'Reconnect calendar',
      subtitle: 'Cuelight can’t read your Google Calendar',
      icon: CalendarX,
      tone: 'warning',
    },
  };

  function openCalendar(): void {
    // Disconnecting needs no plan.
    if (status === 'disconnected') openGatedAction({ kind: 'calendar' });
    else navigation.navigate('Calendar');
  }

  return <ListRow icon={Calendar} onPress={openCalendar} {...rows[status]} />;
}
