import { useTranslation } from 'react-i18next';

import {
  CardList,
  CardSkeleton,
  EmptyState,
  NoMatchesState,
  QueryState,
} from '../../../components';
import { useRefreshPreviews } from '../../../hooks/requests';
import { getDistinctMemberNames } from '../../../utils';
import { QueueCard } from './QueueCard';
import { matchesFilters } from './RequestFilters';

export function RequestQueue({ query, filters, notesByRequestId, onChangeNote }) {
  const { t } = useTranslation();
  useRefreshPreviews(query.data);
  const displayNames = getDistinctMemberNames(query.data ?? []);

  function renderCard({ item: request }) {
    // The key stops a recycled card from showing another request's open sheet or busy button.
    return (
      <QueueCard
        key={request.id}
        request={request}
        displayName={displayNames[request.memberId]}
        note={notesByRequestId[request.id]}
        onChangeNote={(note) => onChangeNote(request.id, note)}
      />
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={<CardSkeleton />}
      empty={
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('requests.list.queueEmptyTitle')}
          message={t('requests.list.queueEmptyMessage')}
        />
      }
    >
      {(requests) => (
        <CardList
          data={requests.filter((request) => matchesFilters(request, filters))}
          renderItem={renderCard}
          ListEmptyComponent={<NoMatchesState />}
        />
      )}
    </QueryState>
  );
}
