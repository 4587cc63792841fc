import { REMINDER_TYPE } from '@rotaline/domain';
import { t } from 'i18next';

/** Returns the `{ title, body }` of a feed notification or a push message. */
export function getNotificationText({ type, messageParams }) {
  return {
    title: t(`notifications.types.${type}.title`, messageParams),
    body: t(`notifications.types.${type}.body`, messageParams),
  };
}

/** Returns the route `{ name, params }` that a tap opens. */
export function getNotificationTarget({ requestId, shiftId, messageParams }) {
  if (requestId) return { name: 'RequestDetail', params: { requestId } };
  if (shiftId) return { name: 'ShiftDetail', params: { shiftId } };
  return { name: 'Tabs', params: { screen: 'Roster', params: { date: messageParams.fromDate } } };
}

/** Returns a push message in the form that the `notifier` service displays. */
export function createLocalNotification(message) {
  return {
    id: message.id,
    channelId: message.type === REMINDER_TYPE ? 'reminders' : 'updates',
    target: getNotificationTarget(message),
    ...getNotificationText(message),
  };
}
