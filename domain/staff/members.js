import { pick, upperFirst, xor } from 'es-toolkit';

import { DomainError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { memberProfileSchema } from './schemas.js';

const DEFAULT_CONTRACT_HOURS_WEEK = 40;
const DEFAULT_REMINDER_LEAD_MINUTES = 60;

export const PROFILE_FIELD_NAMES = memberProfileSchema.keyof().options;
/** No two people on the staff list share a value of these fields. */
export const UNIQUE_FIELD_NAMES = ['email', 'employeeNumber'];

/**
 * Returns a member with defaults for the omitted fields: a worker who has no invitation yet.
 * @param {Partial<import('../entities.js').Member>} fields At least `id`, `orgId` and `name`.
 * @returns {import('../entities.js').Member}
 */
export function createMember(fields) {
  return {
    userId: null,
    email: null,
    phone: null,
    jobTitle: '',
    employeeNumber: null,
    appRole: 'worker',
    departmentIds: [],
    skillTags: [],
    contractHoursWeek: DEFAULT_CONTRACT_HOURS_WEEK,
    status: 'invited',
    invitedAt: null,
    reminderLeadMinutes: DEFAULT_REMINDER_LEAD_MINUTES,
    ...fields,
  };
}

/** Throws `memberRemoved` when the status of `member` is `removed`. */
export function assertMemberNotRemoved({ id, name, status }) {
  if (status === 'removed') {
    throw new DomainError('memberRemoved', `memberId ${id} has status removed`, {
      memberName: name,
    });
  }
}

/** Returns `member` with `changes`. A new address voids the invitation sent to the old one. */
export function applyProfileChanges(member, changes) {
  const changedMember = { ...member, ...changes };
  return changedMember.email === member.email
    ? changedMember
    : { ...changedMember, invitedAt: null };
}

/** Returns the names of the profile fields that differ. The order within a list is ignored. */
export function getChangedProfileFields(before, after) {
  return PROFILE_FIELD_NAMES.filter((fieldName) =>
    Array.isArray(before[fieldName])
      ? xor(before[fieldName], after[fieldName]).length > 0
      : before[fieldName] !== after[fieldName],
  );
}

/**
 * Returns the named fields of `member`, with `departments` (names) in place of `departmentIds`.
 * @param {import('../entities.js').Member} member
 * @param {string[]} fieldNames
 * @param {Record<string, import('../entities.js').Department>} departmentsById
 */
export function describeProfileFields(member, fieldNames, departmentsById) {
  const { departmentIds, ...fields } = pick(member, fieldNames);
  if (!departmentIds) return fields;
  return { ...fields, departments: departmentIds.map((id) => departmentsById[id].name) };
}

/** Returns a name for someone invited by address alone: "asha.patel@…" becomes "Asha Patel". */
export function deriveNameFromEmail(email) {
  const [localPart] = email.split(/[+@]/);
  const words = localPart.split(/[._]+/).map(upperFirst);
  return (words.join(' ').trim() || email).slice(0, LIMITS.nameLength);
}
