import { useEffect } from 'react';

import { useIdentity } from './useIdentity';

/** Runs the async function `task` at sign-out, while the user's credentials are still valid. */
export function useSignOutTask(task) {
  const { addSignOutTask } = useIdentity();
  useEffect(() => addSignOutTask(task), [addSignOutTask, task]);
}
