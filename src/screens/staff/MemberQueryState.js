import { useTranslation } from 'react-i18next';

import { CardSkeleton, EmptyState, QueryState } from '../../components';

/** A `QueryState` whose first query is one member. */
export function MemberQueryState({ query, children }) {
  const { t } = useTranslation();
  return (
    <QueryState
      query={query}
      skeleton={<CardSkeleton />}
      empty={
        <EmptyState
          icon="account-question-outline"
          tone="neutral"
          title={t('staff.profile.missingTitle')}
          message={t('staff.profile.missingMessage')}
        />
      }
    >
      {children}
    </QueryState>
  );
}
