import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { showErrorSnackbar } from '../../stores/snackbarStore';
import { useServices } from '../useServices';

/**
 * `permissionStatus` is `granted`, `denied` or `undetermined`, and undefined until it is known. It is
 * read again when the app returns to the foreground, as it does from the system settings.
 */
export function useNotificationPermission() {
  const { pushGateway, notifier } = useServices();
  const { data: permissionStatus, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => pushGateway.permissionStatus(),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onError: showErrorSnackbar,
    onSettled: () => refetch(),
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return { permissionStatus, requestPermission };
}
