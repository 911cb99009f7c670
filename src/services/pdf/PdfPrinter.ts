import type { PageLayout } from '@/domain/report/pageLayout';

export interface PdfDocument {
  /** Includes the `.pdf` extension. */
  fileName: string;
  /** A complete static document with a `head` element and no `@page` rule. */
  html: string;
  pageLayout: PageLayout;
}

export interface PdfPrinter {
  /** Prints `pdfDocument` and opens the share sheet. A cancelled share also resolves. */
  sharePdf: (pdfDocument: PdfDocument) => Promise<void>;
}
