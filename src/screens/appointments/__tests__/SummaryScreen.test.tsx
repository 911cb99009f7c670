import { screen } from '@testing-library/react-native';

import { TEN_DAY_RECORDS } from '@/domain/summary/__tests__/tenDayRecords';
import { createFakeServices } from '@dev/services.fake';
import { buildAppointment } from '@tests/support/builders';
import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
} from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

async function openSummary(services = createFakeServices()) {
  const appointments = [buildAppointment({ at: '2026-12-01T09:00:00.000Z', status: 'done' })];
  await renderApp({ services, records: { ...TEN_DAY_RECORDS, appointments } });
  await openTab('Appointments');
  await pressButton(/^Health summary/);
}

async function openReportForm() {
  const services = createFakeServices();
  services.entitlement.setMode('pro');
  await openSummary(services);
  await pressButton('Share report');
  return services.pdfPrinter;
}

describe('SummaryScreen', () => {
  it('shows the last 90 days by default', async () => {
    await openSummary();

    expect(screen.getByText('11 Oct 2026 – 8 Jan 2027 · self-reported')).toBeOnTheScreen();
  });

  it('recalculates for the days since the previous appointment', async () => {
    await openSummary();

    await pressButton('Range, 90 days');
    await pressRadio('Since previous visit');

    expect(screen.getByText('5 of 39 days')).toBeOnTheScreen();
  });

  it('opens the paywall when a free user shares', async () => {
    await openSummary();

    await pressButton('Share report with Pro');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});

describe('ShareReportScreen', () => {
  it('shares a file with a readable name', async () => {
    const pdfPrinter = await openReportForm();

    await pressButton('Share PDF');

    expect(pdfPrinter.listSharedDocuments()).toMatchObject([
      { fileName: 'Health-summary-2027-01-08.pdf' },
    ]);
  });

  it('prints the name that the user enters', async () => {
    const pdfPrinter = await openReportForm();

    await enterText('Your name (optional)', 'Typed Name');
    await pressRadio('Preview');
    await pressButton('Share PDF');

    expect(pdfPrinter.listSharedDocuments()[0]?.html).toContain('Typed Name');
  });

  it.each(['Estradiol', 'Bleeding'])('omits "%s" when its switch is off', async switchName => {
    const pdfPrinter = await openReportForm();

    await pressSwitch(switchName);
    await pressButton('Share PDF');

    expect(pdfPrinter.listSharedDocuments()[0]?.html).not.toContain(switchName);
  });

  it('keeps the exclusions for a second share', async () => {
    const pdfPrinter = await openReportForm();
    await pressSwitch('Estradiol');
    await pressRadio('Preview');
    await pressButton('Share PDF');

    await pressButton('Share PDF');

    expect(pdfPrinter.listSharedDocuments()[1]?.html).not.toContain('Estradiol');
  });

  it('previews the report with the exclusions', async () => {
    await openReportForm();

    await pressSwitch('Estradiol');
    await pressRadio('Preview');

    expect(screen.getByText('Active medications (a selection)')).toBeOnTheScreen();
  });

  it('reports a failure to print', async () => {
    const pdfPrinter = await openReportForm();
    pdfPrinter.setIsFailing(true);

    await pressButton('Share PDF');

    expect(screen.getByText('The report could not be shared')).toBeOnTheScreen();
  });
});
