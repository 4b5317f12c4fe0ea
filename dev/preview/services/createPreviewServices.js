import { location } from '../../../src/services/location';
import { fakeBilling } from '../../billing/fakeBilling';
import { browserFiles } from './browserFiles';
import { calendar } from './calendar';
import { DatePicker } from './DatePicker';
import { ImageViewer } from './ImageViewer';
import { MapView } from './MapView';

const secureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** Builds the `services` prop of `App` from browser stand-ins. */
export function createPreviewServices({ apiUrl }) {
  return {
    apiUrl,
    secureStore,
    billing: fakeBilling,
    calendar,
    files: browserFiles,
    DatePicker,
    ImageViewer,
    MapView,
    location,
    WebSocket,
  };
}
