import {
  assertMemberNotRemoved,
  canEditDepartment,
  createRequest,
  createRequestPeriod,
  getAbsenceKind,
  hasRequestAuthority,
} from '@rotaline/domain';
import { union } from 'es-toolkit';

import { runTransaction } from '../core/index.js';
import { applyRequestToRoster, listOpenedShiftIds } from './applyRequestToRoster.js';
import { loadLeaveShifts } from './loadLeaveShifts.js';
import { notifyAboutRequest } from './requestNotifications.js';
import { applyRequestStatus, writeRequestChange } from './writeRequestChange.js';
import { assertCanDecide, assertNotDuplicate, findRetriedRequest } from './requestGuards.js';

// A borrowed worker calls the supervisor of the shift, who is outside the worker's own departments.
async function addBorrowingDepartments(context, request) {
  if (hasRequestAuthority(context.caller, request)) return request;
  const { affectedShifts } = await loadLeaveShifts(context, request);
  const shiftDepartmentIds = affectedShifts.map((shift) => shift.departmentId);
  const borrowingDepartmentIds = shiftDepartmentIds.filter((departmentId) =>
    canEditDepartment(context.caller, departmentId),
  );
  return { ...request, departmentIds: union(request.departmentIds, borrowingDepartmentIds) };
}

async function buildAbsence(context, input) {
  const { store, caller, now } = context;
  const [member, { timeZone }] = await Promise.all([
    store.getDocument('members', input.memberId),
    store.getOrganisation(),
  ]);
  assertMemberNotRemoved(member);
  const request = createRequest(member, {
    id: input.requestId,
    type: input.type,
    absenceKind: getAbsenceKind(input),
    reason: input.reason,
    createdBy: caller.id,
    createdAt: now,
    ...createRequestPeriod(input, timeZone),
  });
  return addBorrowingDepartments(context, request);
}

async function commitAbsence(context, input) {
  const request = await buildAbsence(context, input);
  await assertCanDecide(context, request);
  await assertNotDuplicate(context, request, ['approved']);

  const after = applyRequestStatus(
    context,
    await applyRequestToRoster(context, request),
    'approved',
  );
  writeRequestChange(
    context,
    { before: null, after },
    { action: 'approve', eventName: 'absenceRecorded' },
  );
  notifyAboutRequest(context, after, 'absenceRecorded', [after.memberId]);
  return after;
}

/**
 * Records an absence or a holiday for someone, also backdated. It is approved at once.
 * @returns {Promise<{ openShiftIds: string[] }>} See `listOpenedShiftIds`.
 */
export async function recordAbsence(callContext, input) {
  const request = await runTransaction(
    callContext,
    async (context) =>
      (await findRetriedRequest(context, input.requestId)) ?? commitAbsence(context, input),
  );
  return { openShiftIds: await listOpenedShiftIds(callContext, request) };
}
