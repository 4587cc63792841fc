import './src/services/device/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { registerBackgroundSync } from './src/services/device/backgroundSync';
import { createBackend } from './src/services/device/createBackend';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { readFirebaseConfig } from './src/services/readFirebaseConfig';

const services = createDeviceServices(createBackend(readFirebaseConfig()));

registerBackgroundSync(services);
registerRootComponent(() => <App services={services} />);
