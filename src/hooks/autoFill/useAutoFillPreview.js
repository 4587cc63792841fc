import { buildAutoFillPreview } from '@rotaline/domain';
import { useMemo, useState } from 'react';

import { BULK_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { useCallableQuery } from '../useCallableQuery';
import { useSession } from '../useSession';

/** Loads the proposal for `selection`, and keeps the suggestions that the supervisor drops. */
export function useAutoFillPreview(selection) {
  const { constraints } = useSession();
  const [droppedIds, setDroppedIds] = useState(() => new Set());
  // A proposal must not change while it is reviewed.
  const proposalQuery = useCallableQuery('proposeAutoFill', selection, {
    enabled: selection.departmentIds.length > 0,
    timeoutMs: BULK_CALL_TIMEOUT_MS,
    staleTime: Infinity,
  });
  const proposal = proposalQuery.data;
  const preview = useMemo(
    () => proposal && buildAutoFillPreview({ proposal, droppedIds, constraints }),
    [proposal, droppedIds, constraints],
  );

  function toggleSuggestion(suggestionId) {
    setDroppedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(suggestionId)) nextIds.add(suggestionId);
      return nextIds;
    });
  }

  return { proposalQuery, preview, toggleSuggestion };
}
