// Android's dialogs are native modules, which the library looks up as it loads.
const SPECS = '@react-native-community/datetimepicker/src/specs';

for (const name of [
  'DatePicker',
  'TimePicker',
  'MaterialDatePicker',
  'MaterialTimePicker',
]) {
  jest.doMock(`${SPECS}/NativeModule${name}`, () => ({}));
}
