import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import {
  createTestLeave,
  createTestMember,
  createTestShift,
} from '../../test/support/factories.js';
import { findViolations, getWeeklyHours, hasErrors } from '../rules/index.js';
import { getVacancyCount } from '../shifts/index.js';
import { addDays } from '../time/index.js';
import { autoFillShifts } from './index.js';

const OPTIONS = { seed: 1, numRuns: 40 };
const MEMBER_IDS = ['asha', 'ben', 'cara', 'dev'];
const DEPARTMENT_IDS = ['assembly', 'packing'];
const TIMES = ['02:00–06:00', '06:00–14:00', '07:00–19:00', '18:00–22:00', '22:00–06:00'];

const dateArbitrary = fc.nat(9).map((dayOffset) => addDays('2027-03-23', dayOffset));

const shiftFieldsArbitrary = fc.record({
  departmentId: fc.constantFrom(...DEPARTMENT_IDS),
  startDate: dateArbitrary,
  times: fc.constantFrom(...TIMES),
  breakMinutes: fc.constantFrom(0, 30),
  requiredCount: fc.integer({ min: 1, max: 3 }),
  requiredSkills: fc.subarray(['CNC']),
  // Existing assignments may break rules, as overrides do.
  memberIds: fc.oneof(fc.constant([]), fc.subarray(MEMBER_IDS, { maxLength: 1 })),
});

const memberFieldsArbitrary = fc.record({
  departmentIds: fc.subarray(DEPARTMENT_IDS, { minLength: 1 }),
  skillTags: fc.subarray(['CNC']),
  leaveDate: dateArbitrary,
});

function createInput({ shiftFields, memberFields, ...options }) {
  const shifts = shiftFields.map(({ times, ...fields }, index) => {
    const [startTime, endTime] = times.split('–');
    return createTestShift({ ...fields, id: `shift${index}`, startTime, endTime });
  });
  const memberSchedules = memberFields.map(({ leaveDate, ...fields }, index) => {
    const member = createTestMember({ ...fields, id: MEMBER_IDS[index] });
    return {
      member,
      assignedShifts: shifts.filter(({ memberIds }) => memberIds.includes(member.id)),
      leavePeriods: [createTestLeave({ member, fromDate: leaveDate })],
    };
  });
  return { ...options, shifts, memberSchedules };
}

const inputArbitrary = fc
  .record({
    shiftFields: fc.array(shiftFieldsArbitrary, { maxLength: 30, size: 'max' }),
    memberFields: fc.tuple(...MEMBER_IDS.map(() => memberFieldsArbitrary)),
    allowOvertime: fc.boolean(),
    seed: fc.nat(),
    constraints: fc.record({
      maxHoursWeek: fc.integer({ min: 16, max: 48 }),
      minRestHours: fc.nat(16),
      maxConsecutiveDays: fc.integer({ min: 1, max: 6 }),
      overtimeAfterHoursWeek: fc.integer({ min: 16, max: 40 }),
      averagingWeeks: fc.integer({ min: 1, max: 2 }),
    }),
  })
  .map(createInput);

// The clock advances with each reading, so the timeout interrupts the search at a fixed iteration.
function runAutoFill(input) {
  let readCount = 0;
  return autoFillShifts({ ...input, timeoutMs: 25, clock: { now: () => (readCount += 1) } });
}

function applyProposal({ shifts }, { assignments }) {
  return shifts.map((shift) => {
    const addedMemberIds = assignments
      .filter(({ shiftId }) => shiftId === shift.id)
      .map(({ memberId }) => memberId);
    return { ...shift, addedMemberIds, memberIds: [...shift.memberIds, ...addedMemberIds] };
  });
}

function canWorkShift({ memberSchedules, constraints, allowOvertime }, shifts, shift, memberId) {
  const { member, leavePeriods } = memberSchedules[MEMBER_IDS.indexOf(memberId)];
  const assignedShifts = shifts.filter(
    (other) => other !== shift && other.memberIds.includes(memberId),
  );
  const weeklyHours = getWeeklyHours([shift, ...assignedShifts], shift.startDate);
  return (
    member.departmentIds.includes(shift.departmentId) &&
    !hasErrors(findViolations({ shift, member, assignedShifts, leavePeriods, constraints })) &&
    (allowOvertime || weeklyHours <= constraints.overtimeAfterHoursWeek)
  );
}

describe('autoFillShifts', () => {
  it('proposes only legal assignments, each once and within requiredCount', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const shifts = applyProposal(input, runAutoFill(input));

      for (const shift of shifts.filter(({ addedMemberIds }) => addedMemberIds.length > 0)) {
        expect(shift.addedMemberIds.every((id) => canWorkShift(input, shifts, shift, id))).toBe(
          true,
        );
        expect(new Set(shift.memberIds).size).toBe(shift.memberIds.length);
        expect(shift.memberIds.length).toBeLessThanOrEqual(shift.requiredCount);
      }
    });
    fc.assert(property, OPTIONS);
  });

  it('leaves a vacancy only where every other member of the department has a reason', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const proposal = runAutoFill(input);
      const shifts = applyProposal(input, proposal);

      for (const shift of shifts.filter((candidate) => getVacancyCount(candidate) > 0)) {
        const otherMembers = input.memberSchedules
          .map(({ member }) => member)
          .filter(
            ({ id, departmentIds }) =>
              departmentIds.includes(shift.departmentId) && !shift.memberIds.includes(id),
          );
        const unfilled = proposal.unfilledShifts.find(({ shiftId }) => shiftId === shift.id);
        expect(otherMembers.some(({ id }) => canWorkShift(input, shifts, shift, id))).toBe(false);
        expect(sumBy(unfilled.reasons, ({ memberCount }) => memberCount)).toBe(otherMembers.length);
        expect(unfilled.vacancyCount).toBe(getVacancyCount(shift));
      }
    });
    fc.assert(property, OPTIONS);
  });

  it('returns the same proposal for the same seed', () => {
    const property = fc.property(inputArbitrary, (input) => {
      expect(runAutoFill(input)).toEqual(runAutoFill(input));
    });
    fc.assert(property, { ...OPTIONS, numRuns: 5 });
  });
});
