import type { ParsedRunSheet } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useRuntime';
import type { PickedFile } from '../../services/FileService';
import { getSourceKind, type UploadSource } from '../../store/imports/uploadSource';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { ScreenScroll } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PhotoViewer } from './PhotoViewer';

function OpenFileButton({ file }: { file: PickedFile }): ReactElement {
  const { sharing } = useServices();
  const request = useRequest();
  return (
    <>
      <Button
        label="Open in another app"
        icon={ExternalLink}
        variant="soft"
        onPress={() => request.run(() => sharing.shareFile(file))}
      />
      <ErrorNotice message={request.errorMessage} />
    </>
  );
}

interface SourceViewProps {
  /** Absent when the sheet was uploaded from another phone. */
  source: UploadSource | undefined;
  runSheet: ParsedRunSheet;
}

/** The uploaded original, or the text that was read from it when the original cannot be shown. */
export function SourceView({ source, runSheet }: SourceViewProps): ReactElement {
  const { PdfViewer } = useServices().components;
  const [hasFailed, setHasFailed] = useState(false);
  const files = source && 'files' in source && !hasFailed ? source.files : [];
  const [firstFile] = files;
  const kind = source && getSourceKind(source);

  if (firstFile && kind === 'image')
    return <PhotoViewer photos={files} onError={() => setHasFailed(true)} />;
  if (firstFile && kind === 'pdf') {
    return (
      <View style={styles.viewer}>
        <PdfViewer uri={firstFile.uri} onError={() => setHasFailed(true)} />
      </View>
    );
  }

  const pastedText = source && 'text' in source ? source.text : null;
  const readLines = [
    ...runSheet.items.map(({ sourceText }) => sourceText),
    '',
    ...runSheet.unassignedLines,
  ];
  return (
    <ScreenScroll>
      {pastedText === null && (
        <Notice message="The original can’t be shown here. This is the text we read from it." />
      )}
      {firstFile && <OpenFileButton file={firstFile} />}
      <Card>
        <Text selectable>{pastedText ?? readLines.join('\n').trim()}</Text>
      </Card>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, marginTop: spacing.xs } });
