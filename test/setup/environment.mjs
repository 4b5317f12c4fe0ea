import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Adds the global `setTimeZone`, because a test has only a copy of `process.env`. */
export default class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = DEFAULT_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
  }
}
