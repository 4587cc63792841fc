import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { createTestMember, createTestShift } from '../../test/support/factories.js';
import { HOUR_MS, addDays } from '../time/index.js';
import {
  createSchedule,
  findScheduleViolations,
  findViolations,
  getScheduleRange,
  getWeeklyHours,
} from './index.js';
import { createScheduleEntry, insertEntry, removeEntry } from './schedule.js';

const OPTIONS = { seed: 1, numRuns: 300 };
const formatHour = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;

// The dates surround the autumn clock change.
const shiftArbitrary = fc
  .tuple(fc.integer({ min: -25, max: 25 }), fc.nat(23), fc.integer({ min: 1, max: 23 }))
  .map(([dayOffset, startHour, hours]) =>
    createTestShift({
      startDate: addDays('2027-10-31', dayOffset),
      startTime: formatHour(startHour),
      endTime: formatHour(startHour + hours),
    }),
  );

const inputArbitrary = fc.record({
  shift: shiftArbitrary,
  member: fc.constant(createTestMember()),
  assignedShifts: fc.array(shiftArbitrary, { maxLength: 60, size: 'max' }),
  constraints: fc.record({
    maxHoursWeek: fc.integer({ min: 20, max: 90 }),
    minRestHours: fc.nat(48),
    maxConsecutiveDays: fc.integer({ min: 1, max: 7 }),
    averagingWeeks: fc.integer({ min: 1, max: 4 }),
  }),
});

// Computes each rule by exhaustive comparison, with no index.
function listExpectedViolations({ shift, assignedShifts, constraints }) {
  const { minRestHours, maxHoursWeek, maxConsecutiveDays, averagingWeeks } = constraints;
  const overlapHours = assignedShifts
    .map(({ start, end }) => (Math.min(end, shift.end) - Math.max(start, shift.start)) / HOUR_MS)
    .filter((hours) => hours > 0);
  const restHours = [({ end }) => shift.start - end, ({ start }) => start - shift.end]
    .map((getGap) => Math.min(...assignedShifts.map(getGap).filter((gap) => gap >= 0)) / HOUR_MS)
    .filter((hours) => hours < minRestHours);
  const getHours = (weekOffset) =>
    getWeeklyHours([shift, ...assignedShifts], addDays(shift.startDate, 7 * weekOffset));
  const offsets = range(averagingWeeks);
  const windowHours = offsets.map((last) => sumBy(offsets, (offset) => getHours(last - offset)));
  const averageHours = Math.max(...windowHours) / averagingWeeks;
  const workedDates = new Set(assignedShifts.map(({ startDate }) => startDate));
  const countWorkedDays = (step) =>
    range(1, 60).findIndex(
      (distance) => !workedDates.has(addDays(shift.startDate, step * distance)),
    );
  const dayCount = countWorkedDays(-1) + 1 + countWorkedDays(1);
  return [
    ...overlapHours.map((hours) => `overlap ${hours}`),
    ...restHours.map((hours) => `minRestHours ${hours}`),
    ...(averageHours > maxHoursWeek ? [`maxHoursWeek ${averageHours}`] : []),
    ...(dayCount > maxConsecutiveDays ? [`maxConsecutiveDays ${dayCount}`] : []),
  ];
}

describe('findViolations', () => {
  it('agrees with an exhaustive computation', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const violations = findViolations(input).map(
        ({ ruleName, actualValue }) => `${ruleName} ${actualValue}`,
      );

      expect(violations.sort()).toEqual(listExpectedViolations(input).sort());
    });
    fc.assert(property, OPTIONS);
  });

  it('needs no shift outside getScheduleRange', () => {
    const listRuleNames = (input) => findViolations(input).map(({ ruleName }) => ruleName);
    const property = fc.property(inputArbitrary, (input) => {
      const { shift, constraints } = input;
      const { fromDate, toDate } = getScheduleRange({
        fromDate: shift.startDate,
        toDate: shift.startDate,
        constraints,
      });
      const assignedShifts = input.assignedShifts.filter(
        ({ startDate }) => fromDate <= startDate && startDate <= toDate,
      );

      expect(listRuleNames({ ...input, assignedShifts })).toEqual(listRuleNames(input));
    });
    fc.assert(property, OPTIONS);
  });

  it('returns plain JSON', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const violations = findViolations(input);

      expect(JSON.parse(JSON.stringify(violations))).toStrictEqual(violations);
    });
    fc.assert(property, OPTIONS);
  });
});

describe('a schedule', () => {
  it('gives the same result after shifts are added and removed again', () => {
    const property = fc.property(inputArbitrary, fc.array(shiftArbitrary), (input, extraShifts) => {
      const schedule = createSchedule(input);
      const entries = extraShifts.map(createScheduleEntry);
      for (const entry of entries) insertEntry(schedule, entry);
      for (const entry of entries) removeEntry(schedule, entry);

      expect(findScheduleViolations(schedule, input.shift)).toEqual(findViolations(input));
    });
    fc.assert(property, OPTIONS);
  });
});
