import { FROZEN_NOW } from '../../support/emulators.js';
import { createTestEmail, createTestId } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { findMembership } from './findMembership.js';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

async function addMember(fields) {
  const input = { memberId: createTestId(), name: 'Tom Reid', ...fields };
  await callAs(plant.manager, 'addMember', input);
  return plant.findDocument('members', input.memberId);
}

async function updateMember({ id }, fields) {
  await callAs(plant.manager, 'updateMember', { memberId: id, ...fields });
  return plant.findDocument('members', id);
}

describe('addMember', () => {
  it('creates a member without an address who can be assigned', async () => {
    const shift = await plant.addShift();
    const member = await addMember({ departmentIds: [plant.assembly.id] });

    await callAs(plant.supervisor, 'assign', { shiftId: shift.id, memberId: member.id });

    expect((await plant.findShift(shift)).memberNames).toEqual({ [member.id]: 'Tom Reid' });
  });

  it('normalises the address', async () => {
    const member = await addMember({ email: ' Tom@Example.com ' });

    expect(member).toMatchObject({ email: 'tom@example.com', status: 'invited', invitedAt: null });
  });

  it('grants the address no access', async () => {
    const member = await addMember({ email: ' Tom@Example.com ' });

    expect(await findMembership(plant, member.id)).toBeUndefined();
  });

  it('writes one audit entry when the call is retried', async () => {
    const { id } = await addMember();

    await addMember({ memberId: id });

    expect(await plant.listDocuments('auditEntries')).toMatchObject([{ eventName: 'memberAdded' }]);
  });

  it.each(['email', 'employeeNumber'])(
    'rejects a duplicate %s and names its holder',
    async (fieldName) => {
      const holder = await plant.addMember({ name: 'Mei Lin', employeeNumber: '0042' });

      await expect(addMember({ [fieldName]: holder[fieldName] })).rejects.toMatchObject({
        code: `${fieldName}Taken`,
        details: { fieldName, memberName: 'Mei Lin' },
      });
    },
  );

  it('accepts the address of a removed member', async () => {
    const { email } = await plant.addMember({ status: 'removed' });

    expect(await addMember({ email })).toMatchObject({ email });
  });

  it('rejects an unknown departmentId', async () => {
    await expect(addMember({ departmentIds: ['unknown'] })).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('updateMember', () => {
  it('changes the given profile fields only', async () => {
    const member = await updateMember(plant.worker, { jobTitle: 'Welder', status: 'removed' });

    expect(member).toEqual({ ...plant.worker, jobTitle: 'Welder' });
  });

  it('audits the changed fields with department names', async () => {
    await updateMember(plant.worker, { appRole: 'supervisor', departmentIds: [plant.packing.id] });

    const [entry] = await plant.listDocuments('auditEntries');
    expect(entry.eventName).toBe('memberRoleChanged');
    expect(entry.before).toEqual({ appRole: 'worker', departments: ['Assembly'] });
    expect(entry.after).toEqual({ appRole: 'supervisor', departments: ['Packing'] });
  });

  it('copies a new name to past and future shifts without notifying', async () => {
    const members = [plant.worker, plant.supervisor];
    await plant.addShifts([{ members, startDate: '2026-01-05' }, { members }]);

    await updateMember(plant.worker, { name: 'Asha Reid' });

    const memberNames = { [plant.worker.id]: 'Asha Reid', [plant.supervisor.id]: 'Nina Cole' };
    expect(await plant.listDocuments('shifts')).toMatchObject([{ memberNames }, { memberNames }]);
    expect(await plant.listDocuments('notifications')).toEqual([]);
  });

  it('rejects a new address for a member who has signed in', async () => {
    await expect(updateMember(plant.worker, { email: createTestEmail() })).rejects.toMatchObject({
      code: 'emailLocked',
    });
  });

  it('withdraws the invitation when the address changes', async () => {
    const invitee = await plant.addMember({ status: 'invited', invitedAt: FROZEN_NOW });

    const member = await updateMember(invitee, { email: createTestEmail() });

    expect(member.invitedAt).toBeNull();
    expect(await findMembership(plant, member.id)).toBeUndefined();
  });

  it('rejects a removed member', async () => {
    const member = await plant.addMember({ status: 'removed' });

    await expect(updateMember(member, { name: 'Tom Reid' })).rejects.toMatchObject({
      code: 'memberRemoved',
    });
  });

  it('demotes a manager when another has signed in', async () => {
    await plant.addMember({ appRole: 'manager' });

    expect(await updateMember(plant.manager, { appRole: 'worker' })).toMatchObject({
      appRole: 'worker',
    });
  });

  it('rejects demoting a manager when the other has not signed in', async () => {
    await plant.addMember({ appRole: 'manager', status: 'invited' });

    await expect(updateMember(plant.manager, { appRole: 'worker' })).rejects.toMatchObject({
      code: 'lastManager',
    });
  });

  it('keeps one manager when two demote each other concurrently', async () => {
    const otherManager = await plant.addMember({ appRole: 'manager' });

    await Promise.allSettled([
      updateMember(otherManager, { appRole: 'worker' }),
      callAs(otherManager, 'updateMember', { memberId: plant.manager.id, appRole: 'worker' }),
    ]);

    const members = await plant.listDocuments('members');
    expect(members.filter(({ appRole }) => appRole === 'manager')).toHaveLength(1);
  });
});

describe('the skill catalogue', () => {
  it('stores tags that differ in case as one skill with the first spelling', async () => {
    await addMember({ skillTags: ['MIG/TIG'] });

    const member = await updateMember(plant.worker, { skillTags: ['mig/tig'] });

    expect(member.skillTags).toEqual(['MIG/TIG']);
    expect(await plant.listDocuments('skills')).toMatchObject([
      { name: 'MIG/TIG', memberCount: 2 },
    ]);
  });

  it('lets the only holder correct the spelling', async () => {
    const member = await addMember({ skillTags: ['forklift'] });

    await updateMember(member, { skillTags: ['Forklift'] });

    expect(await plant.listDocuments('skills')).toMatchObject([
      { name: 'Forklift', memberCount: 1 },
    ]);
  });

  it('deletes a skill when its last holder loses it', async () => {
    const member = await addMember({ skillTags: ['Forklfit'] });

    await updateMember(member, { skillTags: [] });

    expect(await plant.listDocuments('skills')).toEqual([]);
  });
});
