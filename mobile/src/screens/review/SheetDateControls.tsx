import {
  addDays,
  formatDate,
  formatDateRange,
  type DateQuestion,
  type Job,
  type Review,
} from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';

function describeQuestion(question: DateQuestion, jobDates: string): string {
  if (question.kind === 'firstDay') {
    return `This sheet has no date, and the job is ${jobDates}. Choose the day it starts on.`;
  }
  if (question.sheetDate === null) {
    return 'This sheet has no date. Choose one, so your alarms ring on the right day.';
  }
  const sheetDate = formatDate(question.sheetDate, 'shortWithYear');
  return question.kind === 'conflict'
    ? `This sheet is dated ${sheetDate}, but the job is ${jobDates}.`
    : `This sheet is dated ${sheetDate}, which has passed. Choose the job’s date.`;
}

interface SheetDateControlsProps {
  job: Job;
  hasCreatedJob: boolean;
  review: Review;
  onChooseFirstDay(): void;
}

/** The job that the sheet created, the day that the sheet begins on, and any doubt about either. */
export function SheetDateControls(props: SheetDateControlsProps): ReactElement {
  const { job, hasCreatedJob, review, onChooseFirstDay } = props;
  const navigation = useNavigation();
  const { dateQuestion, firstDayOffset } = review;
  const jobDates = formatDateRange(job.startDate, job.endDate);
  const canChooseDay =
    dateQuestion === null &&
    (firstDayOffset !== 0 || (job.startDate !== job.endDate && !hasCreatedJob));
  const jobDetails = [
    dateQuestion?.kind !== 'jobDate' && `${jobDates} ${job.endDate.slice(0, 4)}`,
    job.venueAddress,
  ];

  return (
    <>
      {dateQuestion && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          message={describeQuestion(dateQuestion, jobDates)}
        />
      )}
      {(hasCreatedJob || canChooseDay) && (
        <ListGroup>
          {hasCreatedJob && (
            <ListRow
              icon={Briefcase}
              title={job.title}
              subtitle={jobDetails.filter(Boolean).join(' · ') || 'Add the venue and details'}
              onPress={() => navigation.navigate('JobForm', { jobId: job.id })}
            />
          )}
          {canChooseDay && (
            <ListRow
              icon={CalendarClock}
              title={`Sheet starts on ${formatDate(addDays(job.startDate, firstDayOffset), 'short')}`}
              subtitle={`The job is ${jobDates}`}
              onPress={onChooseFirstDay}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
