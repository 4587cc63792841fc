import { randomUUID } from 'node:crypto';

import { parseStaffCsv, planStaffImport } from '@rotaline/domain';
import { keyBy, sortBy } from 'es-toolkit';

import { assertSiteActive } from '../core/index.js';

/**
 * Parses `text` and compares it with the stored organisation.
 * @returns {Promise<import('@rotaline/domain/staff/import/planStaffImport.js').StaffImportPlan & {
 *   importId: string, ignoredColumnNames: string[], storedMemberCount: number,
 *   storedDepartmentCount: number, sitesById: object, departmentsById: object }>} The maps include
 *   the new entities.
 */
export async function loadImportPlan({ store, caller }, { text, siteId }) {
  const { rows, errors, ignoredColumnNames } = parseStaffCsv(text);
  const listCollection = (collectionName) =>
    store.listDocuments(store.getCollection(collectionName));
  const [site, sites, departments, members] = await Promise.all([
    store.getDocument('sites', siteId),
    listCollection('sites'),
    listCollection('departments'),
    rows.length > 0 ? listCollection('members') : [],
  ]);
  assertSiteActive(site);

  const importId = randomUUID();
  const plan = planStaffImport({ rows, members, sites, departments, siteId, importId, caller });
  return {
    ...plan,
    importId,
    errors: sortBy([...errors, ...plan.errors], ['rowNumber']),
    ignoredColumnNames,
    storedMemberCount: members.length,
    storedDepartmentCount: departments.length,
    sitesById: keyBy([...sites, ...plan.newSites], ({ id }) => id),
    departmentsById: keyBy([...departments, ...plan.newDepartments], ({ id }) => id),
  };
}
