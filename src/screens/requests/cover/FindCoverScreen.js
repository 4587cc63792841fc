import { isUnderstaffed } from '@rotaline/domain';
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

/** With `requestId`, the chosen person replaces that cover request's requester, and `note` goes with the approval. */
export function FindCoverScreen({ route }) {
  const { shiftId, nextShiftIds = [], requestId, note } = route.params;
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

  const shiftCard = shift && (
    <CoverShiftCard
      shift={shift}
      displacingLeave={displacingLeave}
      coverRequest={requestQuery.data}
    />
  );
  if (shift && !isUnderstaffed(shift) && !requestId) {
    return <CoveredShiftScreen shift={shift} nextShiftIds={nextShiftIds} header={shiftCard} />;
  }

  const isSearching = searchText !== null;
  const hasRecipients = candidates.some(({ canOffer }) => canOffer);
  const canAnnounce =
    hasRecipients && !requestId && shift.status === 'published' && shift.end > now;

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
