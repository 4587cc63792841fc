import { buildAssignmentChange, buildVacancyChange, isLeaveRequest } from '@rotaline/domain';
import { compact } from 'es-toolkit';

import { loadLeaveShifts } from './loadLeaveShifts.js';

function getRequester({ memberId, memberName }) {
  return { id: memberId, name: memberName };
}

async function planLeave(context, request) {
  const { displacedShifts, shiftCount } = await loadLeaveShifts(context, request);
  return {
    changes: displacedShifts.map((shift) =>
      buildVacancyChange(shift, request.memberId, context.now),
    ),
    requestFields: { displacedShiftIds: displacedShifts.map(({ id }) => id), shiftCount },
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
