import { getLocales } from 'expo-localization';

import { getDeviceLanguageCode } from './languages';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['uk'], 'uk'],
  [['bs'], 'hr'],
  [['sr'], 'hr'],
  [['ja'], 'en'],
  [['ku', 'tr'], 'tr'],
])('preselects for the device languages %j the language %s', (deviceCodes, expectedCode) => {
  getLocales.mockReturnValue(deviceCodes.map((languageCode) => ({ languageCode })));

  expect(getDeviceLanguageCode()).toBe(expectedCode);
});
