import {
  buildReviewDraft,
  DEFAULT_START_TIME,
  deriveReview,
  formatCount,
  getLocalDate,
  MINUTE_MS,
  setRowStartTime,
  type DraftRow,
  type Review,
  type UploadInReview,
} from '@cuelight/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import type { RequestState } from '../../hooks/useRequest';
import { useClockSelector } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { useUploadsLeft } from '../../hooks/useUploads';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Column } from '../../ui/Stack';
import { DateQuestionSheet } from './DateQuestionSheet';
import { isMarked, listReviewEntries, type RowFilter } from './reviewEntries';
import { ReviewFooter } from './ReviewFooter';
import { ReviewList } from './ReviewList';
import { ReviewSummary } from './ReviewSummary';
import { RowEditorSheet } from './RowEditorSheet';
import { SheetDateControls } from './SheetDateControls';
import { SourceOverlay } from './SourceOverlay';
import { TimeZoneNotice } from './TimeZoneNotice';
import { useRowEditing } from './useRowEditing';

export const REVIEW_TITLE = 'Check the run sheet';

function useReview({ id, runSheet }: UploadInReview, { job, items }: JobData): Review {
  const draft = useStore(useSession().imports, (state) => state.draftsByUploadId[id]);
  const uses24HourClock = useDevice((state) => state.uses24HourClock);
  const today = useClockSelector(MINUTE_MS, (now) => getLocalDate(now, job.timeZone));
  return useMemo(
    () =>
      deriveReview(runSheet, draft ?? buildReviewDraft(runSheet), job, items, {
        today,
        uses24HourClock,
      }),
    [runSheet, draft, job, items, today, uses24HourClock],
  );
}

/** The start of the nearest timed row above this one on its day. A new row counts as the last. */
function findPreviousTime({ rows }: Review, { id, dayOffset }: DraftRow): string | undefined {
  const index = rows.findIndex(({ row }) => row.id === id);
  const previous = rows
    .slice(0, index === -1 ? undefined : index)
    .findLast(({ row }) => row.dayOffset === dayOffset && row.startTime !== null);
  return previous?.row.startTime ?? undefined;
}

interface ReviewFormProps {
  upload: UploadInReview;
  jobData: JobData;
  request: RequestState;
  onApply(review: Review, shouldResetShift: boolean): void;
  onDiscard(): void;
}

export function ReviewForm({
  upload,
  jobData,
  request,
  onApply,
  onDiscard,
}: ReviewFormProps): ReactElement {
  const review = useReview(upload, jobData);
  const uploadsLeft = useUploadsLeft(jobData.job);
  const isOnline = useDevice((state) => state.isOnline);
  const { actions, openEditor, closeEditor } = useRowEditing(upload, review);
  const [chosenFilter, setFilter] = useState<RowFilter>('all');
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const [isChoosingDate, setIsChoosingDate] = useState(false);

  const filter = chosenFilter === 'marked' && !review.rows.some(isMarked) ? 'all' : chosenFilter;
  const { unassignedLines } = upload.runSheet;
  const entries = useMemo(
    () => listReviewEntries(review, unassignedLines, filter),
    [filter, review, unassignedLines],
  );
  const previousTime = openEditor ? findPreviousTime(review, openEditor.row) : undefined;
  const subtitle = [
    uploadsLeft !== null && `${formatCount(uploadsLeft, 'upload')} left`,
    upload.fileName ?? 'Pasted text',
  ];

  return (
    <Screen>
      {/* TalkBack ignores the overlay's `aria-modal`. */}
      <View aria-hidden={isSourceOpen} collapsable={false} style={styles.content}>
        <ScreenHeader
          title={REVIEW_TITLE}
          subtitle={subtitle.filter(Boolean).join(' · ')}
          exit="close"
        >
          <IconButton
            icon={FileText}
            label="View the original"
            onPress={() => setIsSourceOpen(true)}
          />
        </ScreenHeader>
        <ReviewList
          key={filter}
          entries={entries}
          jobData={jobData}
          actions={actions}
          header={
            <Column gap="md">
              <ReviewSummary
                review={review}
                isRevision={jobData.items.length > 0}
                filter={filter}
                onChangeFilter={setFilter}
              />
              <SheetDateControls
                job={jobData.job}
                hasCreatedJob={upload.hasCreatedJob}
                review={review}
                onChooseFirstDay={() => setIsChoosingDate(true)}
              />
              <TimeZoneNotice jobData={jobData} />
            </Column>
          }
          footer={
            filter !== 'all' ? (
              <Button
                label="Show all rows"
                variant="text"
                isCompact
                onPress={() => setFilter('all')}
              />
            ) : (
              <Button
                label="Discard this run sheet"
                variant="text"
                isCompact
                isDisabled={!isOnline}
                onPress={onDiscard}
              />
            )
          }
        />
        <ReviewFooter
          jobData={jobData}
          review={review}
          request={request}
          onChooseDate={() => setIsChoosingDate(true)}
          onShowMarkedRows={() => setFilter('marked')}
          onApply={(shouldResetShift) => onApply(review, shouldResetShift)}
        />
      </View>
      {openEditor?.kind === 'time' && (
        <DateTimeSheet
          title={openEditor.row.title}
          mode="time"
          initialValue={openEditor.row.startTime ?? previousTime ?? DEFAULT_START_TIME}
          onPick={(time) =>
            actions.saveRow(
              setRowStartTime(openEditor.row, time, previousTime, review.firstDayOffset),
            )
          }
          onClose={closeEditor}
        />
      )}
      {openEditor && openEditor.kind !== 'time' && (
        <RowEditorSheet
          row={openEditor.row}
          previousTime={previousTime}
          firstDayOffset={review.firstDayOffset}
          isNew={openEditor.kind === 'newRow'}
          job={jobData.job}
          actions={actions}
          onClose={closeEditor}
        />
      )}
      {isChoosingDate && (
        <DateQuestionSheet
          question={review.dateQuestion ?? { kind: 'firstDay' }}
          upload={upload}
          jobData={jobData}
          firstDayOffset={review.dateQuestion ? null : review.firstDayOffset}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
      {isSourceOpen && <SourceOverlay upload={upload} onClose={() => setIsSourceOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
