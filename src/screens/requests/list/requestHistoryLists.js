import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  GroupedList,
  ListSkeleton,
  NoMatchesState,
  QueryErrorNotice,
  QueryState,
} from '../../../components';
import { RequestRow } from '../../../components/requests/RequestRow';
import {
  useIncomingCoverRequests,
  useOwnPendingRequests,
  useRequestHistory,
} from '../../../hooks/requests';
import { matchesFilters } from './RequestFilters';

function renderRow({ item }) {
  return <RequestRow request={item} />;
}

function PageFooter({ history }) {
  if (history.isLoadingMore) return <ListSkeleton rowCount={1} />;
  return <QueryErrorNotice query={history.pagesQuery} />;
}

function HistoryList({ history, filters, empty, ...listProps }) {
  return (
    <GroupedList
      renderItem={renderRow}
      onEndReached={history.loadMore}
      ListEmptyComponent={filters.type || filters.status ? <NoMatchesState /> : empty}
      ListFooterComponent={<PageFooter history={history} />}
      {...listProps}
    />
  );
}

/** The decided requests of a supervisor's departments. */
export function DecidedRequestList({ filters }) {
  const { t } = useTranslation();
  const history = useRequestHistory({ isOwn: false, ...filters });
  const empty = (
    <EmptyState
      icon="history"
      title={t('requests.list.decidedEmptyTitle')}
      message={t('requests.list.decidedEmptyMessage')}
    />
  );
  return (
    <QueryState query={history}>
      {(requests) => (
        <HistoryList data={requests} history={history} filters={filters} empty={empty} />
      )}
    </QueryState>
  );
}

/** The cover requests that name the member, then the member's pending and decided requests. */
export function OwnRequestList({ filters, onCreate }) {
  const { t } = useTranslation();
  const incomingQuery = useIncomingCoverRequests();
  const pendingQuery = useOwnPendingRequests();
  const history = useRequestHistory({ isOwn: true, ...filters });
  const selectPending = (requests) =>
    sortBy(
      requests.filter((request) => matchesFilters(request, filters)),
      ['from'],
    );
  const empty = (
    <EmptyState
      icon="inbox-outline"
      title={t('requests.list.ownEmptyTitle')}
      message={t('requests.list.ownEmptyMessage')}
    >
      <Button
        requiresNetwork
        icon="plus"
        label={t('requests.list.makeRequest')}
        onPress={onCreate}
      />
    </EmptyState>
  );

  return (
    <QueryState query={[incomingQuery, pendingQuery, history]}>
      {(incomingRequests, pendingRequests, historyRequests) => (
        <HistoryList
          hasFab
          sections={[
            { title: t('requests.list.askedOfYou'), data: selectPending(incomingRequests) },
            { title: t('requests.list.waiting'), data: selectPending(pendingRequests) },
            {
              title: t('requests.list.decided'),
              data: historyRequests.filter(({ status }) => status !== 'pending'),
            },
          ]}
          history={history}
          filters={filters}
          empty={empty}
        />
      )}
    </QueryState>
  );
}
