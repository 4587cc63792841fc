import { DEFAULT_CONSTRAINTS, listDates } from '@rotaline/domain';

import { TEST_TIME_ZONE } from './factories.js';

export const TEST_WEEK = { fromDate: '2027-03-08', toDate: '2027-03-14' };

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
