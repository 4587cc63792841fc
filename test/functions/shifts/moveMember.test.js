import { DAY_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function moveWorker(source, target) {
  return callAs(plant.supervisor, 'assign', {
    memberId: plant.worker.id,
    fromShiftId: source.id,
    shiftId: target.id,
  });
}

describe('assign with fromShiftId', () => {
  it('does not count the source shift', async () => {
    const [source, target] = await plant.addShifts([{ members: [plant.worker] }, DAY_TIMES]);

    await moveWorker(source, target);

    expect(await plant.listDocuments('assignments')).toMatchObject([{ shiftId: target.id }]);
  });

  it('sends one notification for the move', async () => {
    const [source, target] = await plant.addShifts([{ members: [plant.worker] }, DAY_TIMES]);

    await moveWorker(source, target);

    expect(await plant.listDocuments('notifications')).toMatchObject([
      { type: 'shiftMoved', shiftId: target.id },
    ]);
  });

  it('rejects a source shift that the member has left', async () => {
    const [source, target] = await plant.addShifts([{ members: [] }, DAY_TIMES]);

    await expect(moveWorker(source, target)).rejects.toMatchObject({
      code: 'staleShift',
    });
  });

  it('rejects a source shift in a department that the caller cannot edit', async () => {
    const [source, target] = await plant.addShifts([
      { members: [plant.worker], departmentId: plant.packing.id },
      DAY_TIMES,
    ]);

    await expect(moveWorker(source, target)).rejects.toMatchObject({
      code: 'departmentForbidden',
    });
  });
});
