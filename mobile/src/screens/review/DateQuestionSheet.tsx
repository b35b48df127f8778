import {
  addDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  type DateQuestion,
  type UploadInReview,
} from '@cuelight/domain';
import type { ReactElement } from 'react';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { useSession } from '../../hooks/useSession';
import { moveReviewedJob, setFirstDayOffset } from '../../store/imports/importActions';
import type { JobData } from '../../sync/AccountState';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

interface DateQuestionSheetProps {
  question: DateQuestion;
  upload: UploadInReview;
  jobData: JobData;
  /** `null` until the user has decided it. */
  firstDayOffset: number | null;
  /** Also called after an answer. */
  onClose(): void;
}

export function DateQuestionSheet(props: DateQuestionSheetProps): ReactElement {
  const { question, upload, jobData, firstDayOffset, onClose } = props;
  const session = useSession();
  const confirm = useConfirm();
  const { startDate, endDate } = jobData.job;

  async function moveJob(date: string): Promise<void> {
    onClose();
    const isConfirmed =
      jobData.items.length === 0 ||
      (await confirm({
        title: `Move the job to ${formatDate(date, 'shortWithYear')}?`,
        message: 'Its timeline and alarms move now, for your crew too.',
        confirmLabel: 'Move the job',
      }));
    if (isConfirmed) moveReviewedJob(session, upload, jobData, date);
  }

  switch (question.kind) {
    case 'jobDate':
      return (
        <DateTimeSheet
          title="When is this job?"
          mode="date"
          initialValue={startDate}
          onPick={(date) => moveReviewedJob(session, upload, jobData, date)}
          onClose={onClose}
        />
      );
    case 'conflict':
      return (
        <Sheet title="Which date is right?" onClose={onClose}>
          <ListGroup>
            <ListRow
              title={`The job’s: ${formatDateRange(startDate, endDate)}`}
              subtitle="The new times go on this date"
              onPress={() => {
                setFirstDayOffset(session, upload, startDate, 0);
                onClose();
              }}
            />
            <ListRow
              title={`The sheet’s: ${formatDate(question.sheetDate, 'shortWithYear')}`}
              subtitle="The job moves, with its items and reminders"
              onPress={() => void moveJob(question.sheetDate)}
            />
          </ListGroup>
        </Sheet>
      );
    case 'firstDay': {
      const jobDayOffsets = Array(countDaysBetween(startDate, endDate) + 1).keys();
      // A dated sheet can begin before the job.
      const offsets = new Set([Math.min(firstDayOffset ?? 0, 0), ...jobDayOffsets]);
      return (
        <ChoiceSheet<number>
          title="First day of this sheet"
          choices={[...offsets].map((offset) => ({
            value: offset,
            label: formatDate(addDays(startDate, offset), 'long'),
          }))}
          value={firstDayOffset}
          onChange={(offset) => setFirstDayOffset(session, upload, startDate, offset)}
          onClose={onClose}
        />
      );
    }
  }
}
