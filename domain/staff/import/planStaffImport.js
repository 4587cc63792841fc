import { omitBy, partition, pick } from 'es-toolkit';

import { assertWithinLimit } from '../../limits.js';
import { normaliseSearchText } from '../../text.js';
import { createMember, getChangedProfileFields, PROFILE_FIELD_NAMES } from '../members.js';
import { createSkillNormaliser } from '../skills.js';
import { DIGIT_FIELD_NAMES, stripNumberPrefix } from './cells.js';
import { createDepartmentResolver } from './departmentResolver.js';
import { matchMembers } from './matchMembers.js';

/**
 * @typedef {object} StaffImportPlan
 * @property {{ rowNumber: number, member: object, hasNamesake: boolean }[]} additions
 * @property {{ rowNumber: number, member: object, changes: object }[]} updates `changes` never
 *   holds `appRole`.
 * @property {{ rowNumber: number, member: object, appRole: string }[]} roleChanges
 * @property {number} unchangedCount
 * @property {object[]} newSites
 * @property {object[]} newDepartments
 * @property {import('./parseStaffCsv.js').StaffImportError[]} errors
 */

/**
 * Compares import rows with the organisation. A blank cell keeps the stored value.
 * @param {object} options
 * @param {import('./parseStaffCsv.js').StaffRow[]} options.rows
 * @param {object[]} options.members Removed members included.
 * @param {object[]} options.sites
 * @param {object[]} options.departments
 * @param {string} options.siteId The site of a new department whose row names none.
 * @param {string} options.importId A unique prefix for the ids of new entities.
 * @param {object} options.caller The manager who imports.
 * @returns {StaffImportPlan}
 */
export function planStaffImport({ rows, members, sites, departments, siteId, importId, caller }) {
  const [removedMembers, staff] = partition(members, (member) => member.status === 'removed');
  const resolver = createDepartmentResolver({ sites, departments, siteId, importId });
  const normaliseSkill = createSkillNormaliser(staff.flatMap((member) => member.skillTags));

  const compareRow = (row, member) => {
    const { departmentIds, error } = resolver.resolveRow(row, member.departmentIds);
    if (error) return { error };
    const fields = { ...row, departmentIds, skillTags: row.skillTags.map(normaliseSkill) };
    const changes = getChanges(member, fields);
    return { changes, error: findForbiddenChange({ member, changes, caller }) };
  };
  const isUnchanged = (row, member) => {
    const { changes, error } = compareRow(row, member);
    return !error && Object.keys(changes).length === 0;
  };
  const matches = matchMembers({ rows, members: staff, isUnchanged });
  const unmatchedRows = rows.filter((row) => !matches.has(row));
  const removedMatches = matchMembers({
    rows: unmatchedRows,
    members: removedMembers,
    isUnchanged,
  });

  const nameKeys = new Set(staff.map((member) => normaliseSearchText(member.name)));
  const outcomes = rows.map((row) => {
    const { rowNumber, name } = row;
    const removedName = getRemovedMemberName(row, removedMatches.get(row));
    if (removedName) return { rowNumber, error: { code: 'removedMember', name: removedName } };
    const match = matches.get(row);
    if (match?.error) return { rowNumber, error: match.error };
    const id = `${importId}-${rowNumber}`;
    const member = match?.member ?? createMember({ id, orgId: caller.orgId, name });
    const hasNamesake = nameKeys.has(normaliseSearchText(name));
    return { rowNumber, member, isNew: !match, hasNamesake, ...compareRow(row, member) };
  });

  const plan = { ...groupOutcomes(outcomes), ...selectUsedEntities(resolver, outcomes) };
  assertWithinLimit('memberCount', staff.length + plan.additions.length);
  assertWithinLimit('siteCount', sites.length + plan.newSites.length);
  assertWithinLimit('departmentCount', departments.length + plan.newDepartments.length);
  return plan;
}

// Returns null for `numberTaken`, because a removed member's employee number can be reused.
function getRemovedMemberName(row, match) {
  if (!match || match.error?.code === 'numberTaken') return null;
  return match.member?.name ?? match.error.name ?? row.name;
}

function getChanges(member, fields) {
  const filledFields = omitBy(
    pick(fields, PROFILE_FIELD_NAMES),
    (value, fieldName) =>
      value === null || value.length === 0 || isStrippedNumber(value, member[fieldName], fieldName),
  );
  return pick(filledFields, getChangedProfileFields(member, { ...member, ...filledFields }));
}

function isStrippedNumber(value, storedValue, fieldName) {
  if (!DIGIT_FIELD_NAMES.includes(fieldName) || storedValue === null) return false;
  return value === stripNumberPrefix(storedValue.replace(/ /g, ''));
}

function findForbiddenChange({ member, changes, caller }) {
  if (changes.email && member.status === 'active') {
    return { code: 'emailLocked', name: member.name, value: member.email };
  }
  if (changes.appRole && member.id === caller.id) return { code: 'ownRole' };
  return undefined;
}

function groupOutcomes(outcomes) {
  const plan = { additions: [], updates: [], roleChanges: [], unchangedCount: 0, errors: [] };
  for (const { rowNumber, member, isNew, hasNamesake, changes, error } of outcomes) {
    if (error) {
      plan.errors.push({ ...error, rowNumber });
    } else if (isNew) {
      plan.additions.push({ rowNumber, member: { ...member, ...changes }, hasNamesake });
    } else {
      const { appRole, ...otherChanges } = changes;
      const hasOtherChanges = Object.keys(otherChanges).length > 0;
      if (appRole) plan.roleChanges.push({ rowNumber, member, appRole });
      if (hasOtherChanges) plan.updates.push({ rowNumber, member, changes: otherChanges });
      if (!appRole && !hasOtherChanges) plan.unchangedCount += 1;
    }
  }
  return plan;
}

/** Leaves out the new sites and departments that only rejected rows name. */
function selectUsedEntities(resolver, outcomes) {
  const usedIds = new Set(
    outcomes.flatMap(({ error, changes }) => (error ? [] : (changes.departmentIds ?? []))),
  );
  const newDepartments = resolver.newDepartments.filter(({ id }) => usedIds.has(id));
  const usedSiteIds = new Set(newDepartments.map((department) => department.siteId));
  return { newDepartments, newSites: resolver.newSites.filter(({ id }) => usedSiteIds.has(id)) };
}
