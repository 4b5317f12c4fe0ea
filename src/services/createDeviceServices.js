import { calendar } from './calendar';
import { DatePicker } from './DatePicker';
import { deviceFiles } from './files/deviceFiles';
import { ImageViewer } from './ImageViewer';
import { location } from './location';
import { MapView } from './map/MapView';
import { secureStore } from './secureStore';
import { unavailableBilling } from './unavailableBilling';

/** Builds the `services` prop of `App` from the phone's native modules. */
export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    secureStore,
    billing: unavailableBilling,
    calendar,
    files: deviceFiles,
    DatePicker,
    ImageViewer,
    MapView,
    location,
    WebSocket,
  };
}
