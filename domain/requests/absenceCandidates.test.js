import {
  createTestMember,
  createTestShift,
  LATE_TIMES,
  NIGHT_TIMES,
  TEST_TIME_ZONE,
} from '../../test/support/factories.js';
import { listAbsenceCandidates, suggestAbsencePeriods } from './absenceCandidates.js';

const today = '2027-03-09';
const now = Date.parse('2027-03-09T05:32:00Z');

describe('listAbsenceCandidates', () => {
  const members = ['Ana', 'Ben', 'Cal', 'Dev'].map((name) => createTestMember({ name }));

  it('lists the shift about to start first, and people who are not rostered last', () => {
    const shifts = [
      createTestShift({ startDate: today, ...LATE_TIMES, members: [members[1]] }),
      createTestShift({ startDate: '2027-03-08', ...NIGHT_TIMES, members: [members[2]] }),
      createTestShift({ startDate: today, members: [members[3]] }),
    ];

    expect(listAbsenceCandidates({ members, shifts, today, now }).map(({ name }) => name)).toEqual([
      'Dev',
      'Cal',
      'Ben',
      'Ana',
    ]);
  });

  it('includes a person borrowed from another department', () => {
    const shift = createTestShift({ startDate: today, members: [members[0]] });

    expect(listAbsenceCandidates({ members: [], shifts: [shift], today, now })).toEqual([
      { id: members[0].id, name: 'Ana', shift },
    ]);
  });
});

describe('suggestAbsencePeriods', () => {
  function getDefaultPeriod(shiftFields) {
    return suggestAbsencePeriods({
      shift: shiftFields && createTestShift(shiftFields),
      now,
      timeZone: TEST_TIME_ZONE,
    }).defaultPeriod;
  }

  it.each([
    ['no shift', undefined],
    ['a shift that has not started', { startDate: today }],
    ['a shift that has only just started', { startDate: today, startTime: '05:00' }],
  ])('suggests the whole of today for %s', (_description, shiftFields) => {
    expect(getDefaultPeriod(shiftFields)).toMatchObject({
      isAllDay: true,
      fromDate: today,
      toDate: today,
    });
  });

  it.each([
    ['tomorrow after an early shift', { startDate: today }, '2027-03-10'],
    ['today after a night shift', { startDate: '2027-03-08', ...NIGHT_TIMES }, today],
  ])('suggests the whole of %s that ended today', (_description, shiftFields, expectedDate) => {
    const { defaultPeriod } = suggestAbsencePeriods({
      shift: createTestShift(shiftFields),
      now: Date.parse('2027-03-09T20:00:00Z'),
      timeZone: TEST_TIME_ZONE,
    });

    expect(defaultPeriod).toMatchObject({
      isAllDay: true,
      fromDate: expectedDate,
      toDate: expectedDate,
    });
  });

  it('suggests the rest of a shift that started hours ago', () => {
    expect(getDefaultPeriod({ startDate: '2027-03-08', ...NIGHT_TIMES })).toEqual({
      isAllDay: false,
      fromDate: today,
      toDate: today,
      fromTime: '05:32',
      toTime: '06:00',
    });
  });
});
