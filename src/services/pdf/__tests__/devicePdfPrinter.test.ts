import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createDevicePdfPrinter } from '../devicePdfPrinter';
import type { PdfDocument } from '../PdfPrinter';

const mockMoveFile = jest.fn<Promise<void>, [sourceUri: string, destinationUri: string]>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    exists = false;
    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map(part => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    create = () => undefined;
    move = (destination: Entry) => mockMoveFile(this.uri, destination.uri);
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const PDF_DOCUMENT: PdfDocument = {
  fileName: 'Health-summary-2027-01-08.pdf',
  html: '<!DOCTYPE html><html><head></head><body>Report</body></html>',
  pageLayout: { width: 595, height: 842, margin: 40 },
};

const { sharePdf } = createDevicePdfPrinter();
const getPrintOptions = () => jest.mocked(printToFileAsync).mock.lastCall?.[0];

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: 'file:///cache/Print/1234.pdf', numberOfPages: 1 });
});

describe('sharePdf', () => {
  it('prints at the size of pageLayout', async () => {
    await sharePdf(PDF_DOCUMENT);

    expect(getPrintOptions()).toMatchObject({ width: 595, height: 842 });
  });

  it('passes the margins option on iOS only', async () => {
    await sharePdf(PDF_DOCUMENT);

    expect(getPrintOptions()?.margins).toEqual(
      Platform.OS === 'ios' ? { top: 40, right: 40, bottom: 40, left: 40 } : undefined
    );
  });

  it('emits the @page rule on Android only', async () => {
    await sharePdf(PDF_DOCUMENT);

    expect(getPrintOptions()?.html?.includes('@page { size: 595pt 842pt; margin: 40pt; }')).toBe(
      Platform.OS === 'android'
    );
  });

  it('disables text scaling on Android', async () => {
    await sharePdf(PDF_DOCUMENT);

    expect(getPrintOptions()?.textZoom).toBe(Platform.OS === 'android' ? 100 : undefined);
  });

  it('shares the printed file under fileName', async () => {
    const expectedUri = 'file:///cache/Exports/Health-summary-2027-01-08.pdf';

    await sharePdf(PDF_DOCUMENT);

    expect(mockMoveFile).toHaveBeenCalledWith('file:///cache/Print/1234.pdf', expectedUri);
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('rejects without sharing when the move fails', async () => {
    mockMoveFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(sharePdf(PDF_DOCUMENT)).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
