import { insertPageRule } from '@/services/pdf/pageRule';
import type { PdfPrinter } from '@/services/pdf/PdfPrinter';

/** Opens the document in a new tab, where the browser's Print command saves it as a PDF. */
export const previewPdfPrinter: PdfPrinter = {
  sharePdf({ html, pageLayout }) {
    const blob = new Blob([insertPageRule(html, pageLayout)], { type: 'text/html' });
    const printWindow = window.open(URL.createObjectURL(blob));
    if (!printWindow) return Promise.reject(new Error('window.open returned null'));
    return Promise.resolve();
  },
};
