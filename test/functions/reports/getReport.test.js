import { range } from 'es-toolkit';

import { parseCsvFile } from '../../support/exportFiles.js';
import {
  createTestClaim,
  createTestId,
  createTestLeave,
  createTimedAbsence,
} from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { list45HourWeekFields, TEST_WEEK } from '../../support/reportFactories.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function getReport(fields, caller = plant.supervisor) {
  return callAs(caller, 'getReport', {
    ...TEST_WEEK,
    departmentIds: [plant.assembly.id],
    ...fields,
  });
}

async function getRow(member, fields) {
  const { rows } = await getReport(fields);
  return rows.find((row) => row.memberId === member.id);
}

function addDepartments(count) {
  const departments = range(count).map((index) => ({
    id: createTestId(),
    siteId: plant.site.id,
    name: `Line ${index}`,
    archived: false,
  }));
  return plant.addDocuments('departments', departments);
}

describe.each([
  ['a large share of the departments', 0],
  ['a small share of the departments', 8],
])('getReport for %s', (_, extraDepartmentCount) => {
  beforeEach(() => addDepartments(extraDepartmentCount));

  it('counts hours before fromDate and in other departments toward overtime', async () => {
    const [mondayFields, ...otherFields] = list45HourWeekFields(plant.worker);
    await plant.addShifts([{ ...mondayFields, departmentId: plant.packing.id }, ...otherFields]);

    expect(await getRow(plant.worker, { fromDate: '2027-03-12' })).toMatchObject({
      rosteredHours: 9,
      overtimeHours: 5,
    });
  });

  it('subtracts time missed before fromDate from overtime', async () => {
    await plant.addShifts(list45HourWeekFields(plant.worker));
    await plant.addDocument(
      'requests',
      createTimedAbsence({ member: plant.worker, fromTime: '14:00', toTime: '17:00' }),
    );

    expect(await getRow(plant.worker, { fromDate: '2027-03-12' })).toMatchObject({
      overtimeHours: 2,
    });
  });

  it('includes the claim of a member who has moved to another department', async () => {
    const member = await plant.addMember({ departmentIds: [plant.packing.id] });
    await plant.addDocument(
      'requests',
      createTestClaim({ member, departmentIds: [plant.assembly.id] }),
    );

    expect(await getRow(member)).toMatchObject({ claimedHours: 1.5 });
  });

  it('includes the holiday that displaced a borrowed member', async () => {
    const member = await plant.addMember({ departmentIds: [plant.packing.id] });
    const shift = await plant.addShift();
    await plant.addDocument(
      'requests',
      createTestLeave({ member, fromDate: shift.startDate, displacedShiftIds: [shift.id] }),
    );

    expect(await getRow(member)).toMatchObject({ holidayHours: 8 });
  });

  it('includes the time that a borrowed member missed', async () => {
    const member = await plant.addMember({ departmentIds: [plant.packing.id] });
    await plant.addShift({ members: [member] });
    await plant.addDocument(
      'requests',
      createTimedAbsence({ member, fromTime: '11:00', toTime: '14:00' }),
    );

    expect(await getRow(member)).toMatchObject({ rosteredHours: 5, absenceHours: 3 });
  });

  it('keeps the past hours of a removed member', async () => {
    await plant.addShift({ startDate: '2027-03-08', members: [plant.worker] });
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });

    expect(await getRow(plant.worker)).toMatchObject({ rosteredHours: 8 });
  });

  it('counts drafts, understaffed shifts and utilisation', async () => {
    await plant.addShifts([{ members: [plant.worker], requiredCount: 2 }, { status: 'draft' }]);

    expect(await getReport()).toMatchObject({
      draftCount: 1,
      understaffedShiftCount: 1,
      overrideCount: 0,
      utilisationPercent: 10,
    });
  });
});

describe('getReport', () => {
  it('covers more than 30 departments', async () => {
    const departmentIds = (await addDepartments(31)).map((department) => department.id);
    await plant.addShifts(departmentIds.map((departmentId) => ({ departmentId })));

    expect(await getReport({ departmentIds }, plant.manager)).toMatchObject({ shiftCount: 31 });
  });

  it('returns a CSV with the figures of each row', async () => {
    const member = await plant.addMember({ name: 'Çağrı', employeeNumber: 'E-17' });
    await plant.addShifts(list45HourWeekFields(member));
    await plant.addDocument('requests', createTestClaim({ member, hours: 1.25 }));

    const { file } = await getReport();

    expect(file.fileName).toBe('hours-assembly-2027-03-08-to-2027-03-14.csv');
    expect(parseCsvFile(file).map((row) => row.Name)).toEqual(['Asha Patel', 'Çağrı', 'Nina Cole']);
    expect(parseCsvFile(file)[1]).toEqual({
      'Employee number': 'E-17',
      Name: 'Çağrı',
      'Contract hours per week': '40.0',
      'Rostered hours': '45.0',
      'Rostered overtime hours': '5.0',
      'Claimed overtime hours': '1.25',
      'Total overtime hours': '6.25',
      'Holiday hours': '0.0',
      'Absence hours': '0.0',
    });
  });

  it('omits the reason for an absence', async () => {
    await plant.addShift({ members: [plant.worker] });
    await plant.addDocument(
      'requests',
      createTimedAbsence({
        member: plant.worker,
        fromTime: '11:00',
        toTime: '14:00',
        reason: 'Migraine',
      }),
    );

    const report = await getReport();

    expect(report.totals.absenceHours).toBe(3);
    expect(JSON.stringify(report)).not.toContain('Migraine');
  });

  it('rejects a worker', async () => {
    await expect(getReport({}, plant.worker)).rejects.toMatchObject({ code: 'roleForbidden' });
  });

  it('rejects a department of another supervisor', async () => {
    await expect(getReport({ departmentIds: [plant.packing.id] })).rejects.toMatchObject({
      code: 'departmentForbidden',
    });
  });

  it('rejects an unknown department', async () => {
    await expect(getReport({ departmentIds: ['unknown'] }, plant.manager)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it.each([
    ['2027-03-07', 'toDate: rangeReversed'],
    ['2028-03-08', 'toDate: rangeTooLong'],
  ])('rejects toDate %s', async (toDate, message) => {
    await expect(getReport({ toDate })).rejects.toMatchObject({ code: 'invalidInput', message });
  });
});
