import { expect } from '@playwright/test';

import { getPageLayout } from '@/domain/report/pageLayout';
import { renderReportHtml } from '@/domain/report/reportHtml';
import { buildSummary } from '@/domain/summary/buildSummary';
import { insertPageRule } from '@/services/pdf/pageRule';

import { britishFormatter, buildCollections, buildEvent } from '../support/builders';
import { test, type Preview } from '../support/preview';

import { printPdf, shareReport } from './steps/reportSteps';

const PAPER_SIZES = [
  { paperName: 'A4', locale: 'en-GB', expectedHeight: 842 },
  { paperName: 'Letter', locale: 'en-US', expectedHeight: 792 },
];
const SCENARIOS = [
  { scenario: 'hrt', question: 'Is 3 pumps the dose I stay on?' },
  { scenario: 'endometriosis', question: 'What are my options apart from the pill?' },
];

async function openReportForm(preview: Preview, scenario: string): Promise<void> {
  await preview.openApp({ scenario, entitlement: 'pro' });
  await preview.pressButton(/, in \d+ days, /);
  await preview.pressButton(/^Health summary/);
  await preview.pressButton('Share report');
}

for (const { paperName, locale, expectedHeight } of PAPER_SIZES) {
  test.describe(`on ${paperName}`, () => {
    test.use({ locale });

    for (const { scenario, question } of SCENARIOS) {
      test(`${scenario} fits two pages with the essentials on the first`, async ({ preview }) => {
        await openReportForm(preview, scenario);

        const { pageTexts, pageHeight } = await shareReport(preview);

        expect(Math.abs(pageHeight - expectedHeight)).toBeLessThan(1);
        expect(pageTexts.length).toBeLessThanOrEqual(2);
        for (const text of [question, 'Active medications', 'Day by day', 'Main symptoms'])
          expect(pageTexts[0]).toContain(text);
      });
    }
  });
}

test('an excluded medication is absent from a list labelled as a selection', async ({
  preview,
}) => {
  await openReportForm(preview, 'endometriosis');
  await preview.pressSwitch('Ferrous fumarate');

  const { text } = await shareReport(preview);

  expect(text).not.toContain('Ferrous');
  expect(text).toMatch(/Active medications \(a selection\) Naproxen .* Used on \d+ of 90 days/);
});

test('200 rows with special characters each print once and intact', async ({ page }) => {
  const events = Array.from({ length: 200 }, (_, index) =>
    buildEvent({
      title: `Row ${index}:`,
      body: `50 µg, level <5 & steady (${index})`,
      flagged: true,
    })
  );
  const range = { fromDate: '2027-01-01', toDate: '2027-01-08' };
  const summary = buildSummary(buildCollections({ events }), { range }, britishFormatter);
  const details = { personName: '', preparedDate: range.toDate };
  const html = renderReportHtml(summary, details, britishFormatter);
  await page.setContent(insertPageRule(html, getPageLayout('GB')));

  const { text } = await printPdf(page);

  // Text extraction applies NFKC, which maps the micro sign to the Greek letter mu.
  const expectedRows = events.map(({ title, body }) =>
    `${title} 8 Jan 2027 ${body}`.normalize('NFKC')
  );
  expect(text.normalize('NFKC').match(/Row \d+:.*?\)/g)).toEqual(expectedRows.reverse());
});
