import {
  createTestLeave,
  createTestMember,
  createTestShift,
  NIGHT_TIMES,
} from '../../test/support/factories.js';
import { createReportInput } from '../../test/support/reportFactories.js';
import { buildReport } from './buildReport.js';

const member = createTestMember({ departmentIds: ['assembly'], contractHoursWeek: 40 });

const createMemberShift = (fields) => createTestShift({ members: [member], ...fields });
const buildTestReport = (fields) =>
  buildReport(createReportInput({ members: [member], ...fields }));

describe('rostered hours', () => {
  it.each([
    ['a published shift', {}, 8],
    ['a shift with an unpaid break', { breakMinutes: 45 }, 7.25],
    ['a draft', { status: 'draft' }, 0],
    ['a cancelled shift', { status: 'cancelled' }, 0],
    ['a shift in another department', { departmentId: 'packing' }, 0],
    ['a night shift that starts on toDate', { ...NIGHT_TIMES, startDate: '2027-03-14' }, 8],
    ['a night shift that ends on fromDate', { ...NIGHT_TIMES, startDate: '2027-03-07' }, 0],
  ])('totals %s', (_, fields, expectedHours) => {
    const report = buildTestReport({ shifts: [createMemberShift(fields)] });

    expect(report.rows[0].rosteredHours).toBe(expectedHours);
  });

  it.each([
    ['2027-03-27', 11],
    ['2027-10-30', 13],
  ])('uses elapsed time for 18:00–06:00 across the clock change of %s', (date, expectedHours) => {
    const shift = createMemberShift({ startDate: date, startTime: '18:00', endTime: '06:00' });

    const report = buildTestReport({ shifts: [shift], fromDate: date, toDate: date });

    expect(report.totals.rosteredHours).toBe(expectedHours);
  });
});

describe('rows', () => {
  it('keeps members with equal names apart, highest rosteredHours first', () => {
    const namesake = createTestMember({ name: member.name, departmentIds: ['assembly'] });

    const { rows } = buildTestReport({
      members: [namesake, member],
      shifts: [createMemberShift()],
    });

    expect(rows).toMatchObject([
      { memberId: member.id, rosteredHours: 8 },
      { memberId: namesake.id, rosteredHours: 0 },
    ]);
  });

  it('omits a member of another department who has no hours in the selection', () => {
    const members = [createTestMember({ departmentIds: ['packing'] })];

    expect(buildTestReport({ members }).rows).toEqual([]);
  });

  it('includes a borrowed member whose only shift was displaced by leave', () => {
    const borrowedMember = createTestMember({ departmentIds: ['packing'] });
    const shift = createTestShift();
    const leave = createTestLeave({
      member: borrowedMember,
      fromDate: shift.startDate,
      displacedShiftIds: [shift.id],
    });

    const { rows } = buildTestReport({
      members: [borrowedMember],
      shifts: [shift],
      requests: [leave],
    });

    expect(rows).toMatchObject([{ memberId: borrowedMember.id, holidayHours: 8 }]);
  });
});

describe('utilisationPercent', () => {
  it('divides by contract hours × days ÷ 7 and rounds to one decimal', () => {
    const report = buildTestReport({ shifts: [createMemberShift()], toDate: '2027-03-10' });

    expect(report.utilisationPercent).toBe(46.7);
  });

  it('counts the hours of a borrowed member but not their contract', () => {
    const members = [member, createTestMember({ departmentIds: ['packing'] })];

    const report = buildTestReport({ members, shifts: [createTestShift({ members })] });

    expect(report.utilisationPercent).toBe(40);
  });

  it('counts the contract of a removed member who has hours in the range', () => {
    const removedMember = createTestMember({ departmentIds: ['assembly'], status: 'removed' });
    const shifts = [createTestShift({ members: [removedMember] })];

    expect(buildTestReport({ members: [member, removedMember], shifts }).utilisationPercent).toBe(
      10,
    );
  });

  it('ignores the contract of a removed member who has no hours in the range', () => {
    const removedMember = createTestMember({ departmentIds: ['assembly'], status: 'removed' });
    const shifts = [createMemberShift()];

    expect(buildTestReport({ members: [member, removedMember], shifts }).utilisationPercent).toBe(
      20,
    );
  });

  it('is null without contract hours', () => {
    const members = [{ ...member, contractHoursWeek: 0 }];

    expect(
      buildTestReport({ members, shifts: [createMemberShift()] }).utilisationPercent,
    ).toBeNull();
  });
});

describe('shift counts', () => {
  it('counts understaffing and overrides on the published shifts of the selection only', () => {
    const shifts = [
      createMemberShift({ requiredCount: 2, overrideCount: 1 }),
      createMemberShift({ startDate: '2027-03-11' }),
      createTestShift({ status: 'draft', overrideCount: 1 }),
      createTestShift({ status: 'cancelled', overrideCount: 1 }),
      createTestShift({ departmentId: 'packing', overrideCount: 1 }),
    ];

    expect(buildTestReport({ shifts })).toMatchObject({
      shiftCount: 2,
      understaffedShiftCount: 1,
      overrideCount: 1,
      draftCount: 1,
    });
  });
});
