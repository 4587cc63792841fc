import { closeDepartments } from '../closures/futureShifts.js';
import {
  assertSiteActive,
  listSiteDepartments,
  recordAuditEntry,
  runTransaction,
} from '../core/index.js';

const SHIFT_AUDIT_ENTRY = { eventName: 'archivedShiftsCancelled' };

function getArchivingAuditFields(archived) {
  return { action: 'update', before: { archived: !archived }, after: { archived } };
}

async function setDepartmentArchived(context, departmentId, archived) {
  const { store } = context;
  const department = await store.getDocument('departments', departmentId);
  if (department.archived === archived) return;
  const site = await store.getDocument('sites', department.siteId);
  assertSiteActive(site);

  store.updateDocument('departments', departmentId, { archived });
  recordAuditEntry(context, {
    entity: 'department',
    entityId: departmentId,
    eventName: archived ? 'departmentArchived' : 'departmentRestored',
    messageParams: { departmentName: department.name, siteName: site.name },
    departmentId,
    ...getArchivingAuditFields(archived),
  });
}

// `isArchivedWithSite` lets a restored site omit the departments that were archived on their own.
async function setSiteArchived(context, siteId, archived) {
  const { store } = context;
  const site = await store.getDocument('sites', siteId);
  if (site.archived === archived) return;

  store.updateDocument('sites', siteId, { archived });
  for (const department of await listSiteDepartments(store, siteId)) {
    const followsSite = !department.archived || department.isArchivedWithSite;
    if (followsSite) {
      store.updateDocument('departments', department.id, {
        archived,
        isArchivedWithSite: archived,
      });
    }
  }
  recordAuditEntry(context, {
    entity: 'site',
    entityId: siteId,
    eventName: archived ? 'siteArchived' : 'siteRestored',
    messageParams: { siteName: site.name },
    ...getArchivingAuditFields(archived),
  });
}

/**
 * Archives a department and discards its shifts that have not started.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ departmentId: string }} input
 */
export function archiveDepartment(callContext, { departmentId }) {
  return closeDepartments(callContext, {
    selection: { departmentIds: [departmentId] },
    auditEntry: SHIFT_AUDIT_ENTRY,
    markClosed: (context) => setDepartmentArchived(context, departmentId, true),
  });
}

/**
 * Restores a department of a site that is not archived.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ departmentId: string }} input
 */
export function restoreDepartment(callContext, { departmentId }) {
  return runTransaction(callContext, (context) =>
    setDepartmentArchived(context, departmentId, false),
  );
}

/**
 * Archives a site with its departments, and discards their shifts that have not started.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ siteId: string }} input
 */
export async function archiveSite(callContext, { siteId }) {
  const departments = await listSiteDepartments(callContext.store, siteId);
  return closeDepartments(callContext, {
    selection: { departmentIds: departments.map(({ id }) => id) },
    auditEntry: SHIFT_AUDIT_ENTRY,
    markClosed: (context) => setSiteArchived(context, siteId, true),
  });
}

/**
 * Restores a site and the departments that were archived with it.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ siteId: string }} input
 */
export function restoreSite(callContext, { siteId }) {
  return runTransaction(callContext, (context) => setSiteArchived(context, siteId, false));
}
