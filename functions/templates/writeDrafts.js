import { doesLeaveAffectShift } from '@rotaline/domain';
import { groupBy, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';

import { recordAuditEntry } from '../core/index.js';
import {
  getOverrideAuditFields,
  recordBulkShiftChange,
  writeShiftChanges,
} from '../roster/index.js';

function createShiftChange({ shift, positions }) {
  const filledPositions = positions.filter(({ isVacant }) => !isVacant);
  const mapByMemberId = (getValue) =>
    Object.fromEntries(filledPositions.map((position) => [position.member.id, getValue(position)]));
  return {
    before: null,
    after: {
      ...shift,
      memberIds: filledPositions.map(({ member }) => member.id),
      memberNames: mapByMemberId(({ member }) => member.name),
      isOpen: filledPositions.length < positions.length,
    },
    overrides: mapByMemberId(({ override }) => override),
  };
}

function listPositions(checkedDrafts, predicate) {
  return checkedDrafts.flatMap(({ shift, positions }) =>
    positions.filter(predicate).map((position) => ({ ...position, shift })),
  );
}

function recordDisplacedShifts({ store }, { checkedDrafts, schedules }) {
  const displacements = listPositions(checkedDrafts, ({ isVacant }) => isVacant).flatMap(
    ({ shift, member }) =>
      schedules
        .get(member.id)
        .leavePeriods.filter((leavePeriod) => doesLeaveAffectShift(leavePeriod, shift))
        .map((leavePeriod) => ({ requestId: leavePeriod.id, shiftId: shift.id })),
  );
  const displacementsByRequestId = groupBy(displacements, ({ requestId }) => requestId);
  for (const [requestId, group] of Object.entries(displacementsByRequestId)) {
    const displacedShiftIds = FieldValue.arrayUnion(...group.map(({ shiftId }) => shiftId));
    store.updateDocument('requests', requestId, { displacedShiftIds });
  }
}

function recordOverrides(context, { checkedDrafts }) {
  const positionGroups = groupBy(
    listPositions(checkedDrafts, ({ override }) => override !== null),
    ({ shift, override }) => `${shift.departmentId}|${override.reason}`,
  );
  for (const positions of Object.values(positionGroups)) {
    const [{ shift, member }] = positions;
    const memberIds = uniq(positions.map((position) => position.member.id));
    recordAuditEntry(context, {
      entity: 'department',
      entityId: shift.departmentId,
      action: 'assign',
      eventName: 'draftConflictsOverridden',
      messageParams: { count: memberIds.length, memberId: member.id, memberName: member.name },
      departmentId: shift.departmentId,
      shiftIds: uniq(positions.map((position) => position.shift.id)),
      memberIds,
      ...getOverrideAuditFields(positions.map(({ override }) => override)),
    });
  }
}

/**
 * Writes a plan's checked drafts with their audit entries, and adds each shift that is skipped for
 * a leave to that leave's `displacedShiftIds`.
 * @param {import('../core/runCallable.js').Context} context In the transaction that made `plan`.
 * @param {Awaited<ReturnType<import('./planDrafts.js').planDrafts>>} plan
 * @param {object} auditEntry See `recordBulkShiftChange`.
 */
export async function writeDrafts(context, plan, auditEntry) {
  const changes = plan.checkedDrafts.map(createShiftChange);
  const nearbyShifts = [...plan.schedules.values()].flatMap(({ assignedShifts }) => assignedShifts);
  await Promise.all([
    writeShiftChanges(context, changes, { nearbyShifts }),
    recordBulkShiftChange(context, changes, { action: 'create', ...auditEntry }),
  ]);
  recordOverrides(context, plan);
  recordDisplacedShifts(context, plan);
}
