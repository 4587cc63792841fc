import { DomainError } from './errors.js';

/** In ascending order: each role can do whatever the roles before it can. */
export const APP_ROLES = ['worker', 'supervisor', 'manager'];

/** Returns whether the `appRole` of `member` is `minimumRole` or higher. */
export function hasRole(member, minimumRole) {
  return APP_ROLES.indexOf(member.appRole) >= APP_ROLES.indexOf(minimumRole);
}

/** Returns true for a manager, and for a supervisor of `departmentId`. */
export function canEditDepartment(member, departmentId) {
  if (member.appRole === 'manager') return true;
  return member.appRole === 'supervisor' && member.departmentIds.includes(departmentId);
}

/** Throws `departmentForbidden` unless `member` may edit the department. */
export function assertCanEditDepartment(member, departmentId) {
  if (!canEditDepartment(member, departmentId)) {
    throw new DomainError(
      'departmentForbidden',
      `memberId ${member.id} cannot edit departmentId ${departmentId}`,
    );
  }
}

/** Throws `departmentForbidden` unless `member` may edit every one of `departmentIds`. */
export function assertCanEditDepartments(member, departmentIds) {
  for (const departmentId of departmentIds) assertCanEditDepartment(member, departmentId);
}

/** The server's counterpart of the `shifts` read rule in firestore.rules. */
export function canReadShift(member, shift) {
  if (hasRole(member, 'supervisor')) return true;
  if (shift.status === 'draft') return false;
  return member.departmentIds.includes(shift.departmentId) || shift.memberIds.includes(member.id);
}
