import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useCallableQuery } from '../useCallableQuery';
import { useShift } from '../useShift';

/**
 * Returns a live shift and its ranked candidates, without those who have joined it since the
 * ranking. `includeWholeSite` is null unless the server left out part of a large site.
 */
export function useCoverCandidates(shiftId) {
  const [isWholeSite, setIsWholeSite] = useState(false);
  const shiftQuery = useShift(shiftId);
  const rankingQuery = useCallableQuery(
    'listCoverCandidates',
    { shiftId, isWholeSite },
    { placeholderData: keepPreviousData },
  );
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
    isRefreshing: rankingQuery.isRefreshing,
    includeWholeSite: ranking?.isPartial && !isWholeSite ? () => setIsWholeSite(true) : null,
  };
}
