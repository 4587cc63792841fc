import { countBy } from 'es-toolkit';

import {
  LATE_TIMES,
  createTestLeave,
  createTestMember,
  createTestShift,
} from '../../test/support/factories.js';
import { DEFAULT_CONSTRAINTS } from '../rules/index.js';
import { listDates } from '../time/index.js';
import { assertVacanciesWithinLimit, autoFillShifts } from './index.js';

const UNAVAILABLE_ON_WEDNESDAY = [
  { weekday: 2, startTime: '00:00', endTime: '00:00', available: false },
];

function createMemberSchedule(id, { assignedShifts, leavePeriods, availability, ...fields } = {}) {
  const member = createTestMember({
    id,
    departmentIds: ['assembly'],
    contractHoursWeek: 40,
    ...fields,
  });
  return { member, assignedShifts, leavePeriods, availability };
}

function createEarlyShifts(fromDate, toDate, fields) {
  return listDates(fromDate, toDate).map((startDate) => createTestShift({ startDate, ...fields }));
}

function runAutoFill(shifts, memberSchedules, { constraints, ...options } = {}) {
  return autoFillShifts({
    shifts,
    memberSchedules,
    constraints: { ...DEFAULT_CONSTRAINTS, ...constraints },
    clock: { now: () => 0 },
    ...options,
  });
}

function countShiftsByMember({ assignments }) {
  return countBy(assignments, ({ memberId }) => memberId);
}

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

describe('preferences', () => {
  const earlierShifts = createEarlyShifts('2027-03-08', '2027-03-09');
  const constraints = { overtimeAfterHoursWeek: 16 };

  it('fills a position outside availability rather than leave it vacant', () => {
    const members = [createMemberSchedule('asha', { availability: UNAVAILABLE_ON_WEDNESDAY })];

    expect(runAutoFill([createTestShift()], members).assignments).toMatchObject([
      { memberId: 'asha', isOutsideAvailability: true },
    ]);
  });

  it('ranks availability above overtime', () => {
    const members = [
      createMemberSchedule('asha', { availability: UNAVAILABLE_ON_WEDNESDAY }),
      createMemberSchedule('ben', { assignedShifts: earlierShifts }),
    ];

    const proposal = runAutoFill([createTestShift()], members, { constraints });

    expect(countShiftsByMember(proposal)).toEqual({ ben: 1 });
  });

  it('ranks overtime above fairness', () => {
    const members = [
      createMemberSchedule('asha', { assignedShifts: earlierShifts }),
      createMemberSchedule('ben', { contractHoursWeek: 0 }),
    ];

    const proposal = runAutoFill([createTestShift()], members, { constraints });

    expect(countShiftsByMember(proposal)).toEqual({ ben: 1 });
  });

  it('spreads hours in proportion to contracts', () => {
    const members = [
      createMemberSchedule('asha', { contractHoursWeek: 20 }),
      createMemberSchedule('ben'),
    ];

    const proposal = runAutoFill(createEarlyShifts('2027-03-08', '2027-03-13'), members);

    expect(countShiftsByMember(proposal)).toEqual({ asha: 2, ben: 4 });
  });

  it('rotates a weekly shift between members', () => {
    const shifts = ['2027-03-13', '2027-03-20'].map((startDate) => createTestShift({ startDate }));

    const proposal = runAutoFill(shifts, [
      createMemberSchedule('asha'),
      createMemberSchedule('ben'),
    ]);

    expect(countShiftsByMember(proposal)).toEqual({ asha: 1, ben: 1 });
  });

  it('revises an earlier choice to avoid overtime later in the week', () => {
    const skilledShifts = createEarlyShifts('2027-03-11', '2027-03-12', {
      requiredSkills: ['CNC'],
    });
    const members = [
      createMemberSchedule('asha', { skillTags: ['CNC'] }),
      createMemberSchedule('ben'),
    ];

    const proposal = runAutoFill([createTestShift(), ...skilledShifts], members, { constraints });

    expect(countShiftsByMember(proposal)).toEqual({ asha: 2, ben: 1 });
  });

  it('spreads a shortage over the shifts instead of leaving one empty', () => {
    const shifts = [
      createTestShift({ requiredCount: 2 }),
      createTestShift({ ...LATE_TIMES, requiredCount: 2 }),
    ];

    const proposal = runAutoFill(shifts, [
      createMemberSchedule('asha'),
      createMemberSchedule('ben'),
    ]);

    expect(proposal.unfilledShifts).toMatchObject([{ vacancyCount: 1 }, { vacancyCount: 1 }]);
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
