import { spacing } from '@cuelight/theme';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { AlarmPermissionBanner } from '../../components/alarms/AlarmPermissionBanner';
import { FormerJobNotice } from '../../components/crew/FormerJobNotice';
import { PendingReviews } from '../../components/imports/PendingReviews';
import { UnfinishedUpload } from '../../components/imports/UnfinishedUpload';
import { SyncStatus } from '../../components/SyncStatus';
import { useCalendarSync } from '../../hooks/useCalendarSync';
import { useDevice } from '../../hooks/useRuntime';
import { ErrorNotice } from '../../ui/Notice';
import { SCREEN_MARGIN, useBottomInset } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { Column } from '../../ui/Stack';
import { useColors } from '../../ui/theme';
import { CurrentJobCard } from './CurrentJobCard';
import { JobCard } from './JobCard';
import type { JobListEntry } from './jobList';
import { PastJobsFooter } from './JobListStates';
import type { JobList } from './useJobList';

function renderEntry({ item: entry }: ListRenderItemInfo<JobListEntry>): ReactElement {
  if (entry.kind === 'heading') {
    return (
      <View style={styles.heading}>
        <SectionHeader title={entry.title} />
      </View>
    );
  }
  return (
    <View style={styles.card}>
      {entry.kind === 'hero' ? (
        <CurrentJobCard jobData={entry.jobData} />
      ) : (
        <JobCard job={entry.job} isPast={entry.isPast} />
      )}
    </View>
  );
}

interface JobListViewProps {
  list: JobList;
  isPast: boolean;
  emptyState: ReactElement | null;
}

export function JobListView({ list, isPast, emptyState }: JobListViewProps): ReactElement {
  const colors = useColors();
  const paddingBottom = useBottomInset();
  const { isSyncing, errorMessage, syncCalendar } = useCalendarSync();
  const { entries, pastJobs, status } = list;
  const isOnline = useDevice((state) => state.isOnline);
  // `emptyState` then says that the phone is offline.
  const isLoadingOffline = status === 'loading' && !isOnline;

  function refreshJobs(): void {
    void syncCalendar();
    if (isPast) pastJobs.reload();
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      // A job that is inserted at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
      onEndReached={isPast && pastJobs.status === 'idle' ? pastJobs.loadNextPage : undefined}
      refreshControl={
        <RefreshControl
          refreshing={isSyncing}
          onRefresh={refreshJobs}
          tintColor={colors.primary}
          colors={[colors.primary]}
        />
      }
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {!isLoadingOffline && <SyncStatus />}
          <ErrorNotice
            message={errorMessage}
            action={{ label: 'Try again', onPress: refreshJobs }}
          />
          {status === 'ready' && !isPast && <AlarmPermissionBanner />}
          {!isPast && <FormerJobNotice />}
          {!isPast && <UnfinishedUpload />}
          {!isPast && <PendingReviews />}
          {/* An empty last child adds the gap only when a notice precedes it. */}
          <View />
        </Column>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {entries.length === 0 && emptyState}
          {isPast && <PastJobsFooter pastJobs={pastJobs} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  card: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  footer: { paddingHorizontal: SCREEN_MARGIN },
});
