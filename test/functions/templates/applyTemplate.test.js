import { getWeekday } from '@rotaline/domain';

import { createTestId } from '../../support/factories.js';
import { callAs } from '../../support/server.js';
import { createRotationPlant, listSortedShifts, previewAndApply } from '../../support/templates.js';

describe('previewTemplateRun', () => {
  it('returns a row of shifts per team and writes nothing', async () => {
    const { plant, input } = await createRotationPlant();
    const preview = await callAs(plant.supervisor, 'previewTemplateRun', input);
    expect(preview.rows.map(({ name, shifts }) => [name, shifts.length])).toEqual([
      ['Crew A', 16],
      ['Crew B', 12],
    ]);
    expect(await plant.listDocuments('shifts')).toEqual([]);
  });
});

describe('applyTemplate', () => {
  it('creates drafts whose requiredCount is the team size', async () => {
    const { plant, teams, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    const shifts = await listSortedShifts(plant);
    expect(shifts).toHaveLength(28);
    expect(shifts[4]).toMatchObject({
      name: 'Day',
      startDate: '2027-04-05',
      status: 'draft',
      isEdited: false,
      requiredCount: 2,
      memberIds: teams[1].memberIds,
      templateRunId: input.runId,
    });
    expect(await plant.listDocuments('assignments')).toHaveLength(56);
  });

  it('stores the completed run', async () => {
    const { plant, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    expect(await plant.findDocument('templateRuns', input.runId)).toMatchObject({
      anchorDate: '2027-04-01',
      committedShiftCount: 28,
      resumeDate: null,
      createdBy: plant.supervisor.id,
    });
  });

  it('writes an audit entry', async () => {
    const { plant, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    expect(await plant.listDocuments('auditEntries')).toMatchObject([
      { eventName: 'templateApplied', messageParams: { departmentName: 'Assembly', count: 28 } },
    ]);
  });

  it('notifies nobody', async () => {
    const { plant, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    expect(await plant.listDocuments('notifications')).toEqual([]);
  });

  it('applies one offset to individual staff, with requiredCount and requiredSkills', async () => {
    const { plant, input } = await createRotationPlant();
    const driver = await plant.addMember({ skillTags: ['Forklift'] });
    const requirements = { requiredCount: 3, requiredSkills: ['Forklift'] };
    const crews = [{ teamIndex: 1, memberIds: [driver.id] }];
    await previewAndApply(plant, { ...input, ...requirements, crews, toDate: '2027-04-05' });
    expect(await listSortedShifts(plant)).toMatchObject([
      { ...requirements, startDate: '2027-04-05', memberIds: [driver.id] },
    ]);
  });

  it('continues the cycle of the previous run', async () => {
    const { plant, teams, input } = await createRotationPlant();
    await previewAndApply(plant, { ...input, toDate: '2027-04-03' });
    const nextRange = { fromDate: '2027-04-04', toDate: '2027-04-05' };
    await previewAndApply(plant, { ...input, ...nextRange, runId: createTestId() });
    const shifts = await listSortedShifts(plant);
    expect(shifts.map(({ memberIds }) => memberIds)).toEqual(
      [0, 0, 0, 0, 1].map((teamIndex) => teams[teamIndex].memberIds),
    );
  });

  it('uses a given anchorDate', async () => {
    const { plant, teams, input } = await createRotationPlant();
    await previewAndApply(plant, { ...input, anchorDate: '2027-03-28', toDate: '2027-04-01' });
    expect(await listSortedShifts(plant)).toMatchObject([{ memberIds: teams[1].memberIds }]);
  });

  it('keeps a weekday pattern on its weekdays when fromDate is a Thursday', async () => {
    const { plant, input } = await createRotationPlant({ presetId: 'mondayToFriday' });
    await previewAndApply(plant, { ...input, toDate: '2027-04-07' });
    const shifts = await listSortedShifts(plant);
    expect(shifts.map(({ startDate }) => getWeekday(startDate))).toEqual([3, 4, 0, 1, 2]);
  });

  it('skips closure days while the cycle keeps counting', async () => {
    const { plant, teams, input } = await createRotationPlant();
    const closure = { name: 'Shutdown', fromDate: '2027-04-02', toDate: '2027-04-04' };
    await plant.addDocument('departmentClosures', {
      ...closure,
      departmentIds: [plant.assembly.id],
    });
    await previewAndApply(plant, { ...input, toDate: '2027-04-05' });
    expect(await listSortedShifts(plant)).toMatchObject([
      { startDate: '2027-04-01', memberIds: teams[0].memberIds },
      { startDate: '2027-04-05', memberIds: teams[1].memberIds },
    ]);
  });

  it('does not assign a removed member', async () => {
    const { plant, teams, input } = await createRotationPlant();
    const [removedId, remainingId] = teams[0].memberIds;
    await plant.updateDocument('members', removedId, { status: 'removed' });
    await previewAndApply(plant, { ...input, toDate: '2027-04-01' });
    expect(await listSortedShifts(plant)).toMatchObject([{ memberIds: [remainingId] }]);
  });

  it('rejects a worker', async () => {
    const { plant, input } = await createRotationPlant();
    const call = callAs(plant.worker, 'applyTemplate', input);
    await expect(call).rejects.toMatchObject({ code: 'roleForbidden' });
  });

  it('rejects a supervisor of another department', async () => {
    const { plant, input } = await createRotationPlant();
    const caller = await plant.addMember({
      appRole: 'supervisor',
      departmentIds: [plant.packing.id],
    });
    const call = callAs(caller, 'applyTemplate', input);
    await expect(call).rejects.toMatchObject({ code: 'departmentForbidden' });
  });

  it('rejects a team of another department', async () => {
    const { plant, input } = await createRotationPlant();
    const call = callAs(plant.manager, 'applyTemplate', {
      ...input,
      departmentId: plant.packing.id,
    });
    await expect(call).rejects.toMatchObject({ code: 'teamNotInDepartment' });
  });

  it('rejects a teamIndex that the template does not have', async () => {
    const { plant, teams, input } = await createRotationPlant();
    const crews = [{ teamIndex: 2, teamId: teams[0].id }];
    const call = callAs(plant.supervisor, 'applyTemplate', { ...input, crews });
    await expect(call).rejects.toMatchObject({ code: 'templateChanged' });
  });

  it('rejects a pattern whose shifts exceed maxShiftHours', async () => {
    const { plant, input } = await createRotationPlant({ constraints: { maxShiftHours: 10 } });
    const call = callAs(plant.supervisor, 'applyTemplate', input);
    await expect(call).rejects.toMatchObject({ code: 'shiftTooLong' });
  });
});
