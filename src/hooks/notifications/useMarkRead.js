import { useMutation } from '@tanstack/react-query';

import {
  markAllNotificationsRead,
  markNotificationRead,
} from '../../services/queries/notifications';
import { showErrorSnackbar } from '../../stores/snackbarStore';
import { useQueryScope } from '../useQueryScope';
import { useServices } from '../useServices';

export function useMarkRead() {
  const scope = useQueryScope();
  const { clock } = useServices();

  const { mutate: markRead } = useMutation({
    mutationFn: (notificationId) => markNotificationRead(scope, notificationId, clock.now()),
    onError: showErrorSnackbar,
  });
  const { mutate: markAllRead } = useMutation({
    mutationFn: () => markAllNotificationsRead(scope, clock.now()),
    onError: showErrorSnackbar,
  });
  return { markRead, markAllRead };
}
