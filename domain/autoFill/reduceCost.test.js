import {
  countShiftsByMember,
  createEarlyShifts,
  createMemberSchedule,
  runAutoFill,
} from '../../test/support/autoFill.js';
import { LATE_TIMES, createTestShift } from '../../test/support/factories.js';

const UNAVAILABLE_ON_WEDNESDAY = [
  { weekday: 2, startTime: '00:00', endTime: '00:00', available: false },
];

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
