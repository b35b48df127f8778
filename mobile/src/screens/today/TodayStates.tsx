import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { FormerJobNotice } from '../../components/crew/FormerJobNotice';
import { SyncStatus } from '../../components/SyncStatus';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useDevice } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { MessageState } from '../../ui/MessageState';
import { ScreenScroll } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';

/** Shown until the run sheet has reached this phone for the first time. */
export function TodayLoading(): ReactElement {
  const isOnline = useDevice((state) => state.isOnline);
  return (
    <ScreenScroll>
      {isOnline ? (
        <>
          <SyncStatus />
          <Skeleton heights={[128, 64, 64, 64, 64]} />
        </>
      ) : (
        <MessageState
          icon={CloudOff}
          tone="neutral"
          title="Not saved on this phone yet"
          message="Connect once, and your timeline works without signal from then on."
        />
      )}
    </ScreenScroll>
  );
}

export function NoCurrentJob(): ReactElement {
  const openGatedAction = usePlanGate();
  return (
    <ScreenScroll>
      <SyncStatus />
      <FormerJobNotice />
      <MessageState
        icon={CalendarClock}
        title="Nothing coming up"
        message="Your next job appears here as a live timeline, with an alarm before each moment."
        action={{ label: 'Upload run sheet', onPress: () => openGatedAction({ kind: 'upload' }) }}
      >
        <Button
          label="Add job"
          variant="outline"
          onPress={() => openGatedAction({ kind: 'addJob' })}
        />
      </MessageState>
    </ScreenScroll>
  );
}
