import { useCallback, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { OverrideSheet } from './OverrideSheet';

/**
 * `runWithOverride(sendCall)` calls `sendCall()`. If the server answers `rulesViolated`, it asks the
 * user to cancel or to give a reason, and calls `sendCall(override)`. It resolves to
 * `{ isCancelled, result }` and rejects with any other error. Render `overrideSheet` on the screen.
 */
export function useOverridePrompt() {
  const { createId } = useServices();
  // Several calls can be in flight at once, so their prompts queue.
  const [prompts, setPrompts] = useState([]);

  const runWithOverride = useCallback(
    async (sendCall) => {
      try {
        return { isCancelled: false, result: await sendCall() };
      } catch (error) {
        if (error.code !== 'rulesViolated') throw error;
        const id = createId();
        const outcome = new Promise((resolve, reject) => {
          setPrompts((queue) => [
            ...queue,
            { id, violations: error.details.violations, sendCall, resolve, reject },
          ]);
        });
        return outcome.finally(() =>
          setPrompts((queue) => queue.filter((prompt) => prompt.id !== id)),
        );
      }
    },
    [createId],
  );

  const [prompt] = prompts;
  const overrideSheet = prompt && (
    <OverrideSheet
      key={prompt.id}
      initialViolations={prompt.violations}
      sendCall={prompt.sendCall}
      onSuccess={(result) => prompt.resolve({ isCancelled: false, result })}
      onFailure={prompt.reject}
      onCancel={() => prompt.resolve({ isCancelled: true })}
    />
  );

  return { runWithOverride, overrideSheet };
}
