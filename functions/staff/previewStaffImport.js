import { randomUUID } from 'node:crypto';

import { describeProfileFields, parseStaffCsv, planStaffImport } from '@rotaline/domain';
import { keyBy, sortBy } from 'es-toolkit';

import { assertSiteActive } from '../core/index.js';

const ADDITION_FIELD_NAMES = ['name', 'jobTitle', 'email', 'appRole', 'departmentIds'];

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

/** Returns what `importStaff` would do, with names in place of ids. Writes nothing. */
export async function previewStaffImport(context, input) {
  const plan = await loadImportPlan(context, input);
  const describeFields = (member, fieldNames) =>
    describeProfileFields(member, fieldNames, plan.departmentsById);

  return {
    additions: plan.additions.map(({ rowNumber, member, hasNamesake }) => ({
      rowNumber,
      hasNamesake,
      ...describeFields(member, ADDITION_FIELD_NAMES),
    })),
    updates: plan.updates.map(({ rowNumber, member, changes }) => ({
      rowNumber,
      name: member.name,
      before: describeFields(member, Object.keys(changes)),
      after: describeFields(changes, Object.keys(changes)),
    })),
    roleChanges: plan.roleChanges.map(({ rowNumber, member, appRole }) => ({
      rowNumber,
      memberId: member.id,
      name: member.name,
      before: member.appRole,
      after: appRole,
    })),
    newDepartments: plan.newDepartments.map(({ id, name, siteId }) => ({
      id,
      name,
      siteName: plan.sitesById[siteId].name,
      isNewSite: plan.newSites.some((site) => site.id === siteId),
    })),
    unchangedCount: plan.unchangedCount,
    errors: plan.errors,
    ignoredColumnNames: plan.ignoredColumnNames,
  };
}
