import { useMemo } from 'react';

import { useCallableQuery } from '../useCallableQuery';
import { useShift } from '../useShift';

/** Returns a live shift and its ranked candidates, without those who have joined it since the ranking. */
export function useCoverCandidates(shiftId) {
  const shiftQuery = useShift(shiftId);
  const rankingQuery = useCallableQuery('listCoverCandidates', { shiftId });
  const { data: shift } = shiftQuery;
  const { data: ranking } = rankingQuery;

  const candidates = useMemo(() => {
    if (!shift || !ranking) return [];
    return [...ranking.eligibleCandidates, ...ranking.blockedCandidates].filter(
      ({ id }) => !shift.memberIds.includes(id),
    );
  }, [shift, ranking]);

  return {
    shift,
    candidates,
    displacingLeave: ranking?.displacingLeave ?? [],
    queries: [shiftQuery, rankingQuery],
  };
}
