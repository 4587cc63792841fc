import {
  canEditDepartment,
  getShiftDateRange,
  getWeekRange,
  getWorkload,
  isLeaveRequest,
} from '@rotaline/domain';
import { difference, pick, uniqBy } from 'es-toolkit';

import { listApprovedRequests } from '../core/index.js';
import { findChangeViolations, listMemberShifts } from '../roster/index.js';
import { planApproval } from './planApproval.js';
import {
  assertRequestPending,
  getReviewableRequest,
  loadDecisionErrorCode,
} from './requestGuards.js';

async function listConcurrentLeave(context, request) {
  if (!isLeaveRequest(request)) return [];
  const departmentIds = request.departmentIds.filter((departmentId) =>
    canEditDepartment(context.caller, departmentId),
  );
  const requests = await listApprovedRequests(context.store, { ...request, departmentIds });
  return requests
    .filter((other) => isLeaveRequest(other) && other.memberId !== request.memberId)
    .map((other) => pick(other, ['id', 'memberId', 'memberName', 'type', 'fromDate', 'toDate']));
}

async function listWorkloads(context, changes) {
  const additions = changes.flatMap(({ before, after }) =>
    difference(after.memberIds, before.memberIds).map((memberId) => ({ memberId, shift: after })),
  );
  if (additions.length === 0) return [];

  const changedShifts = changes.map(({ after }) => after);
  const { fromDate, toDate } = getShiftDateRange(changedShifts);
  const [constraints, storedShifts] = await Promise.all([
    context.store.getConstraints(),
    listMemberShifts(context, {
      memberIds: additions.map(({ memberId }) => memberId),
      fromDate: getWeekRange(fromDate).fromDate,
      toDate: getWeekRange(toDate).toDate,
    }),
  ]);
  const finalShifts = uniqBy([...changedShifts, ...storedShifts], ({ id }) => id);

  return additions.map(({ memberId, shift }) => {
    const hasMember = ({ memberIds }) => memberIds.includes(memberId);
    return {
      memberId,
      memberName: shift.memberNames[memberId],
      ...getWorkload({
        shiftsBefore: storedShifts.filter(hasMember),
        shiftsAfter: finalShifts.filter(hasMember),
        date: shift.startDate,
        constraints,
      }),
    };
  });
}

/**
 * Returns the effect of approving a pending request, and changes nothing.
 * @returns {Promise<{ decisionErrorCode: ?string, shifts: object[], violations: object[], workloads: object[], concurrentLeave: object[] }>}
 *   `shifts` are as they would be afterwards. `workloads` has one entry per member who gains a shift.
 */
export async function previewRequest(context, { requestId }) {
  const request = await getReviewableRequest(context, requestId);
  assertRequestPending(request);
  const { changes } = await planApproval(context, request);
  const [decisionErrorCode, violations, workloads, concurrentLeave] = await Promise.all([
    loadDecisionErrorCode(context, request),
    findChangeViolations(context, changes),
    listWorkloads(context, changes),
    listConcurrentLeave(context, request),
  ]);
  return {
    decisionErrorCode,
    shifts: changes.map(({ after }) => after),
    violations,
    workloads,
    concurrentLeave,
  };
}
