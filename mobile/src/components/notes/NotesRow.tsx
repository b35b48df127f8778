import { formatCount } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import type { JobData } from '../../sync/AccountState';
import { ListRow } from '../../ui/ListRow';
import { useNotes } from './useNotes';

export function NotesRow({ jobData: { job } }: { jobData: JobData }): ReactElement {
  const navigation = useNavigation();
  const noteCount = useNotes(job.id).length;
  return (
    <ListRow
      icon={Mic}
      title="Notes on the day"
      subtitle={
        noteCount > 0
          ? `${formatCount(noteCount, 'note')}, ready to export as markers`
          : 'Spoken or typed, stamped to the second'
      }
      onPress={() => navigation.navigate('Notes', { jobId: job.id })}
    />
  );
}
