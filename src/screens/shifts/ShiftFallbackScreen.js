import { useTranslation } from 'react-i18next';

import { CardSkeleton, EmptyState, QueryState, Screen } from '../../components';

/** The screen while `query` has no shift: loading, failed, offline or deleted. */
export function ShiftFallbackScreen({ title, query }) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <QueryState
        query={query}
        skeleton={<CardSkeleton cardCount={2} />}
        empty={
          <EmptyState
            icon="calendar-remove-outline"
            title={t('shifts.detail.goneTitle')}
            message={t('shifts.detail.goneMessage')}
          />
        }
      />
    </Screen>
  );
}
