import { createTestMember, createTestShift } from '../../test/support/factories.js';
import { listDates } from '../time/index.js';
import { DEFAULT_CONSTRAINTS, findViolations, getWeeklyHours } from './index.js';

// 2027-03-08 is a Monday.
function createShiftAt(startDate, startTime, endTime, fields) {
  return createTestShift({ startDate, startTime, endTime, ...fields });
}

function createDailyShifts(fromDate, toDate, startTime, endTime, fields) {
  return listDates(fromDate, toDate).map((date) => createShiftAt(date, startTime, endTime, fields));
}

function checkShift(shift, assignedShifts, constraints) {
  return findViolations({
    shift,
    member: createTestMember(),
    assignedShifts,
    constraints: { ...DEFAULT_CONSTRAINTS, ...constraints },
  });
}

describe('overlap', () => {
  const shift = createShiftAt('2027-03-08', '06:00', '14:00');

  it('reports an overlapping shift once, and not as a lack of rest', () => {
    const other = createShiftAt('2027-03-07', '22:00', '06:30', { departmentId: 'packing' });

    expect(checkShift(shift, [other])).toMatchObject([
      {
        ruleName: 'overlap',
        severity: 'error',
        actualValue: 0.5,
        conflictingShift: { id: other.id, departmentId: 'packing', endTime: '06:30' },
      },
    ]);
  });

  it.each([
    ['draft', 1],
    ['cancelled', 0],
  ])('with a %s shift gives %d violations', (status, expectedCount) => {
    const other = createShiftAt('2027-03-08', '06:00', '14:00', { status });

    expect(checkShift(shift, [other])).toHaveLength(expectedCount);
  });

  it('ignores the stored version of the shift itself', () => {
    const storedShift = createShiftAt('2027-03-08', '07:00', '15:00', { id: shift.id });

    expect(checkShift(shift, [storedShift])).toEqual([]);
  });

  it('accepts 22:00–04:00 after 02:00–08:00 on one startDate', () => {
    const other = createShiftAt('2027-03-08', '02:00', '08:00');

    expect(checkShift(createShiftAt('2027-03-08', '22:00', '04:00'), [other])).toEqual([]);
  });
});

describe('minRestHours', () => {
  const lateShift = createShiftAt('2027-03-09', '14:00', '22:00');

  it('accepts exactly 11 h', () => {
    expect(checkShift(createShiftAt('2027-03-10', '09:00', '17:00'), [lateShift])).toEqual([]);
  });

  it('rejects one minute less', () => {
    expect(checkShift(createShiftAt('2027-03-10', '08:59', '17:00'), [lateShift])).toMatchObject([
      { ruleName: 'minRestHours', severity: 'error', limitValue: 11 },
    ]);
  });

  it('reports touching shifts as 0 h of rest', () => {
    expect(checkShift(createShiftAt('2027-03-09', '22:00', '02:00'), [lateShift])).toMatchObject([
      { ruleName: 'minRestHours', actualValue: 0 },
    ]);
  });

  it('measures the rest before a later shift', () => {
    expect(checkShift(createShiftAt('2027-03-08', '22:00', '06:00'), [lateShift])).toMatchObject([
      { ruleName: 'minRestHours', actualValue: 8, conflictingShift: { id: lateShift.id } },
    ]);
  });

  it('reports the previous side, then the next', () => {
    const others = [createShiftAt('2027-03-10', '20:00', '23:00'), lateShift];

    expect(checkShift(createShiftAt('2027-03-10', '06:00', '14:00'), others)).toMatchObject([
      { actualValue: 8 },
      { actualValue: 6 },
    ]);
  });

  it('measures from the last end when earlier shifts overlap each other', () => {
    const others = [lateShift, createShiftAt('2027-03-09', '15:00', '16:00')];

    expect(checkShift(createShiftAt('2027-03-10', '06:00', '14:00'), others)).toMatchObject([
      { actualValue: 8 },
    ]);
  });

  it('uses elapsed time across the spring clock change', () => {
    const other = createShiftAt('2027-03-27', '14:00', '22:00');

    expect(checkShift(createShiftAt('2027-03-28', '09:00', '17:00'), [other])).toMatchObject([
      { actualValue: 10 },
    ]);
  });
});

