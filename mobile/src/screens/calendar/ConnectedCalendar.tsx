import { unhideCalendarEventCallable, type CalendarSyncResult } from '@cuelight/domain';
import { useState, type ReactElement } from 'react';
import type { RequestState } from '../../hooks/useRequest';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { selectCalendars, syncCalendar } from '../../store/calendar/calendarActions';
import { ErrorNotice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/ToastProvider';
import { CalendarChoices } from './CalendarChoices';
import { describeSyncResult } from './describeSyncResult';
import { DisconnectButton } from './DisconnectButton';
import { HiddenEvents } from './HiddenEvents';
import { SyncCard } from './SyncCard';
import { useCalendarOverview } from './useCalendarOverview';

/** `request` is the screen's, so it also covers the first sync, and the screen shows its error. */
export function ConnectedCalendar({ request }: { request: RequestState }): ReactElement {
  const session = useSession();
  const showToast = useToast();
  const isOnline = useDevice((state) => state.isOnline);
  const { overview, errorMessage, loadOverview } = useCalendarOverview();
  const [changingId, setChangingId] = useState<string | null>(null);
  const listProps = { changingId, isDisabled: request.isPending || !isOnline };

  /** Each operation ends in a sync. Its change is saved even if that fails, so the lists always reload. */
  function startOperation(
    rowId: string | null,
    runOperation: () => Promise<CalendarSyncResult>,
  ): void {
    void request.run(async () => {
      setChangingId(rowId);
      const result = await runOperation().finally(async () => {
        await loadOverview();
        setChangingId(null);
      });
      showToast({ message: describeSyncResult(result) });
    });
  }

  return (
    <>
      <SyncCard
        isSyncing={request.isPending}
        onSync={() => startOperation(null, () => syncCalendar(session))}
      />
      <Section title="Calendars">
        {isOnline && request.errorMessage === null && (
          <ErrorNotice
            message={errorMessage}
            action={{ label: 'Try again', onPress: () => void loadOverview() }}
          />
        )}
        {!overview && isOnline && errorMessage === null && <Skeleton heights={[172]} />}
        {!overview && !isOnline && (
          <Text variant="caption" color="textSecondary">
            Go online to choose calendars.
          </Text>
        )}
        {overview && (
          <CalendarChoices
            {...listProps}
            calendars={overview.calendars}
            onChange={(id, selectedIds) =>
              startOperation(id, () => selectCalendars(session, selectedIds))
            }
          />
        )}
      </Section>
      {overview && (
        <HiddenEvents
          {...listProps}
          events={overview.hiddenEvents}
          onUnhide={(id) =>
            startOperation(id, () =>
              session.callFunction(unhideCalendarEventCallable, { hiddenEventId: id }),
            )
          }
        />
      )}
      <DisconnectButton />
    </>
  );
}
