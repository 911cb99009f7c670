import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Button } from '@/components/common';
import { ServicesContext } from '@/hooks/useServices';
import { createFakeServices } from '@dev/services.fake';
import { pressButton, runAndSettle } from '@tests/support/interactions';

import { DeviceDatePicker } from '../DeviceDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const BOUNDS = {
  minimumDate: new Date('1900-01-01T12:00'),
  maximumDate: new Date('2027-01-08T12:00'),
};
const PICKED_DATE = new Date('1965-03-02T12:00');

const isAndroid = Platform.OS === 'android';

function getNativeProps() {
  return jest.mocked(isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall?.[0];
}

function renderPicker() {
  const handlePick = jest.fn();
  render(
    <ServicesContext value={createFakeServices()}>
      <DeviceDatePicker
        mode="date"
        title="Date"
        value={BOUNDS.maximumDate}
        {...BOUNDS}
        onPick={handlePick}
      >
        {openPicker => <Button label="Open" onPress={openPicker} />}
      </DeviceDatePicker>
    </ServicesContext>
  );
  return handlePick;
}

beforeEach(() => jest.clearAllMocks());

describe('DeviceDatePicker', () => {
  it('opens no native picker until it is pressed', () => {
    renderPicker();

    expect(getNativeProps()).toBeUndefined();
  });

  it('passes both bounds to the native picker', async () => {
    renderPicker();

    await pressButton('Open');

    expect(getNativeProps()).toMatchObject({ mode: 'date', ...BOUNDS });
  });

  it('reports the confirmed value once', async () => {
    const handlePick = renderPicker();
    await pressButton('Open');

    await runAndSettle(() =>
      getNativeProps()?.onValueChange?.(
        { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } },
        PICKED_DATE
      )
    );
    if (!isAndroid) await pressButton('Done');

    expect(handlePick.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('does not use onChange, which also fires on dismissal', async () => {
    renderPicker();

    await pressButton('Open');

    expect(getNativeProps()).not.toHaveProperty('onChange');
  });

  if (!isAndroid) {
    it('reports the initial value when it is confirmed unchanged', async () => {
      const handlePick = renderPicker();
      await pressButton('Open');

      await pressButton('Done');

      expect(handlePick).toHaveBeenCalledWith(BOUNDS.maximumDate);
    });

    it('reports nothing when the sheet is dismissed', async () => {
      const handlePick = renderPicker();
      await pressButton('Open');

      await pressButton('Close');

      expect(handlePick).not.toHaveBeenCalled();
    });
  }
});
