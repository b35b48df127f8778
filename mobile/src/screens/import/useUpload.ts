import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import type { UploadAttempt } from '../../store/imports/createImportStore';
import { forgetAttempt, sendUpload } from '../../store/imports/importActions';
import { isSameSource, type UploadSource } from '../../store/imports/uploadSource';
import { getUserMessage, RequestError } from '../../sync/createFunctionCaller';

export interface UploadFlow {
  /** The source that is being read. */
  sendingSource: UploadSource | null;
  /** An upload for this job that can be sent again, also from before a restart. */
  unfinishedAttempt: UploadAttempt | null;
  failureMessage: string | null;
  send(source: UploadSource): void;
  retry(attempt: UploadAttempt): void;
  remove(attempt: UploadAttempt): void;
}

/** Sends an upload, and replaces the screen with its review. */
export function useUpload(
  jobId: string | undefined,
  navigation: ScreenProps<'Import'>['navigation'],
): UploadFlow {
  const session = useSession();
  const unfinishedAttempt = useStore(
    session.imports,
    ({ attempts }) => attempts.find((attempt) => attempt.jobId === (jobId ?? null)) ?? null,
  );
  const [sentAttempt, setSentAttempt] = useState<UploadAttempt | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isAnswered, setIsAnswered] = useState(false);
  const isSending = useRef(false);

  // The listener can deliver the result although the response was lost, so either one counts.
  const isStored = useAccount(({ uploads }) =>
    uploads.some(({ id }) => id === sentAttempt?.uploadId),
  );
  const doneUploadId = isStored || isAnswered ? sentAttempt?.uploadId : undefined;
  // `replace` acts on the top screen, which can be one that an alarm or a link has opened since.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && doneUploadId !== undefined)
      navigation.replace('Review', { uploadId: doneUploadId });
  }, [doneUploadId, isFocused, navigation]);

  async function sendAttempt(attempt: UploadAttempt): Promise<void> {
    // A second press before the next render would spend a second upload.
    if (isSending.current) return;
    isSending.current = true;
    setFailureMessage(null);
    setSentAttempt(attempt);
    try {
      await sendUpload(session, attempt);
      setIsAnswered(true);
    } catch (error) {
      const reason = error instanceof RequestError ? error.reason : 'unknown';
      setFailureMessage(getUserMessage(error));
      if (navigation.isFocused() && (reason === 'planRequired' || reason === 'noUploadsLeft')) {
        navigation.navigate('PlanGate', { action: { kind: 'upload', jobId } });
      }
    } finally {
      isSending.current = false;
    }
  }

  return {
    sendingSource: sentAttempt && (isStored || failureMessage === null) ? sentAttempt.source : null,
    unfinishedAttempt,
    failureMessage,
    send(source) {
      const isRepeated = unfinishedAttempt && isSameSource(source, unfinishedAttempt.source);
      const uploadId = isRepeated ? unfinishedAttempt.uploadId : session.createId();
      void sendAttempt({ uploadId, jobId: jobId ?? null, source });
    },
    retry: (attempt) => void sendAttempt(attempt),
    remove({ uploadId }) {
      forgetAttempt(session, uploadId);
      setSentAttempt(null);
      setFailureMessage(null);
    },
  };
}
