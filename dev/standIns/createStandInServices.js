import { createPushGateway } from '../../src/services/notifications/createPushGateway';
import { createFakeBackButton } from './fakeBackButton';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFiles } from './fakeFiles';
import { createFakeLinks } from './fakeLinks';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeScreenReader } from './fakeScreenReader';
import { createMemoryStorage } from './memoryStorage';

/**
 * Returns the `services` of App with a stand-in for each native module.
 * @param {object} overrides At least `backend`, `clock` and `DateTimePicker`.
 */
export function createStandInServices(overrides) {
  const services = {
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    links: createFakeLinks(),
    createId: () => crypto.randomUUID(),
    getDeviceTimeZone: () => 'Europe/London',
    files: createFakeFiles(),
    documentPicker: createFakeDocumentPicker(),
    calendar: createFakeCalendar(),
    notifier: createFakeNotifier(),
    screenReader: createFakeScreenReader(),
    backButton: createFakeBackButton(),
    setColorScheme: () => {},
    ...overrides,
  };
  return { pushGateway: createPushGateway(services), ...services };
}
