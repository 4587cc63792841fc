import { uniq } from 'es-toolkit';

import { normaliseSearchText } from '../../text.js';
import { groupByName } from '../namesakes.js';

/**
 * Resolves the site and department names of import rows to ids, and creates the missing entities.
 * @param {{ sites: object[], departments: object[], siteId: string, importId: string }} options
 *   `siteId` is the site of a row that names none.
 */
export function createDepartmentResolver({ sites, departments, siteId, importId }) {
  const archivedSiteIds = new Set(sites.filter((site) => site.archived).map((site) => site.id));
  const isArchived = (entity) => entity.archived || archivedSiteIds.has(entity.siteId);
  const sitesByName = groupByName(sites);
  const departmentsByName = groupByName(departments);
  const newSites = [];
  const newDepartments = [];

  function resolveSite({ siteName, rowNumber }) {
    const matches = findByName(sitesByName, siteName);
    if (matches.length > 0) return matches.find((site) => !site.archived) ?? matches[0];

    const site = { id: `${importId}-s${rowNumber}`, name: siteName, archived: false };
    addByName(sitesByName, site);
    newSites.push(site);
    return site;
  }

  function resolveDepartment({ name, rowSite, currentIds, newId }) {
    const matches = findByName(departmentsByName, name).filter(
      (department) => !rowSite || department.siteId === rowSite.id,
    );
    if (matches.length === 0) {
      const department = { id: newId, siteId: rowSite?.id ?? siteId, name, archived: false };
      addByName(departmentsByName, department);
      newDepartments.push(department);
      return { id: newId };
    }

    const candidates = matches.filter((department) => !isArchived(department));
    if (candidates.length === 0) return { error: { code: 'archived', value: name } };
    if (candidates.length === 1) return { id: candidates[0].id };
    const match =
      candidates.find((department) => currentIds.includes(department.id)) ??
      candidates.find((department) => department.siteId === siteId);
    return match ? { id: match.id } : { error: { code: 'ambiguousDepartment', value: name } };
  }

  /**
   * @param {import('./parseStaffCsv.js').StaffRow} row
   * @param {string[]} currentIds The person's departments, preferred where two sites share a name.
   * @returns {{ departmentIds: string[] } | { error: { code: string, value: string } }}
   */
  function resolveRow(row, currentIds) {
    if (row.departmentNames.length === 0) return { departmentIds: [] };
    const rowSite = row.siteName && resolveSite(row);
    if (rowSite?.archived) return { error: { code: 'archived', value: rowSite.name } };

    // "Goods in, North" is one department when one has that name.
    const joinedName = row.departmentNames.join(', ');
    const isOneName = findByName(departmentsByName, joinedName).length > 0;
    const results = (isOneName ? [joinedName] : row.departmentNames).map((name, index) =>
      resolveDepartment({
        name,
        rowSite,
        currentIds,
        newId: `${importId}-d${row.rowNumber}-${index}`,
      }),
    );
    return (
      results.find(({ error }) => error) ?? { departmentIds: uniq(results.map(({ id }) => id)) }
    );
  }

  return { resolveRow, newSites, newDepartments };
}

function findByName(entitiesByName, name) {
  return entitiesByName.get(normaliseSearchText(name)) ?? [];
}

function addByName(entitiesByName, entity) {
  const namesakes = findByName(entitiesByName, entity.name);
  entitiesByName.set(normaliseSearchText(entity.name), [...namesakes, entity]);
}
