import { DEFAULT_CONSTRAINTS, getInstant, HOUR_MS, listDates } from '@rotaline/domain';

import { createTestId, createTestLeave, TEST_TIME_ZONE } from './factories.js';

export const TEST_WEEK = { fromDate: '2027-03-08', toDate: '2027-03-14' };

function getTestInstant(date, time) {
  return getInstant({ date, time, timeZone: TEST_TIME_ZONE });
}

/** Returns the input of `buildReport` for the department `assembly` in `TEST_WEEK`. */
export function createReportInput(fields) {
  return {
    shifts: [],
    members: [],
    requests: [],
    constraints: DEFAULT_CONSTRAINTS,
    departmentIds: ['assembly'],
    timeZone: TEST_TIME_ZONE,
    ...TEST_WEEK,
    ...fields,
  };
}

/** Returns the fields of five 9 h shifts, Monday to Friday of `TEST_WEEK`. */
export function list45HourWeekFields(member) {
  return listDates('2027-03-08', '2027-03-12').map((startDate) => ({
    name: 'Day',
    startDate,
    startTime: '08:00',
    endTime: '17:00',
    members: [member],
  }));
}

/** Returns an approved overtime claim that starts at 17:00. */
export function createTestClaim({ member, date = '2027-03-10', hours = 1.5, ...fields }) {
  const from = getTestInstant(date, '17:00');
  return {
    id: createTestId(),
    memberId: member.id,
    departmentIds: member.departmentIds,
    type: 'overtime',
    status: 'approved',
    isAllDay: false,
    from,
    to: from + hours * HOUR_MS,
    hours,
    displacedShiftIds: [],
    ...fields,
  };
}

/** Returns an approved absence from `fromTime` to `toTime` on `date`. */
export function createTimedAbsence({ member, date = '2027-03-10', fromTime, toTime, ...fields }) {
  return createTestLeave({
    member,
    fromDate: date,
    type: 'absence',
    isAllDay: false,
    from: getTestInstant(date, fromTime),
    to: getTestInstant(date, toTime),
    ...fields,
  });
}
