import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Alert, Platform, StyleSheet } from 'react-native';

import { PickerSheet } from '@/components/common/PickerSheet';
import { COLORS } from '@/theme';

import type { DatePicker } from './DatePicker';

const AndroidDatePicker: DatePicker = ({
  mode,
  value,
  minimumDate,
  maximumDate,
  onPick,
  children,
}) =>
  children(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, pickedValue) => onPick(pickedValue),
      onError: () => Alert.alert('That did not open', 'Please try again.'),
    })
  );

const IosDatePicker: DatePicker = props => (
  <PickerSheet
    {...props}
    renderInput={(draftValue, setDraftValue) => (
      <DateTimePicker
        mode={props.mode}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        value={draftValue}
        minimumDate={props.minimumDate}
        maximumDate={props.maximumDate}
        themeVariant="dark"
        accentColor={COLORS.accent}
        style={styles.iosPicker}
        onValueChange={(_event, pickedValue) => setDraftValue(pickedValue)}
      />
    )}
  />
);

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'center' },
});
