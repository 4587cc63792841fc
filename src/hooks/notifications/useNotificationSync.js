import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { reportPushError } from '../../services/notifications/createPushGateway';
import {
  clearReminders,
  displayPushMessage,
  reconcileReminders,
} from '../../services/notifications/localReminders';
import { useIsOffline } from '../useIsOffline';
import { useOwnShifts } from '../useOwnShifts';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useSignOutTask } from '../useSignOutTask';
import { useNotificationPermission } from './useNotificationPermission';
import { useOpenTarget } from './useOpenTarget';

/** Returns whether the server has this device's token. */
function useDeviceRegistration(isEnabled) {
  const { pushGateway } = useServices();
  const memberId = useSession().member.id;
  const isOffline = useIsOffline();
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    if (!isEnabled || isOffline || isRegistered) return;
    let isSessionOpen = true;
    pushGateway.register(memberId).then(
      () => setIsRegistered(true),
      (error) => isSessionOpen && reportPushError(error),
    );
    return () => {
      isSessionOpen = false;
    };
  }, [isEnabled, isOffline, isRegistered, pushGateway, memberId]);

  return isRegistered;
}

/** The offline cache may be older than the last background sync, so its shifts are not returned. */
function useConfirmedShifts() {
  const isOffline = useIsOffline();
  const { data, isRefreshing } = useOwnShifts();
  return isOffline || isRefreshing ? undefined : data;
}

function useLocalReminders(shifts, isEnabled) {
  const services = useServices();
  const { reminderLeadMinutes } = useSession().member;

  useEffect(() => {
    if (!isEnabled || !shifts) return;
    reconcileReminders(services, { shifts, reminderLeadMinutes }).catch((error) =>
      console.warn('Scheduling the reminders failed', error),
    );
  }, [isEnabled, services, shifts, reminderLeadMinutes]);
}

function usePushMessages(shifts, isEnabled) {
  const services = useServices();
  const handleMessage = useEffectEvent((message) =>
    displayPushMessage(services, message, shifts).catch((error) =>
      console.warn(`Displaying message ${message.id} failed`, error),
    ),
  );

  useEffect(() => {
    if (isEnabled) return services.pushGateway.onReceive((message) => handleMessage(message));
  }, [isEnabled, services]);
}

/** Removes the reminders and the device token at sign-out. Returns whether that has begun. */
function useSignOutCleanup() {
  const services = useServices();
  const [isSigningOut, setIsSigningOut] = useState(false);
  useSignOutTask(
    useCallback(() => {
      setIsSigningOut(true);
      return Promise.all([clearReminders(services), services.pushGateway.unregister()]);
    }, [services]),
  );
  return isSigningOut;
}

/** Synchronises the phone's notifications with the signed-in member's shifts and messages. */
export function useNotificationSync() {
  const services = useServices();
  const isSigningOut = useSignOutCleanup();
  const isEnabled = useNotificationPermission().permissionStatus === 'granted' && !isSigningOut;
  const shifts = useConfirmedShifts();
  const isRegistered = useDeviceRegistration(isEnabled);
  const openTarget = useOpenTarget();

  useLocalReminders(shifts, isEnabled);
  usePushMessages(shifts, isEnabled && isRegistered && Boolean(shifts));
  useEffect(() => services.notifier.onOpen(openTarget), [services, openTarget]);
}
