import { MINUTE_MS } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useRequest } from '../../hooks/useRequest';
import { useDevice } from '../../hooks/useRuntime';
import { useAccount, useSession } from '../../hooks/useSession';
import { findGateReason } from '../../store/billing/findGateReason';
import { connectCalendar } from '../../store/calendar/calendarActions';
import { getCalendarStatus } from '../../store/calendar/calendarStatus';
import { Button } from '../../ui/Button';
import { MessageState } from '../../ui/MessageState';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen, SCREEN_MARGIN, ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useToast } from '../../ui/ToastProvider';
import { CalendarIntroduction } from './CalendarIntroduction';
import { ConnectedCalendar } from './ConnectedCalendar';
import { describeSyncResult } from './describeSyncResult';
import { DisconnectButton } from './DisconnectButton';

export function CalendarScreen(): ReactElement {
  const session = useSession();
  const showToast = useToast();
  const openGatedAction = usePlanGate();
  const request = useRequest();
  const isOnline = useDevice((state) => state.isOnline);
  const now = useNow(MINUTE_MS);
  const status = useAccount((state) => getCalendarStatus(state.user, now));
  const needsPlan = useAccount(
    (state) => findGateReason({ kind: 'calendar' }, state, now) !== null,
  );

  async function connect(): Promise<void> {
    const result = await connectCalendar(session);
    if (result) showToast({ message: describeSyncResult(result) });
  }

  return (
    <Screen>
      <ScreenHeader title="Google Calendar" exit="back" />
      <View style={styles.notice}>
        {isOnline ? (
          <ErrorNotice message={status === 'paused' ? null : request.errorMessage} />
        ) : (
          <Notice icon={CloudOff} message="You’re offline. Your jobs stay as they are." />
        )}
      </View>
      <ScreenScroll>
        {status === 'disconnected' && <CalendarIntroduction />}
        {status === 'connected' && <ConnectedCalendar request={request} />}
        {status === 'needsReconnect' && (
          <MessageState
            icon={CalendarX}
            tone="warning"
            title="Cuelight can’t read your calendar"
            message="Your jobs are safe. Reconnect to keep them up to date."
          />
        )}
        {status === 'paused' && (
          <MessageState
            icon={CalendarOff}
            tone="warning"
            title="Syncing is paused"
            message="Your plan has ended. Your jobs are safe, and syncing resumes with any plan."
          />
        )}
      </ScreenScroll>
      {status !== 'connected' && (
        <ScreenFooter>
          {needsPlan ? (
            <Button label="See plans" onPress={() => openGatedAction({ kind: 'calendar' })} />
          ) : (
            <Button
              label={status === 'needsReconnect' ? 'Reconnect calendar' : 'Connect Google Calendar'}
              isLoading={request.isPending}
              isDisabled={!isOnline}
              onPress={() => void request.run(connect)}
            />
          )}
          {status !== 'disconnected' && <DisconnectButton />}
        </ScreenFooter>
      )}
    </Screen>
  );
}

// The notice is outside the scroll view, so a failure shows wherever the user has scrolled to.
const styles = StyleSheet.create({
  notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xs },
});
