import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';

import {
  createLatestHistoryQueries,
  createRequestHistoryQueries,
} from '../../services/queries/requests';
import { useLiveQuery } from '../useLiveQuery';
import { usePagedQuery } from '../usePagedQuery';

const LIVE_REQUEST_COUNT = 20;
const PAGE_SIZE = 50;

/**
 * Returns decided requests, latest first. The latest are live; `loadMore` pages through the rest.
 * @param {{ isOwn: boolean, type: ?string, status: ?string }} selection
 */
export function useRequestHistory(selection) {
  const [isPaging, setIsPaging] = useState(false);
  const latestQuery = useLiveQuery({
    queryKey: ['requests', 'latestHistory', selection],
    createQueries: (scope) => createLatestHistoryQueries(scope, selection, LIVE_REQUEST_COUNT),
  });
  const hasOlderRequests = latestQuery.data?.length >= LIVE_REQUEST_COUNT;
  const pagesQuery = usePagedQuery({
    queryKey: ['requests', 'history', selection],
    createQueries: (scope) => createRequestHistoryQueries(scope, selection),
    orderByField: 'decidedAt',
    pageSize: PAGE_SIZE,
    enabled: isPaging && hasOlderRequests,
  });

  const data = useMemo(() => {
    if (!latestQuery.data) return undefined;
    const latestRequests = orderBy(latestQuery.data, ['decidedAt', 'id'], ['desc']).slice(
      0,
      LIVE_REQUEST_COUNT,
    );
    return uniqBy([...latestRequests, ...(pagesQuery.data ?? [])], ({ id }) => id);
  }, [latestQuery.data, pagesQuery.data]);

  return {
    ...latestQuery,
    data,
    isLoadingMore: pagesQuery.isLoading || pagesQuery.isLoadingMore,
    pagesQuery,
    loadMore: isPaging ? pagesQuery.loadMore : () => setIsPaging(hasOlderRequests),
  };
}
