import fc from 'fast-check';

import { MINUTE_MS, getInstant, getLocalDateTime, isValidTimeZone } from './index.js';

const TRANSITIONS = [
  ['Europe/London', '2027-03-28T01:00Z'],
  ['Europe/London', '2027-10-31T01:00Z'],
  ['America/Los_Angeles', '2027-11-07T09:00Z'],
  ['America/Santiago', '2027-09-05T04:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Pacific/Auckland', '2027-09-25T14:00Z'],
];

const instantNearTransition = fc
  .tuple(fc.constantFrom(...TRANSITIONS), fc.integer({ min: -200, max: 200 }))
  .map(([[timeZone, isoText], stepCount]) => ({
    timeZone,
    instant: Date.parse(isoText) + stepCount * 15 * MINUTE_MS,
  }));

describe('getInstant', () => {
  it.each([
    ['Europe/Vienna', '2027-05-12', '18:00', '2027-05-12T16:00Z'],
    ['Asia/Kathmandu', '2027-01-01', '00:00', '2026-12-31T18:15Z'],
    ['America/St_Johns', '2027-01-01', '22:00', '2027-01-02T01:30Z'],
    ['Pacific/Kiritimati', '2027-01-01', '06:00', '2026-12-31T16:00Z'],
  ])('converts %s %s %s', (timeZone, date, time, expectedIsoText) => {
    expect(getInstant({ date, time, timeZone })).toBe(Date.parse(expectedIsoText));
  });

  it.each([
    ['Europe/London', '2027-03-28', '01:30', '02:30'],
    ['America/Santiago', '2027-09-05', '00:00', '01:00'],
    ['Australia/Lord_Howe', '2027-10-03', '02:15', '02:45'],
  ])('moves the skipped %s %s %s forward by the gap', (timeZone, date, time, expectedTime) => {
    const instant = getInstant({ date, time, timeZone });

    expect(getLocalDateTime(instant, timeZone)).toEqual({ date, time: expectedTime });
  });

  it.each([
    ['Europe/London', '2027-10-31', '01:30', '2027-10-31T00:30Z'],
    ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
    ['Pacific/Auckland', '2027-04-04', '02:30', '2027-04-03T13:30Z'],
  ])('takes the first occurrence of %s %s %s', (timeZone, date, time, expectedIsoText) => {
    expect(getInstant({ date, time, timeZone })).toBe(Date.parse(expectedIsoText));
  });

  it('inverts getLocalDateTime, never to a later instant', () => {
    const property = fc.property(instantNearTransition, ({ instant, timeZone }) => {
      const localDateTime = getLocalDateTime(instant, timeZone);
      const convertedInstant = getInstant({ ...localDateTime, timeZone });

      expect(getLocalDateTime(convertedInstant, timeZone)).toEqual(localDateTime);
      expect(convertedInstant).toBeLessThanOrEqual(instant);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('getLocalDateTime', () => {
  it('agrees with Intl around clock changes', () => {
    const property = fc.property(instantNearTransition, ({ instant, timeZone }) => {
      const { date, time } = getLocalDateTime(instant, timeZone);

      expect(`${date} ${time}:00`).toBe(new Date(instant).toLocaleString('sv-SE', { timeZone }));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('isValidTimeZone', () => {
  it.each(['Europe/London', 'UTC', 'America/Argentina/Buenos_Aires'])('accepts %p', (timeZone) => {
    expect(isValidTimeZone(timeZone)).toBe(true);
  });

  it.each(['Europe/Leeds', '+01:00', '', undefined])('rejects %p', (timeZone) => {
    expect(isValidTimeZone(timeZone)).toBe(false);
  });
});
