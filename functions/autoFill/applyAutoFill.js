import {
  addShiftMember,
  assertCanEditDepartment,
  canAutoFillShift,
  findLegalAdditions,
  getShiftDateRange,
} from '@rotaline/domain';
import { groupBy } from 'es-toolkit';

import { changeShiftsInChunks, loadSchedules } from '../roster/index.js';
import { findRun, recordRunChunk } from './autoFillRuns.js';

async function loadLegalAdditions(context, { shifts, getMemberIds, allowOvertime }) {
  const { store, caller, now } = context;
  for (const shift of shifts) assertCanEditDepartment(caller, shift.departmentId);
  const additions = shifts
    .filter((shift) => canAutoFillShift(shift, now))
    .map((shift) => ({ shift, memberIds: getMemberIds(shift) }));
  if (additions.length === 0) return [];

  const memberIds = additions.flatMap((addition) => addition.memberIds);
  const [members, constraints] = await Promise.all([
    store.getDocuments('members', memberIds),
    store.getConstraints(),
  ]);
  const range = getShiftDateRange(shifts);
  const schedules = await loadSchedules(context, { members, constraints, ...range });
  return findLegalAdditions({ additions, memberSchedules: [...schedules.values()], allowOvertime });
}

/**
 * Writes those of `assignments` that still fit a vacancy and break no rule, and skips the rest. A
 * repeated call with the same `runId` finishes an interrupted one.
 * @returns {Promise<{ appliedCount: number, skippedCount: number }>}
 */
export async function applyAutoFill(callContext, { runId, assignments, allowOvertime }) {
  const assignmentsByShiftId = groupBy(assignments, ({ shiftId }) => shiftId);
  // This first check keeps skipped assignments out of the members' summary notifications.
  const plannedAdditions = await loadLegalAdditions(callContext, {
    shifts: await callContext.store.getDocuments('shifts', Object.keys(assignmentsByShiftId)),
    getMemberIds: (shift) => assignmentsByShiftId[shift.id].map(({ memberId }) => memberId),
    allowOvertime,
  });
  const membersByShiftId = new Map(
    plannedAdditions.map(({ shift, members }) => [shift.id, members]),
  );

  async function reviseChanges(context, changes) {
    const additions = await loadLegalAdditions(context, {
      shifts: changes.map(({ before }) => before),
      getMemberIds: (shift) => membersByShiftId.get(shift.id).map(({ id }) => id),
      allowOvertime,
    });
    if (additions.length > 0) await recordRunChunk(context, runId, additions);
    return additions.map(({ shift, members }) => ({
      before: shift,
      after: members.reduce(addShiftMember, shift),
    }));
  }

  await changeShiftsInChunks(callContext, {
    shifts: plannedAdditions.map(({ shift }) => shift),
    changeShift: (shift) => membersByShiftId.get(shift.id).reduce(addShiftMember, shift),
    reviseChanges,
    auditEntry: { action: 'assign', eventName: 'autoFillApplied' },
  });
  const appliedCount = (await findRun(callContext, runId))?.assignmentCount ?? 0;
  return { appliedCount, skippedCount: assignments.length - appliedCount };
}
