import { NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function callForClosure(name, fields, caller = plant.supervisor) {
  return callAs(caller, name, {
    closureId: 'shutdown',
    name: 'Shutdown',
    departmentIds: [plant.assembly.id],
    fromDate: '2027-03-10',
    toDate: '2027-03-11',
    ...fields,
  });
}

describe('previewClosure', () => {
  it('counts published shifts, drafts and distinct members', async () => {
    await plant.addShifts([
      { members: [plant.worker] },
      { members: [plant.worker], startDate: '2027-03-11' },
      { members: [plant.supervisor], status: 'draft' },
      { status: 'cancelled' },
    ]);

    expect(await callForClosure('previewClosure')).toEqual({
      publishedCount: 2,
      draftCount: 1,
      memberCount: 1,
    });
  });

  it('counts nothing for a range in the past', async () => {
    await plant.addShift({ startDate: '2027-03-01' });

    expect(
      await callForClosure('previewClosure', { fromDate: '2027-03-01', toDate: '2027-03-02' }),
    ).toMatchObject({ publishedCount: 0 });
  });
});

describe('createClosure', () => {
  it('stores the closure', async () => {
    await callForClosure('createClosure');

    expect(await plant.listDocuments('departmentClosures')).toEqual([
      {
        id: 'shutdown',
        name: 'Shutdown',
        departmentIds: [plant.assembly.id],
        fromDate: '2027-03-10',
        toDate: '2027-03-11',
      },
    ]);
  });

  it('cancels published shifts on both boundary dates', async () => {
    await plant.addShifts([{}, { ...NIGHT_TIMES, startDate: '2027-03-11' }]);

    await callForClosure('createClosure');

    expect(await plant.listDocuments('shifts')).toMatchObject([
      { status: 'cancelled' },
      { status: 'cancelled' },
    ]);
  });

  it('deletes drafts', async () => {
    await plant.addShift({ status: 'draft' });

    await callForClosure('createClosure');

    expect(await plant.listDocuments('shifts')).toEqual([]);
  });

  it('sends a member one notification for all their shifts', async () => {
    await plant.addShifts([
      { members: [plant.worker] },
      { members: [plant.worker], startDate: '2027-03-11' },
    ]);

    await callForClosure('createClosure');

    expect(await plant.listDocuments('notifications')).toMatchObject([
      { memberId: plant.worker.id, type: 'shiftsCancelled' },
    ]);
  });

  it('keeps a night shift that starts the day before', async () => {
    const shift = await plant.addShift({ ...NIGHT_TIMES, startDate: '2027-03-09' });

    await callForClosure('createClosure');

    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('keeps a shift that has started', async () => {
    const shift = await plant.addShift({ startDate: '2027-03-09', startTime: '05:00' });

    await callForClosure('createClosure', { fromDate: '2027-03-09' });

    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('keeps the shifts of other departments', async () => {
    const shift = await plant.addShift({ departmentId: plant.packing.id });

    await callForClosure('createClosure');

    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('writes one audit entry per department when the call is repeated', async () => {
    const departmentIds = [plant.assembly.id, plant.packing.id].sort();

    await callForClosure('createClosure', { departmentIds }, plant.manager);
    await callForClosure('createClosure', { departmentIds }, plant.manager);

    const entries = await plant.listDocuments('auditEntries');
    expect(entries.map(({ departmentId }) => departmentId).sort()).toEqual(departmentIds);
  });

  it('rejects a toDate before fromDate', async () => {
    await expect(callForClosure('createClosure', { toDate: '2027-03-09' })).rejects.toMatchObject({
      details: { issues: [{ path: ['toDate'] }] },
    });
  });
});

describe('deleteClosure', () => {
  it('deletes the closure', async () => {
    await callForClosure('createClosure');

    await callForClosure('deleteClosure');

    expect(await plant.listDocuments('departmentClosures')).toEqual([]);
  });

  it('writes one audit entry when the call is repeated', async () => {
    await callForClosure('createClosure');

    await callForClosure('deleteClosure');
    await callForClosure('deleteClosure');

    const entries = await plant.listDocuments('auditEntries');
    expect(entries.filter(({ eventName }) => eventName === 'closureDeleted')).toHaveLength(1);
  });

  it('rejects a supervisor of only some of its departments', async () => {
    await callForClosure(
      'createClosure',
      { departmentIds: [plant.assembly.id, plant.packing.id] },
      plant.manager,
    );

    await expect(callForClosure('deleteClosure')).rejects.toMatchObject({
      code: 'departmentForbidden',
    });
  });
});

it.each(['previewClosure', 'createClosure'])(
  '%s rejects a supervisor of another department',
  async (name) => {
    await expect(callForClosure(name, { departmentIds: [plant.packing.id] })).rejects.toMatchObject(
      { code: 'departmentForbidden' },
    );
  },
);

it.each(['previewClosure', 'createClosure', 'deleteClosure'])(
  '%s rejects a worker',
  async (name) => {
    await expect(callForClosure(name, {}, plant.worker)).rejects.toMatchObject({
      code: 'roleForbidden',
    });
  },
);
