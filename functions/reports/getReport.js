import {
  assertCanEditDepartments,
  buildMemberReport,
  buildReport,
  createReportCsv,
  DomainError,
  getWeekRange,
  getWeekStartDate,
} from '@rotaline/domain';
import { uniq, uniqBy } from 'es-toolkit';

import { listMemberShifts } from '../roster/index.js';
import { createBaseName } from './fileNames.js';
import { createApprovedRequestQuery, loadReportData } from './loadReportData.js';

async function loadReportSettings({ store, caller }, departmentIds) {
  assertCanEditDepartments(caller, departmentIds);
  const [organisation, constraints, departments] = await Promise.all([
    store.getOrganisation(),
    store.getConstraints(),
    store.getDocuments('departments', departmentIds),
  ]);
  if (departments.length < departmentIds.length) {
    throw new DomainError(
      'notFound',
      `departmentIds ${departmentIds.join(', ')} include an unknown id`,
    );
  }
  return { organisation, constraints, departments, timeZone: organisation.timeZone };
}

async function getSubjectName(store, { organisation, departments }) {
  if (departments.length === 1) return departments[0].name;
  const siteIds = uniq(departments.map((department) => department.siteId));
  return siteIds.length === 1
    ? (await store.getDocument('sites', siteIds[0])).name
    : organisation.name;
}

/**
 * Returns the result of `buildReport` with its CSV as `file`. Both come from one read of the data,
 * so the exported numbers are those on the screen.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ departmentIds: string[], fromDate: string, toDate: string }} selection
 */
export async function getReport(context, selection) {
  const { store } = context;
  const [settings, departmentCount] = await Promise.all([
    loadReportSettings(context, selection.departmentIds),
    store.countDocuments(store.getCollection('departments')),
  ]);
  const { constraints, timeZone } = settings;
  const [reportData, subjectName] = await Promise.all([
    loadReportData(store, { ...selection, timeZone, departmentCount }),
    getSubjectName(store, settings),
  ]);
  const report = buildReport({ ...selection, ...reportData, constraints, timeZone });
  const baseName = createBaseName({ ...selection, prefix: 'hours', subjectName });
  return { ...report, file: createReportCsv({ rows: report.rows, baseName }) };
}

/**
 * Returns the weeks and shifts behind one member's row of a report.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ memberId: string, departmentIds: string[], fromDate: string, toDate: string }} input
 */
export async function getMemberReport(context, { memberId, ...selection }) {
  const { store } = context;
  const { constraints, timeZone } = await loadReportSettings(context, selection.departmentIds);
  const weeksRange = {
    fromDate: getWeekStartDate(selection.fromDate),
    toDate: getWeekRange(selection.toDate).toDate,
  };
  const [member, assignedShifts, requests] = await Promise.all([
    store.getDocument('members', memberId),
    listMemberShifts(context, { ...weeksRange, memberIds: [memberId] }),
    store.listDocuments(
      createApprovedRequestQuery(store, { ...weeksRange, timeZone }).where(
        'memberId',
        '==',
        memberId,
      ),
    ),
  ]);
  const displacedShifts = await store.getDocuments(
    'shifts',
    requests.flatMap((request) => request.displacedShiftIds),
  );
  const shifts = uniqBy([...assignedShifts, ...displacedShifts], (shift) => shift.id);
  return buildMemberReport({ ...selection, member, shifts, requests, constraints, timeZone });
}
