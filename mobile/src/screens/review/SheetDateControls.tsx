import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatTimeZoneCity,
  type Review,
  type UploadInReview,
} from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { updateDraft } from '../../store/imports/importActions';
import { updateJob } from '../../store/jobs/jobActions';
import type { JobData } from '../../sync/AccountState';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';

interface SheetDateControlsProps {
  upload: UploadInReview;
  jobData: JobData;
  review: Review;
}

/** The job that the sheet created, the day that the sheet begins on, and any doubt about either. */
export function SheetDateControls({
  upload,
  jobData,
  review,
}: SheetDateControlsProps): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const { job } = jobData;
  const { conflictingDate, firstDayOffset } = review;
  const firstDate = addDays(job.startDate, firstDayOffset);
  const lastDayOffset = countDaysBetween(job.startDate, job.endDate);
  const jobDates = formatDateRange(job.startDate, job.endDate);
  const canChooseDay = firstDayOffset !== 0 || (lastDayOffset > 0 && !upload.hasCreatedJob);
  const dayOffsets = new Set([Math.min(firstDayOffset, 0), ...Array(lastDayOffset + 1).keys()]);
  const editJob = (): void => navigation.navigate('JobForm', { jobId: job.id });

  function setFirstDayOffset(offset: number | null): void {
    updateDraft(session, upload, (draft) => ({ ...draft, firstDayOffset: offset }));
  }

  async function moveJob(startDate: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Move the job to ${formatDate(startDate, 'shortWithYear')}?`,
      message: 'Its reminders, and any items it already has, move with it.',
      confirmLabel: 'Move the job',
    });
    if (!isConfirmed) return;
    setFirstDayOffset(null);
    await updateJob(session, jobData, { startDate, endDate: addDays(startDate, lastDayOffset) });
  }

  return (
    <>
      {conflictingDate !== null && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          message={`This sheet is dated ${formatDate(conflictingDate, 'shortWithYear')}, but the job is ${jobDates}. Its times go on the job’s date.`}
          action={{ label: 'Move job', onPress: () => void moveJob(conflictingDate) }}
        />
      )}
      {upload.hasCreatedJob && upload.runSheet.startDate === null && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          message={`The sheet has no date. Is ${formatDate(job.startDate, 'short')} the right day?`}
          action={{ label: 'Change date', onPress: editJob }}
        />
      )}
      {(upload.hasCreatedJob || canChooseDay) && (
        <ListGroup>
          {upload.hasCreatedJob && (
            <ListRow
              icon={Briefcase}
              title={job.title}
              subtitle={[
                `${jobDates} ${job.endDate.slice(0, 4)}`,
                job.venueAddress,
                `${formatTimeZoneCity(job.timeZone)} time`,
              ]
                .filter(Boolean)
                .join(' · ')}
              onPress={editJob}
            />
          )}
          {canChooseDay && (
            <ListRow
              icon={CalendarClock}
              title={`Sheet starts on ${formatDate(firstDate, 'short')}`}
              subtitle={`The job is ${jobDates}`}
              onPress={() => setIsChoosingDay(true)}
            />
          )}
        </ListGroup>
      )}
      {isChoosingDay && (
        <ChoiceSheet<number>
          title="First day of this sheet"
          choices={[...dayOffsets].map((offset) => ({
            value: offset,
            label: formatDate(addDays(job.startDate, offset), 'long'),
          }))}
          value={firstDayOffset}
          onChange={setFirstDayOffset}
          onClose={() => setIsChoosingDay(false)}
        />
      )}
    </>
  );
}
