import type { Review, UploadInReview } from '@cuelight/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { JobLoader } from '../../components/JobLoader';
import { SyncStatus } from '../../components/SyncStatus';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../hooks/useSession';
import { useUploadsInReview } from '../../hooks/useUploads';
import type { ScreenProps } from '../../navigation/routes';
import { applyReview, discardReview } from '../../store/imports/importActions';
import { useConfirm } from '../../ui/ConfirmProvider';
import { MessageState } from '../../ui/MessageState';
import { Screen, ScreenScroll } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Skeleton } from '../../ui/Skeleton';
import { REVIEW_TITLE, ReviewForm } from './ReviewForm';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactElement {
  const { uploadId } = route.params;
  const session = useSession();
  const confirm = useConfirm();
  const request = useRequest();
  const upload = useUploadsInReview().find(({ id }) => id === uploadId);
  const isArriving = useStore(session.imports, ({ attempts }) =>
    attempts.some((attempt) => attempt.uploadId === uploadId),
  );

  function applyUpload({ jobId }: UploadInReview, review: Review, shouldResetShift: boolean): void {
    void request.run(async () => {
      await applyReview(session, uploadId, review, shouldResetShift);
      session.services.haptics.trigger('success');
      if (navigation.isFocused()) navigation.popTo('JobDetail', { jobId, tab: 'timeline' });
    });
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this run sheet?',
      message: 'The job stays as it is. The upload you used isn’t returned.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep checking',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await request.run(async () => {
      await discardReview(session, uploadId);
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  if (upload) {
    return (
      <JobLoader jobId={upload.jobId} title={REVIEW_TITLE}>
        {(jobData) => (
          <ReviewForm
            upload={upload}
            jobData={jobData}
            request={request}
            onApply={(review, shouldResetShift) => applyUpload(upload, review, shouldResetShift)}
            onDiscard={confirmDiscard}
          />
        )}
      </JobLoader>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={REVIEW_TITLE} exit="close" />
      <ScreenScroll>
        <SyncStatus />
        {isArriving || request.isPending ? (
          <Skeleton heights={[28, 320, 64]} />
        ) : (
          <MessageState
            icon={FileCheck}
            title="This run sheet is already checked"
            message="It was added to its timeline or discarded."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
