import {
  createTestClaim,
  createTestLeave,
  createTestMember,
  createTestShift,
  createTimedAbsence,
  NIGHT_TIMES,
} from '../../test/support/factories.js';
import { createReportInput, list45HourWeekFields } from '../../test/support/reportFactories.js';
import { buildReport } from './buildReport.js';

const member = createTestMember({ departmentIds: ['assembly'] });
const weekShifts = list45HourWeekFields(member).map(createTestShift);

const createMemberShift = (fields) => createTestShift({ members: [member], ...fields });
const buildRow = (fields) =>
  buildReport(createReportInput({ members: [member], ...fields })).rows[0];

describe('overtime', () => {
  it.each([
    [40, 5],
    [45, 0],
  ])(
    'with overtimeAfterHoursWeek %d is %d h in a 45 h week',
    (overtimeAfterHoursWeek, expectedHours) => {
      const row = buildRow({ shifts: weekShifts, constraints: { overtimeAfterHoursWeek } });

      expect(row.overtimeHours).toBe(expectedHours);
    },
  );

  it.each([
    [{ toDate: '2027-03-11' }, 0],
    [{ fromDate: '2027-03-12' }, 5],
  ])('belongs to the shift that crosses the threshold: range %j', (range, expectedHours) => {
    const shifts = [...weekShifts].reverse();

    expect(buildRow({ shifts, ...range }).overtimeHours).toBe(expectedHours);
  });

  it('counts hours in other departments toward the threshold', () => {
    const shifts = [{ ...weekShifts[0], departmentId: 'packing' }, ...weekShifts.slice(1)];

    expect(buildRow({ shifts })).toMatchObject({ rosteredHours: 36, overtimeHours: 5 });
  });

  it.each([
    ['2026-12-31', '2027-01-01', 6],
    ['2027-06-06', '2027-06-07', 0],
  ])('groups %s and %s by Monday–Sunday week', (fromDate, toDate, expectedHours) => {
    const shifts = [fromDate, toDate].map((startDate) =>
      createMemberShift({ startDate, startTime: '00:00', endTime: '08:00' }),
    );
    const constraints = { overtimeAfterHoursWeek: 10 };

    expect(buildRow({ shifts, constraints, fromDate, toDate }).overtimeHours).toBe(expectedHours);
  });

  it('adds an approved claim and reports both parts', () => {
    const row = buildRow({ shifts: weekShifts, requests: [createTestClaim({ member })] });

    expect(row).toMatchObject({
      rosteredHours: 45,
      rosteredOvertimeHours: 5,
      claimedHours: 1.5,
      overtimeHours: 6.5,
    });
  });

  it.each([
    { status: 'pending' },
    { status: 'declined' },
    { departmentIds: ['packing'] },
    { date: '2027-03-07', hours: 9 },
  ])('ignores a claim with %j', (fields) => {
    const requests = [createTestClaim({ member, ...fields })];

    expect(buildRow({ requests }).overtimeHours).toBe(0);
  });
});

describe('displaced shifts', () => {
  const shift = createTestShift({ breakMinutes: 30 });
  const leave = createTestLeave({
    member,
    fromDate: shift.startDate,
    displacedShiftIds: [shift.id],
  });

  it.each([
    ['holiday', { holidayHours: 7.5, absenceHours: 0 }],
    ['absence', { holidayHours: 0, absenceHours: 7.5 }],
  ])('count as %s hours', (type, expectedHours) => {
    expect(buildRow({ shifts: [shift], requests: [{ ...leave, type }] })).toMatchObject(
      expectedHours,
    );
  });

  it.each(['draft', 'cancelled'])('do not count with status %s', (status) => {
    expect(buildRow({ shifts: [{ ...shift, status }], requests: [leave] }).holidayHours).toBe(0);
  });

  it('count once when two leave periods list the same shift', () => {
    expect(
      buildRow({ shifts: [shift], requests: [leave, { ...leave, id: 'second' }] }).holidayHours,
    ).toBe(7.5);
  });

  it('count as absence when a holiday and an absence list the same shift', () => {
    const requests = [leave, { ...leave, id: 'second', type: 'absence' }];

    expect(buildRow({ shifts: [shift], requests })).toMatchObject({
      holidayHours: 0,
      absenceHours: 7.5,
    });
  });

  it('count as rostered when the member was assigned again', () => {
    const row = buildRow({ shifts: [{ ...shift, memberIds: [member.id] }], requests: [leave] });

    expect(row).toMatchObject({ rosteredHours: 7.5, holidayHours: 0 });
  });
});

describe('leave during an assigned 06:00–14:00 shift', () => {
  it.each([
    ['11:00', '23:00', 5, 3],
    ['05:00', '08:00', 6, 2],
    ['14:00', '18:00', 8, 0],
    ['06:00', '14:00', 8, 0],
  ])(
    'from %s to %s gives %d h rostered and %d h absence',
    (fromTime, toTime, rosteredHours, absenceHours) => {
      const requests = [createTimedAbsence({ member, fromTime, toTime })];

      expect(buildRow({ shifts: [createMemberShift()], requests })).toMatchObject({
        rosteredHours,
        absenceHours,
      });
    },
  );

  it('counts the union of overlapping leave periods', () => {
    const requests = [
      createTimedAbsence({ member, fromTime: '11:00', toTime: '14:00' }),
      createTimedAbsence({ member, fromTime: '10:00', toTime: '12:00' }),
    ];

    expect(buildRow({ shifts: [createMemberShift()], requests }).absenceHours).toBe(4);
  });
});

describe('missed time', () => {
  it('belongs to the startDate of a night shift', () => {
    const shifts = [createMemberShift({ ...NIGHT_TIMES, startDate: '2027-03-14' })];
    const requests = [
      createTimedAbsence({ member, date: '2027-03-15', fromTime: '02:00', toTime: '06:00' }),
    ];

    expect(buildRow({ shifts, requests })).toMatchObject({ rosteredHours: 4, absenceHours: 4 });
  });

  it('does not count toward overtime', () => {
    const requests = [createTimedAbsence({ member, fromTime: '14:00', toTime: '17:00' })];

    expect(buildRow({ shifts: weekShifts, requests }).overtimeHours).toBe(2);
  });
});
