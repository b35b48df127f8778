import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { usePlanGate } from '../../hooks/usePlanGate';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { MessageState } from '../../ui/MessageState';

export function EmptyTimeline({ jobData }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  const openGatedAction = usePlanGate();
  const jobId = jobData.job.id;
  if (jobData.role === 'crew') {
    return (
      <MessageState
        icon={Hourglass}
        title="No run sheet yet"
        message="The timeline and your alarms appear here when the owner adds it."
      />
    );
  }
  return (
    <MessageState
      icon={FileUp}
      title="No run sheet yet"
      message="Upload a PDF, a photo or text, and it becomes a live timeline with alarms."
      action={{
        label: 'Upload run sheet',
        onPress: () => openGatedAction({ kind: 'upload', jobId }),
      }}
    >
      <Button
        label="Add item"
        variant="outline"
        onPress={() => navigation.navigate('ItemEditor', { jobId })}
      />
    </MessageState>
  );
}
