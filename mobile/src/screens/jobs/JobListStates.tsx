import { spacing } from '@cuelight/theme';
import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormerJobList } from '../../components/notes/FormerJobList';
import { usePlanGate } from '../../hooks/usePlanGate';
import { useDevice } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import { MessageState } from '../../ui/MessageState';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { AddOptions } from './AddOptions';
import type { JobPeriod } from './useJobList';
import type { PastJobs } from './usePastJobs';

export function LoadingJobs(): ReactElement {
  if (useDevice((state) => state.isOnline)) return <Skeleton />;
  return (
    <MessageState
      icon={CloudOff}
      tone="neutral"
      title="Your jobs aren’t on this phone yet"
      message="Connect once to bring them in. After that they work without signal."
    />
  );
}

export function NoUpcomingJobs(): ReactElement {
  const openGatedAction = usePlanGate();
  return (
    <>
      <MessageState
        icon={CalendarCheck}
        title="Nothing coming up"
        message="Add your next job when it’s booked."
      />
      <Column gap="xl">
        <AddOptions onChoose={openGatedAction} />
        <FormerJobList />
      </Column>
    </>
  );
}

interface NoMatchesProps {
  period: JobPeriod;
  onChangePeriod(period: JobPeriod): void;
}

export function NoMatches({ period, onChangePeriod }: NoMatchesProps): ReactElement {
  const otherPeriod = period === 'past' ? 'upcoming' : 'past';
  return (
    <MessageState
      icon={SearchX}
      tone="neutral"
      title={`No ${period} jobs match`}
      message="Try part of the title, the venue or the month."
      action={{ label: `Search ${otherPeriod} jobs`, onPress: () => onChangePeriod(otherPeriod) }}
    />
  );
}

export function NoPastJobs(): ReactElement | null {
  if (useAccount((state) => state.formerJobs.length > 0)) return null;
  return (
    <MessageState
      icon={Archive}
      tone="neutral"
      title="No past jobs yet"
      message="Finished jobs move here, with their notes ready to export."
    />
  );
}

function PageStatus({ pastJobs }: { pastJobs: PastJobs }): ReactElement | null {
  const isOnline = useDevice((state) => state.isOnline);
  if (pastJobs.status === 'complete') return null;
  if (!isOnline)
    return <Notice icon={CloudOff} message="Older jobs load when you’re back online." />;
  if (pastJobs.status !== 'failed') return <Skeleton heights={[96, 96]} />;
  return (
    <ErrorNotice
      message="Couldn’t load older jobs."
      action={{ label: 'Try again', onPress: pastJobs.loadNextPage }}
    />
  );
}

export function PastJobsFooter({ pastJobs }: { pastJobs: PastJobs }): ReactElement {
  return (
    <Column gap="lg" style={styles.footer}>
      <PageStatus pastJobs={pastJobs} />
      <FormerJobList />
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.xs } });
