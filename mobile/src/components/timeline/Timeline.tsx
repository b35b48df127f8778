import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTravelLegs } from '../../hooks/useTravelLegs';
import type { JobData } from '../../sync/AccountState';
import { SCREEN_MARGIN, ScreenScroll } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { UnappliedSheetNotice } from '../imports/UnappliedSheetNotice';
import { SyncStatus } from '../SyncStatus';
import { NowNextBanner } from './banner/NowNextBanner';
import { EmptyTimeline } from './EmptyTimeline';
import { TimelineList } from './TimelineList';
import { TimelineNotices } from './TimelineNotices';

/** A loaded job's Now/Next banner and rows. It fills its parent and scrolls by itself. */
export function Timeline({ jobData }: { jobData: JobData }): ReactElement {
  const legs = useTravelLegs(jobData);
  if (jobData.items.length === 0) {
    return (
      <ScreenScroll>
        <SyncStatus />
        <UnappliedSheetNotice jobId={jobData.job.id} />
        <EmptyTimeline jobData={jobData} />
      </ScreenScroll>
    );
  }
  return (
    <Column fills>
      <Column gap="sm" style={styles.top}>
        <NowNextBanner jobData={jobData} legs={legs} />
        <TimelineNotices jobData={jobData} />
      </Column>
      <TimelineList key={jobData.job.id} jobData={jobData} legs={legs} />
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
});
