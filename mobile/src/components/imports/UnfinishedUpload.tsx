import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSession } from '../../hooks/useSession';
import { describeSource } from '../../store/imports/uploadSource';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

/** Offers the upload whose result has not arrived, if it is for `jobId` or no job is given. */
export function UnfinishedUpload({ jobId }: { jobId?: string }): ReactElement | null {
  const navigation = useNavigation();
  const attempt = useStore(useSession().imports, (state) => state.attempt);
  const job = useAccount((state) => (attempt?.jobId ? state.jobs[attempt.jobId]?.job : undefined));
  if (!attempt || (attempt.jobId !== null && !job) || (jobId && jobId !== attempt.jobId))
    return null;
  return (
    <ListGroup>
      <ListRow
        icon={CloudUpload}
        tone="warning"
        title="Upload not finished"
        subtitle={[!jobId && job?.title, describeSource(attempt.source)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigation.navigate('Import', { jobId: job?.id })}
      />
    </ListGroup>
  );
}
