import {
  formatAge,
  getScheduledItems,
  getTimedItems,
  MINUTE_MS,
  summarizeScheduleChanges,
} from '@cuelight/domain';
import History from 'lucide-react-native/icons/history';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useNow } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';
import { useAccount, useSession } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { findOwner } from '../../store/sharing/crewSelectors';
import { findSyncState } from '../../store/sharing/crewSyncState';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAskToMoveNotes } from '../notes/useAskToMoveNotes';
import { useNotes } from '../notes/useNotes';
import { ScheduleChangeRow } from './ScheduleChangeRow';
import { useUnseenChanges } from './useUnseenChanges';

const MAXIMUM_LISTED_CHANGES = 50;

function LastSync({ jobData }: { jobData: JobData }): ReactElement {
  const isOnline = useDevice((state) => state.isOnline);
  const isLive = useAccount((state) => state.listenerStatus === 'live');
  const lastSyncedAt = useAccount((state) => state.lastSyncedAt);
  const now = useNow(MINUTE_MS);
  const ownerName = findOwner(jobData)?.displayName || 'the owner';
  const age = lastSyncedAt === null ? 'Not synced yet' : `Synced ${formatAge(now - lastSyncedAt)}`;
  const status = isOnline && isLive ? 'Up to date' : age;
  const isNarrow = useIsNarrowLayout();
  return (
    <Row justify="center">
      <Icon source={Users} size={14} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.lastSync}
      >
        {isNarrow ? status : `Shared by ${ownerName} · ${status}`}
      </Text>
    </Row>
  );
}

function UnseenChanges({ jobData }: { jobData: JobData }): ReactElement | null {
  const { job, items } = jobData;
  const { sharing, uid } = useSession();
  const changes = useUnseenChanges(jobData);
  const notes = useNotes(job.id);
  const timeFormat = useTimeFormat(job.timeZone);
  const askToMoveNotes = useAskToMoveNotes();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (changes.length === 0) return null;

  function acknowledgeChanges(): void {
    const seenSchedule = sharing.seenSchedules.getState()[job.id];
    const receivedAt = findSyncState(jobData, uid)?.syncedAt ?? Infinity;
    const earlierNotes = notes.filter(({ capturedAt }) => capturedAt < receivedAt);
    const previousItems = getTimedItems(
      getScheduledItems({ ...job, ...seenSchedule?.shift }, items),
    );
    setIsSheetOpen(false);
    sharing.markScheduleSeen(jobData);
    void askToMoveNotes(earlierNotes, previousItems, getJobSchedule(jobData).timedItems);
  }

  const unlistedCount = changes.length - MAXIMUM_LISTED_CHANGES;
  return (
    <>
      <Notice
        tone="warning"
        icon={History}
        message={summarizeScheduleChanges(changes)}
        action={{ label: 'See changes', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <Sheet
          title="What changed"
          action={<Button label="Got it" isCompact onPress={acknowledgeChanges} />}
          onClose={() => setIsSheetOpen(false)}
        >
          <Text color="textSecondary">Your timeline and alarms already use the new times.</Text>
          <ListGroup>
            {changes.slice(0, MAXIMUM_LISTED_CHANGES).map((change) => (
              <ScheduleChangeRow key={change.entry.id} change={change} timeFormat={timeFormat} />
            ))}
          </ListGroup>
          {unlistedCount > 0 && (
            <Text color="textSecondary" align="center">
              And {unlistedCount} more
            </Text>
          )}
        </Sheet>
      )}
    </>
  );
}

/** For crew: what the owner changed since they last looked, and when this phone last synced. */
export function CrewChanges({ jobData }: { jobData: JobData }): ReactElement | null {
  if (jobData.role !== 'crew') return null;
  return (
    <Column gap="sm">
      <UnseenChanges jobData={jobData} />
      <LastSync jobData={jobData} />
    </Column>
  );
}

const styles = StyleSheet.create({ lastSync: { flexShrink: 1 } });
