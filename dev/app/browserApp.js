import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNavigationContainerRef } from '@react-navigation/native';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { Dimensions } from 'react-native';

import { App } from '../../App';
import { createNetwork } from '../../src/services/device/network';
import { createEmulatorBackend } from '../backend/connectClient';
import {
  DEVELOPMENT_ENVIRONMENT,
  EMULATOR_PROJECT_ID,
  LOOPBACK_HOST,
} from '../backend/environments';
import { BrowserDateTimePicker } from '../standIns/BrowserDateTimePicker';
import { createBrowserDocumentPicker } from '../standIns/browserDocumentPicker';
import { createBrowserFiles } from '../standIns/browserFiles';
import { createStandInServices } from '../standIns/createStandInServices';
import { createFakeNotifier } from '../standIns/fakeNotifier';
import { TestLogins } from './TestLogins';

const navigationRef = createNavigationContainerRef();
const browserServices = {
  files: createBrowserFiles(),
  documentPicker: createBrowserDocumentPicker(),
  DateTimePicker: BrowserDateTimePicker,
};

function createPreviewServices() {
  const { hostname } = window.location;
  return createStandInServices({
    ...browserServices,
    backend: createEmulatorBackend({
      projectId: EMULATOR_PROJECT_ID,
      host: hostname === 'localhost' ? LOOPBACK_HOST : hostname,
      ports: DEVELOPMENT_ENVIRONMENT.ports,
      persistence: browserLocalPersistence,
    }),
    clock: { now: () => Date.now() },
    storage: AsyncStorage,
    network: createNetwork(),
    SignInFooter: TestLogins,
  });
}

function createScreenshotServices({
  backendOptions,
  now,
  customToken,
  permissionStatus,
  textScale,
}) {
  // A browser has no text size setting, so its fontScale is always 1.
  Dimensions.get('window').fontScale = textScale;
  const backend = createEmulatorBackend(backendOptions);
  if (customToken) signInWithCustomToken(backend.auth, customToken);
  return createStandInServices({
    ...browserServices,
    backend,
    clock: { now: () => now },
    notifier: createFakeNotifier({ permissionStatus }),
  });
}

// `npm run screenshots` sets `screenshotOptions`, and drives the app through `rotaline`.
const { screenshotOptions } = window;
const services = screenshotOptions
  ? createScreenshotServices(screenshotOptions)
  : createPreviewServices();
window.rotaline = { services, navigationRef };

export function DevelopmentApp() {
  return <App services={services} navigationRef={navigationRef} />;
}
