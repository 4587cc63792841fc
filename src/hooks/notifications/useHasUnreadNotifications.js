import { createUnreadQuery } from '../../services/queries/notifications';
import { useLiveQuery } from '../useLiveQuery';

export function useHasUnreadNotifications() {
  const { data } = useLiveQuery({
    queryKey: ['notifications', 'unread'],
    createQueries: (scope) => [createUnreadQuery(scope, 1)],
  });
  return data?.length > 0;
}
