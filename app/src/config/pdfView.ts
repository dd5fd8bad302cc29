/** Multiples of the scale at which a page is as wide as the view. */
export const PDF_ZOOM = { min: 1, max: 4, step: 0.5 } as const;

/** The props of the embedded PDF view, which fills its parent and scrolls through all pages. */
export interface PdfViewProps {
  uri: string;
  /** Request headers for downloading `uri`. */
  headers: Record<string, string>;
  /** Applied whenever it changes. A pinch zooms without reporting back. */
  zoom: number;
  onLoad: () => void;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onError: () => void;
}
