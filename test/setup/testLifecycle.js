import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// The fixtures' dates are relative to this time.
const CURRENT_TIME = new Date('2027-01-11T09:00:00Z');

// The benchmarks measure durations with the last two.
const UNFAKED_APIS = ['nextTick', 'queueMicrotask', 'hrtime', 'performance'];

// Fake time, which must cover the 5 s between two probes of an unreachable server.
configure({ asyncUtilTimeout: 15_000 });

// NativeWind reports through `console.log` that a class has remounted a component.
const consoleMessages = [];
for (const method of ['error', 'warn', 'log']) {
  console[method] = (...details) => consoleMessages.push(format(...details));
}

beforeEach(async () => {
  setTimeZone();
  // Timers then fire only while a test waits, and those that it leaves behind never fire.
  jest.useFakeTimers({ now: CURRENT_TIME, doNotFake: UNFAKED_APIS });
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
