import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { PdfViewerProps } from '../../mobile/src/services/NativeComponents';

export function FakePdfViewer({ uri }: PdfViewerProps): ReactElement {
  return <Text accessibilityLabel="PDF document">{uri}</Text>;
}
