/** The props of the embedded PDF view, which fills its parent. */
export interface PdfViewProps {
  uri: string;
  /** Request headers for downloading `uri`. */
  headers: Record<string, string>;
  onLoad: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onError: (error: unknown) => void;
}
