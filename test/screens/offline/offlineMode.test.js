import { DAY_MS, HOUR_MS } from '@rotaline/domain';
import { screen } from '@testing-library/react-native';

import {
  closeApp,
  findLabel,
  findText,
  pressControl,
  signOutFromSettings,
  waitForScreen,
  waitForTextRemoval,
} from '../../support/app';
import { createTestDevice } from '../../support/device';
import { FROZEN_NOW } from '../../support/emulators';
import { LATE_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { waitUntil } from '../../support/waitUntil';

const OFFLINE_BAR_TEXT = 'Offline – last updated 05:32';
const EARLY_CARD_LABEL = /^Early, Assembly/;
const LATE_CARD_LABEL = /^Late, Assembly/;

let device;
let plant;
let shift;

beforeEach(async () => {
  [device, plant] = await Promise.all([createTestDevice(), createTestPlant()]);
  shift = await plant.addShift({ members: [plant.worker], notes: 'Bring ear defenders' });
});

afterEach(async () => {
  await device.close();
  jest.restoreAllMocks();
});

async function loadRoster(member) {
  const app = await device.startApp({ member, route: 'Roster' });
  await findLabel(EARLY_CARD_LABEL);
  return app;
}

async function restartApp({ elapsedMs = 0 } = {}) {
  const app = await device.startApp({ services: { clock: { now: () => FROZEN_NOW + elapsedMs } } });
  await app.waitForRoute('Home');
  return app;
}

describe('when the connection to the backend is cut', () => {
  it('keeps the roster on screen under the offline bar', async () => {
    await loadRoster(plant.supervisor);

    device.disconnect();

    expect(await findText(OFFLINE_BAR_TEXT)).toBeOnTheScreen();
    expect(await findLabel(EARLY_CARD_LABEL)).toBeOnTheScreen();
  });

  it('reports a week that was never loaded as unavailable, not as empty', async () => {
    await loadRoster(plant.supervisor);
    device.disconnect();

    await pressControl('Next week');

    expect(await findText('Not available offline')).toBeOnTheScreen();
    expect(screen.queryByText('No shifts this week')).not.toBeOnTheScreen();
  });

  it('catches up with no action once it is restored', async () => {
    await loadRoster(plant.supervisor);
    device.disconnect();
    await findText(OFFLINE_BAR_TEXT);
    await plant.addShift(LATE_TIMES);

    device.reconnect();

    await waitForTextRemoval(OFFLINE_BAR_TEXT);
    expect(await findLabel(LATE_CARD_LABEL)).toBeOnTheScreen();
  });

  it('still signs out and erases the cache', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await loadRoster(plant.worker);
    device.disconnect();
    await findText(OFFLINE_BAR_TEXT);
    await app.navigate('Settings');

    await signOutFromSettings();

    await app.waitForRoute('SignIn');
    expect(await waitUntil(async () => !(await device.readStoredText()).includes(shift.id))).toBe(
      true,
    );
  });
});

describe('when only the functions are unreachable', () => {
  it('is offline from a failed call until they answer again', async () => {
    await device.startApp({
      member: plant.supervisor,
      route: 'ShiftDetail',
      params: { shiftId: shift.id },
    });
    device.functionsProxy.disconnect();

    await pressControl('Take Asha Patel off this shift');

    await findText(OFFLINE_BAR_TEXT);
    expect(await findLabel('Edit shift')).toBeDisabled();
    device.functionsProxy.reconnect();
    await waitForTextRemoval(OFFLINE_BAR_TEXT);
    expect(await findLabel('Edit shift')).toBeEnabled();
  });
});

describe('a cold start with no connection', () => {
  it('opens the Home of a worker whose ID token has expired', async () => {
    await loadRoster(plant.worker);
    device.disconnect();
    const getSystemTime = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getSystemTime() + 2 * HOUR_MS);

    await restartApp({ elapsedMs: 2 * HOUR_MS });

    expect(await findText(OFFLINE_BAR_TEXT)).toBeOnTheScreen();
    expect(await findText('Your next shift')).toBeOnTheScreen();
  });

  it('opens Shift Detail from a cached week', async () => {
    await loadRoster(plant.supervisor);
    device.disconnect();
    await restartApp();

    await pressControl('Roster');
    await pressControl(EARLY_CARD_LABEL);

    expect(await findText('Bring ear defenders')).toBeOnTheScreen();
  });

  it('adds the date to the bar on a later day', async () => {
    await loadRoster(plant.worker);
    device.disconnect();

    await restartApp({ elapsedMs: 2 * DAY_MS });

    expect(await findText(/^Offline – last updated .*9 Mar.*05:32$/)).toBeOnTheScreen();
  });

  it('dates a roster week by its own last load, not by a later visit to Home', async () => {
    await loadRoster(plant.worker);
    await restartApp({ elapsedMs: HOUR_MS });
    await waitUntil(async () => (await device.readStoredText()).includes(FROZEN_NOW + HOUR_MS));
    device.disconnect();
    await restartApp({ elapsedMs: 2 * HOUR_MS });
    await findText('Offline – last updated 06:32');

    await pressControl('Roster');

    expect(await findText(OFFLINE_BAR_TEXT)).toBeOnTheScreen();
  });

  it('leaves the cache intact for the next cold start', async () => {
    await loadRoster(plant.worker);
    device.disconnect();
    await (await restartApp()).navigate('Roster');
    await findText(OFFLINE_BAR_TEXT);

    await (await restartApp()).navigate('Roster');

    expect(await findLabel(EARLY_CARD_LABEL)).toBeOnTheScreen();
  });

  it('discards a damaged cache, and loads when the connection returns', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await loadRoster(plant.worker);
    await closeApp();
    const cacheKeys = (await device.storage.getAllKeys()).filter((key) =>
      key.startsWith('offlineCache/'),
    );
    await device.storage.multiSet(cacheKeys.map((key) => [key, '{"chunkC']));
    device.disconnect();

    await device.startApp();

    expect(await findText(/isn’t saved on this phone yet/)).toBeOnTheScreen();
    device.reconnect();
    expect(await findText('Your next shift')).toBeOnTheScreen();
  });
});

describe('a cold start with a slow backend', () => {
  it('shows cached data under a loading bar until the server answers', async () => {
    await loadRoster(plant.worker);
    await closeApp();
    device.pause();

    await restartApp();

    expect(await findText('Your next shift')).toBeOnTheScreen();
    expect(await findLabel('Loading')).toBeOnTheScreen();
    device.reconnect();
    await waitForScreen(
      'the end of loading',
      () => screen.queryAllByLabelText('Loading').length === 0,
    );
  });
});

describe('a shared phone', () => {
  it('keeps nothing of the previous member', async () => {
    const draft = await plant.addShift({ ...LATE_TIMES, status: 'draft' });
    await loadRoster(plant.supervisor);
    expect(await device.readStoredText()).toContain(draft.id);

    await loadRoster(plant.worker);

    expect(await device.readStoredText()).not.toContain(draft.id);
  });
});
