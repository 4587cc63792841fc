import { range, sumBy } from 'es-toolkit';

import { FROZEN_NOW } from '../../support/emulators.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { findMembership } from './findMembership.js';

const STAFF_CSV = `Name,Employee number,Department,Skills,Hours
Tom Reid,0042,Dispatch,Forklift,37.5
Mei Lin,,Packing,forklift,20
Raj Shah,0044,Packing,,lots`;

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function callImport(name, text, fields) {
  return callAs(plant.manager, name, {
    siteId: plant.site.id,
    text,
    ...fields,
  });
}

function createWorkerCsv(header, cell) {
  return `Name,Email,${header}\nAsha Patel,${plant.worker.email},${cell}`;
}

describe('previewStaffImport', () => {
  it('lists new people, new departments and errors without writing', async () => {
    const preview = await callImport('previewStaffImport', STAFF_CSV);

    expect(preview).toMatchObject({
      additions: [{ name: 'Tom Reid', departments: ['Dispatch'] }, { name: 'Mei Lin' }],
      newDepartments: [{ name: 'Dispatch', siteName: 'Leeds', isNewSite: false }],
      errors: [{ code: 'invalidHours', rowNumber: 4, columnName: 'Hours' }],
    });
    expect(await plant.listDocuments('members')).toHaveLength(3);
  });

  it('lists an update with its old and new values', async () => {
    const { updates } = await callImport(
      'previewStaffImport',
      createWorkerCsv('Department', 'Packing'),
    );

    expect(updates).toEqual([
      {
        rowNumber: 2,
        name: 'Asha Patel',
        before: { departments: ['Assembly'] },
        after: { departments: ['Packing'] },
      },
    ]);
  });
});

describe('importStaff', () => {
  it('creates the valid rows with their departments and skills', async () => {
    const result = await callImport('importStaff', STAFF_CSV);

    const member = (await plant.listDocuments('members')).find(({ name }) => name === 'Tom Reid');
    expect(result).toEqual({ addedCount: 2, updatedCount: 0 });
    expect(member).toMatchObject({
      employeeNumber: '0042',
      contractHoursWeek: 37.5,
      orgId: plant.orgId,
    });
    expect(await plant.findDocument('departments', member.departmentIds[0])).toMatchObject({
      name: 'Dispatch',
    });
    expect(await plant.listDocuments('skills')).toMatchObject([
      { name: 'Forklift', memberCount: 2 },
    ]);
  });

  it('changes nothing when the same file is imported again', async () => {
    await callImport('importStaff', STAFF_CSV);

    const result = await callImport('importStaff', STAFF_CSV);

    const entries = await plant.listDocuments('auditEntries');
    expect(result).toEqual({ addedCount: 0, updatedCount: 0 });
    expect(entries.map(({ eventName }) => eventName).sort()).toEqual([
      'departmentCreated',
      'staffImported',
    ]);
  });

  it('creates nothing twice when two imports run concurrently', async () => {
    await Promise.allSettled([
      callImport('importStaff', STAFF_CSV),
      callImport('importStaff', STAFF_CSV),
    ]);

    expect(await plant.listDocuments('members')).toHaveLength(5);
    expect(await plant.listDocuments('departments')).toHaveLength(3);
  });

  it('audits an update with its old and new values', async () => {
    await callImport('importStaff', createWorkerCsv('Hours', '20'));

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { before: { contractHoursWeek: 40 }, after: { contractHoursWeek: 20 } },
    ]);
  });

  it.each([
    ['worker', false],
    ['manager', true],
  ])('stores the appRole %s when isConfirmed is %s', async (expectedRole, isConfirmed) => {
    await callImport('importStaff', createWorkerCsv('App role', 'Manager'), {
      roleChangeMemberIds: isConfirmed ? [plant.worker.id] : [],
    });

    expect((await plant.findDocument('members', plant.worker.id)).appRole).toBe(expectedRole);
  });

  it('copies a new name to the shifts of the member', async () => {
    const shift = await plant.addShift({ members: [plant.worker] });

    await callImport('importStaff', `Name,Email\nAsha Reid,${plant.worker.email}`);

    expect((await plant.findShift(shift)).memberNames).toEqual({ [plant.worker.id]: 'Asha Reid' });
  });

  it('withdraws the invitation of a member whose address changes', async () => {
    const { id } = await plant.addMember({
      employeeNumber: '7',
      status: 'invited',
      invitedAt: FROZEN_NOW,
    });

    await callImport('importStaff', 'Name,ID,Email\nAsha Patel,7,new@example.com');

    expect(await findMembership(plant, id)).toBeUndefined();
  });

  it('finishes an interrupted import of several chunks', async () => {
    const lines = ['Name,Skills', ...range(700).map((index) => `Person ${index},Forklift`)];
    await callImport('importStaff', lines.slice(0, 100).join('\n'));

    await callImport('importStaff', lines.join('\n'));

    expect(
      sumBy(await plant.listDocuments('auditEntries'), (entry) => entry.messageParams.count),
    ).toBe(700);
    expect(await plant.listDocuments('skills')).toMatchObject([{ memberCount: 700 }]);
  });
});
