import { screen } from '@testing-library/react-native';

import { buildMedication } from '@tests/support/builders';
import { enterText, pressButton, pressCheckbox, pressRadio } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

const gel = buildMedication({ name: 'Estradiol gel', knownSideEffects: ['Headache'] });

async function openProductCheckIn() {
  const app = await renderApp({ records: { medications: [gel] } });
  await pressButton('Product check-in');
  return app;
}

async function selectGel(): Promise<void> {
  await pressButton(/^Medication or product/);
  await pressRadio('Estradiol gel');
}

async function addName(buttonName: string, label: string, name: string): Promise<void> {
  await pressButton(buttonName);
  await enterText(label, name);
  await pressButton('Add');
}

describe('ProductCheckInScreen', () => {
  it('saves the benefit and the selected side effects', async () => {
    const app = await openProductCheckIn();

    await selectGel();
    await pressRadio('Benefit 7 of 10');
    await pressCheckbox('Headache');
    await pressButton('Save');

    expect(app.getRecords().checkIns).toMatchObject([
      { type: 'product', medicationId: gel.id, benefit: 7, sideEffects: ['Headache'] },
    ]);
  });

  it('adds a new side effect to the list of the medication', async () => {
    const app = await openProductCheckIn();
    await selectGel();

    await addName('Add a side effect', 'Side effect', 'Itchy skin');
    await pressButton('Save');

    expect(app.getRecords().medications).toMatchObject([
      { knownSideEffects: ['Headache', 'Itchy skin'] },
    ]);
  });

  it('selects a product that is added in the form', async () => {
    await openProductCheckIn();

    await addName('Add a new product', 'Product name', 'Cooling pillow');

    expect(
      screen.getByRole('button', { name: 'Medication or product, Cooling pillow' })
    ).toBeOnTheScreen();
  });

  it('does not duplicate a product whose name the user types again', async () => {
    const app = await openProductCheckIn();

    await addName('Add a new product', 'Product name', 'estradiol GEL');

    expect(app.getRecords().medications).toEqual([gel]);
  });

  it('asks for a product and keeps the note', async () => {
    await openProductCheckIn();
    await enterText('Note', 'Calmer nights');

    await pressButton('Save');

    expect(screen.getByText('Choose or add a product.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Calmer nights');
  });
});
