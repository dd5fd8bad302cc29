import type { PdfViewProps } from '@reagentry/app/src/config/pdfView';
import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type UIEvent,
} from 'react';
import { BrowserPdfPage } from './BrowserPdfPage';
import { createLoadingTask } from './pdfJs';

/** How many pages are drawn before and after the current one. */
const DRAW_DISTANCE = 2;

async function loadPages(loadingTask: PDFDocumentLoadingTask): Promise<PDFPageProxy[]> {
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

export function BrowserPdfView(props: PdfViewProps): ReactElement {
  const { uri, headers, zoom, onLoad, onPageChange, onError } = props;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const scrollFraction = useRef(0);
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const [pageNumber, setPageNumber] = useState(1);

  const startLoading = useEffectEvent((url: string) => createLoadingTask(url, headers));
  const reportError = useEffectEvent(onError);
  const showPages = useEffectEvent((loadedPages: PDFPageProxy[]) => {
    setPages(loadedPages);
    onLoad();
  });

  useEffect(() => {
    let isCurrent = true;
    const pendingTask = startLoading(uri);
    pendingTask.then(loadPages).then(
      (loadedPages) => isCurrent && showPages(loadedPages),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
      pendingTask.then((loadingTask) => loadingTask.destroy()).catch(console.warn);
    };
  }, [uri]);

  // Keeps the same line at the top of the view when the zoom changes.
  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    scroller?.scrollTo({ top: scrollFraction.current * scroller.scrollHeight });
  }, [zoom]);

  function handleScroll(event: UIEvent): void {
    const { scrollTop, scrollHeight, clientHeight } = event.currentTarget;
    scrollFraction.current = scrollTop / scrollHeight;
    const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
    const currentPageNumber = Math.min(pages.length, Math.floor(progress * pages.length) + 1);
    setPageNumber(currentPageNumber);
    onPageChange(currentPageNumber);
  }

  return (
    <div
      ref={scrollerRef}
      role="region"
      aria-label="PDF"
      tabIndex={0}
      onScroll={handleScroll}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      {pages.map((page) => (
        <BrowserPdfPage
          key={page.pageNumber}
          page={page}
          zoom={zoom}
          isDrawn={Math.abs(page.pageNumber - pageNumber) <= DRAW_DISTANCE}
        />
      ))}
    </div>
  );
}
