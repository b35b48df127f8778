import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount, useSession } from '../../hooks/useSession';
import type { UploadAttempt } from '../../store/imports/createImportStore';
import { describeSource } from '../../store/imports/uploadSource';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

interface UnfinishedUploadRowProps {
  attempt: UploadAttempt;
  hasJobTitle: boolean;
}

function UnfinishedUploadRow({
  attempt: { jobId, source },
  hasJobTitle,
}: UnfinishedUploadRowProps): ReactElement {
  const navigation = useNavigation();
  const job = useAccount(({ jobs }) => (jobId === null ? undefined : jobs[jobId]?.job));
  return (
    <ListRow
      icon={CloudUpload}
      tone="warning"
      title="Upload not finished"
      subtitle={[hasJobTitle && job?.title, describeSource(source)].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Import', { jobId: job?.id })}
    />
  );
}

/** Offers each upload whose result has not arrived: all of them, or that of `jobId`. */
export function UnfinishedUpload({ jobId }: { jobId?: string }): ReactElement | null {
  const storedAttempts = useStore(useSession().imports, (state) => state.attempts);
  const attempts = useAccount(
    useShallow(({ jobs }) =>
      storedAttempts
        .filter((attempt) => attempt.jobId === null || attempt.jobId in jobs)
        .filter((attempt) => !jobId || attempt.jobId === jobId),
    ),
  );
  if (attempts.length === 0) return null;
  return (
    <ListGroup>
      {attempts.map((attempt) => (
        <UnfinishedUploadRow key={attempt.uploadId} attempt={attempt} hasJobTitle={!jobId} />
      ))}
    </ListGroup>
  );
}
