import { range } from 'es-toolkit';

// One more than the values that a filter can hold.
const ID_COUNT = 31;

/** The reader's departments. */
export const departmentIds = range(ID_COUNT).map((index) => `department-${index}`);

const [departmentId] = departmentIds;
const ids = range(ID_COUNT).map((index) => `id-${index}`);
const today = '2027-03-09';
const dates = { fromDate: today, toDate: '2027-03-15' };
const instants = { from: 1, to: 2 };

const AUDIT_FILTERS = [
  {},
  instants,
  { ...instants, shiftId: 'id' },
  { ...instants, memberId: 'id' },
];

/**
 * One row per shape that a query builder in src/services/queries/ returns: its name, the reader's
 * role, its arguments after the scope, and the `orderByField` when the app reads it in pages.
 */
export const APP_QUERY_TABLE = [
  ['createWorkerWeekQueries', 'worker', [today]],
  ['createUpcomingShiftsQuery', 'worker', [{ today }]],
  ['createClosuresQuery', 'worker', [today]],
  ['createFeedQuery', 'worker', [1]],
  ['createUnreadQuery', 'worker', [1]],
  ['createLatestOwnRequestsQuery', 'worker', [1]],
  ['createOwnPendingRequestsQuery', 'worker', []],
  ['createIncomingCoverQuery', 'worker', []],
  ['createRequestHistoryQueries', 'worker', [{ isOwn: true }], 'decidedAt'],
  ['createLatestHistoryQueries', 'worker', [{ isOwn: true }, 1]],
  ['createLeaveQueries', 'worker', [{ departmentIds: null, ...dates }]],
  ['createOpenShiftQueries', 'worker', [{ departmentIds, today, limitCount: 1 }]],
  ['createColleagueShiftQueries', 'worker', [{ colleagueId: 'id', today }]],

  ['createDepartmentWeekQueries', 'supervisor', [today, departmentIds]],
  ['createDepartmentShiftQueries', 'supervisor', [dates, departmentIds]],
  ['createShiftSampleQueries', 'supervisor', [departmentIds]],
  ['createShiftIdQueries', 'supervisor', [ids]],
  ['createPublishedMemberShiftsQuery', 'supervisor', [{ memberId: 'id', ...dates }]],
  ['createMemberShiftQueries', 'supervisor', [{ memberIds: ids, ...dates }]],
  ['createAssignmentsQuery', 'supervisor', [{ id: 'id', departmentId }]],
  ['createMemberQueries', 'supervisor', [departmentIds]],
  ['createMemberQueries', 'supervisor', [null]],
  ['createSkillsQuery', 'supervisor', []],
  ['createAvailabilityQuery', 'supervisor', ['id']],
  ['createMembersByEmailQuery', 'supervisor', ['name@example.com']],
  ['createPendingRequestQueries', 'supervisor', []],
  ['createRequestHistoryQueries', 'supervisor', [{}], 'decidedAt'],
  ['createLeaveQueries', 'supervisor', [{ departmentIds, ...dates }]],
  ['createTemplateQueries', 'supervisor', []],
  ['createTeamQueries', 'supervisor', [departmentIds]],
  ['createTemplateRunQueries', 'supervisor', [departmentIds], 'createdAt'],
  ['createLatestRunQuery', 'supervisor', [{ templateId: 'id', departmentId }]],
  ...AUDIT_FILTERS.map((filters) => ['createAuditQueries', 'supervisor', [filters], 'at']),

  ['createShiftSampleQueries', 'manager', [null]],
  ['createDepartmentShiftQueries', 'manager', [dates, null]],
  ['createOpenShiftQueries', 'manager', [{ departmentIds: null, today, limitCount: 1 }]],
  ['createMemberSampleQuery', 'manager', []],
  ['createPendingRequestQueries', 'manager', []],
  ['createRequestHistoryQueries', 'manager', [{}], 'decidedAt'],
  ...AUDIT_FILTERS.map((filters) => ['createAuditQueries', 'manager', [filters], 'at']),
].map(([name, appRole, args, orderByField]) => ({ name, appRole, args, orderByField }));
