// Plain entities for tests. This module needs no emulator.

import { randomUUID } from 'node:crypto';

import {
  addShiftMember,
  createMember,
  createRequest,
  createRequestPeriod,
  createShift,
  createShiftInterval,
} from '@rotaline/domain';

export const TEST_TIME_ZONE = 'Europe/London';

export const EARLY_TIMES = { name: 'Early', startTime: '06:00', endTime: '14:00' };
export const DAY_TIMES = { name: 'Day', startTime: '06:00', endTime: '18:00' };
export const LATE_TIMES = { name: 'Late', startTime: '14:00', endTime: '22:00' };
export const NIGHT_TIMES = { name: 'Night', startTime: '22:00', endTime: '06:00' };

const APPROVED_AT = Date.parse('2027-03-01T09:00:00Z');

export function createTestId() {
  return randomUUID();
}

export function createTestEmail() {
  return `${createTestId()}@example.com`;
}

/** Returns an active worker. */
export function createTestMember(fields = {}) {
  return createMember({
    id: createTestId(),
    orgId: 'org',
    userId: createTestId(),
    name: 'Asha Patel',
    email: createTestEmail(),
    status: 'active',
    ...fields,
  });
}

/** Returns a published Early on Wednesday 2027-03-10, with `members` on it. */
export function createTestShift({ members = [], timeZone = TEST_TIME_ZONE, ...fields } = {}) {
  const shiftFields = {
    id: createTestId(),
    departmentId: 'assembly',
    status: 'published',
    startDate: '2027-03-10',
    ...EARLY_TIMES,
    ...fields,
  };
  const shift = createShift({
    ...shiftFields,
    ...createShiftInterval({ ...shiftFields, timeZone }),
  });
  return members.reduce(addShiftMember, shift);
}

/** Returns an approved request of `member`, for whole days unless `fromTime` and `toTime` are given. */
function createApprovedRequest({
  member,
  fromDate,
  toDate = fromDate,
  fromTime,
  toTime,
  ...fields
}) {
  const period = { fromDate, toDate, fromTime, toTime, isAllDay: !fromTime };
  return createRequest(member, {
    id: createTestId(),
    status: 'approved',
    createdAt: APPROVED_AT,
    decidedAt: APPROVED_AT,
    ...createRequestPeriod(period, TEST_TIME_ZONE),
    ...fields,
  });
}

/** Returns an approved holiday. `fields` has at least `member` and `fromDate`. */
export function createTestLeave(fields) {
  return createApprovedRequest({ type: 'holiday', ...fields });
}

/** Returns an approved absence on `date`. `fields` has at least `member`, `fromTime` and `toTime`. */
export function createTimedAbsence({ date = '2027-03-10', ...fields }) {
  return createApprovedRequest({ type: 'absence', fromDate: date, ...fields });
}

/** Returns an approved overtime claim on `date`. `fields` has at least `member`. */
export function createTestClaim({ date = '2027-03-10', ...fields }) {
  return createApprovedRequest({ type: 'overtime', fromDate: date, hours: 1.5, ...fields });
}

/** Returns an Availability row that makes `member` unavailable for the whole of `weekday`. */
export function createUnavailableDay(member, weekday) {
  return { memberId: member.id, weekday, startTime: '00:00', endTime: '00:00', available: false };
}
