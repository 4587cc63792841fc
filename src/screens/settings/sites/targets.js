// A target describes a site or a department to the controls that name, archive and restore either.
// `kind` selects the texts under `sites.<kind>`, and `input` identifies it to the callables.

export function createSiteTarget(site, departments = []) {
  return {
    kind: 'site',
    name: site.name,
    input: { siteId: site.id },
    departmentIds: departments.map(({ id }) => id),
    functionNames: { save: 'saveSite', archive: 'archiveSite', restore: 'restoreSite' },
  };
}

export function createDepartmentTarget(department) {
  return {
    kind: 'department',
    name: department.name,
    input: { departmentId: department.id, siteId: department.siteId },
    departmentIds: [department.id],
    functionNames: {
      save: 'saveDepartment',
      archive: 'archiveDepartment',
      restore: 'restoreDepartment',
    },
  };
}
