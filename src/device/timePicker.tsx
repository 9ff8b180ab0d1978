import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FIRST_WALL_MS, LAST_WALL_MS } from '../lib/sky/localTime';
import type { TimePickerProps } from './timePickerApi';

// On GMT a picker has no daylight saving of its own, and needs no zone that the phone may lack.
const WALL_CLOCK = { timeZoneName: 'GMT' };
const RANGE = {
  minimumDate: new Date(FIRST_WALL_MS),
  maximumDate: new Date(LAST_WALL_MS),
};

/** Android has no dialog for both. Cancelling either changes nothing. */
function askDateThenTime({ wallMs, onChange }: TimePickerProps): void {
  DateTimePickerAndroid.open({
    ...WALL_CLOCK,
    ...RANGE,
    mode: 'date',
    value: new Date(wallMs),
    onValueChange: (_dateEvent, day) =>
      DateTimePickerAndroid.open({
        ...WALL_CLOCK,
        mode: 'time',
        value: day,
        onValueChange: (_timeEvent, moment) => onChange(moment.getTime()),
      }),
  });
}

export function TimePicker(props: TimePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return props.renderOpener(() => askDateThenTime(props));
  }
  return (
    <DateTimePicker
      {...WALL_CLOCK}
      {...RANGE}
      mode="datetime"
      display="compact"
      value={new Date(props.wallMs)}
      onValueChange={(_event, moment) => props.onChange(moment.getTime())}
      locale={props.language}
      themeVariant={props.dark ? 'dark' : 'light'}
      accentColor={props.colours.accent}
      accessibilityLabel={props.label}
      testID={props.testID}
    />
  );
}
