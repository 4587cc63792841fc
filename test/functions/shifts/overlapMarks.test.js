import { DAY_TIMES, LATE_TIMES, NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { deleteShiftAs, updateShiftAs } from '../../support/shifts.js';

describe('overlappingMemberIds', () => {
  let plant;
  let earlyShift;
  let dayShift;

  beforeEach(async () => {
    plant = await createTestPlant();
    earlyShift = await plant.addShift({ members: [plant.worker] });
    dayShift = await plant.addShift({
      ...DAY_TIMES,
      departmentId: plant.packing.id,
      members: [plant.worker],
    });
  });

  async function getMarks(shift) {
    return (await plant.findShift(shift)).overlappingMemberIds;
  }

  function unassignFromEarlyShift() {
    return callAs(plant.supervisor, 'unassign', {
      shiftId: earlyShift.id,
      memberId: plant.worker.id,
    });
  }

  it('is set on both shifts', async () => {
    expect([await getMarks(earlyShift), await getMarks(dayShift)]).toEqual([
      [plant.worker.id],
      [plant.worker.id],
    ]);
  });

  it('is cleared on both shifts when the member leaves one', async () => {
    await unassignFromEarlyShift();

    expect([await getMarks(earlyShift), await getMarks(dayShift)]).toEqual([[], []]);
  });

  it('stays on a shift that still overlaps a third one', async () => {
    await plant.addShift({ ...LATE_TIMES, members: [plant.worker] });

    await unassignFromEarlyShift();

    expect(await getMarks(dayShift)).toEqual([plant.worker.id]);
  });

  it('is cleared when the other shift is cancelled', async () => {
    await deleteShiftAs(plant.supervisor, earlyShift);

    expect(await getMarks(dayShift)).toEqual([]);
  });

  it('is cleared when the other shift moves to another date', async () => {
    await updateShiftAs(plant.supervisor, earlyShift, { startDate: '2027-03-20' });

    expect(await getMarks(dayShift)).toEqual([]);
  });

  it('is set across midnight', async () => {
    const nightShift = await plant.addShift({
      ...NIGHT_TIMES,
      endTime: '07:00',
      startDate: '2027-03-09',
      members: [plant.worker],
    });

    expect(await getMarks(nightShift)).toEqual([plant.worker.id]);
  });
});
