import fc from 'fast-check';

import {
  TEMPLATE_PRESET_IDS,
  addDays,
  createPresetRotation,
  expandTemplate,
  getDefaultAnchorDate,
  getLocalDateTime,
  getPaidHours,
  getWeekday,
} from '../index.js';

const timeZone = 'Europe/London';
const fourOnFourOff = createPresetRotation('fourOnFourOffDays', String);
const mondayToFriday = createPresetRotation('mondayToFriday', String);

function createDailyTemplate(start, end) {
  return { cycleDays: 1, pattern: [{ day: 0, name: 'Daily', start, end }], teamOffsets: [0] };
}

function expandRange(template, fromDate, toDate, anchorDate = fromDate) {
  return expandTemplate({ template, anchorDate, fromDate, toDate, timeZone });
}

describe('expandTemplate', () => {
  it('starts team k teamOffsets[k] days after the anchor, and includes both range dates', () => {
    const shifts = expandRange(fourOnFourOff, '2027-04-01', '2027-04-09');
    expect(shifts.map(({ teamIndex }) => teamIndex)).toEqual([0, 0, 0, 0, 1, 1, 1, 1, 0]);
  });

  it('counts the cycle backward from an anchor after the range', () => {
    const shifts = expandRange(fourOnFourOff, '2027-04-01', '2027-04-02', '2027-04-06');
    expect(shifts.map(({ teamIndex }) => teamIndex)).toEqual([0, 1]);
  });

  it('keeps 08:30 on every day across the autumn clock change', () => {
    const shifts = expandRange(createDailyTemplate('08:30', '16:30'), '2027-10-30', '2027-11-01');
    const startTimes = shifts.map(({ start }) => getLocalDateTime(start, timeZone).time);
    expect(startTimes).toEqual(['08:30', '08:30', '08:30']);
  });

  it.each([
    ['2027-03-27', 11],
    ['2027-10-30', 13],
  ])('gives the night of %s %d hours', (date, expectedHours) => {
    const [shift] = expandRange(createDailyTemplate('18:00', '06:00'), date, date);
    expect(getPaidHours(shift)).toBe(expectedHours);
  });

  it('gives the same shifts for a range as for its two halves with one anchor', () => {
    const dayCount = fc.integer({ min: 0, max: 90 });
    const presetId = fc.constantFrom(...TEMPLATE_PRESET_IDS);
    const property = fc.property(presetId, dayCount, dayCount, (id, firstCount, secondCount) => {
      const template = createPresetRotation(id, String);
      const fromDate = '2027-03-01';
      const splitDate = addDays(fromDate, firstCount);
      const toDate = addDays(splitDate, secondCount + 1);
      expect([
        ...expandRange(template, fromDate, splitDate),
        ...expandRange(template, addDays(splitDate, 1), toDate, fromDate),
      ]).toEqual(expandRange(template, fromDate, toDate));
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('getDefaultAnchorDate', () => {
  const fromDate = '2027-04-01';

  it('returns fromDate for a first run', () => {
    expect(getDefaultAnchorDate({ template: fourOnFourOff, fromDate })).toBe(fromDate);
  });

  it('returns the anchor of the previous run', () => {
    const previousRun = { anchorDate: '2027-03-03', template: fourOnFourOff };
    const anchorDate = getDefaultAnchorDate({ template: fourOnFourOff, fromDate, previousRun });
    expect(anchorDate).toBe('2027-03-03');
  });

  it('keeps a weekday pattern on its weekdays when the run starts on a Thursday', () => {
    const anchorDate = getDefaultAnchorDate({ template: mondayToFriday, fromDate });
    const shifts = expandRange(mondayToFriday, fromDate, '2027-04-07', anchorDate);
    expect(shifts.map(({ startDate }) => getWeekday(startDate))).toEqual([3, 4, 0, 1, 2]);
  });

  it('returns Monday when the cycle has become whole weeks since the previous run', () => {
    const previousRun = { anchorDate: '2027-03-03', template: fourOnFourOff };
    const anchorDate = getDefaultAnchorDate({ template: mondayToFriday, fromDate, previousRun });
    expect(anchorDate).toBe('2027-03-29');
  });
});
