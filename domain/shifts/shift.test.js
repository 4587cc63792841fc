import { createTestMember, createTestShift } from '../../test/support/factories.js';
import { buildShiftNotifications, getShiftKind, summariseStaffing } from './index.js';

describe('getShiftKind', () => {
  it.each([
    ['06:00', '14:00', 'early'],
    ['06:00', '18:00', 'day'],
    ['09:00', '17:00', 'day'],
    ['14:00', '22:00', 'late'],
    ['16:00', '00:00', 'late'],
    ['18:00', '06:00', 'night'],
    ['22:00', '06:00', 'night'],
    ['00:00', '08:00', 'night'],
  ])('classifies %s–%s as %s', (startTime, endTime, expectedKind) => {
    expect(getShiftKind({ startTime, endTime })).toBe(expectedKind);
  });
});

describe('summariseStaffing', () => {
  it('does not offset a vacancy with a surplus on another shift', () => {
    const shifts = [
      createTestShift({ members: [createTestMember(), createTestMember()] }),
      createTestShift(),
    ];

    expect(summariseStaffing(shifts)).toEqual({
      requiredCount: 2,
      filledCount: 1,
      vacancyCount: 1,
    });
  });
});

describe('buildShiftNotifications', () => {
  const shift = createTestShift({ members: [createTestMember()] });

  it.each([
    ['2027-03-08T05:59:00Z', false],
    ['2027-03-08T06:00:00Z', true],
    ['2027-03-10T14:00:00Z', false],
  ])(
    'at %s sets isShortNotice to %s for a shift from 06:00 to 14:00 on 10 March',
    (now, isShortNotice) => {
      expect(
        buildShiftNotifications([{ before: null, after: shift }], Date.parse(now)),
      ).toMatchObject([{ isShortNotice }]);
    },
  );

  it('ignores a change of requiredCount', () => {
    expect(
      buildShiftNotifications([{ before: shift, after: { ...shift, requiredCount: 2 } }], 0),
    ).toEqual([]);
  });
});
