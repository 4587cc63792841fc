import { canReadShift, compareShiftsByStart } from '@rotaline/domain';

import { listSiteDepartments } from '../core/index.js';
import { listDepartmentShifts, listMemberShifts } from '../roster/index.js';
import { loadExportRecords } from './exportRecords.js';
import { createBaseName } from './fileNames.js';
import { assertFileSize } from './fileSize.js';
import { createIcalFile } from './icalFile.js';
import { createShiftCsv, loadNamesakeNames } from './shiftCsv.js';

async function loadScope(context, { scope, departmentId, siteId, fromDate, toDate }) {
  const { store, caller } = context;
  if (scope === 'mine') {
    const shifts = await listMemberShifts(context, { memberIds: [caller.id], fromDate, toDate });
    return { subjectName: caller.name, shifts };
  }
  if (scope === 'department') {
    const department = await store.getDocument('departments', departmentId);
    const departmentIds = [departmentId];
    const shifts = await listDepartmentShifts(context, { departmentIds, fromDate, toDate });
    return { subjectName: department.name, shifts };
  }
  const site = await store.getDocument('sites', siteId);
  const departments = await listSiteDepartments(store, siteId);
  const departmentIds = departments.map((department) => department.id);
  const shifts = await listDepartmentShifts(context, { departmentIds, fromDate, toDate });
  return { subjectName: site.name, shifts };
}

/**
 * Builds a file of the published shifts in a scope that the caller may read.
 * @param {import('../core/runCallable.js').Context} context
 * @param {object} input Parsed by `exportShiftsSchema`.
 * @returns {Promise<{ file: ?object, shiftCount: number, draftCount: number }>} `file` is null when
 *   there is no such shift.
 */
export async function exportShifts(context, input) {
  const { store, caller, orgId, now } = context;
  const [{ timeZone }, { subjectName, shifts }] = await Promise.all([
    store.getOrganisation(),
    loadScope(context, input),
  ]);
  const readableShifts = shifts.filter((shift) => canReadShift(caller, shift));
  const publishedShifts = readableShifts
    .filter((shift) => shift.status === 'published')
    .sort(compareShiftsByStart);
  const counts = {
    shiftCount: publishedShifts.length,
    draftCount: readableShifts.filter((shift) => shift.status === 'draft').length,
  };
  if (publishedShifts.length === 0) return { ...counts, file: null };

  const records = await loadExportRecords(store, publishedShifts);
  const baseName = createBaseName({ ...input, prefix: 'shifts', subjectName });
  const file =
    input.format === 'ical'
      ? createIcalFile(records, { baseName, timeZone, orgId, now })
      : createShiftCsv(records, {
          baseName,
          timeZone,
          namesakeNames: await loadNamesakeNames(context, publishedShifts),
        });
  assertFileSize(file);
  return { ...counts, file };
}
