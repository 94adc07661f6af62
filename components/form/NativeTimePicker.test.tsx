import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {renderWithData} from 'dev/app/testing/renderWithData';
import {createTestPhone} from 'dev/app/testing/testPhone';
import {NativeTimePicker} from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

/** Returns the props that the platform's picker receives. */
async function openSystemPicker(props) {
  await renderWithData(createTestPhone(), <NativeTimePicker label="Start" {...props} />);
  if (Platform.OS === 'ios') {
    return screen.getByLabelText('Start').props;
  }
  fireEvent.press(screen.getByRole('button', {name: /^Start/}));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('passes value to the system picker as a local time', async () => {
  const picker = await openSystemPicker({value: '02:30'});

  expect([picker.value.getHours(), picker.value.getMinutes()]).toEqual([2, 30]);
});

test('reports the selected time as HH:mm', async () => {
  const onChange = jest.fn();
  const picker = await openSystemPicker({value: '22:00', onChange});

  picker.onValueChange({}, new Date(2027, 4, 20, 21, 5));

  expect(onChange).toHaveBeenCalledWith('21:05');
});
