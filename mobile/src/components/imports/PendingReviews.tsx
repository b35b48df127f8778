import { formatCount, type UploadInReview } from '@cuelight/domain';
import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useSession';
import { useUploadsInReview } from '../../hooks/useUploads';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

interface PendingReviewRowProps {
  upload: UploadInReview;
  hasJobTitle: boolean;
}

function PendingReviewRow({ upload, hasJobTitle }: PendingReviewRowProps): ReactElement {
  const navigation = useNavigation();
  const jobTitle = useAccount((state) => state.jobs[upload.jobId]?.job.title);
  const itemCount = formatCount(upload.runSheet.items.length, 'item');
  const name = (hasJobTitle && jobTitle) || (upload.fileName ?? 'Pasted text');
  return (
    <ListRow
      icon={FileCheck}
      tone="warning"
      title="Run sheet ready to check"
      subtitle={`${itemCount} · ${name}`}
      onPress={() => navigation.navigate('Review', { uploadId: upload.id })}
    />
  );
}

/** Offers each upload that was read but not confirmed: all of them, or those of `jobId`. */
export function PendingReviews({ jobId }: { jobId?: string }): ReactElement | null {
  const uploads = useUploadsInReview().filter((upload) => !jobId || upload.jobId === jobId);
  if (uploads.length === 0) return null;
  return (
    <ListGroup>
      {uploads.map((upload) => (
        <PendingReviewRow key={upload.id} upload={upload} hasJobTitle={!jobId} />
      ))}
    </ListGroup>
  );
}
