import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// The default of 1 s is shorter than a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

// react-native-modal causes this warning, with a long stack, in each file that opens a modal.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...details);
  }
};

// A cache entry's garbage-collection timer runs for days, and must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
