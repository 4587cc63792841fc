import { keepPreviousData } from '@tanstack/react-query';
import { difference } from 'es-toolkit';
import { useState } from 'react';

import { BULK_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { useCallable } from '../useCallable';
import { useCallableQuery } from '../useCallableQuery';
import { useSession } from '../useSession';

const STALE_PREVIEW_CODES = ['conflictsChanged', 'conflictChoiceRequired'];

/**
 * Previews a set of drafts under the supervisor's decisions, and commits what was previewed.
 * `choice` is `leaveVacant`, `override`, or null while conflicts would empty a shift and the
 * supervisor has not chosen.
 */
export function useDraftPreview({ previewFunctionName, commitFunctionName, input }) {
  const { constraints } = useSession();
  const [selectedChoice, selectChoice] = useState(null);
  const [enteredOverrides, setEnteredOverrides] = useState([]);
  const overrides = selectedChoice === 'override' ? enteredOverrides : [];
  const previewInput = { ...input, overrides };
  const previewState = useCallableQuery(previewFunctionName, previewInput, {
    queryKey: [previewFunctionName, previewInput, constraints],
    placeholderData: keepPreviousData,
  });
  const preview = previewState.data;
  const commitMutation = useCallable(commitFunctionName, {
    timeoutMs: BULK_CALL_TIMEOUT_MS,
    onError: ({ code }) => {
      if (STALE_PREVIEW_CODES.includes(code)) previewState.retry();
    },
  });

  /** Replaces the overrides of `groupKeys` with `newOverride`, which may be null. */
  function replaceOverride(groupKeys, newOverride) {
    const nextOverrides = overrides
      .map((override) => ({ ...override, groupKeys: difference(override.groupKeys, groupKeys) }))
      .concat(newOverride ?? [])
      .filter((override) => override.groupKeys.length > 0);
    setEnteredOverrides(nextOverrides);
    selectChoice(nextOverrides.length > 0 ? 'override' : null);
  }

  function commitDrafts(onSuccess) {
    const { conflictDigests, emptiedShiftCount } = preview;
    const decisions = { conflictDigests, acceptsEmptiedShifts: emptiedShiftCount > 0 };
    commitMutation.mutate({ ...previewInput, ...decisions }, { onSuccess });
  }

  const choice = selectedChoice ?? (preview?.emptiedShiftCount > 0 ? null : 'leaveVacant');
  return {
    previewState,
    choice,
    overrides,
    isDecided: preview?.vacancyCount === 0 || choice === 'leaveVacant' || overrides.length > 0,
    isCommitting: commitMutation.isPending,
    commitError: commitMutation.error,
    selectChoice,
    replaceOverride,
    commitDrafts,
  };
}