describe('maxHoursWeek', () => {
  const fortyHours = createDailyShifts('2027-03-08', '2027-03-12', '06:00', '14:00');

  it('accepts exactly 48 h', () => {
    expect(checkShift(createShiftAt('2027-03-14', '22:00', '06:00'), fortyHours)).toEqual([]);
  });

  it('counts a whole Sunday night in the week in which it starts', () => {
    expect(checkShift(createShiftAt('2027-03-14', '22:00', '06:15'), fortyHours)).toEqual([
      {
        ruleName: 'maxHoursWeek',
        severity: 'error',
        actualValue: 48.25,
        limitValue: 48,
        averagingWeeks: 1,
        fromDate: '2027-03-08',
        toDate: '2027-03-14',
      },
    ]);
  });

  it('subtracts breaks', () => {
    const [shift, ...others] = createDailyShifts('2027-03-08', '2027-03-13', '06:00', '14:20', {
      breakMinutes: 20,
    });

    expect(checkShift(shift, others)).toEqual([]);
  });

  it('puts a shift from Monday 00:00 summer time in the new week', () => {
    const previousWeek = createDailyShifts('2027-05-31', '2027-06-03', '06:00', '18:00');

    expect(checkShift(createShiftAt('2027-06-07', '00:00', '08:00'), previousWeek)).toEqual([]);
  });

  it('treats the days around New Year as one week', () => {
    const december = createDailyShifts('2026-12-28', '2026-12-31', '06:00', '18:00');

    expect(checkShift(createShiftAt('2027-01-01', '06:00', '14:00'), december)).toMatchObject([
      { ruleName: 'maxHoursWeek', actualValue: 56 },
    ]);
  });

  it('counts 13 h for the night of the autumn clock change', () => {
    const [shift, ...others] = createDailyShifts('2027-10-27', '2027-10-30', '18:00', '06:00');

    expect(checkShift(shift, others)).toMatchObject([{ actualValue: 49 }]);
  });
});

describe('averagingWeeks', () => {
  const [shift, ...restOfSixtyHours] = createDailyShifts(
    '2027-03-08',
    '2027-03-12',
    '06:00',
    '18:00',
  );

  function checkWithDays(fromDate, toDate) {
    const others = [...restOfSixtyHours, ...createDailyShifts(fromDate, toDate, '06:00', '18:00')];
    return checkShift(shift, others, { averagingWeeks: 2 });
  }

  it('accepts 60 h beside 36 h', () => {
    expect(checkWithDays('2027-03-01', '2027-03-03')).toEqual([]);
  });

  it('rejects 60 h after 48 h', () => {
    expect(checkWithDays('2027-03-01', '2027-03-04')).toMatchObject([
      { actualValue: 54, averagingWeeks: 2, fromDate: '2027-03-01', toDate: '2027-03-14' },
    ]);
  });

  it('rejects 60 h before 48 h', () => {
    expect(checkWithDays('2027-03-15', '2027-03-18')).toMatchObject([
      { actualValue: 54, fromDate: '2027-03-08', toDate: '2027-03-21' },
    ]);
  });

  it('ignores a week outside every window that contains the shift', () => {
    expect(checkWithDays('2027-03-22', '2027-03-27')).toEqual([]);
  });
});

describe('maxConsecutiveDays', () => {
  const shift = createShiftAt('2027-03-14', '06:00', '08:00');
  const previousDays = createDailyShifts('2027-03-11', '2027-03-13', '06:00', '08:00');
  const fiveDays = [
    ...previousDays,
    ...createDailyShifts('2027-03-15', '2027-03-16', '22:00', '02:00'),
  ];

  it('accepts a run of 6 days whose last night ends on the 7th', () => {
    expect(checkShift(shift, fiveDays)).toEqual([]);
  });

  it('counts the days on both sides of the shift', () => {
    const others = [...fiveDays, createShiftAt('2027-03-17', '22:00', '02:00')];

    expect(checkShift(shift, others)).toMatchObject([
      { ruleName: 'maxConsecutiveDays', actualValue: 7, limitValue: 6, fromDate: '2027-03-11' },
    ]);
  });

  it('counts two shifts on one date as one day', () => {
    const others = [...fiveDays, createShiftAt('2027-03-14', '20:00', '22:00')];

    expect(checkShift(shift, others)).toEqual([]);
  });
});

describe('getWeeklyHours', () => {
  it('sums the Monday–Sunday week without cancelled shifts', () => {
    const shifts = [
      ...createDailyShifts('2027-03-07', '2027-03-15', '06:00', '08:00'),
      createShiftAt('2027-03-10', '12:00', '20:00', { status: 'cancelled' }),
    ];

    expect(getWeeklyHours(shifts, '2027-03-10')).toBe(14);
  });
});
