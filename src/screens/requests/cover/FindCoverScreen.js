import { isUnderstaffed, removeShiftMember } from '@rotaline/domain';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, SearchField, SearchToggle } from '../../../components';
import { useNow } from '../../../hooks';
import { useCoverCandidates, useRequest } from '../../../hooks/requests';
import { AnnounceButton } from './AnnounceButton';
import { CandidateList } from './CandidateList';
import { CoveredShiftScreen } from './CoveredShiftScreen';
import { CoverShiftCard } from './CoverShiftCard';
import { useCoverAssignment } from './useCoverAssignment';

/**
 * With `requestId`, the chosen person replaces that cover request's requester, and `note` goes with
 * the approval. `absentMemberIds` stay on a partly worked shift, and do not count as its staffing.
 */
export function FindCoverScreen({ route }) {
  const { shiftId, nextShiftIds = [], requestId, note, absentMemberIds = [] } = route.params;
  const { t } = useTranslation();
  const now = useNow();
  const { shift, candidates, displacingLeave, queries, isRefreshing, includeWholeSite } =
    useCoverCandidates(shiftId);
  const requestQuery = useRequest(requestId);
  const assignment = useCoverAssignment({ shift, coverRequest: requestQuery.data, note });
  const [searchText, setSearchText] = useState(null);

  if (shift === null || shift?.status === 'cancelled') {
    return (
      <Screen title={t('findCover.title')}>
        <EmptyState
          icon="calendar-remove"
          tone="neutral"
          title={t('findCover.missingTitle')}
          message={t('findCover.missingMessage')}
        />
      </Screen>
    );
  }

  const effectiveShift = shift && absentMemberIds.reduce(removeShiftMember, shift);
  const shiftCard = shift && (
    <CoverShiftCard
      shift={effectiveShift}
      absentMemberNames={compact(absentMemberIds.map((id) => shift.memberNames[id]))}
      displacingLeave={displacingLeave}
      coverRequest={requestQuery.data}
    />
  );
  if (shift && !isUnderstaffed(effectiveShift) && !requestId) {
    return (
      <CoveredShiftScreen shift={effectiveShift} nextShiftIds={nextShiftIds} header={shiftCard} />
    );
  }

  const isSearching = searchText !== null;
  const hasRecipients = candidates.some(({ canOffer }) => canOffer);
  const canAnnounce =
    hasRecipients &&
    !requestId &&
    shift.status === 'published' &&
    shift.end > now &&
    isUnderstaffed(shift);

  return (
    <Screen
      title={t('findCover.title')}
      isScrollable={false}
      isRefreshing={isRefreshing}
      headerRight={<SearchToggle searchText={searchText} onChange={setSearchText} />}
      toolbar={
        isSearching && (
          <SearchField autoFocus label={t('findCover.search')} onSearch={setSearchText} />
        )
      }
      footer={
        canAnnounce && !isSearching && <AnnounceButton shiftId={shiftId} candidates={candidates} />
      }
    >
      <QueryState query={requestId ? [...queries, requestQuery] : queries}>
        <CandidateList
          candidates={candidates}
          searchText={searchText ?? ''}
          assignment={assignment}
          header={shiftCard}
          onIncludeWholeSite={includeWholeSite}
        />
      </QueryState>
      {assignment.overrideSheet}
    </Screen>
  );
}
