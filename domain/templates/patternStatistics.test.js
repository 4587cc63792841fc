import fc from 'fast-check';
import { uniq } from 'es-toolkit';

import {
  DEFAULT_CONSTRAINTS,
  createPatternEntry,
  createPresetRotation,
  expandTemplate,
  findPassingAveragingWeeks,
  findPatternViolations,
  findViolations,
  getPatternCoverage,
  getPatternStatistics,
} from '../index.js';

const EARLY = { name: 'Early', start: '06:00', end: '14:00', breakMinutes: 0 };
const LATE = { name: 'Late', start: '14:00', end: '22:00', breakMinutes: 30 };
const NIGHT = { name: 'Night', start: '18:00', end: '06:00', breakMinutes: 0 };
const duPont = createPresetRotation('duPont', String);

function createTemplate(shiftTypes, teamOffsets = [0]) {
  const pattern = shiftTypes.map((shiftType, day) => createPatternEntry(day, shiftType));
  return { cycleDays: pattern.length, pattern, teamOffsets };
}

function listRuleNames(violations) {
  return uniq(violations.map(({ ruleName }) => ruleName)).sort();
}

describe('getPatternStatistics', () => {
  it('subtracts unpaid breaks from the weekly hours', () => {
    const template = createPresetRotation('mondayToFriday', String);
    expect(getPatternStatistics(template).averageWeeklyHours).toBe(40);
  });

  it('measures rest across the end of the cycle', () => {
    expect(getPatternStatistics(createTemplate([EARLY, null, LATE])).minRestHours).toBe(8);
  });
});

describe('findPatternViolations', () => {
  it('reports the 72-hour week of DuPont under the default limits', () => {
    expect(findPatternViolations(duPont, DEFAULT_CONSTRAINTS)).toEqual([
      { ruleName: 'maxHoursWeek', actualValue: 72, limitValue: 48 },
    ]);
  });

  it('accepts DuPont when averagingWeeks is 4', () => {
    const constraints = { ...DEFAULT_CONSTRAINTS, averagingWeeks: 4 };
    expect(findPatternViolations(duPont, constraints)).toEqual([]);
  });

  it('reports a shift longer than maxShiftHours', () => {
    const template = createTemplate([{ ...EARLY, end: '19:00' }, null, null]);
    const violations = findPatternViolations(template, DEFAULT_CONSTRAINTS);
    expect(violations).toEqual([{ ruleName: 'maxShiftHours', actualValue: 13, limitValue: 12 }]);
  });

  it('reports overlapping shifts as an overlap only', () => {
    const template = createTemplate([NIGHT, { ...EARLY, start: '05:00' }, null, null]);
    const violations = findPatternViolations(template, DEFAULT_CONSTRAINTS);
    expect(violations).toEqual([{ ruleName: 'overlap', actualValue: 1, limitValue: 0 }]);
  });

  it('reports the same rules as findViolations does for the expanded shifts', () => {
    const shiftTypes = fc.array(fc.constantFrom(EARLY, LATE, NIGHT, null), {
      minLength: 3,
      maxLength: 14,
    });
    const weekCount = fc.integer({ min: 1, max: 4 });
    const property = fc.property(shiftTypes, fc.nat(2), weekCount, (types, offset, weeks) => {
      const template = createTemplate(types, [offset]);
      const constraints = { ...DEFAULT_CONSTRAINTS, averagingWeeks: weeks };
      const range = { anchorDate: '2027-04-05', fromDate: '2027-04-05', toDate: '2027-08-15' };
      const assignedShifts = expandTemplate({ template, ...range, timeZone: 'UTC' });
      const expectedViolations = assignedShifts.flatMap((shift) =>
        findViolations({ shift, member: {}, assignedShifts, constraints }),
      );
      const violations = findPatternViolations(template, constraints);
      expect(listRuleNames(violations)).toEqual(listRuleNames(expectedViolations));
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('findPassingAveragingWeeks', () => {
  it.each([
    ['duPont', 4],
    ['pitmanDays', 2],
  ])('finds that %s passes over %d weeks', (presetId, expectedWeekCount) => {
    const template = createPresetRotation(presetId, String);
    expect(findPassingAveragingWeeks(template, DEFAULT_CONSTRAINTS)).toBe(expectedWeekCount);
  });

  it('returns null when the average is above the limit', () => {
    const template = createTemplate([NIGHT, NIGHT, null]);
    expect(findPassingAveragingWeeks(template, DEFAULT_CONSTRAINTS)).toBeNull();
  });
});

describe('getPatternCoverage', () => {
  it('counts a night toward the day on which it starts', () => {
    const { hoursByDay } = getPatternCoverage(createPresetRotation('weeklyThreeShift', String));
    expect(hoursByDay.slice(0, 7)).toEqual([24, 24, 24, 24, 24, 0, 0]);
  });

  it('counts hours that two teams cover once', () => {
    const { hoursByDay } = getPatternCoverage(createTemplate([LATE, NIGHT], [0, 1]));
    expect(hoursByDay).toEqual([16, 16]);
  });

  it('reports every day of a pattern without shifts as uncovered', () => {
    expect(getPatternCoverage(createTemplate([null, null])).uncoveredDayCount).toBe(2);
  });
});
