import { getViolationKey } from '@rotaline/domain';

import {
  createTestLeave,
  createTestMember,
  createUnavailableDay,
  DAY_TIMES,
  LATE_TIMES,
} from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function assignWorker(shift, fields) {
  return callAs(plant.supervisor, 'assign', {
    shiftId: shift.id,
    memberId: plant.worker.id,
    ...fields,
  });
}

async function getViolations(assignment) {
  const error = await assignment.catch((caughtError) => caughtError);
  return error.details.violations;
}

describe('assign', () => {
  it('stores the member on the shift', async () => {
    const shift = await plant.addShift();

    await assignWorker(shift);

    expect(await plant.findShift(shift)).toMatchObject({
      memberIds: [plant.worker.id],
      memberNames: { [plant.worker.id]: 'Asha Patel' },
      isEdited: true,
    });
  });

  it('schedules the reminder by the lead time of the member', async () => {
    const shift = await plant.addShift();

    await assignWorker(shift);

    expect(await plant.listDocuments('assignments')).toMatchObject([
      { remindAt: Date.parse('2027-03-10T05:00:00Z') },
    ]);
  });

  it('notifies the member of a published shift', async () => {
    await assignWorker(await plant.addShift());

    expect(await plant.listDocuments('notifications')).toMatchObject([
      { memberId: plant.worker.id, type: 'shiftAssigned' },
    ]);
  });

  it('notifies nobody of a draft', async () => {
    await assignWorker(await plant.addShift({ status: 'draft' }));

    expect(await plant.listDocuments('notifications')).toEqual([]);
  });

  it.each(['assignments', 'auditEntries'])(
    'writes one of %s for a double submit',
    async (collectionName) => {
      const shift = await plant.addShift();

      await assignWorker(shift);
      await assignWorker(shift);

      expect(await plant.listDocuments(collectionName)).toHaveLength(1);
    },
  );

  it('allows more members than requiredCount', async () => {
    const shift = await plant.addShift({ requiredCount: 1, members: [plant.supervisor] });

    await assignWorker(shift);

    expect((await plant.findShift(shift)).memberIds).toHaveLength(2);
  });

  it('rejects the 501st member and names the limit', async () => {
    const members = Array.from({ length: 500 }, () => createTestMember());
    const shift = await plant.addShift({ members: await plant.addDocuments('members', members) });

    await expect(assignWorker(shift)).rejects.toMatchObject({
      details: { limitName: 'shiftMemberCount', limit: 500 },
    });
  });

  it('allows a member of another department', async () => {
    const shift = await plant.addShift();
    const packer = await plant.addMember({ departmentIds: [plant.packing.id] });

    await assignWorker(shift, { memberId: packer.id });

    expect((await plant.findShift(shift)).memberIds).toEqual([packer.id]);
  });

  it('clears isOpen when the shift becomes full', async () => {
    const shift = await plant.addShift({ isOpen: true });

    await assignWorker(shift);

    expect((await plant.findShift(shift)).isOpen).toBe(false);
  });

  it('returns an availability mismatch as a warning', async () => {
    await plant.addDocument('availability', createUnavailableDay(plant.worker, 2));

    const { warnings } = await assignWorker(await plant.addShift());

    expect(warnings).toMatchObject([{ ruleName: 'availability' }]);
  });

  it('rejects a member on approved leave', async () => {
    await plant.addDocument(
      'requests',
      createTestLeave({ member: plant.worker, fromDate: '2027-03-10' }),
    );

    expect(await getViolations(assignWorker(await plant.addShift()))).toMatchObject([
      { ruleName: 'approvedLeave' },
    ]);
  });

  it('counts a draft in another department', async () => {
    await plant.addShift({
      departmentId: plant.packing.id,
      status: 'draft',
      members: [plant.worker],
    });

    expect(await getViolations(assignWorker(await plant.addShift()))).toMatchObject([
      { ruleName: 'overlap' },
    ]);
  });

  it('rejects a removed member', async () => {
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });

    await expect(assignWorker(await plant.addShift())).rejects.toMatchObject({
      code: 'memberRemoved',
    });
  });

  it('rejects a cancelled shift', async () => {
    await expect(assignWorker(await plant.addShift({ status: 'cancelled' }))).rejects.toMatchObject(
      { code: 'shiftCancelled' },
    );
  });

  it('reports the overlap to one of two concurrent assignments of one member', async () => {
    const shifts = await plant.addShifts([{}, DAY_TIMES]);

    const results = await Promise.allSettled(shifts.map((shift) => assignWorker(shift)));

    expect(
      results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.details),
    ).toMatchObject([{ violations: [{ ruleName: 'overlap' }] }]);
  });
});

describe('assign after a rest violation', () => {
  let shift;
  let override;

  beforeEach(async () => {
    await plant.addShift({ ...LATE_TIMES, startDate: '2027-03-09', members: [plant.worker] });
    shift = await plant.addShift();
    const violations = await getViolations(assignWorker(shift));
    override = { reason: 'Emergency line stop', violationKeys: violations.map(getViolationKey) };
  });

  it('leaves the shift unchanged without an override', async () => {
    expect(await plant.findShift(shift)).toEqual(shift);
  });

  it('stores the override on the assignment', async () => {
    await assignWorker(shift, { override });

    expect(await plant.findDocument('assignments', `${shift.id}_${plant.worker.id}`)).toMatchObject(
      { overrideReason: 'Emergency line stop', overriddenRuleNames: ['minRestHours'] },
    );
  });

  it('audits the override', async () => {
    await assignWorker(shift, { override });

    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      {
        action: 'assign',
        actorName: 'Nina Cole',
        overrideReason: 'Emergency line stop',
        overriddenViolations: [{ ruleName: 'minRestHours', actualValue: 8, limitValue: 11 }],
      },
    ]);
  });

  it('counts the override on the shift', async () => {
    await assignWorker(shift, { override });

    expect((await plant.findShift(shift)).overrideCount).toBe(1);
  });

  it('stops counting the override when the member is unassigned', async () => {
    await assignWorker(shift, { override });

    await callAs(plant.supervisor, 'unassign', { shiftId: shift.id, memberId: plant.worker.id });

    expect((await plant.findShift(shift)).overrideCount).toBe(0);
  });

  it('rejects a blank reason', async () => {
    await expect(assignWorker(shift, { override: { ...override, reason: '  ' } })).rejects.toThrow(
      'override.reason',
    );
  });

  it('rejects the override when another violation has appeared', async () => {
    await plant.updateDocument('shifts', shift.id, { requiredSkills: ['Forklift'] });

    await expect(assignWorker(shift, { override })).rejects.toThrow('requiredSkills');
  });
});
