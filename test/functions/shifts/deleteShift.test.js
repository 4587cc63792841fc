import { createTestPlant } from '../../support/plant.js';
import { deleteShiftAs } from '../../support/shifts.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('deleteShift', () => {
  function deleteShift(shift) {
    return deleteShiftAs(plant.supervisor, shift);
  }

  it.each(['shifts', 'assignments'])('removes a draft from %s', async (collectionName) => {
    await deleteShift(await plant.addShift({ status: 'draft', members: [plant.worker] }));

    expect(await plant.listDocuments(collectionName)).toEqual([]);
  });

  it('cancels a published shift', async () => {
    await deleteShift(await plant.addShift());

    expect(await plant.listDocuments('shifts')).toMatchObject([{ status: 'cancelled' }]);
  });

  it('notifies the members of a published shift', async () => {
    await deleteShift(await plant.addShift({ members: [plant.worker] }));

    expect(await plant.listDocuments('notifications')).toMatchObject([
      { type: 'shiftCancelled', memberId: plant.worker.id },
    ]);
  });

  it('rejects a stale expectedUpdatedAt', async () => {
    const shift = await plant.addShift();

    await expect(deleteShift({ ...shift, updatedAt: shift.updatedAt - 1 })).rejects.toMatchObject({
      code: 'staleShift',
    });
  });
});
