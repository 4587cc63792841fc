import { addDays, countDays, getMonthRange, getWeekday, getWeekRange, listDates } from './index.js';

describe('calendar arithmetic', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts both ends of a range', () => {
    expect(countDays('2027-03-01', '2027-03-31')).toBe(31);
  });

  it('lists each date once across a clock change', () => {
    expect(listDates('2027-10-30', '2027-11-01')).toEqual([
      '2027-10-30',
      '2027-10-31',
      '2027-11-01',
    ]);
  });

  it('numbers weekdays from Monday', () => {
    expect(['2027-03-08', '2027-03-14'].map(getWeekday)).toEqual([0, 6]);
  });

  it.each(['2026-12-31', '2027-01-01'])('puts %s in the week that spans New Year', (date) => {
    expect(getWeekRange(date)).toEqual({ fromDate: '2026-12-28', toDate: '2027-01-03' });
  });

  it('returns the range of a shorter month from the 31st', () => {
    expect(getMonthRange('2027-12-31', 2)).toEqual({
      fromDate: '2028-02-01',
      toDate: '2028-02-29',
    });
  });
});
