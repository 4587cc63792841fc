import { NotificationsScreen } from './NotificationsScreen';

export const notificationRoutes = [
  { name: 'Notifications', component: NotificationsScreen, minimumRole: 'worker' },
];
