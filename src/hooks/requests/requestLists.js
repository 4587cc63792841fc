import { hasRequestAuthority, isAwaitingColleague } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import {
  createIncomingCoverQuery,
  createLatestOwnRequestsQuery,
  createOwnPendingRequestsQuery,
  createPendingRequestQueries,
} from '../../services/queries/requests';
import { useLiveQuery } from '../useLiveQuery';
import { useSession } from '../useSession';

// A claim affects no shift, and a request that waits for a colleague cannot be approved yet.
const QUEUE_ORDER = [isAwaitingColleague, ({ type }) => type === 'overtime', 'from', 'createdAt'];

/** Returns the pending cover requests that name the member. */
export function useIncomingCoverRequests() {
  return useLiveQuery({
    queryKey: ['requests', 'incomingCover'],
    createQueries: (scope) => [createIncomingCoverQuery(scope)],
  });
}

export function useOwnPendingRequests() {
  return useLiveQuery({
    queryKey: ['requests', 'ownPending'],
    createQueries: (scope) => [createOwnPendingRequestsQuery(scope)],
  });
}

/** Returns the cover requests that wait for the member's answer, then the member's latest requests. */
export function useOwnRequests({ limitCount = 3 } = {}) {
  const { data: incomingRequests } = useIncomingCoverRequests();
  const state = useLiveQuery({
    queryKey: ['requests', 'latestOwn', limitCount],
    createQueries: (scope) => [createLatestOwnRequestsQuery(scope, limitCount)],
  });
  const data = useMemo(
    () => state.data && [...(incomingRequests ?? []).filter(isAwaitingColleague), ...state.data],
    [incomingRequests, state.data],
  );
  return { ...state, data };
}

/**
 * Returns every pending request in a supervisor's departments, most urgent first. A manager's own
 * are included, because an only manager decides them.
 */
export function useRequestQueue() {
  const { member, isSupervisor, isManager } = useSession();
  const state = useLiveQuery({
    queryKey: ['requests', 'pending'],
    createQueries: createPendingRequestQueries,
    enabled: isSupervisor,
  });
  const data = useMemo(() => {
    const requests = state.data?.filter(({ memberId }) => isManager || memberId !== member.id);
    return requests && sortBy(requests, QUEUE_ORDER);
  }, [state.data, isManager, member.id]);
  return { ...state, data };
}

/** Returns the other people's requests that are ready for this supervisor's decision. */
export function usePendingRequests() {
  const { member } = useSession();
  const state = useRequestQueue();
  const data = useMemo(
    () =>
      state.data?.filter(
        (request) =>
          request.memberId !== member.id &&
          hasRequestAuthority(member, request) &&
          !isAwaitingColleague(request),
      ),
    [state.data, member],
  );
  return { ...state, data };
}

/** Returns the numbers of requests that wait for the member's decision and for their answer. */
export function useRequestCounts() {
  const { data: pendingRequests = [] } = usePendingRequests();
  const { data: incomingRequests = [] } = useIncomingCoverRequests();
  return {
    decisionCount: pendingRequests.length,
    answerCount: incomingRequests.filter(isAwaitingColleague).length,
  };
}

export function useRequestBadgeCount() {
  const { decisionCount, answerCount } = useRequestCounts();
  return decisionCount + answerCount;
}
