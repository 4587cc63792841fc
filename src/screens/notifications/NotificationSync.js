import { useNotificationSync } from '../../hooks/notifications';

/** Must be mounted inside the navigation container, so that a tapped notification can navigate. */
export function NotificationSync() {
  useNotificationSync();
  return null;
}
