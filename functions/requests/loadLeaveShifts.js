import { classifyLeaveShifts, countPublishedShifts, getLeaveShiftRange } from '@rotaline/domain';

import { listMemberShifts } from '../roster/index.js';

/** Returns `classifyLeaveShifts` of the requester's stored shifts, and the request's `shiftCount`. */
export async function loadLeaveShifts(context, request, approvedLeave) {
  const shifts = await listMemberShifts(context, {
    memberIds: [request.memberId],
    ...getLeaveShiftRange(request),
  });
  const leaveShifts = classifyLeaveShifts(request, shifts, context.now, approvedLeave);
  return { ...leaveShifts, shiftCount: countPublishedShifts(leaveShifts.affectedShifts) };
}
