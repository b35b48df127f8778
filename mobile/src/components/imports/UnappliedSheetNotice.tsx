import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice';
import { useUnappliedSheet } from './useUnappliedSheet';

/** Warns that the timeline and its alarms lack a sheet that is unsent or unconfirmed. */
export function UnappliedSheetNotice({ jobId }: { jobId: string }): ReactElement | null {
  const navigation = useNavigation();
  const sheet = useUnappliedSheet(jobId);
  if (!sheet) return null;
  const { uploadId } = sheet;

  return (
    <Notice
      tone="warning"
      icon={FileClock}
      message="A new run sheet isn’t on the timeline yet."
      action={
        uploadId
          ? { label: 'Check it', onPress: () => navigation.navigate('Review', { uploadId }) }
          : { label: 'Send it', onPress: () => navigation.navigate('Import', { jobId }) }
      }
    />
  );
}
