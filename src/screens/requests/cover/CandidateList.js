import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedList, NoMatchesState, Notice } from '../../../components';
import { createSearch } from '../../../utils';
import { BlockedCandidateRow, EligibleCandidateRow } from './candidateRows';

function isEligible({ errors }) {
  return errors.length === 0;
}

/** `candidates` are in rank order; those who have offered are shown first. `assignment` is from `useCoverAssignment`. */
export function CandidateList({ candidates, searchText, assignment, header, onIncludeWholeSite }) {
  const { t } = useTranslation();
  const { assignCandidate, findOffer, busyMemberId } = assignment;
  const findCandidates = useMemo(() => createSearch(candidates, ({ name }) => name), [candidates]);
  const [eligibleCandidates, blockedCandidates] = partition(findCandidates(searchText), isEligible);

  function renderCandidate({ item: candidate, index }) {
    const Row = isEligible(candidate) ? EligibleCandidateRow : BlockedCandidateRow;
    return (
      <Row
        candidate={candidate}
        isBestMatch={index === 0}
        hasOffered={Boolean(findOffer(candidate))}
        isBusy={busyMemberId === candidate.id}
        disabled={busyMemberId !== null}
        onAssign={() => assignCandidate(candidate)}
      />
    );
  }

  return (
    <GroupedList
      sections={[
        {
          title: t('findCover.bestMatches'),
          detail: t('findCover.order'),
          data: partition(eligibleCandidates, findOffer).flat(),
        },
        { title: t('findCover.wouldBreakRule'), data: blockedCandidates },
      ]}
      renderItem={renderCandidate}
      ListHeaderComponent={
        <>
          {header}
          {onIncludeWholeSite && (
            <Notice
              icon={null}
              message={t('findCover.partial')}
              actionLabel={t('findCover.wholeSite')}
              onAction={onIncludeWholeSite}
            />
          )}
          {candidates.length > 0 && !candidates.some(isEligible) && (
            <Notice tone="warning" message={t('findCover.noneEligible')} />
          )}
        </>
      }
      ListEmptyComponent={
        candidates.length > 0 ? (
          <NoMatchesState />
        ) : (
          <EmptyState
            icon="account-search-outline"
            title={t('findCover.emptyTitle')}
            message={t('findCover.emptyMessage')}
          />
        )
      }
    />
  );
}
