import * as appTextModule from '@/components/common/AppText';
import { buildAppointment, buildMedication } from '@tests/support/builders';
import { enterText, pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

/** Every visible component renders text, so the calls of `AppText` show what rendered. */
const appTextSpy = jest.spyOn(appTextModule, 'AppText');

async function listTextsRenderedBy(action: () => Promise<void>) {
  appTextSpy.mockClear();
  await action();
  return appTextSpy.mock.calls.map(([props]) => props.children);
}

describe('render counts', () => {
  it('re-renders only the dose group and the count on Taken', async () => {
    const medications = [
      buildMedication(),
      buildMedication({ id: 'iron', name: 'Iron', regimen: { times: ['13:00'] } }),
      buildMedication({
        id: 'naproxen',
        name: 'Naproxen',
        regimen: { scheduleType: 'prn', times: [] },
      }),
    ];
    const app = await renderApp({ records: { medications, appointments: [buildAppointment()] } });
    // A save also updates the store's clock, which must re-render nothing.
    await app.setNow('2027-01-08T09:00:20');

    const texts = await listTextsRenderedBy(() => pressButton('Taken: Levothyroxine at 08:00'));

    const groupTexts = ['Levothyroxine', '1 tablet · taken 09:00', 'Undo'];
    const toastTexts = ['1 dose taken', 'Undo'];
    expect(texts).toEqual(['1 of 2', ...groupTexts, ...toastTexts]);
  });

  it('re-renders only the note field on each keystroke', async () => {
    await renderApp();
    await pressButton('Full check-in');

    const texts = await listTextsRenderedBy(async () => {
      await enterText('Note', 'O');
      await enterText('Note', 'OK');
    });

    expect(texts).toEqual(['Note', 'Note']);
  });
});
