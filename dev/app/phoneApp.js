import '../../src/services/device/polyfills';

import Constants from 'expo-constants';

import { App } from '../../App';
import { registerBackgroundSync } from '../../src/services/device/backgroundSync';
import { createBackend } from '../../src/services/device/createBackend';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { connectToEmulators, EMULATOR_API_KEY } from '../backend/connectClient';
import { DEVELOPMENT_ENVIRONMENT, EMULATOR_PROJECT_ID } from '../backend/environments';
import { TestLogins } from './TestLogins';

// The emulators run on the computer that serves the bundle.
const [host] = Constants.expoConfig.hostUri.split(':');
const backend = createBackend({ apiKey: EMULATOR_API_KEY, projectId: EMULATOR_PROJECT_ID });
connectToEmulators(backend, { host, ports: DEVELOPMENT_ENVIRONMENT.ports });
const services = { ...createDeviceServices(backend), SignInFooter: TestLogins };
registerBackgroundSync(services);

export function DevelopmentApp() {
  return <App services={services} />;
}
