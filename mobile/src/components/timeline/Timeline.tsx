import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTravelLegs } from '../../hooks/useTravelLegs';
import type { JobData } from '../../sync/AccountState';
import { SCREEN_MARGIN, ScreenScroll } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { AlarmPermissionBanner } from '../alarms/AlarmPermissionBanner';
import { CrewChanges } from '../crew/CrewChanges';
import { UnappliedSheetNotice } from '../imports/UnappliedSheetNotice';
import { SyncStatus } from '../SyncStatus';
import { NowNextBanner } from './banner/NowNextBanner';
import { EmptyTimeline } from './EmptyTimeline';
import { TimelineList } from './TimelineList';

/** At a font scale of 1. In a shorter window, pinned notices would leave no room for the rows. */
const MINIMUM_PINNING_HEIGHT = 500;

/** A loaded job's Now/Next banner and rows. It fills its parent and scrolls by itself. */
export function Timeline({ jobData }: { jobData: JobData }): ReactElement {
  const legs = useTravelLegs(jobData);
  const { height, fontScale } = useWindowDimensions();
  if (jobData.items.length === 0) {
    return (
      <ScreenScroll>
        <SyncStatus />
        <UnappliedSheetNotice jobId={jobData.job.id} />
        <EmptyTimeline jobData={jobData} />
      </ScreenScroll>
    );
  }
  const notices = (
    <>
      <UnappliedSheetNotice jobId={jobData.job.id} />
      <SyncStatus />
      <CrewChanges jobData={jobData} />
    </>
  );
  const canPinNotices = height / fontScale >= MINIMUM_PINNING_HEIGHT;

  return (
    <Column fills>
      <Column gap="sm" style={styles.top}>
        <NowNextBanner jobData={jobData} legs={legs} />
        <AlarmPermissionBanner />
        {canPinNotices && notices}
      </Column>
      <TimelineList
        key={jobData.job.id}
        jobData={jobData}
        legs={legs}
        notices={canPinNotices ? null : notices}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.xs },
});
