import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../config/pdfView';

export function NativePdfView(props: PdfViewProps): ReactElement {
  const { uri, headers, onLoad, onPageChange, onError } = props;
  return (
    <Pdf
      source={{ uri, headers }}
      // The library's default is true, which disables certificate validation.
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({ document: { flex: 1 } });
