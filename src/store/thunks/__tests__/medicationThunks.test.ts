import { openMedicationEditor } from '@tests/support/medicationEditor';

describe('saveMedication', () => {
  it.each([
    ['2027-01-07', 'Saved under Stopped'],
    ['2027-01-08', 'Medication saved'],
  ])('confirms a new medication that ends on %s with "%s"', async (endDate, expectedMessage) => {
    const { store } = await openMedicationEditor({ endDate });

    expect(store.getState().session.toast?.message).toBe(expectedMessage);
  });
});
