import {
  NIGHT_TIMES,
  createTestLeave,
  createTestMember,
  createTestShift,
} from '../../test/support/factories.js';
import { DEFAULT_CONSTRAINTS, findViolations, hasErrors } from './index.js';

const member = createTestMember({ skillTags: ['Forklift'] });

function checkShift(shiftFields, parameters) {
  const shift = createTestShift(shiftFields);
  return findViolations({ shift, member, constraints: DEFAULT_CONSTRAINTS, ...parameters });
}

describe('requiredSkills', () => {
  it('compares skills without case', () => {
    expect(checkShift({ requiredSkills: ['forklift'] })).toEqual([]);
  });

  it('names only the missing skills', () => {
    expect(checkShift({ requiredSkills: ['Forklift', 'First aid'] })).toMatchObject([
      { ruleName: 'requiredSkills', severity: 'error', missingSkills: ['First aid'] },
    ]);
  });
});

describe('approvedLeave', () => {
  const leave = createTestLeave({ member, fromDate: '2027-03-10', reason: 'Hospital' });

  it('reports the period, without its reason, for a shift that starts on a day of leave', () => {
    expect(checkShift(NIGHT_TIMES, { leavePeriods: [leave] })).toEqual([
      {
        ruleName: 'approvedLeave',
        severity: 'error',
        actualValue: null,
        limitValue: null,
        leavePeriod: { from: leave.from, to: leave.to, isAllDay: true },
      },
    ]);
  });

  it.each([
    [true, 0],
    [false, 1],
  ])(
    'with isAllDay %s gives %d violations for a night that runs into it',
    (isAllDay, expectedCount) => {
      const leavePeriods = [{ ...leave, isAllDay }];

      expect(
        checkShift({ startDate: '2027-03-09', ...NIGHT_TIMES }, { leavePeriods }),
      ).toHaveLength(expectedCount);
    },
  );

  it.each([true, false])('with isAllDay %s accepts a shift that starts at its end', (isAllDay) => {
    const shiftFields = { startDate: '2027-03-11', startTime: '00:00', endTime: '08:00' };

    expect(checkShift(shiftFields, { leavePeriods: [{ ...leave, isAllDay }] })).toEqual([]);
  });
});

describe('availability', () => {
  const [MONDAY, WEDNESDAY, THURSDAY, SUNDAY] = [0, 2, 3, 6];
  const wednesdayEarly = { startDate: '2027-03-10' };
  const sundayNight = { startDate: '2027-03-14', ...NIGHT_TIMES };
  const mondayEarly = { startDate: '2027-03-15' };

  function checkRows(shiftFields, rows) {
    const availability = rows.map(([weekday, startTime, endTime, available]) => ({
      weekday,
      startTime,
      endTime,
      available,
    }));
    return checkShift(shiftFields, { availability });
  }

  it.each([
    ['no rows', wednesdayEarly, []],
    ['a window equal to the shift', wednesdayEarly, [[WEDNESDAY, '06:00', '14:00', true]]],
    ['a touching unavailable window', wednesdayEarly, [[WEDNESDAY, '14:00', '18:00', false]]],
    ['a window that crosses midnight', sundayNight, [[SUNDAY, '20:00', '08:00', true]]],
    [
      'whole days that join across the week boundary',
      sundayNight,
      [
        [MONDAY, '00:00', '00:00', true],
        [SUNDAY, '00:00', '00:00', true],
      ],
    ],
  ])('accepts %s', (_description, shiftFields, rows) => {
    expect(checkRows(shiftFields, rows)).toEqual([]);
  });

  it.each([
    ['a window one minute too short', wednesdayEarly, [[WEDNESDAY, '06:00', '13:59', true]]],
    ['windows on other days only', wednesdayEarly, [[THURSDAY, '06:00', '14:00', true]]],
    ['an overlapping unavailable window', wednesdayEarly, [[WEDNESDAY, '13:59', '18:00', false]]],
    ['an unavailable Monday after Sunday night', sundayNight, [[MONDAY, '00:00', '00:00', false]]],
    ['an unavailable Sunday night', mondayEarly, [[SUNDAY, '22:00', '07:00', false]]],
  ])('warns for %s', (_description, shiftFields, rows) => {
    expect(checkRows(shiftFields, rows)).toMatchObject([
      { ruleName: 'availability', severity: 'warning' },
    ]);
  });

  it('does not block the assignment', () => {
    expect(hasErrors(checkRows(mondayEarly, [[MONDAY, '00:00', '00:00', false]]))).toBe(false);
  });
});
