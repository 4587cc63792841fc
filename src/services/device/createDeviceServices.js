import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { Appearance } from 'react-native';

import { createPushGateway } from '../notifications/createPushGateway';
import { createBackButton } from './backButton';
import { createCalendar } from './calendar';
import { createDocumentPicker } from './documentPicker';
import { createFiles } from './files';
import { createLinks } from './links';
import { createNetwork } from './network';
import { createNotifier } from './notifier';
import { createScreenReader } from './screenReader';

/** Returns the `services` of App: `backend` and the real adapter of every device capability. */
export function createDeviceServices(backend) {
  const services = {
    backend,
    clock: { now: () => Date.now() },
    storage: AsyncStorage,
    network: createNetwork(),
    links: createLinks(),
    createId: () => randomUUID(),
    getDeviceTimeZone: () => getCalendars()[0].timeZone,
    DateTimePicker,
    documentPicker: createDocumentPicker(),
    files: createFiles(),
    calendar: createCalendar(),
    notifier: createNotifier(),
    screenReader: createScreenReader(),
    backButton: createBackButton(),
    setColorScheme: Appearance.setColorScheme,
  };
  return { ...services, pushGateway: createPushGateway(services) };
}
