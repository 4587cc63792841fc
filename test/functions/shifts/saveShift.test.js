import { getViolationKey, HOUR_MS } from '@rotaline/domain';

import { createTestId, EARLY_TIMES, LATE_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { updateShiftAs } from '../../support/shifts.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function saveNewShift(fields) {
  return callAs(plant.supervisor, 'saveShift', {
    ...EARLY_TIMES,
    shiftId: createTestId(),
    departmentId: plant.assembly.id,
    startDate: '2027-03-10',
    requiredCount: 3,
    status: 'draft',
    ...fields,
  });
}

function updateShift(shift, fields, caller = plant.supervisor) {
  return updateShiftAs(caller, shift, fields);
}

describe('saveShift for a new shift', () => {
  it('converts the times in the time zone of the organisation', async () => {
    await saveNewShift({ startDate: '2027-06-07' });

    expect(await plant.listDocuments('shifts')).toMatchObject([
      { start: Date.parse('2027-06-07T05:00:00Z'), end: Date.parse('2027-06-07T13:00:00Z') },
    ]);
  });

  it('writes one audit entry when the call is repeated', async () => {
    await saveNewShift({ shiftId: 'repeated' });
    await saveNewShift({ shiftId: 'repeated' });

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { action: 'create', shiftId: 'repeated' },
    ]);
  });

  it('allows 12 wall-clock hours that last 13 h when the clocks go back', async () => {
    await saveNewShift({ startDate: '2027-10-30', startTime: '18:00', endTime: '06:00' });

    const [shift] = await plant.listDocuments('shifts');
    expect(shift.end - shift.start).toBe(13 * HOUR_MS);
  });

  it.each([
    ['endTime', { endTime: '06:00' }],
    ['maxShiftHours', { endTime: '18:01' }],
    ['breakMinutes', { breakMinutes: 480 }],
    ['requiredCount', { requiredCount: 0 }],
    ['startDate', { startDate: '2027-02-30' }],
    ['name', { name: ' ' }],
  ])('names %s when it rejects %j', async (fieldName, fields) => {
    await expect(saveNewShift(fields)).rejects.toThrow(fieldName);
  });

  it('rejects an archived department', async () => {
    await plant.updateDocument('departments', plant.assembly.id, { archived: true });

    await expect(saveNewShift()).rejects.toMatchObject({ code: 'departmentArchived' });
  });
});

describe('saveShift for an existing shift', () => {
  it('rejects a save whose expectedUpdatedAt is stale', async () => {
    const shift = await plant.addShift();
    await updateShift(shift, { requiredCount: 2 });

    await expect(updateShift(shift, { requiredCount: 3 })).rejects.toMatchObject({
      code: 'staleShift',
    });
  });

  it('audits only the fields that changed', async () => {
    await updateShift(await plant.addShift(), { endTime: '15:00' });

    const [{ before, after }] = await plant.listDocuments('auditEntries');
    expect({ before, after }).toEqual({
      before: { endTime: '14:00' },
      after: { endTime: '15:00' },
    });
  });

  it('audits a change of department in both departments', async () => {
    await updateShift(await plant.addShift(), { departmentId: plant.packing.id }, plant.manager);

    const entries = await plant.listDocuments('auditEntries');
    expect(new Set(entries.map((entry) => entry.departmentId))).toEqual(
      new Set([plant.assembly.id, plant.packing.id]),
    );
  });

  it('rejects taking a shift from a department that the caller cannot edit', async () => {
    const shift = await plant.addShift({ departmentId: plant.packing.id });

    await expect(updateShift(shift, { departmentId: plant.assembly.id })).rejects.toMatchObject({
      code: 'departmentForbidden',
    });
  });

  it('rejects turning a published shift into a draft', async () => {
    await expect(updateShift(await plant.addShift(), { status: 'draft' })).rejects.toMatchObject({
      code: 'shiftAlreadyPublished',
    });
  });

  it('notifies its members of new times', async () => {
    await updateShift(await plant.addShift({ members: [plant.worker] }), { endTime: '15:00' });

    expect(await plant.listDocuments('notifications')).toMatchObject([
      { type: 'shiftChanged', memberId: plant.worker.id },
    ]);
  });

  it('raises revisionNumber when the times change', async () => {
    const shift = await plant.addShift();

    await updateShift(shift, { endTime: '15:00' });

    expect((await plant.findShift(shift)).revisionNumber).toBe(shift.revisionNumber + 1);
  });

  it('checks its members again when requiredSkills changes', async () => {
    const shift = await plant.addShift({ members: [plant.worker] });

    await expect(updateShift(shift, { requiredSkills: ['Forklift'] })).rejects.toMatchObject({
      code: 'rulesViolated',
    });
  });

  it('stores the override of a violation that new times cause', async () => {
    const [, lateShift] = await plant.addShifts([
      { startDate: '2027-03-11', members: [plant.worker] },
      { ...LATE_TIMES, endTime: '19:00', members: [plant.worker] },
    ]);
    const { details } = await updateShift(lateShift, { endTime: '22:00' }).catch((error) => error);

    await updateShift(lateShift, {
      endTime: '22:00',
      override: { reason: 'Changeover', violationKeys: details.violations.map(getViolationKey) },
    });

    expect(
      await plant.findDocument('assignments', `${lateShift.id}_${plant.worker.id}`),
    ).toMatchObject({ overrideReason: 'Changeover' });
  });
});

describe('saveShift for a past shift with a removed member', () => {
  let shift;

  beforeEach(async () => {
    const members = [await plant.addMember({ status: 'removed' })];
    shift = await plant.addShift({ startDate: '2027-03-01', members });
  });

  it('moves it to another past date', async () => {
    await updateShift(shift, { startDate: '2027-03-02' });

    expect((await plant.findShift(shift)).startDate).toBe('2027-03-02');
  });

  it('refuses to move it into the future', async () => {
    await expect(updateShift(shift, { startDate: '2027-03-12' })).rejects.toMatchObject({
      code: 'memberRemoved',
    });
  });
});
