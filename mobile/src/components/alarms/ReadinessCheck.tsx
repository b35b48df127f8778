import { MINUTE_MS } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useClockSelector } from '../../hooks/useNow';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTravelLegs } from '../../hooks/useTravelLegs';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { DriveSheet } from '../travel/DriveSheet';
import { LocationReviewSheet } from '../travel/LocationReviewSheet';
import { AlarmStyleRow } from './AlarmStyleRow';
import { listReadinessChecks, type ReadinessAction } from './listReadinessChecks';
import { TestAlarmRow } from './TestAlarmRow';
import { useAlarmProblem } from './useAlarmProblem';

/** What could make the user miss a moment of this job. Shows nothing once the job is over. */
export function ReadinessCheck({ jobData }: { jobData: JobData }): ReactElement | null {
  const navigation = useNavigation();
  const { alarms } = useSession();
  const { plan, hasCountdownFailed } = useStore(alarms.status);
  const { problem, fixProblem } = useAlarmProblem();
  const fixPermission = usePermissionAction();
  const locationStatus = useDevice((state) => state.permissions.location);
  const format = useTimeFormat(jobData.job.timeZone);
  const legsByItemId = useTravelLegs(jobData);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  const [driveItemId, setDriveItemId] = useState<string | null>(null);
  const { timedItems, span } = getJobSchedule(jobData);
  const isOver = useClockSelector(
    MINUTE_MS,
    (now) => now >= (timedItems.at(-1)?.start ?? span.end),
  );
  if (isOver) return null;

  const legs = [...legsByItemId.values()];
  const driveLeg = driveItemId === null ? undefined : legsByItemId.get(driveItemId);
  const checks = listReadinessChecks({
    jobData,
    legs,
    plan,
    problem,
    hasCountdownFailed,
    locationStatus,
    format,
  });
  const openCount = checks.filter(({ isReady }) => !isReady).length;
  const actions: Record<ReadinessAction, () => void> = {
    fixAlarms: fixProblem,
    retryCountdown: () => void alarms.reconcile(),
    allowLocation: () => void fixPermission('location'),
    reviewLocations: () => setIsReviewOpen(true),
    editJob: () => navigation.navigate('JobForm', { jobId: jobData.job.id }),
    addTime: () =>
      navigation.navigate('ItemEditor', {
        jobId: jobData.job.id,
        itemId: jobData.items.find(({ originalStart }) => originalStart === null)?.id,
      }),
    typeDriveTime: () => setDriveItemId(legs.find(({ drive }) => drive === null)?.itemId ?? null),
  };

  return (
    <Section
      title="Ready for the day"
      detail={openCount === 0 ? 'All set' : `${openCount} to check`}
    >
      <ListGroup>
        {checks.map(({ isReady, title, subtitle, action }) => (
          <ListRow
            key={title}
            icon={isReady ? Check : TriangleAlert}
            tone={isReady ? 'primary' : 'warning'}
            title={title}
            subtitle={subtitle}
            onPress={action && actions[action]}
          />
        ))}
        {timedItems.length > 0 && <AlarmStyleRow />}
        {timedItems.length > 0 && <TestAlarmRow />}
      </ListGroup>
      {isReviewOpen && (
        <LocationReviewSheet jobData={jobData} onClose={() => setIsReviewOpen(false)} />
      )}
      {driveLeg && (
        <DriveSheet jobData={jobData} leg={driveLeg} onClose={() => setDriveItemId(null)} />
      )}
    </Section>
  );
}
