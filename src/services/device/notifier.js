import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';

const CHANNEL_IDS = ['reminders', 'updates'];

async function createAndroidChannels() {
  if (Platform.OS !== 'android') return;
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: t(`notifications.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermissionStatus() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android reports the status `denied` before the first prompt too.
  return canAskAgain ? 'undetermined' : 'denied';
}

function onOpen(listener) {
  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/**
 * Returns the `notifier` service: the operating system's local notifications. A notification is
 * `{ id, channelId, title, body, target }`; `onOpen` reports the `target` of one that is tapped.
 */
export function createNotifier() {
  const channelCreation = createAndroidChannels();
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function addRequest({ id, title, body, target }, trigger) {
    await channelCreation;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger,
    });
  }

  return {
    getPermissionStatus,
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await channelCreation;
      await Notifications.requestPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    openAlarmSettings: () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
    display: (notification) => addRequest(notification, { channelId: notification.channelId }),
    /** Shows the notification at the instant `at`. It replaces a scheduled one with the same id. */
    schedule: ({ at, channelId, ...notification }) =>
      addRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId,
      }),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onOpen,
  };
}
