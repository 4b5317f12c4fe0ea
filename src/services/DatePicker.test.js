import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';

import { DatePicker as AndroidDatePicker } from './DatePicker.android';
import { DatePicker as IosDatePicker } from './DatePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const MARCH_FIRST = new Date(2027, 2, 1);
const APRIL_FIRST = new Date(2027, 3, 1);
const PROPS = { isVisible: true, value: MARCH_FIRST, confirmLabel: 'Done', cancelLabel: 'Cancel' };

test('the iOS picker confirms the minimum date when the value is earlier', async () => {
  const onConfirm = jest.fn();
  await render(<IosDatePicker {...PROPS} minimumDate={APRIL_FIRST} onConfirm={onConfirm} />);

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(APRIL_FIRST);
});

test('the Android dialog does not open again on a re-render', async () => {
  await render(<AndroidDatePicker {...PROPS} onConfirm={jest.fn()} />);

  await screen.rerender(<AndroidDatePicker {...PROPS} value={new Date()} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the Android dialog confirms through the latest callback', async () => {
  const onConfirm = jest.fn();
  await render(<AndroidDatePicker {...PROPS} onConfirm={jest.fn()} />);
  await screen.rerender(<AndroidDatePicker {...PROPS} onConfirm={onConfirm} />);

  DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, APRIL_FIRST);

  expect(onConfirm).toHaveBeenCalledWith(APRIL_FIRST);
});
