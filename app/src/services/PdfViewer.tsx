import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

export interface PdfViewerProps {
  uri: string;
  onError(error: unknown): void;
}

/** Gets the viewer ready while the PDF is being made. A phone's is built in. */
export function prepareViewer(): void {}

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      onError={onError}
      style={styles.pages}
    />
  );
}

const FIT_WIDTH = 0;

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: 'transparent' },
});
