import { keyBy } from 'es-toolkit';

/**
 * @typedef {object} ExportRecord
 * @property {import('@rotaline/domain/entities.js').Shift} shift
 * @property {import('@rotaline/domain/entities.js').Department} department
 * @property {import('@rotaline/domain/entities.js').Site} site
 */

/**
 * Joins each of `shifts` with its department and site.
 * @returns {Promise<ExportRecord[]>}
 */
export async function loadExportRecords(store, shifts) {
  const departments = await store.getDocuments(
    'departments',
    shifts.map((shift) => shift.departmentId),
  );
  const sites = await store.getDocuments(
    'sites',
    departments.map((department) => department.siteId),
  );
  const departmentsById = keyBy(departments, (department) => department.id);
  const sitesById = keyBy(sites, (site) => site.id);
  return shifts.map((shift) => {
    const department = departmentsById[shift.departmentId];
    return { shift, department, site: sitesById[department.siteId] };
  });
}
