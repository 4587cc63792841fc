import fc from 'fast-check';

import {
  createTestClaim,
  createTestLeave,
  createTestMember,
  createTestShift,
  createTimedAbsence,
  DAY_TIMES,
  EARLY_TIMES,
  NIGHT_TIMES,
} from '../../test/support/factories.js';
import { createReportInput } from '../../test/support/reportFactories.js';
import { addDays } from '../time/index.js';
import { buildReport } from './buildReport.js';

const DEPARTMENT_IDS = ['assembly', 'packing'];
// The range contains the clock change of 2027-10-31.
const RANGE = { fromDate: '2027-10-20', toDate: '2027-11-09' };
const COUNT_FIELD_NAMES = ['shiftCount', 'understaffedShiftCount', 'overrideCount', 'draftCount'];
const HOUR_FIELD_NAMES = [
  'rosteredHours',
  'overtimeHours',
  'claimedHours',
  'holidayHours',
  'absenceHours',
];
const RUN_OPTIONS = { seed: 20270309, numRuns: 150 };

const members = [...DEPARTMENT_IDS, 'assembly'].map((id) =>
  createTestMember({ departmentIds: [id] }),
);
const memberArbitrary = fc.constantFrom(...members);
const dateArbitrary = fc
  .integer({ min: -3, max: 22 })
  .map((offset) => addDays(RANGE.fromDate, offset));

const shiftArbitrary = fc
  .tuple(
    fc.constantFrom(EARLY_TIMES, DAY_TIMES, NIGHT_TIMES),
    fc.record({
      startDate: dateArbitrary,
      departmentId: fc.constantFrom(...DEPARTMENT_IDS),
      status: fc.constantFrom('published', 'published', 'published', 'draft', 'cancelled'),
      breakMinutes: fc.constantFrom(0, 20, 45),
      overrideCount: fc.nat(1),
      members: fc.subarray(members),
    }),
  )
  .map(([times, fields]) => createTestShift({ ...times, ...fields }));

function createRequestArbitrary(shifts) {
  return fc.oneof(
    fc.record({ member: memberArbitrary, date: dateArbitrary }).map(createTestClaim),
    fc
      .record({ member: memberArbitrary, date: dateArbitrary })
      .map((fields) => createTimedAbsence({ ...fields, fromTime: '03:10', toTime: '09:00' })),
    fc
      .tuple(memberArbitrary, fc.constantFrom(...shifts))
      .map(([member, shift]) =>
        createTestLeave({ member, fromDate: shift.startDate, displacedShiftIds: [shift.id] }),
      ),
  );
}

const inputArbitrary = fc.array(shiftArbitrary, { minLength: 30, maxLength: 60 }).chain((shifts) =>
  fc.array(createRequestArbitrary(shifts)).map((requests) =>
    createReportInput({
      ...RANGE,
      shifts,
      requests,
      members,
      departmentIds: DEPARTMENT_IDS,
      constraints: { overtimeAfterHoursWeek: 20 },
    }),
  ),
);

function getHours(report, member, fieldName) {
  return report.rows.find((row) => row.memberId === member.id)?.[fieldName] ?? 0;
}

function expectPartsToSumToWhole(input, firstSelection, secondSelection) {
  const whole = buildReport(input);
  const first = buildReport({ ...input, ...firstSelection });
  const second = buildReport({ ...input, ...secondSelection });

  for (const name of COUNT_FIELD_NAMES) expect(first[name] + second[name]).toBe(whole[name]);
  for (const member of members) {
    for (const name of HOUR_FIELD_NAMES) {
      const sum = getHours(first, member, name) + getHours(second, member, name);
      expect(sum).toBeCloseTo(getHours(whole, member, name), 9);
    }
  }
}

it('sums adjacent ranges to the whole range', () => {
  fc.assert(
    fc.property(inputArbitrary, fc.nat(19), (input, splitOffset) => {
      const splitDate = addDays(RANGE.fromDate, splitOffset);
      expectPartsToSumToWhole(input, { toDate: splitDate }, { fromDate: addDays(splitDate, 1) });
    }),
    RUN_OPTIONS,
  );
});

it('sums single departments to all departments', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expectPartsToSumToWhole(
        input,
        { departmentIds: ['assembly'] },
        { departmentIds: ['packing'] },
      );
    }),
    RUN_OPTIONS,
  );
});
