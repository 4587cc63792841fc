import { useMutation } from '@tanstack/react-query';

import {
  markAllNotificationsRead,
  markNotificationRead,
} from '../../services/queries/notifications';
import { showSnackbar } from '../../stores/snackbarStore';
import { getErrorMessage } from '../getErrorMessage';
import { useQueryScope } from '../useQueryScope';
import { useServices } from '../useServices';

export function useMarkRead() {
  const scope = useQueryScope();
  const { clock } = useServices();
  const onError = (error) => showSnackbar(getErrorMessage(error));
  const { mutate: markRead } = useMutation({
    mutationFn: (notificationId) => markNotificationRead(scope, notificationId, clock.now()),
    onError,
  });
  const { mutate: markAllRead } = useMutation({
    mutationFn: () => markAllNotificationsRead(scope, clock.now()),
    onError,
  });
  return { markRead, markAllRead };
}
