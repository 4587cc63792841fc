import {
  buildAssignmentChange,
  buildVacancyChange,
  countPublishedShifts,
  isLeaveRequest,
  selectInheritedShifts,
} from '@rotaline/domain';
import { compact } from 'es-toolkit';

import { listMemberRequests } from './listMemberRequests.js';
import { loadLeaveShifts } from './loadLeaveShifts.js';

function getRequester({ memberId, memberName }) {
  return { id: memberId, name: memberName };
}

async function planLeave(context, request) {
  const { store, now } = context;
  const memberRequests = await listMemberRequests(store, request, ['approved', 'cancelled']);
  const earlierLeave = memberRequests.filter(isLeaveRequest);
  const approvedLeave = earlierLeave.filter(({ status }) => status === 'approved');
  const vacatedShiftIds = earlierLeave
    .filter(({ from }) => from < request.to)
    .flatMap(({ displacedShiftIds }) => displacedShiftIds);
  const [{ affectedShifts, displacedShifts, shiftCount }, vacatedShifts] = await Promise.all([
    loadLeaveShifts(context, request, approvedLeave),
    store.getDocuments('shifts', vacatedShiftIds),
  ]);
  const inheritedShifts = selectInheritedShifts({
    leave: request,
    earlierLeave,
    vacatedShifts,
    memberShifts: affectedShifts,
    now,
  });
  return {
    changes: displacedShifts.map((shift) => buildVacancyChange(shift, request.memberId, now)),
    requestFields: {
      displacedShiftIds: [...displacedShifts, ...inheritedShifts].map(({ id }) => id),
      shiftCount: shiftCount + countPublishedShifts(inheritedShifts),
    },
  };
}

async function planCover({ store, now }, request, coverMemberId) {
  const [shift, swapShift, coverMember] = await Promise.all([
    store.getDocument('shifts', request.shiftId),
    request.swapShiftId && store.getDocument('shifts', request.swapShiftId),
    coverMemberId && store.getDocument('members', coverMemberId),
  ]);
  if (!coverMember) return { changes: [buildVacancyChange(shift, request.memberId, now)] };
  return {
    changes: compact([
      buildAssignmentChange(shift, coverMember, request.memberId),
      swapShift && buildAssignmentChange(swapShift, getRequester(request), coverMember.id),
    ]),
    requestFields: { coverMemberName: coverMember.name },
  };
}

async function planOffer({ store }, request) {
  const shift = await store.getDocument('shifts', request.shiftId);
  return { changes: [buildAssignmentChange(shift, getRequester(request))] };
}

/**
 * Returns what approving `request` would change, unchecked. The preview and the decision share it.
 * @param {import('../core/runCallable.js').Context} context
 * @param {import('@rotaline/domain/requests/entities.js').Request} request
 * @param {?string} [pickedMemberId] The supervisor's choice for a cover request that names nobody.
 * @returns {Promise<{ changes: object[], requestFields?: object }>}
 */
export async function planApproval(context, request, pickedMemberId) {
  if (isLeaveRequest(request)) return planLeave(context, request);
  if (request.type === 'cover') {
    return planCover(context, request, request.coverMemberId ?? pickedMemberId);
  }
  if (request.type === 'offer') return planOffer(context, request);
  return { changes: [] };
}
