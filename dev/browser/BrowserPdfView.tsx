import type { PdfViewProps } from '@reagentry/app/src/config/pdfView';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

export function BrowserPdfView({ uri, headers, onError }: PdfViewProps): ReactElement {
  const [objectUrl, setObjectUrl] = useState<string>();
  const downloadDocument = useEffectEvent((documentUri: string) =>
    fetch(documentUri, { headers })
      .then((response) => response.blob())
      .then((blob) => setObjectUrl(URL.createObjectURL(blob)))
      .catch(onError),
  );
  useEffect(() => void downloadDocument(uri), [uri]);
  return <iframe title="PDF" src={objectUrl} style={{ flex: 1, border: 0 }} />;
}
