import { SECOND_MS, type FieldNote, type JobSummary } from '@cuelight/domain';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useStampFormatter } from '../../components/notes/useStampFormatter';
import { useNow } from '../../hooks/useNow';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { RecordControls } from './RecordControls';

/** Also the clock to film, so that the editor can find the clip's start to the second. */
function StampClock({ job }: { job: JobSummary }): ReactElement {
  const formatStamp = useStampFormatter(job);
  return (
    <Text
      variant="overline"
      color="textSecondary"
      align="center"
      isTabular
      maxFontSizeMultiplier={1.5}
    >
      Tap to stamp {formatStamp(useNow(SECOND_MS))}
    </Text>
  );
}

export function IdleComposer({ job }: { job: JobSummary }): ReactElement {
  const { notes, services } = useSession();
  const fixPermission = usePermissionAction();
  const isMicrophoneDenied = useDevice((state) => state.permissions.microphone === 'denied');

  function startNote(source: FieldNote['source']): void {
    notes.composer.start(job.id, source);
    services.haptics.trigger('impact');
  }

  if (isMicrophoneDenied) {
    return (
      <>
        <StampClock job={job} />
        <Button label="Type a note" icon={Keyboard} onPress={() => startNote('typed')} />
        <Notice
          icon={MicOff}
          message="Microphone access is off."
          action={{ label: 'Open settings', onPress: () => void fixPermission('microphone') }}
        />
      </>
    );
  }
  return (
    <>
      <StampClock job={job} />
      <RecordControls
        status="idle"
        onRecordPress={() => startNote('voice')}
        onType={() => startNote('typed')}
      />
    </>
  );
}
