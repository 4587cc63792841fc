import { useIsFocused } from '@react-navigation/native';
import {
  canCancelRequest,
  canEndLeaveEarly,
  canReviewRequest,
  isAwaitingColleague,
} from '@rotaline/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeleton, EmptyState, IconButton, QueryState, Screen } from '../../../components';
import { describeRequestKind } from '../../../components/requests/describeRequest';
import { useNow, useSession } from '../../../hooks';
import { useRequest, useRequestPreview } from '../../../hooks/requests';
import { DecisionControls } from '../decision/DecisionControls';
import { RequestEffect } from '../decision/RequestEffect';
import { CancelRequestButton } from './CancelRequestButton';
import { CoverAnswerButtons } from './CoverAnswerButtons';
import { EndLeaveButton } from './EndLeaveButton';
import { RequestProgress } from './RequestProgress';
import { RequestShifts } from './RequestShifts';
import { RequestSummaryCard } from './RequestSummaryCard';

function RequestDetail({ request }) {
  const { member } = useSession();
  const now = useNow();
  const isFocused = useIsFocused();
  const [note, setNote] = useState('');
  const isReviewing = request.status === 'pending' && canReviewRequest(member, request);
  const previewQuery = useRequestPreview(request.id, { enabled: isReviewing && isFocused });
  const mustAnswerFirst = isAwaitingColleague(request) && request.coverMemberId === member.id;

  return (
    <>
      <RequestSummaryCard request={request}>
        {isReviewing && <RequestEffect request={request} previewQuery={previewQuery} />}
        {isReviewing && !mustAnswerFirst && (
          <DecisionControls
            request={request}
            decisionErrorCode={previewQuery.data?.decisionErrorCode}
            note={note}
            onChangeNote={setNote}
          />
        )}
      </RequestSummaryCard>
      <RequestShifts request={request} preview={previewQuery.data} />
      <RequestProgress request={request} />
      {canEndLeaveEarly(member, request) && <EndLeaveButton request={request} />}
      {canCancelRequest(member, request, now) && <CancelRequestButton request={request} />}
    </>
  );
}

export function RequestDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { member, isSupervisor } = useSession();
  const requestQuery = useRequest(route.params.requestId);
  const { data: request } = requestQuery;
  const isNamedColleague = request?.status === 'pending' && request.coverMemberId === member.id;

  return (
    <Screen
      title={request ? describeRequestKind(request).label : t('requests.detail.title')}
      isRefreshing={requestQuery.isRefreshing}
      headerRight={
        isSupervisor &&
        request && (
          <IconButton
            icon="account-circle-outline"
            label={t('roster.person.profile')}
            onPress={() => navigation.navigate('StaffProfile', { memberId: request.memberId })}
          />
        )
      }
      footer={isNamedColleague && <CoverAnswerButtons request={request} />}
    >
      <QueryState
        query={requestQuery}
        skeleton={<CardSkeleton cardCount={2} />}
        empty={
          <EmptyState
            icon="inbox-remove-outline"
            tone="neutral"
            title={t('requests.detail.missingTitle')}
            message={t('requests.detail.missingMessage')}
          />
        }
      >
        {() => <RequestDetail key={request.id} request={request} />}
      </QueryState>
    </Screen>
  );
}
