import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services.fake';
import { importFixture } from '@tests/support/importInteractions';
import { openTab, pressButton, pressRadio } from '@tests/support/interactions';

function importAsSubscriber(fileName: string) {
  const services = createFakeServices();
  services.entitlement.setMode('pro');
  return importFixture(fileName, { services });
}

async function openSummary(): Promise<void> {
  await openTab('Appointments');
  await pressButton(/^Health summary/);
}

describe('imported days', () => {
  it.each([
    ['apple-export.xml', /4,500 steps/],
    ['drip.csv', /stayed in, café closed/],
  ])('from %s appear in the timeline', async (fileName, expectedText) => {
    await importFixture(fileName);

    await openTab('Timeline');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('appear in the calendar', async () => {
    await importFixture('apple-export.xml');

    await openTab('Timeline');
    await pressRadio('Calendar');

    expect(
      screen.getByRole('button', { name: /^Saturday 2 January, Heavy flow/ })
    ).toBeOnTheScreen();
  });

  it('form cycles in the bleeding history', async () => {
    await importFixture('apple-export.xml');

    await pressButton('Bleeding history');

    expect(screen.getByText(/Cycle of 28 days/)).toBeOnTheScreen();
    expect(screen.getByText(/Cycle of 26 days/)).toBeOnTheScreen();
  });

  it('appear in trends', async () => {
    await importAsSubscriber('daylio.csv');

    await pressButton('Trends');

    expect(screen.getByText(/^Mood averaged 3/)).toBeOnTheScreen();
  });

  it('appear in the summary', async () => {
    await importFixture('apple-export.xml');

    await openSummary();

    expect(screen.getByText(/26 to 28 days/)).toBeOnTheScreen();
  });

  it('appear in the report', async () => {
    const { services } = await importAsSubscriber('flo.json');
    await openSummary();

    await pressButton('Share report');
    await pressButton('Share PDF');

    expect(services.pdfPrinter.listSharedDocuments()[0]?.html).toContain('Tender breasts');
  });
});
