import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_CANVAS_WIDTH = 3000;
const PAGE_GAP = 10;

interface BrowserPdfPageProps {
  page: PDFPageProxy;
  zoom: number;
  /** A page that is not drawn keeps its size, but holds no bitmap. */
  isDrawn: boolean;
}

export function BrowserPdfPage({ page, zoom, isDrawn }: BrowserPdfPageProps): ReactElement {
  const frameRef = useRef<HTMLDivElement>(null);
  const { width: windowWidth, scale: pixelRatio } = useWindowDimensions();
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(windowWidth * pixelRatio * zoom, MAX_CANVAS_WIDTH) / width;

  useEffect(() => {
    const frame = frameRef.current;
    if (!isDrawn) return frame?.replaceChildren();
    // The previous canvas stays on screen, stretched, until this one is complete.
    const canvas = document.createElement('canvas');
    const viewport = page.getViewport({ scale });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%';
    const renderTask = page.render({ canvas, viewport });
    renderTask.promise.then(
      () => frame?.replaceChildren(canvas),
      (error: Error) => {
        if (error.name !== 'RenderingCancelledException') throw error;
      },
    );
    return () => renderTask.cancel();
  }, [page, scale, isDrawn]);

  return (
    <div
      ref={frameRef}
      role="img"
      aria-label={`Page ${page.pageNumber}`}
      style={{
        width: `${zoom * 100}%`,
        aspectRatio: width / height,
        marginBottom: PAGE_GAP,
        backgroundColor: 'white',
      }}
    />
  );
}
