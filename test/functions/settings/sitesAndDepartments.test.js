import { LIMITS } from '@rotaline/domain';
import { range } from 'es-toolkit';

import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function saveDepartment(fields, caller = plant.manager) {
  return callAs(caller, 'saveDepartment', {
    departmentId: 'dispatch',
    siteId: plant.site.id,
    name: 'Dispatch',
    ...fields,
  });
}

function saveSite(fields, caller = plant.manager) {
  return callAs(caller, 'saveSite', { siteId: 'hull', name: 'Hull', ...fields });
}

describe('saveDepartment', () => {
  it('creates a department', async () => {
    await saveDepartment();

    expect(await plant.findDocument('departments', 'dispatch')).toEqual({
      id: 'dispatch',
      siteId: plant.site.id,
      name: 'Dispatch',
      archived: false,
    });
  });

  it('writes one audit entry when the call is repeated', async () => {
    await saveDepartment();
    await saveDepartment();

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { eventName: 'departmentCreated', departmentId: 'dispatch' },
    ]);
  });

  it('audits a rename with both names', async () => {
    await saveDepartment({ departmentId: plant.packing.id });

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { action: 'update', before: { name: 'Packing' }, after: { name: 'Dispatch' } },
    ]);
  });

  it('rejects a name that the site already uses in another case', async () => {
    await expect(saveDepartment({ name: 'PACKING' })).rejects.toMatchObject({ code: 'nameInUse' });
  });

  it('rejects the name of an archived department', async () => {
    await plant.updateDocument('departments', plant.packing.id, { archived: true });

    await expect(saveDepartment({ name: 'Packing' })).rejects.toMatchObject({
      code: 'nameArchived',
    });
  });

  it('accepts a name that only another site uses', async () => {
    await saveSite();

    await saveDepartment({ siteId: 'hull', name: 'Packing' });

    expect(await plant.findDocument('departments', 'dispatch')).toMatchObject({ name: 'Packing' });
  });

  it('rejects a move to another site', async () => {
    await saveSite();

    await expect(
      saveDepartment({ departmentId: plant.packing.id, siteId: 'hull' }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  it('rejects an archived site', async () => {
    await plant.updateDocument('sites', plant.site.id, { archived: true });

    await expect(saveDepartment()).rejects.toMatchObject({ code: 'siteArchived' });
  });

  it('rejects a department above the limit', async () => {
    const departments = range(LIMITS.departmentCount - 2).map((index) => ({
      ...plant.packing,
      id: `line${index}`,
      name: `Line ${index}`,
    }));
    await plant.addDocuments('departments', departments);

    await expect(saveDepartment()).rejects.toMatchObject({
      details: { limitName: 'departmentCount' },
    });
  });

  it('rejects a blank name', async () => {
    await expect(saveDepartment({ name: ' ' })).rejects.toMatchObject({
      details: { issues: [{ path: ['name'] }] },
    });
  });

  it('rejects a supervisor', async () => {
    await expect(saveDepartment({}, plant.supervisor)).rejects.toMatchObject({
      code: 'roleForbidden',
    });
  });
});

describe('saveSite', () => {
  it('creates a site', async () => {
    await saveSite();

    expect(await plant.findDocument('sites', 'hull')).toEqual({
      id: 'hull',
      orgId: plant.orgId,
      name: 'Hull',
      archived: false,
    });
  });

  it('accepts a rename that changes only the case', async () => {
    await saveSite({ siteId: plant.site.id, name: 'LEEDS' });

    expect(await plant.listDocuments('sites')).toMatchObject([{ name: 'LEEDS' }]);
  });

  it('rejects the name of another site', async () => {
    await expect(saveSite({ name: 'Leeds' })).rejects.toMatchObject({ code: 'nameInUse' });
  });

  it('rejects a supervisor', async () => {
    await expect(saveSite({}, plant.supervisor)).rejects.toMatchObject({ code: 'roleForbidden' });
  });
});
