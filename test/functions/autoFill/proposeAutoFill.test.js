import {
  createTestLeave,
  createUnavailableDay,
  LATE_TIMES,
  NIGHT_TIMES,
} from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

function proposeWeek(fields, caller = plant.supervisor) {
  return callAs(caller, 'proposeAutoFill', {
    departmentIds: [plant.assembly.id],
    fromDate: '2027-03-08',
    toDate: '2027-03-14',
    ...fields,
  });
}

function createExpectedRefusal(name) {
  return { assignments: [], unfilledShifts: [{ reasons: [{ name, memberCount: 1 }] }] };
}

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('proposeAutoFill', () => {
  it('proposes a member of the department for a vacant draft', async () => {
    const shift = await plant.addShift({ status: 'draft' });

    expect(await proposeWeek()).toMatchObject({
      assignments: [{ shiftId: shift.id, memberId: plant.worker.id, weekMinutes: 480 }],
      shifts: [{ id: shift.id, name: 'Early', assignedCount: 0 }],
      members: [{ id: plant.worker.id, name: 'Asha Patel' }],
    });
  });

  it('does not change the shift', async () => {
    const shift = await plant.addShift();

    await proposeWeek();

    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('ignores shifts that have started, are full, or are outside the selection', async () => {
    await plant.addShifts([
      { startDate: '2027-03-08', ...NIGHT_TIMES },
      { members: [plant.supervisor] },
      { startDate: '2027-03-15' },
      { departmentId: plant.packing.id },
    ]);

    expect(await proposeWeek()).toEqual({
      assignments: [],
      unfilledShifts: [],
      shifts: [],
      members: [],
    });
  });

  it('respects a shift in another department before the range', async () => {
    const lateShift = { startDate: '2027-03-09', ...LATE_TIMES, members: [plant.worker] };
    await plant.addShifts([{}, { ...lateShift, departmentId: plant.packing.id }]);

    expect(await proposeWeek({ fromDate: '2027-03-10' })).toMatchObject(
      createExpectedRefusal('minRestHours'),
    );
  });

  it('respects approved leave', async () => {
    await plant.addShift();
    await plant.addDocument(
      'requests',
      createTestLeave({ member: plant.worker, fromDate: '2027-03-10' }),
    );

    expect(await proposeWeek()).toMatchObject(createExpectedRefusal('approvedLeave'));
  });

  it('does not return a member to a shift that they left through a cover request', async () => {
    const shift = await plant.addShift();
    const fields = {
      member: plant.worker,
      fromDate: '2027-03-10',
      type: 'cover',
      shiftId: shift.id,
    };
    await plant.addDocument('requests', createTestLeave(fields));

    expect(await proposeWeek()).toMatchObject(createExpectedRefusal('excluded'));
  });

  it('adds no overtime when allowOvertime is false', async () => {
    await plant.addShift();
    await plant.updateDocument('constraints', 'current', { overtimeAfterHoursWeek: 7 });

    expect(await proposeWeek({ allowOvertime: false })).toMatchObject(
      createExpectedRefusal('overtime'),
    );
  });

  it('marks a suggestion outside stored availability', async () => {
    await plant.addShift();
    await plant.addDocument('availability', createUnavailableDay(plant.worker, 2));

    expect(await proposeWeek()).toMatchObject({ assignments: [{ isOutsideAvailability: true }] });
  });

  it('accepts 56 days', async () => {
    await expect(proposeWeek({ toDate: '2027-05-02' })).resolves.toMatchObject({ shifts: [] });
  });

  it('rejects 57 days and names toDate', async () => {
    await expect(proposeWeek({ toDate: '2027-05-03' })).rejects.toMatchObject({
      code: 'invalidInput',
      message: expect.stringContaining('toDate'),
    });
  });

  it('rejects another supervisor’s department', async () => {
    await expect(proposeWeek({ departmentIds: [plant.packing.id] })).rejects.toMatchObject({
      code: 'departmentForbidden',
    });
  });

  it('rejects a worker', async () => {
    await expect(proposeWeek({}, plant.worker)).rejects.toMatchObject({ code: 'roleForbidden' });
  });
});
