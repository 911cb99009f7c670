import type { PdfDocument, PdfPrinter } from '@/services/pdf/PdfPrinter';

interface FakePdfPrinter extends PdfPrinter {
  listSharedDocuments: () => PdfDocument[];
  setIsFailing: (isFailing: boolean) => void;
}

export function createFakePdfPrinter(): FakePdfPrinter {
  const sharedDocuments: PdfDocument[] = [];
  let isFailing = false;
  return {
    sharePdf(pdfDocument) {
      if (isFailing) return Promise.reject(new Error('sharePdf rejected: isFailing is true'));
      sharedDocuments.push(pdfDocument);
      return Promise.resolve();
    },
    listSharedDocuments: () => [...sharedDocuments],
    setIsFailing(value) {
      isFailing = value;
    },
  };
}
