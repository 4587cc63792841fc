import {
  createTestMember,
  createTestShift,
  LATE_TIMES,
  NIGHT_TIMES,
} from '../../test/support/factories.js';
import { summariseToday } from './todaySummary.js';

const TODAY = '2027-03-10';
const members = [createTestMember()];
const lastNight = createTestShift({
  ...NIGHT_TIMES,
  startDate: '2027-03-09',
  requiredCount: 3,
  members,
});

function summariseAt(time, shifts) {
  return summariseToday(shifts, { today: TODAY, now: Date.parse(`${TODAY}T${time}Z`) });
}

it('includes a night shift that is still running', () => {
  expect(summariseAt('05:59', [lastNight])).toMatchObject({
    requiredCount: 3,
    vacancyCount: 2,
    onShiftCount: 1,
    understaffedShifts: [lastNight],
  });
});

it('excludes that night shift once it has ended', () => {
  expect(summariseAt('06:00', [lastNight])).toMatchObject({ requiredCount: 0, onShiftCount: 0 });
});

it('lists ended shifts after those that can still be covered', () => {
  const earlyShift = createTestShift();
  const lateShift = createTestShift(LATE_TIMES);

  expect(summariseAt('15:00', [earlyShift, lateShift]).understaffedShifts).toEqual([
    lateShift,
    earlyShift,
  ]);
});

it('does not count the members of a draft as on shift', () => {
  const draft = createTestShift({ status: 'draft', members });

  expect(summariseAt('07:00', [draft])).toMatchObject({ onShiftCount: 0, draftCount: 1 });
});
