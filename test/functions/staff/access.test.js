import { staffCallables } from '../../../functions/staff/callables.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

describe('staff callables', () => {
  let plant;

  beforeAll(async () => {
    plant = await createTestPlant();
  });

  it.each(Object.keys(staffCallables))('%s rejects a supervisor', async (name) => {
    await expect(
      callAs(plant.supervisor, name, { memberId: plant.worker.id }),
    ).rejects.toMatchObject({ code: 'roleForbidden' });
  });
});
