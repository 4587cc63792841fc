import { NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function callForAssembly(name, caller = plant.manager) {
  return callAs(caller, name, {
    departmentId: plant.assembly.id,
    departmentIds: [plant.assembly.id],
    siteId: plant.site.id,
  });
}

async function listArchivedNames() {
  const entities = [
    ...(await plant.listDocuments('sites')),
    ...(await plant.listDocuments('departments')),
  ];
  return entities
    .filter(({ archived }) => archived)
    .map(({ name }) => name)
    .sort();
}

describe('archiveDepartment', () => {
  it('archives only that department', async () => {
    await callForAssembly('archiveDepartment');

    expect(await listArchivedNames()).toEqual(['Assembly']);
  });

  it('cancels a published shift that is more than a year ahead', async () => {
    const shift = await plant.addShift({ startDate: '2028-06-01' });

    await callForAssembly('archiveDepartment');

    expect((await plant.findShift(shift)).status).toBe('cancelled');
  });

  it('keeps a shift that is running', async () => {
    const shift = await plant.addShift({ ...NIGHT_TIMES, startDate: '2027-03-08' });

    await callForAssembly('archiveDepartment');

    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('writes one audit entry when the call is repeated', async () => {
    await callForAssembly('archiveDepartment');
    await callForAssembly('archiveDepartment');

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { eventName: 'departmentArchived' },
    ]);
  });
});

describe('restoreDepartment', () => {
  it('restores the department', async () => {
    await callForAssembly('archiveDepartment');

    await callForAssembly('restoreDepartment');

    expect(await listArchivedNames()).toEqual([]);
  });

  it('rejects a department of an archived site', async () => {
    await callForAssembly('archiveSite');

    await expect(callForAssembly('restoreDepartment')).rejects.toMatchObject({
      code: 'siteArchived',
    });
  });
});

describe('archiveSite', () => {
  it('archives the site and its departments', async () => {
    await callForAssembly('archiveSite');

    expect(await listArchivedNames()).toEqual(['Assembly', 'Leeds', 'Packing']);
  });

  it('cancels the future shifts of every department', async () => {
    await plant.addShifts([{}, { departmentId: plant.packing.id }]);

    await callForAssembly('archiveSite');

    expect(await plant.listDocuments('shifts')).toMatchObject([
      { status: 'cancelled' },
      { status: 'cancelled' },
    ]);
  });
});

describe('restoreSite', () => {
  it('leaves a department archived that was archived before the site', async () => {
    await callForAssembly('archiveDepartment');
    await callForAssembly('archiveSite');

    await callForAssembly('restoreSite');

    expect(await listArchivedNames()).toEqual(['Assembly']);
  });
});

it.each(['previewArchive', 'archiveDepartment', 'restoreDepartment', 'archiveSite', 'restoreSite'])(
  '%s rejects a supervisor',
  async (name) => {
    await expect(callForAssembly(name, plant.supervisor)).rejects.toMatchObject({
      code: 'roleForbidden',
    });
  },
);
