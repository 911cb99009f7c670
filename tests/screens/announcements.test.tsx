import { AccessibilityInfo, Platform } from 'react-native';

import { FAILED_WRITE_MESSAGE } from '@/components/app/ScreenNotices';
import { toastShown } from '@/store/slices/sessionSlice';
import { pressButton, runAndSettle } from '@tests/support/interactions';

import { openScreen } from './openScreen';
import { FORMS } from './screenTable';

const announceMock = jest.spyOn(
  AccessibilityInfo,
  Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility'
);

function listAnnouncements(): string[] {
  return announceMock.mock.calls.map(([message]) => message);
}

beforeEach(() => announceMock.mockClear());

describe('the screen reader announces', () => {
  it.each(FORMS)('a save on $name', async ({ name, params, fillForm, saveLabel, savedMessage }) => {
    await openScreen(name, params);
    await fillForm();

    await pressButton(saveLabel);

    expect(listAnnouncements()).toEqual([savedMessage]);
  });

  it('a field error after each Save', async () => {
    await openScreen('MedicationEdit');

    await pressButton('Save');
    await pressButton('Save');

    expect(listAnnouncements()).toEqual(['Enter a name.', 'Enter a name.']);
  });

  it('a failed write', async () => {
    const app = await openScreen('Today');
    app.services.storage.isWriteFailing = true;

    await pressButton(/^Taken/);

    expect(listAnnouncements()).toEqual([FAILED_WRITE_MESSAGE]);
  });

  it('a toast that repeats the previous one', async () => {
    const { store } = await openScreen('Today');

    await runAndSettle(() => store.dispatch(toastShown({ message: 'Saved' })));
    await runAndSettle(() => store.dispatch(toastShown({ message: 'Saved' })));

    expect(listAnnouncements()).toEqual(['Saved', 'Saved']);
  });
});
