import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAssignmentMoves } from '../../../components/shifts';
import { usePendingRequests } from '../../../hooks/requests';
import { useRequestDecision } from '../decision/useRequestDecision';

/**
 * `assignCandidate(candidate)` puts someone on `shift`: by approving `coverRequest` when there is
 * one, by approving the candidate's own offer, or else directly.
 */
export function useCoverAssignment({ shift, coverRequest, note }) {
  const navigation = useNavigation();
  const { data: pendingRequests = [] } = usePendingRequests();
  const moves = useAssignmentMoves();
  const decision = useRequestDecision();
  const [busyMemberId, setBusyMemberId] = useState(null);

  function findOffer({ id }) {
    return pendingRequests.find(
      ({ type, shiftId, memberId }) => type === 'offer' && shiftId === shift.id && memberId === id,
    );
  }

  async function approveCoverRequest(candidate) {
    const isApproved = await decision.decideRequest(coverRequest, {
      decision: 'approve',
      note,
      coverMemberId: candidate.id,
    });
    if (isApproved && navigation.isFocused()) navigation.goBack();
  }

  async function assignCandidate(candidate) {
    const offer = findOffer(candidate);
    setBusyMemberId(candidate.id);
    if (coverRequest) await approveCoverRequest(candidate);
    else if (offer) await decision.decideRequest(offer, { decision: 'approve' });
    else await moves.moveMember({ member: candidate, toShift: shift });
    setBusyMemberId(null);
  }

  return {
    assignCandidate,
    findOffer,
    busyMemberId,
    overrideSheet: moves.overrideSheet ?? decision.overrideSheet,
  };
}
