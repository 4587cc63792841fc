import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedList, IconButton, QueryState, Screen } from '../../components';
import { PermissionPrompt } from '../../components/notifications/PermissionPrompt';
import { useIsOffline, useToday } from '../../hooks';
import {
  useHasUnreadNotifications,
  useMarkRead,
  useNotificationFeed,
  useNotificationPermission,
  useOpenTarget,
} from '../../hooks/notifications';
import { createDateSections } from '../../utils';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isOffline = useIsOffline();
  const feed = useNotificationFeed();
  const hasUnread = useHasUnreadNotifications();
  const { markRead, markAllRead } = useMarkRead();
  const { permissionStatus } = useNotificationPermission();
  const openTarget = useOpenTarget();

  function openNotification({ id, readAt, target }) {
    if (readAt === null && !isOffline) markRead(id);
    openTarget(target);
  }

  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      isRefreshing={feed.isRefreshing || feed.isLoadingMore}
      headerRight={
        hasUnread && (
          <IconButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            requiresNetwork
            onPress={markAllRead}
          />
        )
      }
    >
      <QueryState
        query={feed}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      >
        {(notifications) => (
          <GroupedList
            testID="notification-feed"
            sections={createDateSections(notifications, ({ date }) => date, today)}
            renderItem={({ item }) => (
              <NotificationRow notification={item} onPress={() => openNotification(item)} />
            )}
            ListHeaderComponent={permissionStatus === 'undetermined' ? PermissionPrompt : null}
            onEndReached={feed.loadMore}
          />
        )}
      </QueryState>
    </Screen>
  );
}
