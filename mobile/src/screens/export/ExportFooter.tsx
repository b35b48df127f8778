import {
  exportMarkers,
  formatCount,
  MAXIMUM_EDL_EVENT_COUNT,
  type MarkerFile,
  type MarkerOptions,
} from '@cuelight/domain';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useRuntime';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { ScreenFooter } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface ExportFooterProps {
  options: MarkerOptions;
  markerCount: number;
}

export function ExportFooter({ options, markerCount }: ExportFooterProps): ReactElement {
  const { files, sharing } = useServices();
  const request = useRequest();
  const [splitFiles, setSplitFiles] = useState<MarkerFile[] | null>(null);
  const failure = (
    <ErrorNotice
      message={
        request.errorMessage &&
        'Couldn’t share the file. Check that your phone has free space, then try again.'
      }
    />
  );

  async function shareFile({ fileName, content }: MarkerFile): Promise<void> {
    await sharing.shareFile({ uri: await files.writeTextFile(fileName, content), name: fileName });
  }

  async function exportFiles(): Promise<void> {
    const result = exportMarkers(options);
    if (result.additionalFiles.length === 0) await shareFile(result);
    else setSplitFiles([result, ...result.additionalFiles]);
  }

  return (
    <ScreenFooter>
      {failure}
      <Button
        label={
          markerCount > 0 ? `Export ${formatCount(markerCount, 'marker')}` : 'No markers to export'
        }
        icon={Share}
        isDisabled={markerCount === 0}
        isLoading={request.isPending}
        onPress={() => request.run(exportFiles)}
      />
      {splitFiles && (
        <Sheet title={`Export ${splitFiles.length} files`} onClose={() => setSplitFiles(null)}>
          <Text color="textSecondary">
            A Resolve file holds {MAXIMUM_EDL_EVENT_COUNT} markers. Share each file and import them
            all into the same timeline.
          </Text>
          {failure}
          <ListGroup>
            {splitFiles.map((file, index) => (
              <ListRow
                key={file.fileName}
                icon={Share}
                title={`Share file ${index + 1} of ${splitFiles.length}`}
                onPress={() => request.run(() => shareFile(file))}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </ScreenFooter>
  );
}
