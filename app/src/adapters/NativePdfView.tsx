import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { PDF_ZOOM, type PdfViewProps } from '../config/pdfView';

const FIT_WIDTH_POLICY = 0;

export function NativePdfView(props: PdfViewProps): ReactElement {
  const { uri, headers, zoom, onLoad, onPageChange, onError } = props;
  return (
    <Pdf
      source={{ uri, headers }}
      // The library's default is true, which disables certificate validation.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      // Android reloads the document on every prop change, so a pinch must not feed `scale`.
      scale={zoom}
      minScale={PDF_ZOOM.min}
      maxScale={PDF_ZOOM.max}
      // The parent shows the loading state.
      renderActivityIndicator={() => <View />}
      onLoadComplete={() => onLoad()}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={() => onError()}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({ document: { flex: 1, backgroundColor: 'transparent' } });
