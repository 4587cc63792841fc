import { callAs } from '../../support/server.js';
import { createRotationPlant, listSortedShifts, previewAndApply } from '../../support/templates.js';

// The first shift has started by then.
const now = Date.parse('2027-04-01T09:00:00Z');

// Of its 28 shifts the first has started, the second is published and the third is edited.
async function createUsedRun() {
  const { plant, input } = await createRotationPlant();
  await previewAndApply(plant, input);
  const shifts = await listSortedShifts(plant);
  const range = { fromDate: '2027-04-02', toDate: '2027-04-02' };
  await callAs(plant.supervisor, 'publishShifts', { departmentIds: [plant.assembly.id], ...range });
  await callAs(plant.supervisor, 'assign', { shiftId: shifts[2].id, memberId: plant.worker.id });
  return { plant, runId: input.runId, shifts };
}

describe('summariseTemplateRun', () => {
  it('counts the shifts that deleting the run would delete', async () => {
    const { plant, runId } = await createUsedRun();
    expect(await callAs(plant.supervisor, 'summariseTemplateRun', { runId }, { now })).toEqual({
      draftCount: 27,
      publishedCount: 1,
      understaffedCount: 0,
      deletableCount: 25,
    });
  });
});

describe('deleteTemplateRun', () => {
  it('deletes the run and only its unedited future drafts', async () => {
    const { plant, runId, shifts } = await createUsedRun();
    await callAs(plant.supervisor, 'deleteTemplateRun', { runId }, { now });
    const remainingIds = (await listSortedShifts(plant)).map(({ id }) => id);
    expect(remainingIds).toEqual(shifts.slice(0, 3).map(({ id }) => id));
    expect(await plant.listDocuments('assignments')).toHaveLength(7);
    expect(await plant.listDocuments('templateRuns')).toEqual([]);
  });

  it('deletes nothing on a retry', async () => {
    const { plant, runId } = await createUsedRun();
    await callAs(plant.supervisor, 'deleteTemplateRun', { runId });
    const result = await callAs(plant.supervisor, 'deleteTemplateRun', { runId });
    expect(result).toEqual({ deletedShiftCount: 0 });
  });

  it('rejects a supervisor of another department', async () => {
    const { plant, runId } = await createUsedRun();
    const caller = await plant.addMember({
      appRole: 'supervisor',
      departmentIds: [plant.packing.id],
    });
    const call = callAs(caller, 'deleteTemplateRun', { runId });
    await expect(call).rejects.toMatchObject({ code: 'departmentForbidden' });
  });
});
