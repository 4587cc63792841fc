import fc from 'fast-check';

import { createAvailabilityIndex, matchesAvailability } from '../rules/availability.js';
import {
  AVAILABILITY_MODES,
  DEFAULT_AVAILABILITY_PERIOD,
  toAvailabilityDays,
  toAvailabilityRows,
} from './weeklyAvailability.js';

const NIGHT = { startTime: '22:00', endTime: '06:00' };
const LATE = { startTime: '14:00', endTime: '22:00' };
const ANY_TIME = { mode: 'any' };

describe('toAvailabilityRows', () => {
  const week = [
    ANY_TIME,
    { mode: 'except', periods: [LATE] },
    ANY_TIME,
    ANY_TIME,
    { mode: 'only', periods: [NIGHT] },
    { mode: 'none' },
    ANY_TIME,
  ];

  it('returns no rows for a week without restrictions', () => {
    expect(toAvailabilityRows(Array(7).fill(ANY_TIME))).toEqual([]);
  });

  it.each([
    ['a shift on an "any" day', '2027-03-08', LATE, true],
    ['a shift inside an "except" period', '2027-03-09', LATE, false],
    ['a shift outside an "except" period', '2027-03-09', NIGHT, true],
    ['a shift outside an "only" period', '2027-03-12', LATE, false],
    ['an "only" night that ends on a "none" day', '2027-03-12', NIGHT, true],
    ['a shift on a "none" day', '2027-03-13', LATE, false],
  ])(
    'gives the constraint check the expected result for %s',
    (_, startDate, times, isAvailable) => {
      const index = createAvailabilityIndex(toAvailabilityRows(week));

      expect(matchesAvailability(index, { startDate, ...times })).toBe(isAvailable);
    },
  );
});

describe('toAvailabilityDays', () => {
  it('is the inverse of toAvailabilityRows', () => {
    const dayArbitrary = fc
      .constantFrom(...AVAILABILITY_MODES)
      .map((mode) => ({ mode, periods: [DEFAULT_AVAILABILITY_PERIOD] }));
    const property = fc.property(fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }), (days) => {
      expect(toAvailabilityDays(toAvailabilityRows(days))).toEqual(days);
    });

    fc.assert(property, { seed: 1 });
  });
});
