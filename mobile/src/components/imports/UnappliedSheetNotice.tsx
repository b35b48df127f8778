import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import { useUploadsInReview } from '../../hooks/useUploads';
import { Notice } from '../../ui/Notice';

/** Warns that the timeline and its alarms lack a sheet that is unsent or unconfirmed. */
export function UnappliedSheetNotice({ jobId }: { jobId: string }): ReactElement | null {
  const navigation = useNavigation();
  const upload = useUploadsInReview().find((candidate) => candidate.jobId === jobId);
  const isUnsent = useStore(useSession().imports, (state) => state.attempt?.jobId === jobId);
  if (!upload && !isUnsent) return null;

  return (
    <Notice
      tone="warning"
      icon={FileClock}
      message="A new run sheet isn’t on the timeline yet."
      action={
        upload
          ? {
              label: 'Check it',
              onPress: () => navigation.navigate('Review', { uploadId: upload.id }),
            }
          : { label: 'Send it', onPress: () => navigation.navigate('Import', { jobId }) }
      }
    />
  );
}
