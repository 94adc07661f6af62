import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {Button} from 'components/content/Button';
import {useServices} from 'hooks/useServices';
import type {TimePickerProps} from 'services/types';

/** The system's time picker: inline on iOS, and a dialog behind a button on Android. */
export function NativeTimePicker({label, value, onChange}: TimePickerProps): ReactElement {
  const {locale} = useServices();
  // A local time on a date without a clock change, so that every HH:mm exists.
  const date = new Date(`2025-01-15T${value}:00`);
  const pickerProps = {
    mode: 'time',
    value: date,
    onValueChange: (_event: unknown, selectedDate: Date) => onChange(format(selectedDate, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return <DateTimePicker display="compact" accessibilityLabel={label} {...pickerProps} />;
  }
  const is24Hour = locale.uses24HourClock();
  const time = format(date, is24Hour ? 'HH:mm' : 'h:mm a');
  return (
    <Button
      variant="plain"
      label={time}
      aria-label={`${label}, ${time}`}
      onPress={() => DateTimePickerAndroid.open({...pickerProps, is24Hour})}
    />
  );
}
