import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('setShiftOpen', () => {
  function openShift(shift) {
    return callAs(plant.supervisor, 'setShiftOpen', { shiftId: shift.id, isOpen: true });
  }

  it('opens an understaffed shift', async () => {
    await openShift(await plant.addShift({ requiredCount: 2, members: [plant.worker] }));

    expect(await plant.listDocuments('shifts')).toMatchObject([{ isOpen: true }]);
  });

  it('rejects a full shift', async () => {
    await expect(
      openShift(await plant.addShift({ requiredCount: 1, members: [plant.worker] })),
    ).rejects.toMatchObject({ code: 'shiftFull' });
  });
});
