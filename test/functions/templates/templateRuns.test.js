import { createTestId } from '../../support/factories.js';
import { callAs } from '../../support/server.js';
import {
  createRotationPlant,
  interceptSecondTransaction,
  listSortedShifts,
  previewAndApply,
} from '../../support/templates.js';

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
  return { plant, input, runId: input.runId, shifts };
}

describe('summariseTemplateRun', () => {
  it('counts the shifts that deleting the run would delete', async () => {
    const { plant, runId } = await createUsedRun();
    expect(await callAs(plant.supervisor, 'summariseTemplateRun', { runId }, { now })).toEqual({
      draftCount: 27,
      publishedCount: 1,
      understaffedCount: 0,
      deletableCount: 25,
      keptCount: 3,
    });
  });
});

describe('deleteTemplateRun', () => {
  it('deletes only the unedited future drafts', async () => {
    const { plant, runId, shifts } = await createUsedRun();
    await callAs(plant.supervisor, 'deleteTemplateRun', { runId }, { now });
    const remainingIds = (await listSortedShifts(plant)).map(({ id }) => id);
    expect(remainingIds).toEqual(shifts.slice(0, 3).map(({ id }) => id));
    expect(await plant.listDocuments('assignments')).toHaveLength(7);
  });

  it('deletes a run of which only a cancelled shift remains', async () => {
    const { plant, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    await plant.addShift({ status: 'cancelled', templateRunId: input.runId });
    await callAs(plant.supervisor, 'deleteTemplateRun', { runId: input.runId });
    expect(await plant.listDocuments('templateRuns')).toEqual([]);
  });

  it('truncates the run to its remaining shifts', async () => {
    const { plant, runId } = await createUsedRun();
    await callAs(plant.supervisor, 'deleteTemplateRun', { runId }, { now });
    expect(await plant.listDocuments('templateRuns')).toMatchObject([
      { fromDate: '2027-04-01', toDate: '2027-04-03', committedShiftCount: 3 },
    ]);
  });

  it('keeps the anchorDate for the next run while shifts remain', async () => {
    const { plant, input, runId } = await createUsedRun();
    await callAs(plant.supervisor, 'deleteTemplateRun', { runId }, { now });
    const nextInput = { ...input, runId: createTestId(), fromDate: '2027-04-12' };
    await previewAndApply(plant, nextInput);
    const nextRun = await plant.findDocument('templateRuns', nextInput.runId);
    expect(nextRun.anchorDate).toBe('2027-04-01');
  });

  it('stops the commit of a run that it truncates between two chunks', async () => {
    const { plant, input } = await createRotationPlant({ teamSize: 70 });
    const firestore = interceptSecondTransaction(() =>
      callAs(plant.supervisor, 'deleteTemplateRun', { runId: input.runId }, { now }),
    );
    const call = previewAndApply(plant, input, { firestore });
    await expect(call).rejects.toMatchObject({ code: 'runEnded' });
    expect(await plant.listDocuments('shifts')).toHaveLength(1);
  });

  it('audits a truncation once when called twice', async () => {
    const { plant, runId } = await createUsedRun();
    await callAs(plant.supervisor, 'deleteTemplateRun', { runId });
    await callAs(plant.supervisor, 'deleteTemplateRun', { runId });
    const entries = await plant.listDocuments('auditEntries');
    expect(entries.filter(({ eventName }) => eventName === 'templateRunEnded')).toMatchObject([
      { before: { toDate: '2027-04-28' }, after: { toDate: '2027-04-03' } },
    ]);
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
