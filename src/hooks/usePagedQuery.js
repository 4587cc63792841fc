import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchPage } from '../services/fetchPage';
import { getQueryState } from './getQueryState';
import { useIsOffline } from './useIsOffline';
import { useQueryScope } from './useQueryScope';

function selectEntities({ pages }) {
  return pages.flatMap((page) => page.entities);
}

/**
 * Reads the merged `createQueries(scope)` a page at a time, in descending order of `orderByField`.
 * The queries hold filters only. `loadMore` is safe to pass to a list's `onEndReached`.
 */
export function usePagedQuery({ queryKey, createQueries, orderByField, pageSize = 30, enabled }) {
  const scope = useQueryScope();
  const isOffline = useIsOffline();
  const result = useInfiniteQuery({
    queryKey: [...queryKey, scope.member.departmentIds],
    queryFn: ({ pageParam }) =>
      fetchPage({ queries: createQueries(scope), orderByField, pageSize, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectEntities,
    enabled,
  });

  function loadMore() {
    if (result.hasNextPage && !result.isFetching && !isOffline) result.fetchNextPage();
  }

  return {
    ...getQueryState([result], isOffline),
    data: result.data,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore,
  };
}
