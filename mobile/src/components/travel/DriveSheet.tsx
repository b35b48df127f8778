import {
  formatAge,
  formatDuration,
  formatTime,
  LEAVE_BUFFER_MINUTES,
  LIMITS,
  MINUTE_MS,
  type TravelLeg,
} from '@cuelight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Car from 'lucide-react-native/icons/car';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { z } from 'zod';
import { useNow } from '../../hooks/useNow';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { setDriveMinutes } from '../../store/travel/travelActions';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { FormTextField } from '../FormTextField';
import { formatLeaveTime, ORIGIN_LABELS } from './describeLeg';
import { useDirections } from './useDirections';

const driveFormSchema = z.object({
  minutes: z
    .string()
    .trim()
    .regex(/^\d+$/, 'Enter the minutes as a whole number, like 35.')
    .transform(Number)
    .refine((minutes) => minutes <= LIMITS.driveMinutes, 'A drive can be up to 24 hours.'),
});

interface DriveSheetProps {
  jobData: JobData;
  leg: TravelLeg;
  onClose(): void;
}

function DriveSummaryRow({ jobData, leg }: Omit<DriveSheetProps, 'onClose'>): ReactElement {
  const { drive, origin, destination } = leg;
  const now = useNow(MINUTE_MS);
  const format = useTimeFormat(jobData.job.timeZone);
  const isOnline = useDevice((state) => state.isOnline);

  if (drive === null) {
    let reason = isOnline ? 'There’s no route estimate.' : 'You’re offline.';
    if (destination.coordinates === null) reason = 'The venue isn’t on the map yet.';
    const subtitle = `${reason} Type the drive time to get a leave alarm.`;
    return <ListRow icon={Car} tone="travel" title="No leave time yet" subtitle={subtitle} />;
  }
  const source =
    drive.computedAt === null
      ? 'Typed in'
      : `${ORIGIN_LABELS[origin]}, without traffic. Estimated ${formatAge(now - drive.computedAt)}`;
  return (
    <ListRow
      icon={Car}
      tone="travel"
      title={`Leave ${formatLeaveTime(drive, format)} for ${formatTime(leg.startsAt, format)}`}
      subtitle={`${formatDuration(drive.minutes)} drive and ${LEAVE_BUFFER_MINUTES} min to spare. ${source}.`}
    />
  );
}

function DriveForm({ jobData, leg, onClose }: DriveSheetProps): ReactElement {
  const session = useSession();
  const isOwner = jobData.role === 'owner';
  const crewMinutes = useStore(session.travel.store, (state) => state.crewTypedMinutes[leg.itemId]);
  const ownerMinutes = jobData.items.find(({ id }) => id === leg.itemId)?.driveMinutes;
  const typedMinutes = (isOwner ? ownerMinutes : crewMinutes) ?? null;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(driveFormSchema),
    defaultValues: { minutes: String(leg.drive?.minutes ?? '') },
  });

  function saveMinutes(minutes: number | null): void {
    void setDriveMinutes(session, jobData, leg, minutes);
    onClose();
  }
  const submit = handleSubmit(({ minutes }) => saveMinutes(minutes));

  return (
    <>
      <FormTextField
        control={control}
        name="minutes"
        label="Drive time in minutes"
        selectTextOnFocus
        hint={
          isOwner
            ? 'Replaces the estimate, for your crew too.'
            : 'Replaces the estimate on this phone only.'
        }
        inputMode="numeric"
        maxLength={4}
        onSubmitEditing={() => void submit()}
      />
      <Button label="Save drive time" onPress={() => void submit()} />
      {typedMinutes !== null && (
        <Button label="Clear typed time" variant="text" onPress={() => saveMinutes(null)} />
      )}
    </>
  );
}

function DriveDetails({ jobData, leg }: Omit<DriveSheetProps, 'onClose'>): ReactElement {
  const locationStatus = useDevice((state) => state.permissions.location);
  const fixPermission = usePermissionAction();
  const openDirections = useDirections(leg.destination);

  return (
    <>
      <ListGroup>
        <DriveSummaryRow jobData={jobData} leg={leg} />
        {openDirections && (
          <ListRow
            icon={Navigation}
            tone="travel"
            title="Directions"
            subtitle={leg.destination.name}
            onPress={openDirections}
          />
        )}
      </ListGroup>
      {locationStatus !== 'granted' && (
        <Notice
          icon={LocateOff}
          message="Allow location to get leave times from where you are."
          action={{
            label: locationStatus === 'denied' ? 'Open settings' : 'Allow',
            onPress: () => void fixPermission('location'),
          }}
        />
      )}
    </>
  );
}

export function DriveSheet({ jobData, leg, onClose }: DriveSheetProps): ReactElement {
  return (
    <Sheet title={`Drive to ${leg.itemTitle}`} onClose={onClose}>
      <DriveDetails jobData={jobData} leg={leg} />
      <DriveForm jobData={jobData} leg={leg} onClose={onClose} />
    </Sheet>
  );
}
