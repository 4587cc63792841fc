import {
  countShiftsByMember,
  createEarlyShifts,
  createMemberSchedule,
  runAutoFill,
} from '../../test/support/autoFill.js';
import {
  LATE_TIMES,
  NIGHT_TIMES,
  createTestLeave,
  createTestMember,
  createTestShift,
} from '../../test/support/factories.js';
import { assertVacanciesWithinLimit } from './index.js';

describe('filling', () => {
  it('fills both shifts where the first choice would block the second', () => {
    const shifts = [createTestShift(), createTestShift({ ...LATE_TIMES, requiredSkills: ['CNC'] })];
    const members = [
      createMemberSchedule('asha', { skillTags: ['CNC'] }),
      createMemberSchedule('ben'),
    ];

    expect(runAutoFill(shifts, members).assignments).toMatchObject([
      { shiftId: shifts[0].id, memberId: 'ben' },
      { shiftId: shifts[1].id, memberId: 'asha' },
    ]);
  });

  it('gives up one shift to fit two on a single date', () => {
    const shifts = [
      createTestShift({ startTime: '00:00', endTime: '12:00' }),
      createTestShift({ startTime: '02:00', endTime: '06:00' }),
      createTestShift({ startTime: '18:00', endTime: '22:00' }),
    ];

    expect(countShiftsByMember(runAutoFill(shifts, [createMemberSchedule('asha')]))).toEqual({
      asha: 2,
    });
  });

  it('gives up two 12 h shifts to fit three 8 h shifts in the weekly limit', () => {
    const shifts = [
      createTestShift({ startDate: '2027-03-08', startTime: '19:00', endTime: '07:00' }),
      createTestShift({ startDate: '2027-03-14', startTime: '07:00', endTime: '19:00' }),
      ...['2027-03-08', '2027-03-10', '2027-03-14'].map((startDate) =>
        createTestShift({ startDate, ...NIGHT_TIMES }),
      ),
    ];

    const { assignments } = runAutoFill(shifts, [createMemberSchedule('asha')], {
      constraints: { maxHoursWeek: 24 },
    });

    expect(assignments).toHaveLength(3);
  });

  it.each([
    ['a removed member', { status: 'removed' }, 0],
    ['a member of another department', { departmentIds: ['packing'] }, 0],
    ['a supervisor with no shifts', { appRole: 'supervisor' }, 0],
    [
      'a supervisor who works shifts',
      { appRole: 'supervisor', assignedShifts: [createTestShift({ startDate: '2027-03-08' })] },
      1,
    ],
    ['a member who has not signed in', { status: 'invited' }, 1],
  ])('decides whether to propose %s', (_description, fields, expectedCount) => {
    const { assignments } = runAutoFill(
      [createTestShift()],
      [createMemberSchedule('asha', fields)],
    );

    expect(assignments).toHaveLength(expectedCount);
  });

  it('ignores a cancelled shift', () => {
    const shifts = [createTestShift({ status: 'cancelled' })];

    expect(runAutoFill(shifts, [createMemberSchedule('asha')])).toEqual({
      assignments: [],
      unfilledShifts: [],
    });
  });

  it.each([
    [true, 6],
    [false, 5],
  ])('with allowOvertime %s fills %d of seven 8 h shifts', (allowOvertime, expectedCount) => {
    const shifts = createEarlyShifts('2027-03-08', '2027-03-14');

    const { assignments } = runAutoFill(shifts, [createMemberSchedule('asha')], { allowOvertime });

    expect(assignments).toHaveLength(expectedCount);
  });

  it('returns the greedy result when the timeout has already passed', () => {
    const clock = { now: jest.fn().mockReturnValueOnce(0).mockReturnValue(5_000) };
    const shifts = [createTestShift(), createTestShift({ ...LATE_TIMES, requiredSkills: ['CNC'] })];
    const members = [
      createMemberSchedule('asha', { skillTags: ['CNC'] }),
      createMemberSchedule('ben'),
    ];

    expect(countShiftsByMember(runAutoFill(shifts, members, { clock }))).toEqual({ asha: 1 });
  });

  it('rejects more than 100,000 vacancies', () => {
    const shifts = Array(201).fill(createTestShift({ requiredCount: 500 }));

    expect(() => assertVacanciesWithinLimit(shifts)).toThrow('at most 100000, received 100500');
  });
});

describe('unfilledShifts', () => {
  it('counts each member who is not on the shift under their first reason', () => {
    const shift = createTestShift({ requiredCount: 3, requiredSkills: ['CNC'] });
    const skillTags = ['CNC'];
    const leavePeriods = [createTestLeave({ member: createTestMember(), fromDate: '2027-03-10' })];
    const assignedShifts = [createTestShift({ startDate: '2027-03-09', ...LATE_TIMES })];
    const members = [
      createMemberSchedule('asha', { skillTags }),
      createMemberSchedule('ben', { leavePeriods }),
      createMemberSchedule('cara', { assignedShifts }),
      createMemberSchedule('dev', { skillTags, leavePeriods, assignedShifts }),
      createMemberSchedule('eli', { skillTags, assignedShifts }),
    ];

    expect(runAutoFill([shift], members).unfilledShifts).toEqual([
      {
        shiftId: shift.id,
        vacancyCount: 2,
        reasons: [
          { name: 'requiredSkills', memberCount: 2 },
          { name: 'approvedLeave', memberCount: 1 },
          { name: 'minRestHours', memberCount: 1 },
        ],
      },
    ]);
  });
});
