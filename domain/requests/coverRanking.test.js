import {
  createTestMember,
  createTestShift,
  DAY_TIMES,
  LATE_TIMES,
  TEST_TIME_ZONE,
} from '../../test/support/factories.js';
import { DEFAULT_CONSTRAINTS } from '../rules/index.js';
import { listDates } from '../time/index.js';
import { rankCoverCandidates } from './coverRanking.js';

const SUNDAY_EARLY = createTestShift({ startDate: '2027-03-14' });

function createMemberSchedule(
  name,
  { dates = [], times, availability = [], ...memberFields } = {},
) {
  const member = createTestMember({ name, departmentIds: ['assembly'], ...memberFields });
  const assignedShifts = dates.map((startDate) =>
    createTestShift({ startDate, members: [member], ...times }),
  );
  return {
    member,
    assignedShifts,
    availability,
    leavePeriods: [],
    constraints: DEFAULT_CONSTRAINTS,
  };
}

function rankSchedules(schedules, { shift = SUNDAY_EARLY, requests = [] } = {}) {
  const shifts = schedules.flatMap(({ assignedShifts }) => assignedShifts);
  const history = { shifts, requests, constraints: DEFAULT_CONSTRAINTS, timeZone: TEST_TIME_ZONE };
  return rankCoverCandidates({ shift, schedules, history });
}

function rankNames(schedules, options) {
  return rankSchedules(schedules, options).eligibleCandidates.map(
    ({ distinctName }) => distinctName,
  );
}

describe('rankCoverCandidates', () => {
  const fullWeek = { dates: listDates('2027-03-08', '2027-03-12') };
  const packing = { departmentIds: ['packing'] };
  const recentOvertime = { dates: listDates('2027-03-01', '2027-03-04'), times: DAY_TIMES };

  it('ranks availability above overtime', () => {
    const availability = [{ weekday: 6, startTime: '00:00', endTime: '00:00', available: false }];

    expect(
      rankNames([
        createMemberSchedule('Ana', { availability }),
        createMemberSchedule('Ben', fullWeek),
      ]),
    ).toEqual(['Ben', 'Ana']);
  });

  it('ranks resulting overtime above the department', () => {
    expect(
      rankNames([createMemberSchedule('Ana', fullWeek), createMemberSchedule('Ben', packing)]),
    ).toEqual(['Ben', 'Ana']);
  });

  it('ranks the department above recent overtime', () => {
    expect(
      rankNames([
        createMemberSchedule('Ana', packing),
        createMemberSchedule('Ben', recentOvertime),
      ]),
    ).toEqual(['Ben', 'Ana']);
  });

  it('breaks a tie by overtime in the last four weeks', () => {
    expect(
      rankNames([createMemberSchedule('Ana', recentOvertime), createMemberSchedule('Ben')]),
    ).toEqual(['Ben', 'Ana']);
  });

  it('ignores overtime more than 28 days before the shift', () => {
    const oldOvertime = { dates: listDates('2027-02-10', '2027-02-13'), times: DAY_TIMES };

    expect(
      rankNames([createMemberSchedule('Ana', oldOvertime), createMemberSchedule('Ben')]),
    ).toEqual(['Ana', 'Ben']);
  });

  it('counts an approved claim as recent overtime', () => {
    const schedule = createMemberSchedule('Ana');
    const claim = {
      type: 'overtime',
      status: 'approved',
      memberId: schedule.member.id,
      hours: 1.5,
      departmentIds: ['assembly'],
      fromDate: '2027-03-02',
      from: Date.parse('2027-03-02'),
    };

    expect(rankSchedules([schedule], { requests: [claim] }).eligibleCandidates).toMatchObject([
      { recentOvertimeHours: 1.5 },
    ]);
  });

  it('states only the part of the shift that passes the overtime threshold', () => {
    const schedule = createMemberSchedule('Ana', {
      dates: listDates('2027-03-08', '2027-03-10'),
      times: DAY_TIMES,
    });

    expect(rankSchedules([schedule]).eligibleCandidates).toMatchObject([
      { weeklyHours: 44, addedOvertimeHours: 4 },
    ]);
  });

  it('lists someone who would break a rule separately, with the rule', () => {
    const schedule = createMemberSchedule('Ana', { dates: ['2027-03-13'], times: LATE_TIMES });

    expect(rankSchedules([schedule])).toMatchObject({
      eligibleCandidates: [],
      blockedCandidates: [{ name: 'Ana', errors: [{ ruleName: 'minRestHours', actualValue: 8 }] }],
    });
  });

  it('omits the people already on the shift', () => {
    const schedule = createMemberSchedule('Ana');

    expect(
      rankNames([schedule], { shift: createTestShift({ members: [schedule.member] }) }),
    ).toEqual([]);
  });

  it('includes a supervisor only when they work shifts', () => {
    const schedules = [
      createMemberSchedule('Ana', { appRole: 'supervisor' }),
      createMemberSchedule('Ben', { appRole: 'supervisor', dates: ['2027-03-08'] }),
    ];

    expect(rankNames(schedules)).toEqual(['Ben']);
  });

  it('distinguishes namesakes', () => {
    const schedules = ['7', '8'].map((employeeNumber) =>
      createMemberSchedule('Ana', { employeeNumber }),
    );

    expect(rankNames(schedules)).toEqual(['Ana (7)', 'Ana (8)']);
  });
});
