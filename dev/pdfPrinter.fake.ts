import type { PdfPrinter } from '@/services/pdf/PdfPrinter';

export const createFakePdfPrinter = (): PdfPrinter => ({ sharePdf: () => Promise.resolve() });
