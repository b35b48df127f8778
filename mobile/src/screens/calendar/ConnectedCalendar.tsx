import { unhideCalendarEventCallable, type CalendarSyncResult } from '@cuelight/domain';
import { useState, type ReactElement } from 'react';
import { useRequest } from '../../hooks/useRequest';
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

interface ConnectedCalendarProps {
  isFirstSyncRunning: boolean;
  onOperationStart(): void;
}

export function ConnectedCalendar({
  isFirstSyncRunning,
  onOperationStart,
}: ConnectedCalendarProps): ReactElement {
  const session = useSession();
  const showToast = useToast();
  const request = useRequest();
  const isOnline = useDevice((state) => state.isOnline);
  const { overview, errorMessage, loadOverview } = useCalendarOverview();
  const [changingId, setChangingId] = useState<string | null>(null);
  const isSyncing = isFirstSyncRunning || request.isPending;
  const listProps = { changingId, isDisabled: isSyncing || !isOnline };

  /** Each operation ends in a sync. Its change is saved even if that fails, so the lists always reload. */
  function startOperation(
    rowId: string | null,
    runOperation: () => Promise<CalendarSyncResult>,
  ): void {
    void request.run(async () => {
      onOperationStart();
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
      {isOnline && <ErrorNotice message={request.errorMessage} />}
      <SyncCard
        isSyncing={isSyncing}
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
