import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

const ANY_TIME = { mode: 'any' };

describe('saveAvailability', () => {
  let plant;

  beforeEach(async () => {
    plant = await createTestPlant();
  });

  function saveWednesday(wednesday) {
    const days = [ANY_TIME, ANY_TIME, wednesday, ...Array(4).fill(ANY_TIME)];
    return callAs(plant.manager, 'saveAvailability', { memberId: plant.worker.id, days });
  }

  it('makes assign warn about a shift outside the saved times', async () => {
    const shift = await plant.addShift();
    await saveWednesday({ mode: 'only', periods: [{ startTime: '14:00', endTime: '22:00' }] });

    const { warnings } = await callAs(plant.supervisor, 'assign', {
      shiftId: shift.id,
      memberId: plant.worker.id,
    });

    expect(warnings).toMatchObject([{ ruleName: 'availability' }]);
  });

  it('deletes the previous rows', async () => {
    await saveWednesday({ mode: 'none' });

    await saveWednesday(ANY_TIME);

    expect(await plant.listDocuments('availability')).toEqual([]);
  });

  it('writes one audit entry when the call is retried', async () => {
    await saveWednesday({ mode: 'none' });

    await saveWednesday({ mode: 'none' });

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { before: { wednesday: { mode: 'any' } }, after: { wednesday: { mode: 'none' } } },
    ]);
  });

  it('rejects a period whose times are equal', async () => {
    await expect(
      saveWednesday({ mode: 'only', periods: [{ startTime: '14:00', endTime: '14:00' }] }),
    ).rejects.toThrow('days.2.periods.0.endTime: emptyPeriod');
  });
});
