import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

import { test, type Preview } from '../../support/preview';

/** Prints `page` to `report.pdf` in the test's output directory and extracts its text. */
export async function printPdf(page: Page) {
  const path = test.info().outputPath('report.pdf');
  const bytes = await page.pdf({ path, preferCSSPageSize: true });
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map(text => text.replace(/\s+/g, ' '));
  const { height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { pageTexts, text: pageTexts.join(' '), pageHeight: height };
}

export async function shareReport(preview: Preview) {
  const popupPromise = preview.page.waitForEvent('popup');
  await preview.pressButton('Share PDF');
  const popup = await popupPromise;
  await popup.getByRole('heading', { name: 'Health summary' }).waitFor();
  return printPdf(popup);
}
