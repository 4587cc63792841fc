import { parseCsvFile } from '../../support/exportFiles.js';
import { NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { TEST_WEEK } from '../../support/reportFactories.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function exportCsv(caller, fields) {
  return callAs(caller, 'exportShifts', { ...TEST_WEEK, format: 'csv', scope: 'mine', ...fields });
}

describe('scopes', () => {
  async function listShiftNames(caller, fields) {
    const { file } = await exportCsv(caller, fields);
    return parseCsvFile(file).map((row) => row.Shift);
  }

  beforeEach(async () => {
    const otherSite = await plant.addDocument('sites', { name: 'Hull' });
    const otherDepartment = await plant.addDocument('departments', {
      name: 'Dispatch',
      siteId: otherSite.id,
    });
    const members = [plant.worker];
    await plant.addShifts([
      { name: 'Own', startDate: '2027-03-08', members },
      { name: 'Unassigned', startDate: '2027-03-09' },
      { name: 'Borrowed', startDate: '2027-03-10', departmentId: plant.packing.id, members },
      { name: 'Other department', startDate: '2027-03-11', departmentId: plant.packing.id },
      { name: 'Other site', departmentId: otherDepartment.id },
      { name: 'Draft', startDate: '2027-03-12', status: 'draft', members },
      { name: 'Cancelled', startDate: '2027-03-13', status: 'cancelled', members },
      { name: 'Out of range', startDate: '2027-03-15', members },
    ]);
  });

  it('exports the caller’s published shifts in every department', async () => {
    expect(await listShiftNames(plant.worker)).toEqual(['Own', 'Borrowed']);
  });

  it('exports a department', async () => {
    const scope = { scope: 'department', departmentId: plant.assembly.id };

    expect(await listShiftNames(plant.worker, scope)).toEqual(['Own', 'Unassigned']);
  });

  it('exports a site', async () => {
    const scope = { scope: 'site', siteId: plant.site.id };

    expect(await listShiftNames(plant.supervisor, scope)).toEqual([
      'Own',
      'Unassigned',
      'Borrowed',
      'Other department',
    ]);
  });

  it('limits a worker’s site export to the shifts that they may read', async () => {
    const scope = { scope: 'site', siteId: plant.site.id };

    expect(await listShiftNames(plant.worker, scope)).toEqual(['Own', 'Unassigned', 'Borrowed']);
  });

  it.each([
    ['supervisor', 1],
    ['worker', 0],
  ])('gives a %s a draftCount of %d', async (appRole, draftCount) => {
    const scope = { scope: 'department', departmentId: plant.assembly.id };

    expect(await exportCsv(plant[appRole], scope)).toMatchObject({ draftCount });
  });
});

it('writes one CSV row per shift, with local times and the users’ text as text', async () => {
  const member = await plant.addMember({ name: 'Çağrı' });
  await plant.addShift({
    ...NIGHT_TIMES,
    startDate: '2027-06-07',
    breakMinutes: 30,
    requiredCount: 3,
    requiredSkills: ['Forklift'],
    notes: '=1+2',
    members: [member, plant.worker],
  });

  const { file } = await exportCsv(member, { fromDate: '2027-06-07', toDate: '2027-06-13' });

  expect(parseCsvFile(file)).toEqual([
    {
      'Start date': '2027-06-07',
      'Start time': '22:00',
      'End date': '2027-06-08',
      'End time': '06:00',
      Shift: 'Night',
      Site: 'Leeds',
      Department: 'Assembly',
      'Unpaid break minutes': '30',
      'Paid hours': '7.5',
      'People needed': '3',
      'People assigned': '2',
      People: 'Asha Patel; Çağrı',
      'Required skills': 'Forklift',
      Notes: "'=1+2",
    },
  ]);
});

it.each([
  ['supervisor', ['Tom Reid (1042)', 'Tom Reid (0077)']],
  ['worker', ['Tom Reid (1)', 'Tom Reid (2)']],
])('gives a %s the namesakes of two shifts as %j', async (appRole, expectedNames) => {
  const first = await plant.addMember({ id: 'first', name: 'Tom Reid', employeeNumber: '1042' });
  const second = await plant.addMember({ id: 'second', name: 'Tom Reid', employeeNumber: '0077' });
  await plant.addShifts([
    { startDate: '2027-03-08', members: [first] },
    { startDate: '2027-03-09', members: [second] },
  ]);

  const { file } = await exportCsv(plant[appRole], { scope: 'site', siteId: plant.site.id });

  expect(parseCsvFile(file).map((row) => row.People)).toEqual(expectedNames);
});

it('names the file after its subject and range, without path characters', async () => {
  await plant.updateDocument('departments', plant.assembly.id, { name: 'Çelik / Line 2: "A"' });
  await plant.addShift();

  const { file } = await exportCsv(plant.manager, {
    scope: 'department',
    departmentId: plant.assembly.id,
  });

  expect(file.fileName).toBe('shifts-çelik-line-2-a-2027-03-08-to-2027-03-14.csv');
});

it('returns no file for an empty range', async () => {
  expect(await exportCsv(plant.worker)).toEqual({ file: null, shiftCount: 0, draftCount: 0 });
});

it.each([
  [{ scope: 'department' }, 'departmentId'],
  [{ scope: 'site' }, 'siteId'],
  [{ format: 'pdf' }, 'format'],
  [{ toDate: '2028-03-08' }, 'toDate'],
])('rejects %j and names %s', async (fields, fieldName) => {
  await expect(exportCsv(plant.worker, fields)).rejects.toMatchObject({
    code: 'invalidInput',
    details: { issues: [{ path: [fieldName] }] },
  });
});
