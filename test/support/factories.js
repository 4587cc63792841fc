// Plain entities for tests. This module needs no emulator.

import { randomUUID } from 'node:crypto';

import {
  addDays,
  addShiftMember,
  createMember,
  createShift,
  createShiftInterval,
  getInstant,
} from '@rotaline/domain';

export const TEST_TIME_ZONE = 'Europe/London';

export const EARLY_TIMES = { name: 'Early', startTime: '06:00', endTime: '14:00' };
export const DAY_TIMES = { name: 'Day', startTime: '06:00', endTime: '18:00' };
export const LATE_TIMES = { name: 'Late', startTime: '14:00', endTime: '22:00' };
export const NIGHT_TIMES = { name: 'Night', startTime: '22:00', endTime: '06:00' };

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

/** Returns the fields of an approved whole-day holiday that the constraint check reads. */
export function createTestLeave({ member, fromDate, toDate = fromDate, ...fields }) {
  const getMidnight = (date) => getInstant({ date, time: '00:00', timeZone: TEST_TIME_ZONE });
  return {
    id: createTestId(),
    memberId: member.id,
    memberName: member.name,
    departmentIds: member.departmentIds,
    type: 'holiday',
    status: 'approved',
    isAllDay: true,
    fromDate,
    toDate,
    from: getMidnight(fromDate),
    to: getMidnight(addDays(toDate, 1)),
    displacedShiftIds: [],
    ...fields,
  };
}
