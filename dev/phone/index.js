import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '../../src/app/App';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import ports from '../ports.json';

// The API runs on the computer from which Expo Go loaded this bundle.
const [hostname] = Constants.expoConfig.hostUri.split(':');

const services = createDeviceServices({ apiUrl: `http://${hostname}:${ports.api}` });

registerRootComponent(() => <App services={services} />);
