import { areNamesEquivalent, assertWithinLimit, DomainError } from '@rotaline/domain';

import {
  assertSiteActive,
  listSiteDepartments,
  recordAuditEntry,
  runTransaction,
} from '../core/index.js';

function assertNameUnique(siblings, { id, name }) {
  const duplicate = siblings.find(
    (sibling) => sibling.id !== id && areNamesEquivalent(sibling.name, name),
  );
  if (duplicate) {
    throw new DomainError(
      duplicate.archived ? 'nameArchived' : 'nameInUse',
      `name "${name}" is already used by id ${duplicate.id}`,
      { name: duplicate.name },
    );
  }
}

function getNamingAuditFields(storedEntity, name) {
  return {
    action: storedEntity ? 'update' : 'create',
    before: storedEntity ? { name: storedEntity.name } : null,
    after: { name },
  };
}

/**
 * Creates or renames a site.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ siteId: string, name: string }} input
 */
export function saveSite(callContext, { siteId, name }) {
  return runTransaction(callContext, async (context) => {
    const { store, orgId } = context;
    const sites = await store.listDocuments(store.getCollection('sites'));
    const storedSite = sites.find(({ id }) => id === siteId);
    if (storedSite?.name === name) return;
    if (!storedSite) assertWithinLimit('siteCount', sites.length + 1);

    const site = { id: siteId, orgId, archived: false, ...storedSite, name };
    assertNameUnique(sites, site);
    store.setDocument('sites', site);
    recordAuditEntry(context, {
      entity: 'site',
      entityId: siteId,
      eventName: storedSite ? 'siteRenamed' : 'siteCreated',
      messageParams: { siteName: name },
      ...getNamingAuditFields(storedSite, name),
    });
  });
}

/**
 * Creates a department in a site, or renames one of that site's departments.
 * @param {import('../core/runCallable.js').Context} callContext
 * @param {{ departmentId: string, siteId: string, name: string }} input
 */
export function saveDepartment(callContext, { departmentId, siteId, name }) {
  return runTransaction(callContext, async (context) => {
    const { store } = context;
    const [site, storedDepartment, siblings] = await Promise.all([
      store.getDocument('sites', siteId),
      store.findDocument('departments', departmentId),
      listSiteDepartments(store, siteId),
    ]);
    if (!storedDepartment) {
      assertSiteActive(site);
      const departmentCount = await store.countDocuments(store.getCollection('departments'));
      assertWithinLimit('departmentCount', departmentCount + 1);
    } else if (storedDepartment.siteId !== siteId) {
      throw new DomainError('notFound', `siteId ${siteId} has no departmentId ${departmentId}`);
    }
    if (storedDepartment?.name === name) return;

    const department = { id: departmentId, siteId, archived: false, ...storedDepartment, name };
    assertNameUnique(siblings, department);
    store.setDocument('departments', department);
    recordAuditEntry(context, {
      entity: 'department',
      entityId: departmentId,
      eventName: storedDepartment ? 'departmentRenamed' : 'departmentCreated',
      messageParams: { departmentName: name, siteName: site.name },
      departmentId,
      ...getNamingAuditFields(storedDepartment, name),
    });
  });
}
