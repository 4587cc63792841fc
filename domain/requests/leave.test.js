import {
  createTestMember,
  createTestShift,
  createTimedAbsence,
  NIGHT_TIMES,
  TEST_TIME_ZONE,
} from '../../test/support/factories.js';
import { HOUR_MS } from '../time/index.js';
import { classifyLeaveShifts, createRequestPeriod, listAbsentMemberIds } from './leave.js';

const BEFORE_ALL_SHIFTS = Date.parse('2027-03-01T00:00:00Z');

function createWholeDays(fromDate, toDate = fromDate) {
  return createRequestPeriod({ fromDate, toDate, isAllDay: true }, TEST_TIME_ZONE);
}

function createTimedPeriod(date, fromTime, toTime) {
  return createRequestPeriod(
    { fromDate: date, toDate: date, isAllDay: false, fromTime, toTime },
    TEST_TIME_ZONE,
  );
}

describe('createRequestPeriod', () => {
  it('spans local midnight to the midnight after toDate', () => {
    expect(createWholeDays('2027-06-07', '2027-06-08')).toMatchObject({
      from: Date.parse('2027-06-06T23:00:00Z'),
      to: Date.parse('2027-06-08T23:00:00Z'),
    });
  });

  it('gives the day of the autumn clock change 25 hours', () => {
    const { from, to } = createWholeDays('2027-10-31');

    expect(to - from).toBe(25 * HOUR_MS);
  });

  it('puts a toTime before fromTime on the next day', () => {
    expect(createTimedPeriod('2027-03-10', '23:00', '06:00')).toMatchObject({
      toDate: '2027-03-11',
      to: Date.parse('2027-03-11T06:00:00Z'),
    });
  });

  it('rejects times that the spring clock change reverses', () => {
    expect(() => createTimedPeriod('2027-03-28', '01:30', '02:15')).toThrow(
      expect.objectContaining({ code: 'invalidLeaveTimes' }),
    );
  });
});

describe('listAbsentMemberIds', () => {
  const member = createTestMember();
  const early = createTestShift({ startDate: '2027-03-10', members: [member] });
  const now = Date.parse('2027-03-10T11:00:00Z');

  it.each([
    ['includes a member who went home', {}, [member.id]],
    ['includes a member whose leave starts later in the shift', { fromTime: '12:00' }, [member.id]],
    ['omits a member whose leave has ended', { toTime: '11:00' }, []],
    ['omits a member who is assigned despite leave for the whole shift', { fromTime: '06:00' }, []],
    ['omits a member who is not on the shift', { member: createTestMember() }, []],
  ])('%s', (_description, fields, expected) => {
    const leave = createTimedAbsence({ member, fromTime: '10:00', toTime: '14:00', ...fields });

    expect(listAbsentMemberIds(early, [leave], now)).toEqual(expected);
  });
});

describe('classifyLeaveShifts', () => {
  const early = createTestShift({ startDate: '2027-03-10' });
  const previousNight = createTestShift({ startDate: '2027-03-09', ...NIGHT_TIMES });
  const night = createTestShift({ startDate: '2027-03-10', ...NIGHT_TIMES });
  const duringEarly = Date.parse('2027-03-10T10:05:00Z');

  it('displaces the night that starts on a whole day of leave', () => {
    const { displacedShifts } = classifyLeaveShifts(
      createWholeDays('2027-03-10'),
      [previousNight, night],
      BEFORE_ALL_SHIFTS,
    );

    expect(displacedShifts).toEqual([night]);
  });

  it('reports the night that runs into the first whole day', () => {
    const { precedingShift } = classifyLeaveShifts(
      createWholeDays('2027-03-10'),
      [previousNight, night],
      BEFORE_ALL_SHIFTS,
    );

    expect(precedingShift).toBe(previousNight);
  });

  it('displaces a night from the previous day that leave with times overlaps', () => {
    const leave = createTimedPeriod('2027-03-10', '05:00', '12:00');

    expect(classifyLeaveShifts(leave, [previousNight, night], BEFORE_ALL_SHIFTS)).toMatchObject({
      displacedShifts: [previousNight],
      precedingShift: null,
    });
  });

  it('ignores a shift that ends when the leave starts', () => {
    const leave = createTimedPeriod('2027-03-10', '14:00', '18:00');

    expect(classifyLeaveShifts(leave, [early], BEFORE_ALL_SHIFTS).affectedShifts).toEqual([]);
  });

  it('ignores a cancelled shift', () => {
    const shifts = [{ ...early, status: 'cancelled' }];

    expect(
      classifyLeaveShifts(createWholeDays('2027-03-10'), shifts, BEFORE_ALL_SHIFTS).affectedShifts,
    ).toEqual([]);
  });

  it.each([
    ['goes home mid-shift', '10:00', '14:00'],
    ['arrives late', '06:00', '08:00'],
  ])('keeps a member who %s on the shift', (_description, fromTime, toTime) => {
    const leave = createTimedPeriod('2027-03-10', fromTime, toTime);

    expect(classifyLeaveShifts(leave, [early], duringEarly)).toMatchObject({
      displacedShifts: [],
      partlyWorkedShifts: [early],
    });
  });

  it('displaces a running shift that leave with times covers entirely', () => {
    const leave = createTimedPeriod('2027-03-10', '06:00', '14:00');

    expect(classifyLeaveShifts(leave, [early], duringEarly).displacedShifts).toEqual([early]);
  });
});
