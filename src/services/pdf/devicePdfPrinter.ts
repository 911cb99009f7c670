import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { prepareExportFile } from '../files/temporaryFiles';

import { insertPageRule } from './pageRule';
import type { PdfDocument, PdfPrinter } from './PdfPrinter';

/** Android otherwise scales the printed text by the system font size. */
const TEXT_ZOOM_PERCENT = 100;

/** iOS reads `margins` and Android reads `@page`. Recent WebKit reads both, so each gets one. */
function getPrintOptions({ html, pageLayout }: PdfDocument): FilePrintOptions {
  const { width, height, margin } = pageLayout;
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  return { html: insertPageRule(html, pageLayout), width, height, textZoom: TEXT_ZOOM_PERCENT };
}

async function sharePdf(pdfDocument: PdfDocument): Promise<void> {
  const { uri } = await printToFileAsync(getPrintOptions(pdfDocument));
  // expo-print names its output with a UUID.
  const exportFile = prepareExportFile(pdfDocument.fileName);
  await new File(uri).move(exportFile);
  await shareAsync(exportFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export function createDevicePdfPrinter(): PdfPrinter {
  return { sharePdf };
}
