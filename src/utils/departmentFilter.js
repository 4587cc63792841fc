/** Applies the value of a SiteDepartmentFilter, in which null means all. */
export function matchesDepartmentFilter(department, { siteId, departmentId }) {
  return (
    (!siteId || department.siteId === siteId) && (!departmentId || department.id === departmentId)
  );
}
