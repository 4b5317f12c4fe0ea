import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createDeviceServices } from '../../src/services/createDeviceServices';
import { fakeBilling } from '../billing/fakeBilling';
import { DevApp } from '../DevApp';
import ports from '../ports.json';

// The API runs on the computer from which Expo Go loaded this bundle.
const [hostname] = Constants.expoConfig.hostUri.split(':');

const services = {
  ...createDeviceServices({ apiUrl: `http://${hostname}:${ports.api}` }),
  billing: fakeBilling,
};

registerRootComponent(() => <DevApp services={services} />);
