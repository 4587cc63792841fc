export * from './useHasUnreadNotifications';
export * from './useMarkRead';
export * from './useNotificationFeed';
export * from './useNotificationPermission';
export * from './useNotificationSync';
export * from './useOpenTarget';
