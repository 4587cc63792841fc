import {
  DEFAULT_CONSTRAINTS,
  checkDrafts,
  createSchedule,
  createShiftInterval,
  listDates,
  projectOverriddenValues,
  summariseConflicts,
} from '../index.js';

const asha = { id: 'asha', name: 'Asha Patel', skillTags: ['Forklift'] };
const tom = { id: 'tom', name: 'Tom Reid', skillTags: [] };

// 12-hour days from Monday 5 April 2027.
function createDrafts(toDate, memberIds, shiftFields) {
  return listDates('2027-04-05', toDate).map((startDate) => {
    const times = { startDate, startTime: '06:00', endTime: '18:00', timeZone: 'Europe/London' };
    return { shift: { id: startDate, ...createShiftInterval(times), ...shiftFields }, memberIds };
  });
}

function checkWithOverrides(drafts, overrides = [], scheduleFields = {}) {
  const schedulesByMemberId = new Map(
    [asha, tom].map((member) => [
      member.id,
      createSchedule({ member, constraints: DEFAULT_CONSTRAINTS, ...scheduleFields }),
    ]),
  );
  return checkDrafts({ drafts, schedulesByMemberId, overrides });
}

function listVacancyFlags(checkedDrafts) {
  return checkedDrafts.flatMap(({ positions }) => positions.map(({ isVacant }) => isVacant));
}

describe('checkDrafts', () => {
  it('counts earlier drafts toward later ones, whatever their input order', () => {
    const checkedDrafts = checkWithOverrides(createDrafts('2027-04-09', ['asha']).reverse());
    expect(listVacancyFlags(checkedDrafts)).toEqual([false, false, false, false, true]);
  });

  it('does not count a vacant position toward later ones', () => {
    const checkedDrafts = checkWithOverrides(createDrafts('2027-04-10', ['asha']));
    expect(checkedDrafts[5].positions[0].violations).toMatchObject([{ actualValue: 60 }]);
  });

  it('applies an override to its own person only', () => {
    const overrides = [{ reason: 'Agreed', groupKeys: ['maxHoursWeek:asha'] }];
    const drafts = createDrafts('2027-04-09', ['asha', 'tom']);
    expect(checkWithOverrides(drafts, overrides)[4].positions).toMatchObject([
      {
        isVacant: false,
        override: { reason: 'Agreed', violations: [{ ruleName: 'maxHoursWeek' }] },
      },
      { isVacant: true, override: null },
    ]);
  });

  it('leaves a position vacant when only one of its two errors is overridden', () => {
    const overrides = [{ reason: 'In training', groupKeys: ['requiredSkills:tom'] }];
    const drafts = createDrafts('2027-04-09', ['tom'], { requiredSkills: ['Forklift'] });
    const checkedDrafts = checkWithOverrides(drafts, overrides);
    expect(listVacancyFlags(checkedDrafts)).toEqual([false, false, false, false, true]);
  });

  it('fills a position that has only an availability warning', () => {
    const availability = [{ weekday: 0, startTime: '00:00', endTime: '00:00', available: false }];
    const [draft] = checkWithOverrides(createDrafts('2027-04-05', ['asha']), [], { availability });
    expect(draft.positions).toMatchObject([
      { isVacant: false, violations: [{ ruleName: 'availability' }] },
    ]);
  });
});

describe('projectOverriddenValues', () => {
  it('counts the vacant positions that an override would fill', () => {
    const checkedDrafts = checkWithOverrides(createDrafts('2027-04-10', ['asha']));
    const { conflictGroups } = summariseConflicts(checkedDrafts);
    const plan = { checkedDrafts, schedules: new Map([['asha', { member: asha }]]) };
    expect(projectOverriddenValues(conflictGroups, plan, [])).toMatchObject([{ actualValue: 72 }]);
  });
});

describe('summariseConflicts', () => {
  it('groups violations by rule and person, with the value furthest from the limit', () => {
    const overrides = [{ reason: 'Agreed', groupKeys: ['maxHoursWeek:asha'] }];
    const checkedDrafts = checkWithOverrides(
      createDrafts('2027-04-10', ['asha', 'tom']),
      overrides,
    );
    const sharedFields = { shiftCount: 2, fromDate: '2027-04-09', toDate: '2027-04-10' };
    expect(summariseConflicts(checkedDrafts)).toMatchObject({
      conflictGroups: [
        { ...sharedFields, ruleName: 'maxHoursWeek', memberId: 'asha', actualValue: 72 },
        { ...sharedFields, ruleName: 'maxHoursWeek', memberId: 'tom', actualValue: 60 },
      ],
      vacancyCount: 2,
      overrideCount: 2,
      emptiedShiftCount: 0,
    });
  });

  it('counts a shift that loses all its people as emptied', () => {
    const checkedDrafts = checkWithOverrides(createDrafts('2027-04-09', ['asha', 'tom']));
    expect(summariseConflicts(checkedDrafts).emptiedShiftCount).toBe(1);
  });

  it('does not count a shift without proposed people as emptied', () => {
    const checkedDrafts = checkWithOverrides(createDrafts('2027-04-09', []));
    expect(summariseConflicts(checkedDrafts).emptiedShiftCount).toBe(0);
  });
});
