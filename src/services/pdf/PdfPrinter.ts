export interface PdfPrinter {
  sharePdf: () => Promise<void>;
}
