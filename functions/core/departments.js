import { assertCanEditDepartment, DomainError } from '@rotaline/domain';

/** Throws `siteArchived` when `site` is archived. */
export function assertSiteActive(site) {
  if (site.archived) {
    throw new DomainError('siteArchived', `siteId ${site.id} is archived`, { siteName: site.name });
  }
}

/** Returns the department, or throws `notFound` or `departmentArchived`. */
export async function getActiveDepartment(store, departmentId) {
  const department = await store.getDocument('departments', departmentId);
  if (department.archived) {
    throw new DomainError('departmentArchived', `departmentId ${departmentId} is archived`, {
      departmentName: department.name,
    });
  }
  return department;
}

/** Returns the department if the caller may add shifts to it; otherwise throws. */
export async function getEditableDepartment({ caller, store }, departmentId) {
  assertCanEditDepartment(caller, departmentId);
  return getActiveDepartment(store, departmentId);
}

/** Returns the departments of `siteId`, archived ones included. */
export function listSiteDepartments(store, siteId) {
  return store.listDocuments(store.getCollection('departments').where('siteId', '==', siteId));
}
