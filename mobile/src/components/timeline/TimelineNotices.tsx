import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { JobData } from '../../sync/AccountState';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import type { Tone } from '../../ui/theme';
import { AlarmPermissionBanner } from '../alarms/AlarmPermissionBanner';
import { useAlarmWarning } from '../alarms/useAlarmWarning';
import { CrewChanges } from '../crew/CrewChanges';
import { useUnseenChanges } from '../crew/useUnseenChanges';
import { UnappliedSheetNotice } from '../imports/UnappliedSheetNotice';
import { useUnappliedSheet } from '../imports/useUnappliedSheet';
import { SyncDelayNotice } from '../SyncStatus';
import { SYNC_DELAY_LABELS, useSyncDelay } from '../useSyncDelay';

/** At a font scale of 1. In a shorter window, several notices would leave no room for the rows. */
const MINIMUM_STACKING_HEIGHT = 720;

interface NoticeSummaryProps {
  labels: string[];
  tone: Tone;
  /** The notices, which open in a sheet. */
  children: ReactNode;
}

function NoticeSummary({ labels, tone, children }: NoticeSummaryProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // A notice's action can open another screen, which the sheet would cover.
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));
  return (
    <>
      <Notice
        tone={tone}
        message={`${labels.join('. ')}.`}
        action={{ label: 'Details', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet title="Timeline status" onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}

/** The warnings about alarms and out-of-date times, or one summary where they would not fit. */
export function TimelineNotices({ jobData }: { jobData: JobData }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasAlarmProblem = useAlarmWarning().problem !== null;
  const unappliedSheet = useUnappliedSheet(jobData.job.id);
  const unseenChanges = useUnseenChanges(jobData);
  const syncDelay = useSyncDelay();

  const labels = [
    ...(hasAlarmProblem ? ['Alarms may not ring'] : []),
    ...(unappliedSheet ? ['New run sheet'] : []),
    ...(unseenChanges.length > 0 ? ['Run sheet changed'] : []),
    ...(syncDelay ? [SYNC_DELAY_LABELS[syncDelay]] : []),
  ];
  const notices = (
    <>
      <AlarmPermissionBanner />
      <UnappliedSheetNotice jobId={jobData.job.id} />
      {syncDelay && <SyncDelayNotice delay={syncDelay} />}
      <CrewChanges jobData={jobData} />
    </>
  );
  if (labels.length <= 1 || height / fontScale >= MINIMUM_STACKING_HEIGHT) return notices;
  return (
    <NoticeSummary labels={labels} tone={hasAlarmProblem ? 'error' : 'warning'}>
      {notices}
    </NoticeSummary>
  );
}
