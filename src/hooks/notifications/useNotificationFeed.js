import { getLocalDateTime } from '@rotaline/domain';
import { memoize } from 'es-toolkit';
import { useMemo, useState } from 'react';

import {
  getNotificationTarget,
  getNotificationText,
} from '../../services/notifications/notificationContent';
import { createFeedQuery } from '../../services/queries/notifications';
import { useLiveQuery } from '../useLiveQuery';
import { useSession } from '../useSession';

const FIRST_PAGE_SIZE = 30;

function createFeedItem(notification, timeZone) {
  return {
    ...notification,
    ...getNotificationText(notification),
    ...getLocalDateTime(notification.createdAt, timeZone),
    target: getNotificationTarget(notification),
  };
}

/**
 * Returns the member's notifications, newest first, each with `title`, `body`, `date`, `time` and
 * `target`. `loadMore` doubles the listener's limit, so that every loaded page stays live.
 */
export function useNotificationFeed() {
  const { timeZone } = useSession();
  const [{ maxCount, previousData }, setPage] = useState({ maxCount: FIRST_PAGE_SIZE });
  const state = useLiveQuery({
    queryKey: ['notifications', 'feed', maxCount],
    createQueries: (scope) => [createFeedQuery(scope, maxCount)],
    offlineEntryName: maxCount === FIRST_PAGE_SIZE ? 'notifications' : undefined,
  });

  const notifications = state.data ?? previousData;
  const getFeedItem = useMemo(
    () => memoize((notification) => createFeedItem(notification, timeZone)),
    [timeZone],
  );
  const data = useMemo(() => notifications?.map(getFeedItem), [notifications, getFeedItem]);

  function loadMore() {
    if (state.data?.length === maxCount)
      setPage({ maxCount: maxCount * 2, previousData: state.data });
  }

  return {
    ...state,
    data,
    isLoading: state.isLoading && !data,
    isLoadingMore: state.isLoading && Boolean(data),
    isUnavailable: state.isUnavailable && !data,
    loadMore,
  };
}
