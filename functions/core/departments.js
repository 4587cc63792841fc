import { assertCanEditDepartment, DomainError } from '@rotaline/domain';

/** Returns the department if the caller may add shifts to it; otherwise throws. */
export async function getEditableDepartment({ caller, store }, departmentId) {
  assertCanEditDepartment(caller, departmentId);
  const department = await store.getDocument('departments', departmentId);
  if (department.archived) {
    throw new DomainError('departmentArchived', `departmentId ${departmentId} is archived`, {
      departmentName: department.name,
    });
  }
  return department;
}
