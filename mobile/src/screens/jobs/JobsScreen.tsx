import { spacing } from '@cuelight/theme';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { JoinByLinkSheet } from '../../components/crew/JoinByLinkSheet';
import { usePlanGate } from '../../hooks/usePlanGate';
import { IconButton } from '../../ui/IconButton';
import { Screen, SCREEN_MARGIN } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { AddOptions } from './AddOptions';
import { LoadingJobs, NoMatches, NoPastJobs, NoUpcomingJobs } from './JobListStates';
import { JobListView } from './JobListView';
import { JoinButton } from './JoinButton';
import { NoJobs } from './NoJobs';
import { useJobList, type JobPeriod } from './useJobList';

const PERIODS: Segment<JobPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function JobsScreen(): ReactElement {
  const openGatedAction = usePlanGate();
  const [period, setPeriod] = useState<JobPeriod>('upcoming');
  /** `null` while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'add' | 'join' | null>(null);
  const list = useJobList(period, query ?? '');
  const isReady = list.status === 'ready';
  const isPast = isReady && period === 'past';

  function renderEmptyState(): ReactElement | null {
    if (list.status === 'loading') return <LoadingJobs />;
    if (list.status === 'empty') return <NoJobs onJoin={() => setOpenSheet('join')} />;
    if (isPast && list.pastJobs.status !== 'complete') return null;
    if (query?.trim()) return <NoMatches period={period} onChangePeriod={setPeriod} />;
    return isPast ? <NoPastJobs /> : <NoUpcomingJobs />;
  }

  return (
    <Screen>
      <ScreenHeader title="Jobs">
        {isReady && (
          <>
            {query === null ? (
              <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />
            ) : (
              <IconButton icon={X} label="Close search" onPress={() => setQuery(null)} />
            )}
            <IconButton
              icon={Plus}
              label="Add"
              variant="primary"
              onPress={() => setOpenSheet('add')}
            />
          </>
        )}
      </ScreenHeader>
      {isReady && (
        <Column gap="sm" style={styles.controls}>
          {query !== null && (
            <TextField
              label="Search jobs"
              isLabelHidden
              icon={Search}
              placeholder="Title, venue or month"
              value={query}
              onChangeText={setQuery}
              autoFocus
              autoCorrect={false}
              returnKeyType="search"
            />
          )}
          <SegmentedControl<JobPeriod>
            label="Jobs to show"
            role="tab"
            segments={PERIODS}
            value={period}
            onChange={setPeriod}
          />
        </Column>
      )}
      <JobListView key={period} list={list} isPast={isPast} emptyState={renderEmptyState()} />
      {openSheet === 'add' && (
        <Sheet title="New job" onClose={() => setOpenSheet(null)}>
          <AddOptions
            onChoose={(action) => {
              setOpenSheet(null);
              openGatedAction(action);
            }}
          />
          <JoinButton onPress={() => setOpenSheet('join')} />
        </Sheet>
      )}
      {openSheet === 'join' && <JoinByLinkSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
