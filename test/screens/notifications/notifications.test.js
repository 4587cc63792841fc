import { DAY_MS, MINUTE_MS } from '@rotaline/domain';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AppState } from 'react-native';

import { createFakeNotifier } from '../../../dev/standIns/fakeNotifier';
import {
  closeApp,
  findLabel,
  findText,
  listVisibleTexts,
  pressControl,
  renderApp,
  signOutFromSettings,
} from '../../support/app';
import { createTestDevice } from '../../support/device';
import { FROZEN_NOW } from '../../support/emulators';
import { createTestId } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { callAs } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function addNotifications(fieldsList) {
  const notifications = fieldsList.map((fields, index) => ({
    id: createTestId(),
    memberId: plant.worker.id,
    type: 'shiftsAssigned',
    messageParams: { count: index + 2, fromDate: '2027-03-22', toDate: '2027-03-26' },
    createdAt: FROZEN_NOW - index * MINUTE_MS,
    readAt: null,
    ...fields,
  }));
  return plant.addDocuments('notifications', notifications);
}

async function countUnread() {
  const notifications = await plant.listDocuments('notifications');
  return notifications.filter(({ readAt }) => readAt === null).length;
}

describe('the feed', () => {
  const openFeed = () => renderApp({ member: plant.worker, route: 'Notifications' });

  it('replaces its empty state with a new assignment, which opens the shift', async () => {
    const shift = await plant.addShift();
    const app = await openFeed();
    await findText('Nothing yet');

    await callAs(plant.supervisor, 'assign', { shiftId: shift.id, memberId: plant.worker.id });
    await pressControl('Unread. You have a new shift. Early, Wed 10 March, 06:00–14:00. 05:32');

    expect(await app.waitForRoute('ShiftDetail')).toMatchObject({ params: { shiftId: shift.id } });
  });

  it('opens the request that a notification refers to', async () => {
    await addNotifications([{ type: 'absenceRecorded', requestId: 'absence' }]);
    const app = await openFeed();

    await pressControl('Your absence has been recorded');

    expect(await app.waitForRoute('RequestDetail')).toMatchObject({
      params: { requestId: 'absence' },
    });
  });

  it('opens the roster at the first week of a summary', async () => {
    await addNotifications([{}]);
    await openFeed();

    await pressControl('You have 2 new shifts');

    expect(await findText('22 – 28 March')).toBeOnTheScreen();
  });

  it('groups notifications by day, newest first', async () => {
    await addNotifications([{ createdAt: FROZEN_NOW - DAY_MS }, {}]);

    await openFeed();
    await findText('Yesterday');

    expect(listVisibleTexts().join('|')).toMatch(/Today\|You have 3 .*Yesterday\|You have 2 /);
  });

  it('marks only the tapped notification as read', async () => {
    const [{ id }] = await addNotifications([{}, {}]);
    await openFeed();

    await pressControl('You have 2 new shifts');
    await waitUntil(async () => (await plant.findDocument('notifications', id)).readAt);

    expect(await countUnread()).toBe(1);
  });

  it('marks all as read, beyond the loaded page', async () => {
    await addNotifications(range(35).map(() => ({})));
    await openFeed();
    await findLabel(/^Unread/);

    await pressControl('Mark all as read');
    await waitUntil(async () => (await countUnread()) === 0);

    await waitFor(() => expect(screen.queryAllByLabelText(/^Unread/).length).toBe(0));
  });

  it('loads older notifications at the end of the list', async () => {
    await addNotifications(range(35).map(() => ({})));
    await openFeed();
    const list = await screen.findByTestId('notification-feed');

    await fireEventAsync.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 1_600 },
        contentSize: { width: 400, height: 3_600 },
        layoutMeasurement: { width: 400, height: 2_000 },
      },
    });

    expect(await findText('You have 36 new shifts')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  let shift;

  beforeEach(async () => {
    shift = await plant.addShift({ members: [plant.worker] });
  });

  async function openSettings(notifierOptions) {
    const notifier = createFakeNotifier(notifierOptions);
    await renderApp({ member: plant.worker, route: 'Settings', services: { notifier } });
    return notifier;
  }

  it('asks for permission only after the user accepts the explanation', async () => {
    const notifier = await openSettings({ permissionStatus: 'undetermined' });
    await findText('Never miss a shift');
    expect(notifier.state.promptCount).toBe(0);

    await pressControl('Turn on notifications');

    await waitFor(() => expect(notifier.listScheduled()).toHaveLength(1));
  });

  it('offers the system settings while permission is denied', async () => {
    const notifier = await openSettings({ permissionStatus: 'denied' });
    await findText('Notifications are off');

    await pressControl('Open settings');

    expect(notifier.state.settingsOpenCount).toBe(1);
  });

  it('notices a permission that was granted in the system settings', async () => {
    AppState.addEventListener.mockClear();
    const notifier = await openSettings({ permissionStatus: 'denied' });
    await findText('Notifications are off');

    notifier.state.permissionStatus = 'granted';
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');

    expect(await findText('On')).toBeOnTheScreen();
  });

  it('moves the scheduled reminder when the lead time changes', async () => {
    const notifier = await openSettings();

    await pressControl('Remind me');
    await pressControl('2 hours before a shift');

    await waitFor(() =>
      expect(notifier.listScheduled()).toMatchObject([{ at: shift.start - 120 * MINUTE_MS }]),
    );
  });

  it('removes the reminders and the device token at sign-out', async () => {
    const notifier = await openSettings();
    await waitUntil(
      async () => notifier.listScheduled()[0] && (await plant.listDocuments('deviceTokens'))[0],
    );

    await signOutFromSettings();
    await findText('Send sign-in link');

    expect(notifier.listScheduled()).toEqual([]);
    expect(await plant.listDocuments('deviceTokens')).toEqual([]);
  });

  it('keeps a reminder that is newer than the offline cache', async () => {
    const device = await createTestDevice();
    const services = { notifier: createFakeNotifier() };
    await device.startApp({ member: plant.worker, services });
    await waitUntil(async () => (await device.readStoredText()).includes('ownShifts'));
    await waitUntil(() => services.notifier.listScheduled()[0]);
    await closeApp();
    device.network.setConnected(false);
    device.disconnect();
    await services.notifier.schedule({ id: 'scheduled-in-background' });

    await device.startApp({ services });
    await findText('Your next shift');
    await device.close();

    expect(await services.notifier.listScheduledIds()).toContain('scheduled-in-background');
  });

  it('opens the shift of a tapped reminder', async () => {
    const app = await renderApp({ member: plant.worker });
    const { notifier } = app.services;
    const reminder = await waitUntil(() => notifier.listScheduled()[0]);

    await act(async () => notifier.openNotification(reminder));

    expect(await app.waitForRoute('ShiftDetail')).toMatchObject({ params: { shiftId: shift.id } });
  });

  it('opens the shift when the tap starts the app', async () => {
    const launchTarget = { name: 'ShiftDetail', params: { shiftId: shift.id } };

    const app = await renderApp({
      member: plant.worker,
      services: { notifier: createFakeNotifier({ launchTarget }) },
    });

    expect(await app.waitForRoute('ShiftDetail')).toMatchObject(launchTarget);
  });
});
