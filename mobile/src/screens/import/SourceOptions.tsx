import { LIMITS } from '@cuelight/domain';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

interface SourceOptionsProps {
  onPickDocument(): void;
  onTakePhoto(): void;
  onPickImages(): void;
  onPaste(): void;
}

export function SourceOptions(props: SourceOptionsProps): ReactElement {
  return (
    <Section title="Where is the run sheet?">
      <ListGroup>
        <ListRow
          icon={FileText}
          title="Choose a PDF or file"
          subtitle="PDF, Word, Excel, CSV or text"
          onPress={props.onPickDocument}
        />
        <ListRow
          icon={Camera}
          title="Take a photo"
          subtitle="Page flat, in good light"
          onPress={props.onTakePhoto}
        />
        <ListRow
          icon={Images}
          title="Choose photos"
          subtitle={`Or screenshots, up to ${LIMITS.imagesPerUpload}`}
          onPress={props.onPickImages}
        />
        <ListRow
          icon={ClipboardPaste}
          title="Paste text"
          subtitle="From an email or a message"
          onPress={props.onPaste}
        />
      </ListGroup>
    </Section>
  );
}
