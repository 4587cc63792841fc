import { describeProfileFields } from '@rotaline/domain';

import { loadImportPlan } from './loadImportPlan.js';

const ADDITION_FIELD_NAMES = ['name', 'jobTitle', 'email', 'appRole', 'departmentIds'];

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
