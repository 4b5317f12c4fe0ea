import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from './src/app/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices({ apiUrl: Constants.expoConfig.extra.apiUrl });

registerRootComponent(() => <App services={services} />);
