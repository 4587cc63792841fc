import { createTestClaim, createTestLeave } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { TEST_WEEK } from '../../support/reportFactories.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function getMemberReport(department) {
  return callAs(plant.supervisor, 'getMemberReport', {
    ...TEST_WEEK,
    departmentIds: [department.id],
    memberId: plant.worker.id,
  });
}

it('lists the member’s assigned shifts, claims and displaced shifts', async () => {
  const member = plant.worker;
  const [assignedShift, displacedShift] = await plant.addShifts([
    { startDate: '2027-03-09', members: [member] },
    { startDate: '2027-03-11' },
  ]);
  await plant.addDocuments('requests', [
    createTestClaim({ member, date: '2027-03-10' }),
    createTestLeave({ member, fromDate: '2027-03-11', displacedShiftIds: [displacedShift.id] }),
  ]);

  const { weeks } = await getMemberReport(plant.assembly);

  expect(weeks[0].lineItems).toMatchObject([
    { shift: { id: assignedShift.id }, rosteredHours: 8 },
    { shift: null, claimedHours: 1.5 },
    { shift: { id: displacedShift.id }, holidayHours: 8 },
  ]);
});

it('rejects a department of another supervisor', async () => {
  await expect(getMemberReport(plant.packing)).rejects.toMatchObject({
    code: 'departmentForbidden',
  });
});
