import CameraOff from 'lucide-react-native/icons/camera-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement, ReactNode } from 'react';
import { useDevice, useServices } from '../../hooks/useRuntime';
import { describeSource } from '../../store/imports/uploadSource';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { IconSource } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useHasLargeText } from '../../ui/useHasLargeText';
import type { PickerProblem } from './usePickers';
import type { UploadFlow } from './useUpload';

interface ProblemCardProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  message: string;
  note: string;
  children?: ReactNode;
}

function ProblemCard({
  icon,
  tone,
  title,
  message,
  note,
  children,
}: ProblemCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  useAnnouncement(message);
  return (
    <Card role="alert">
      <Column gap="md">
        <Row gap="md" align="flex-start">
          {!hasLargeText && <IconTile icon={icon} tone={tone} />}
          <Column fills gap="xs">
            <Text variant="headline">{title}</Text>
            <Text>{message}</Text>
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          </Column>
        </Row>
        {children}
      </Column>
    </Card>
  );
}

function UploadProblem({ upload }: { upload: UploadFlow }): ReactElement | null {
  const { unfinishedAttempt: attempt, failureMessage } = upload;
  if (attempt) {
    return (
      <ProblemCard
        icon={CloudUpload}
        tone="warning"
        title={`${describeSource(attempt.source)} isn’t read yet`}
        message={failureMessage ?? 'The upload didn’t finish.'}
        note="It’s saved on this phone. Trying again never uses a second upload."
      >
        <Row justify="flex-end" gap="md" wraps>
          <Button label="Remove" variant="text" isCompact onPress={() => upload.remove(attempt)} />
          <Button
            label="Try again"
            variant="soft"
            isCompact
            onPress={() => upload.retry(attempt)}
          />
        </Row>
      </ProblemCard>
    );
  }
  if (failureMessage === null) return null;
  return (
    <ProblemCard
      icon={FileX}
      tone="error"
      title="We couldn’t read that"
      message={failureMessage}
      note="No upload was used."
    />
  );
}

interface ImportNoticesProps {
  upload: UploadFlow;
  pickerProblem: PickerProblem | null;
}

export function ImportNotices({ upload, pickerProblem }: ImportNoticesProps): ReactElement {
  const { permissions } = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const isCameraGranted = useDevice((state) => state.permissions.camera === 'granted');
  return (
    <>
      {!isOnline && !upload.unfinishedAttempt && (
        <Notice
          icon={CloudOff}
          message="You’re offline. Choose the sheet now, and send it when you have signal."
        />
      )}
      {pickerProblem === 'cameraDenied' && !isCameraGranted && (
        <Notice
          tone="warning"
          icon={CameraOff}
          message="Camera access is off. Allow it, or choose a photo."
          action={{
            label: 'Open settings',
            onPress: () => void permissions.openSettings('camera'),
          }}
        />
      )}
      {pickerProblem === 'pickerFailed' && (
        <Notice tone="error" message="That couldn’t be opened. Try again, or choose another way." />
      )}
      <UploadProblem upload={upload} />
    </>
  );
}
