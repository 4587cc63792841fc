import { autoFillShifts, DEFAULT_CONSTRAINTS, listDates } from '@rotaline/domain';
import { countBy } from 'es-toolkit';

import { createTestMember, createTestShift } from './factories.js';

export function createMemberSchedule(
  id,
  { assignedShifts, leavePeriods, availability, ...fields } = {},
) {
  const member = createTestMember({
    id,
    departmentIds: ['assembly'],
    contractHoursWeek: 40,
    ...fields,
  });
  return { member, assignedShifts, leavePeriods, availability };
}

export function createEarlyShifts(fromDate, toDate, fields) {
  return listDates(fromDate, toDate).map((startDate) => createTestShift({ startDate, ...fields }));
}

export function runAutoFill(shifts, memberSchedules, { constraints, ...options } = {}) {
  return autoFillShifts({
    shifts,
    memberSchedules,
    constraints: { ...DEFAULT_CONSTRAINTS, ...constraints },
    clock: { now: () => 0 },
    ...options,
  });
}

export function countShiftsByMember({ assignments }) {
  return countBy(assignments, ({ memberId }) => memberId);
}
