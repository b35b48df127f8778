import { formatCount, formatShift, isShifted, type Review } from '@cuelight/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import type { RequestState } from '../../hooks/useRequest';
import { useDevice } from '../../hooks/useRuntime';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { useConfirm } from '../../ui/ConfirmProvider';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { ScreenFooter } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { isMarked } from './reviewEntries';

interface ReviewFooterProps {
  jobData: JobData;
  review: Review;
  request: RequestState;
  onChooseDate(): void;
  onShowMarkedRows(): void;
  onApply(shouldResetShift: boolean): void;
}

/** The confirm button, with the questions that precede it. */
export function ReviewFooter({
  jobData: { job, items },
  review,
  request,
  onChooseDate,
  onShowMarkedRows,
  onApply,
}: ReviewFooterProps): ReactElement {
  const confirm = useConfirm();
  const isOnline = useDevice((state) => state.isOnline);
  const [isAskingAboutShift, setIsAskingAboutShift] = useState(false);
  const hasItemShifts = Object.keys(job.itemShiftMinutes).length > 0;
  const shiftText = hasItemShifts
    ? 'has shifted times'
    : `is shifted ${formatShift(job.shiftMinutes)}`;

  async function confirmReview(): Promise<void> {
    const markedCount = review.rows.filter(isMarked).length;
    const isConfirmed =
      markedCount === 0 ||
      (await confirm({
        title: `${formatCount(markedCount, 'row')} still to check`,
        message: 'A wrong time sets a wrong alarm, and a row without a time gets none.',
        confirmLabel: 'Continue anyway',
        cancelLabel: 'Check first',
        isDestructive: true,
      }));
    if (!isConfirmed) onShowMarkedRows();
    else if (isShifted(job)) setIsAskingAboutShift(true);
    else onApply(false);
  }

  function answerShiftQuestion(shouldResetShift: boolean): void {
    setIsAskingAboutShift(false);
    onApply(shouldResetShift);
  }

  return (
    <ScreenFooter>
      {isOnline ? (
        <>
          <ErrorNotice message={review.blockingMessage} />
          <ErrorNotice message={request.errorMessage} />
        </>
      ) : (
        <Notice
          icon={CloudOff}
          message="You’re offline. Your edits are saved; confirm when you have signal."
        />
      )}
      {review.dateQuestion ? (
        <Button label="Choose the date" onPress={onChooseDate} />
      ) : (
        <Button
          label={items.length > 0 ? 'Update timeline' : 'Add to timeline'}
          isLoading={request.isPending}
          isDisabled={!isOnline || review.blockingMessage !== null}
          onPress={confirmReview}
        />
      )}
      {isAskingAboutShift && (
        <Sheet title="Keep the shift?" onClose={() => setIsAskingAboutShift(false)}>
          <Text color="textSecondary">
            This job {shiftText}. Does the new sheet already allow for that?
          </Text>
          <ListGroup>
            <ListRow
              title="Use the sheet’s times"
              subtitle="Clears the shift on the days it covers"
              onPress={() => answerShiftQuestion(true)}
            />
            <ListRow
              title="Keep the shift"
              subtitle="Adds it on top of the sheet’s times"
              onPress={() => answerShiftQuestion(false)}
            />
          </ListGroup>
        </Sheet>
      )}
    </ScreenFooter>
  );
}
