import * as Notifications from 'expo-notifications';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const target = { name: 'ShiftDetail', params: { shiftId: 'early' } };

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false, status: 'denied' }, 'denied'],
])('reports the permission %j as %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await createNotifier().getPermissionStatus()).toBe(expectedStatus);
});

it('schedules a notification under its id with a date trigger', async () => {
  await createNotifier().schedule({
    id: 'reminder',
    channelId: 'reminders',
    title: 'Title',
    body: 'Body',
    target,
    at: 1_000,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Title', body: 'Body', data: target, sound: true },
    trigger: { type: 'date', date: 1_000, channelId: 'reminders' },
  });
});

it('reports and clears the tap that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: target } } },
  });
  const listener = jest.fn();

  createNotifier().onOpen(listener);

  expect(listener).toHaveBeenCalledWith(target);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
