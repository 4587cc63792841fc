import { isEqual, withTimeout } from 'es-toolkit';
import { signOut as signOutOfFirebase } from 'firebase/auth';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { IdentityContext } from '../hooks/useIdentity';
import { useServices } from '../hooks/useServices';
import { storeIdentity, subscribeToIdentity } from '../services/identity';
import { createOfflineCache, eraseOtherCaches } from '../services/offline/offlineCache';

// A Firestore write never settles offline, and signing out must work there too.
const SIGN_OUT_TASK_TIMEOUT_MS = 3_000;

async function runSignOutTask(task) {
  try {
    await withTimeout(task, SIGN_OUT_TASK_TIMEOUT_MS);
  } catch (error) {
    console.warn('Sign-out task failed', error);
  }
}

/** Provides `useIdentity`. It renders `fallback` until it is known whether a user is signed in. */
export function IdentityProvider({ fallback, children }) {
  const { backend, storage } = useServices();
  const [identity, setIdentity] = useState(undefined);
  const [signOutReason, setSignOutReason] = useState(null);
  const [signOutTasks] = useState(() => new Set());

  useEffect(
    () =>
      subscribeToIdentity({ auth: backend.auth, storage }, (nextIdentity) =>
        setIdentity((previous) => (isEqual(previous, nextIdentity) ? previous : nextIdentity)),
      ),
    [backend, storage],
  );

  useEffect(() => {
    if (identity === undefined) return;
    storeIdentity(storage, identity);
    eraseOtherCaches(storage, identity);
  }, [identity, storage]);

  const signOut = useCallback(
    async (reason = null) => {
      setSignOutReason(reason);
      await Promise.all([...signOutTasks].map(runSignOutTask));
      await signOutOfFirebase(backend.auth);
    },
    [backend, signOutTasks],
  );

  const addSignOutTask = useCallback(
    (task) => {
      signOutTasks.add(task);
      return () => {
        signOutTasks.delete(task);
      };
    },
    [signOutTasks],
  );

  const offlineCache = useMemo(
    () => (identity?.orgId ? createOfflineCache(storage, identity) : null),
    [identity, storage],
  );
  const value = useMemo(
    () => ({ identity, offlineCache, signOut, signOutReason, addSignOutTask }),
    [identity, offlineCache, signOut, signOutReason, addSignOutTask],
  );

  if (identity === undefined) return fallback;
  return <IdentityContext value={value}>{children}</IdentityContext>;
}
