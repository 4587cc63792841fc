import { createTestId, NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { findMembership } from './findMembership.js';

let plant;
let members;

beforeEach(async () => {
  plant = await createTestPlant();
  members = [plant.worker];
});

function removeWorker() {
  return callAs(plant.manager, 'removeMember', { memberId: plant.worker.id });
}

describe('removeMember', () => {
  it('ends the access of the member', async () => {
    await removeWorker();

    await expect(callAs(plant.worker, 'submitRequest')).rejects.toMatchObject({
      code: 'memberInactive',
    });
    expect(await findMembership(plant, plant.worker.id)).toBeUndefined();
  });

  it('opens future shifts and deletes their assignments', async () => {
    const shift = await plant.addShift({ members, startDate: '2027-03-09' });

    await removeWorker();

    expect(await plant.findShift(shift)).toMatchObject({ memberIds: [], isOpen: true });
    expect(await plant.listDocuments('assignments')).toEqual([]);
  });

  it('keeps the assignments of past and running shifts', async () => {
    await plant.addShifts([
      { members, startDate: '2027-03-01' },
      { members, startDate: '2027-03-08', ...NIGHT_TIMES },
    ]);

    await removeWorker();

    expect(await plant.listDocuments('assignments')).toHaveLength(2);
  });

  it('cancels pending requests', async () => {
    const shift = await plant.addShift({ members });
    await callAs(plant.worker, 'submitRequest', {
      requestId: createTestId(),
      type: 'cover',
      shiftId: shift.id,
      reason: '',
    });

    await removeWorker();

    expect(await plant.listDocuments('requests')).toMatchObject([
      { status: 'cancelled', closeCause: 'memberRemoved' },
    ]);
  });

  it('removes the member from their teams', async () => {
    await plant.addDocument('teams', { memberIds: [plant.worker.id, plant.supervisor.id] });

    await removeWorker();

    expect(await plant.listDocuments('teams')).toMatchObject([
      { memberIds: [plant.supervisor.id] },
    ]);
  });

  it.each(['availability', 'deviceTokens'])(
    'deletes only the %s of the member',
    async (collectionName) => {
      await plant.addDocument(collectionName, { memberId: plant.worker.id });
      const otherDocument = await plant.addDocument(collectionName, {
        memberId: plant.supervisor.id,
      });

      await removeWorker();

      expect(await plant.listDocuments(collectionName)).toEqual([otherDocument]);
    },
  );

  it('finishes an interrupted removal', async () => {
    await plant.addShift({ members });
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });

    expect(await removeWorker()).toEqual({ shiftCount: 1 });
  });

  it('audits the removal and its shifts once when the call is retried', async () => {
    await plant.addShift({ members });
    await removeWorker();

    await removeWorker();

    const entries = await plant.listDocuments('auditEntries');
    expect(entries.map(({ eventName }) => eventName).sort()).toEqual([
      'memberRemoved',
      'removedMemberUnassigned',
    ]);
  });

  it.each(['removeMember', 'previewMemberRemoval'])('%s rejects the last manager', async (name) => {
    await expect(callAs(plant.manager, name, { memberId: plant.manager.id })).rejects.toMatchObject(
      { code: 'lastManager' },
    );
  });
});

describe('previewMemberRemoval', () => {
  it('counts future drafts and published shifts, and no cancelled or past ones', async () => {
    await plant.addShifts([
      { members },
      { members, startDate: '2027-09-01', status: 'draft' },
      { members, startDate: '2027-03-11', status: 'cancelled' },
      { members, startDate: '2027-03-01' },
    ]);

    expect(
      await callAs(plant.manager, 'previewMemberRemoval', { memberId: plant.worker.id }),
    ).toEqual({ shiftCount: 2 });
  });
});
