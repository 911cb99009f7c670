import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildMedication } from '@tests/support/builders';
import { enterText, pressButton } from '@tests/support/interactions';
import { openMedicationDetail } from '@tests/support/screenOpeners';

const PRODUCT_FIELDS = { type: 'product', medicationId: 'medication-1' } as const;
const checkIns = [
  buildCheckIn({ ...PRODUCT_FIELDS, date: '2027-01-02', benefit: 4, sideEffects: ['Headache'] }),
  buildCheckIn({ ...PRODUCT_FIELDS, date: '2027-01-05', benefit: 0, sideEffects: ['Headache'] }),
];

describe('MedicationDetailScreen', () => {
  it('shows the latest benefit rating', async () => {
    await openMedicationDetail(buildMedication(), { records: { checkIns } });

    expect(screen.getByText('0 / 10')).toBeOnTheScreen();
  });

  it('counts each logged side effect', async () => {
    await openMedicationDetail(buildMedication(), { records: { checkIns } });

    expect(screen.getByText('2 times, last 5 Jan 2027')).toBeOnTheScreen();
  });

  it('opens the list of its check-ins', async () => {
    await openMedicationDetail(buildMedication(), { records: { checkIns } });

    await pressButton('See 2 check-ins');

    expect(screen.getByRole('button', { name: /^Sat 2 Jan, Benefit 4 of 10/ })).toBeOnTheScreen();
  });

  it('stops on the date and with the reason that the user enters', async () => {
    const app = await openMedicationDetail(buildMedication());

    await pressButton('Stop');
    await app.pickDate(/^Last day/, '2027-01-06');
    await enterText('Reason (optional)', 'Headaches');
    await pressButton('Stop medication');

    expect(screen.getByText(/Stopped 6 Jan 2027: Headaches/)).toBeOnTheScreen();
  });

  it('resumes with the gap in its history', async () => {
    await openMedicationDetail(
      buildMedication({ status: 'stopped', regimen: { endDate: '2027-01-03' } })
    );

    await pressButton('Resume');
    await pressButton('Save');

    expect(screen.getByText('1 Jan 2027 – 3 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('since 8 Jan 2027')).toBeOnTheScreen();
  });

  it('returns to the list after a confirmed deletion', async () => {
    const app = await openMedicationDetail(buildMedication());

    await pressButton('Delete');
    await app.answerDialog('Delete');

    expect(screen.getByText('No medications yet')).toBeOnTheScreen();
  });

  it('keeps the medication when the deletion is cancelled', async () => {
    const app = await openMedicationDetail(buildMedication());

    await pressButton('Delete');
    await app.answerDialog('Cancel');

    expect(app.getRecords().medications).toHaveLength(1);
  });
});
