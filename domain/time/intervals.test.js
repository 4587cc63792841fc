import {
  createShiftInterval,
  doIntervalsOverlap,
  getLocalDateTime,
  getPaidHours,
  getWallClockMinutes,
  listDates,
} from './index.js';

const timeZone = 'Europe/London';

function createInterval(startDate, startTime, endTime) {
  return createShiftInterval({ startDate, startTime, endTime, timeZone });
}

describe('createShiftInterval', () => {
  it('ends a night shift on the next day and keeps its startDate', () => {
    expect(createInterval('2027-03-08', '22:00', '06:00')).toEqual({
      startDate: '2027-03-08',
      startTime: '22:00',
      endTime: '06:00',
      start: Date.parse('2027-03-08T22:00Z'),
      end: Date.parse('2027-03-09T06:00Z'),
    });
  });

  it('keeps a daily start at 08:30 across the autumn clock change', () => {
    const startTimes = listDates('2027-10-30', '2027-11-01').map(
      (date) => getLocalDateTime(createInterval(date, '08:30', '16:30').start, timeZone).time,
    );

    expect(startTimes).toEqual(['08:30', '08:30', '08:30']);
  });

  it('meets the next shift with no gap on the night of the spring clock change', () => {
    expect(createInterval('2027-03-27', '18:00', '06:00').end).toBe(
      createInterval('2027-03-28', '06:00', '18:00').start,
    );
  });

  it('rejects equal times', () => {
    expect(() => createInterval('2027-03-08', '06:00', '06:00')).toThrow(
      'endTime 06:00 must be after startTime 06:00',
    );
  });

  it('rejects a shift that the spring clock change skips entirely', () => {
    expect(() => createInterval('2027-03-28', '01:00', '02:00')).toThrow(
      expect.objectContaining({ code: 'invalidShiftTimes' }),
    );
  });
});

describe('getPaidHours', () => {
  it.each([
    ['2027-03-08', 12],
    ['2027-03-27', 11],
    ['2027-10-30', 13],
  ])('counts 18:00–06:00 on %s as %d elapsed hours', (startDate, expectedHours) => {
    expect(getPaidHours(createInterval(startDate, '18:00', '06:00'))).toBe(expectedHours);
  });

  it('subtracts breakMinutes', () => {
    const shift = { ...createInterval('2027-03-08', '22:00', '06:00'), breakMinutes: 30 };

    expect(getPaidHours(shift)).toBe(7.5);
  });
});

describe('getWallClockMinutes', () => {
  it.each([
    ['06:00', '14:30', 510],
    ['18:00', '06:00', 720],
    ['00:00', '00:00', 1_440],
  ])('counts %s–%s as %d minutes', (startTime, endTime, expectedMinutes) => {
    expect(getWallClockMinutes({ startTime, endTime })).toBe(expectedMinutes);
  });
});

describe('doIntervalsOverlap', () => {
  it.each([
    [9, true],
    [10, false],
  ])('for [0, 10) and an interval from %d returns %s', (start, isOverlapExpected) => {
    expect(doIntervalsOverlap({ start: 0, end: 10 }, { start, end: 20 })).toBe(isOverlapExpected);
  });
});
