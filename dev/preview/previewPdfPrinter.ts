import type { PdfPrinter } from '@/services/pdf/PdfPrinter';

export const previewPdfPrinter: PdfPrinter = { sharePdf: () => Promise.resolve() };
