import { createTestId } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';

function createTeam(plant, fields) {
  const memberIds = [plant.worker.id];
  return { id: createTestId(), departmentId: plant.assembly.id, name: 'Red', memberIds, ...fields };
}

function saveTeams(plant, teams) {
  return callAs(plant.supervisor, 'saveTeams', { teams });
}

function addPackingTeam(plant) {
  return plant.addDocument('teams', createTeam(plant, { departmentId: plant.packing.id }));
}

describe('saveTeams', () => {
  it('stores one team and one audit entry when called twice', async () => {
    const plant = await createTestPlant();
    const team = createTeam(plant);
    await saveTeams(plant, [team]);
    await saveTeams(plant, [team]);
    expect(await plant.listDocuments('teams')).toEqual([team]);
    expect(await plant.listDocuments('auditEntries')).toMatchObject([{ eventName: 'teamCreated' }]);
  });

  it('audits a change with the names before and after', async () => {
    const plant = await createTestPlant();
    const team = await plant.addDocument('teams', createTeam(plant));
    await saveTeams(plant, [{ ...team, name: 'Blue', memberIds: [] }]);
    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      {
        before: { name: 'Red', teamMembers: ['Asha Patel'] },
        after: { name: 'Blue', teamMembers: [] },
      },
    ]);
  });

  it('leaves out a removed member', async () => {
    const plant = await createTestPlant();
    await plant.updateDocument('members', plant.worker.id, { status: 'removed' });
    await saveTeams(plant, [createTeam(plant)]);
    expect(await plant.listDocuments('teams')).toMatchObject([{ memberIds: [] }]);
  });

  it('rejects a name that another team of the department has', async () => {
    const plant = await createTestPlant();
    await plant.addDocument('teams', createTeam(plant));
    const call = saveTeams(plant, [createTeam(plant, { name: 'red' })]);
    await expect(call).rejects.toMatchObject({ code: 'teamNameTaken' });
  });

  it('rejects a department that the supervisor cannot edit', async () => {
    const plant = await createTestPlant();
    const call = saveTeams(plant, [createTeam(plant, { departmentId: plant.packing.id })]);
    await expect(call).rejects.toMatchObject({ code: 'departmentForbidden' });
  });

  it('rejects the id of a team in another department', async () => {
    const plant = await createTestPlant();
    const { id } = await addPackingTeam(plant);
    const call = saveTeams(plant, [createTeam(plant, { id })]);
    await expect(call).rejects.toMatchObject({ code: 'teamNotInDepartment' });
  });
});

describe('deleteTeam', () => {
  it('deletes the team with an audit entry', async () => {
    const plant = await createTestPlant();
    const team = await plant.addDocument('teams', createTeam(plant));
    await callAs(plant.supervisor, 'deleteTeam', { teamId: team.id });
    expect(await plant.listDocuments('teams')).toEqual([]);
    expect(await plant.listDocuments('auditEntries')).toMatchObject([{ eventName: 'teamDeleted' }]);
  });

  it('rejects a team of a department that the supervisor cannot edit', async () => {
    const plant = await createTestPlant();
    const team = await addPackingTeam(plant);
    const call = callAs(plant.supervisor, 'deleteTeam', { teamId: team.id });
    await expect(call).rejects.toMatchObject({ code: 'departmentForbidden' });
  });
});

describe('a change of a member’s departments', () => {
  function setWorkerDepartments(plant, departmentIds) {
    return callAs(plant.manager, 'updateMember', { memberId: plant.worker.id, departmentIds });
  }

  it('removes them from the teams of a removed department', async () => {
    const plant = await createTestPlant();
    await plant.addDocument('teams', createTeam(plant));
    await setWorkerDepartments(plant, [plant.packing.id]);
    expect(await plant.listDocuments('teams')).toMatchObject([{ memberIds: [] }]);
  });

  it('keeps them in a team of a department that they never belonged to', async () => {
    const plant = await createTestPlant();
    const team = await addPackingTeam(plant);
    await setWorkerDepartments(plant, []);
    expect(await plant.listDocuments('teams')).toEqual([team]);
  });

  it('removes every member of a team whom one import transfers', async () => {
    const plant = await createTestPlant();
    const { manager, supervisor, worker, assembly, site } = plant;
    const colleague = await plant.addMember({ name: 'Tom Reid', departmentIds: [assembly.id] });
    const memberIds = [worker.id, colleague.id, supervisor.id];
    await plant.addDocument('teams', createTeam(plant, { memberIds }));
    const rows = [worker, colleague].map(({ name, email }) => `${name},${email},Packing`);
    const text = ['Name,Email,Department', ...rows].join('\n');
    await callAs(manager, 'importStaff', { siteId: site.id, text });
    expect(await plant.listDocuments('teams')).toMatchObject([{ memberIds: [supervisor.id] }]);
  });
});
