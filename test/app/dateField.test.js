import { fireEvent, screen } from '@testing-library/react-native';

import { DatePicker } from '../../src/services/DatePicker.ios';
import { renderApp } from '../renderApp';
import { findButton, pressButton } from '../steps/controls';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: (props) => <View testID="calendar" {...props} /> };
});

const LABEL = 'Earliest move-in date';

async function selectInlineDate(date) {
  await renderApp({ route: 'ProfileHousehold', services: { DatePicker } });
  const initialText = (await findButton(LABEL)).props.accessibilityValue.text;
  await pressButton(LABEL);
  await fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, date);
  return { initialText };
}

test('takes a day from the inline calendar before it is confirmed', async () => {
  await selectInlineDate(new Date(2027, 5, 15));

  expect(await findButton(LABEL)).toHaveAccessibilityValue({ text: '15 June 2027' });
});

test('restores the earlier day when the inline calendar is cancelled', async () => {
  const { initialText } = await selectInlineDate(new Date(2027, 5, 15));

  await pressButton('Cancel');

  expect(await findButton(LABEL)).toHaveAccessibilityValue({ text: initialText });
});
