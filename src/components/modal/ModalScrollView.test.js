import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { ModalScrollView } from './ModalScrollView';

test('scrolls to the label of the focused input once the keyboard shows', async () => {
  const ref = createRef();
  const input = { measureLayout: (ancestor, onSuccess) => onSuccess(0, 400) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  await render(<ModalScrollView ref={ref} />);
  const [, notifyKeyboardShown] = KeyboardEvents.addListener.mock.lastCall;

  notifyKeyboardShown();

  expect(ref.current.scrollTo).toHaveBeenCalledWith({ y: 368 });
});
