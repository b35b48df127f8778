import {
  countMovedDays,
  formatCount,
  getEventDays,
  jobDetailsSchema,
  type JobDetails,
} from '@cuelight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../hooks/useSession';
import {
  deleteJob,
  getChangedDetails,
  getJobDetails,
  updateJob,
} from '../../store/jobs/jobActions';
import { getJobSchedule } from '../../store/timeline/getJobSchedule';
import type { JobData } from '../../sync/AccountState';
import { useConfirm } from '../../ui/ConfirmProvider';
import { IconButton } from '../../ui/IconButton';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Screen, ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useToast } from '../../ui/ToastProvider';
import { JobFields } from './JobFields';
import { SaveJobButton } from './SaveJobButton';

function describeDeletion({ job }: JobData): string {
  return [
    'Its run sheet, shots, alarms and your notes are deleted for good.',
    job.shareToken !== null && 'Your crew lose access.',
    job.paidEvent && 'The event you bought for it isn’t returned.',
    job.source === 'calendar' && 'The event stays in your calendar.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Counts the timed items on the days that a job loses when it is shortened to these dates. */
function countItemsOnLostDays(jobData: JobData, startDate: string, endDate: string): number {
  const { job } = jobData;
  if (endDate < startDate || countMovedDays(job, { startDate, endDate }) !== 0) return 0;
  return getEventDays(getJobSchedule(jobData).timedItems, job.timeZone)
    .filter(({ date }) => date >= job.startDate && date <= job.endDate)
    .filter(({ date }) => date < startDate || date > endDate)
    .flatMap(({ items }) => items).length;
}

export function EditJobForm({ jobData }: { jobData: JobData }): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const request = useRequest();
  const { job, items } = jobData;

  const [initialDetails] = useState(() => getJobDetails(jobData));
  const form = useForm<JobDetails>({
    resolver: zodResolver(jobDetailsSchema),
    defaultValues: initialDetails,
  });
  const [isDateChosen, setIsDateChosen] = useState(!job.hasPlaceholderDate);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const [startDate, endDate, timeZone] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate', 'timeZone'],
  });
  const isRescheduled =
    countMovedDays(initialDetails, { startDate, endDate }) !== 0 ||
    timeZone !== initialDetails.timeZone;
  const outsideItemCount = countItemsOnLostDays(jobData, startDate, endDate);

  async function saveJob(details: JobDetails): Promise<void> {
    // The first date that the user chooses is written even if it equals the placeholder.
    const firstDates = job.hasPlaceholderDate && isDateChosen && { startDate, endDate };
    await updateJob(session, jobData, {
      ...getChangedDetails(initialDetails, details),
      ...firstDates,
    });
    allowLeaving();
    navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${job.title}”?`,
      message: describeDeletion(jobData),
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await request.run(async () => {
      await deleteJob(session, job.id);
      allowLeaving();
      navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true });
      showToast({ message: `“${job.title}” was deleted.` });
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Edit job" subtitle={job.title} exit="close">
        <IconButton
          icon={Trash}
          label="Delete job"
          color="error"
          isDisabled={request.isPending}
          onPress={confirmDeletion}
        />
      </ScreenHeader>
      <ScreenScroll>
        <JobFields
          form={form}
          onChooseFirstDate={isDateChosen ? undefined : () => setIsDateChosen(true)}
        />
      </ScreenScroll>
      <ScreenFooter>
        {isRescheduled && items.length > 0 && (
          <Notice
            tone="primary"
            icon={CalendarClock}
            message="The run sheet and its alarms move with the job. Every item keeps its clock time."
          />
        )}
        {outsideItemCount > 0 && (
          <Notice
            tone="warning"
            icon={CalendarClock}
            message={`These dates leave out ${formatCount(outsideItemCount, 'item')}. Shortening a job moves no item or alarm.`}
          />
        )}
        <ErrorNotice message={request.errorMessage} />
        <SaveJobButton form={form} request={request} onSave={saveJob} />
      </ScreenFooter>
    </Screen>
  );
}
