import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../../services/NativeComponents';

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return <Pdf source={{ uri }} style={styles.document} trustAllCerts={false} onError={onError} />;
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
