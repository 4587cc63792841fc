import { listDates } from '@rotaline/domain';

import { createTestId } from '../../support/factories.js';
import { callAs } from '../../support/server.js';
import {
  createInterruptedRun,
  createRotationPlant,
  interceptSecondTransaction,
  listSortedShifts,
  previewAndApply,
} from '../../support/templates.js';

describe('applying a template again after a published shift was cancelled', () => {
  let plant;
  let input;

  beforeEach(async () => {
    ({ plant, input } = await createRotationPlant());
    await previewAndApply(plant, input);
    const [shift] = await listSortedShifts(plant);
    await plant.updateDocument('shifts', shift.id, { status: 'published' });
  });

  async function countCreatedShifts() {
    const result = await previewAndApply(plant, { ...input, runId: createTestId() });
    return result.committedShiftCount;
  }

  it('replaces it once when its closure has been deleted', async () => {
    const closureId = createTestId();
    await callAs(plant.supervisor, 'createClosure', {
      closureId,
      name: 'Shutdown',
      departmentIds: [plant.assembly.id],
      fromDate: input.fromDate,
      toDate: input.fromDate,
    });
    await callAs(plant.supervisor, 'deleteClosure', { closureId });
    expect([await countCreatedShifts(), await countCreatedShifts()]).toEqual([1, 0]);
  });

  it('does not replace it when a supervisor cancelled it', async () => {
    const [{ id, updatedAt }] = await listSortedShifts(plant);
    await callAs(plant.supervisor, 'deleteShift', { shiftId: id, expectedUpdatedAt: updatedAt });
    expect(await countCreatedShifts()).toBe(0);
  });
});

describe('applying a template twice', () => {
  it('returns the same result for a retry with the same runId', async () => {
    const { plant, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    expect(await previewAndApply(plant, input)).toEqual({ committedShiftCount: 28 });
    expect(await plant.listDocuments('auditEntries')).toHaveLength(1);
  });

  it('previews the shifts of an earlier run as existing', async () => {
    const { plant, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    const secondInput = { ...input, runId: createTestId(), toDate: '2027-04-30' };
    expect(await callAs(plant.supervisor, 'previewTemplateRun', secondInput)).toMatchObject({
      newShiftCount: 2,
      existingShiftCount: 28,
      conflictGroups: [],
    });
  });

  it('creates no shift and no run for the same teams and days', async () => {
    const { plant, teams, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    const expectedShifts = await listSortedShifts(plant);
    await plant.updateDocument('teams', teams[0].id, { memberIds: [plant.worker.id] });
    await previewAndApply(plant, { ...input, runId: createTestId() });
    expect(await listSortedShifts(plant)).toEqual(expectedShifts);
    expect(await plant.listDocuments('templateRuns')).toHaveLength(1);
  });

  it('creates no shift when the same people are selected individually', async () => {
    const { plant, teams, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    const crews = [{ teamIndex: 0, memberIds: teams[0].memberIds }];
    const result = await previewAndApply(plant, { ...input, runId: createTestId(), crews });
    expect(result).toEqual({ committedShiftCount: 0 });
  });

  it('creates each shift once for two concurrent runs', async () => {
    const { plant, input } = await createRotationPlant();
    const results = await Promise.all([
      callAs(plant.supervisor, 'applyTemplate', input),
      callAs(plant.manager, 'applyTemplate', { ...input, runId: createTestId() }),
    ]);
    expect(results.map(({ committedShiftCount }) => committedShiftCount).sort()).toEqual([0, 28]);
    expect(await plant.listDocuments('shifts')).toHaveLength(28);
  });
});

describe('applying a template again after an individually selected crew has its shifts', () => {
  let plant;
  let input;
  let memberIds;

  function applyToCrew(crew, fields) {
    const crews = [{ teamIndex: 0, ...crew }];
    return previewAndApply(plant, { ...input, runId: createTestId(), crews, ...fields });
  }

  beforeEach(async () => {
    const rotation = await createRotationPlant();
    plant = rotation.plant;
    input = { ...rotation.input, toDate: '2027-04-03' };
    memberIds = rotation.teams[0].memberIds;
    await applyToCrew({ memberIds });
  });

  it('creates only the new days when a member is added', async () => {
    const crew = { memberIds: [...memberIds, plant.worker.id] };
    expect(await applyToCrew(crew, { toDate: '2027-04-04' })).toEqual({ committedShiftCount: 1 });
  });

  it('creates no shift when a member is replaced', async () => {
    const result = await applyToCrew({ memberIds: [memberIds[0], plant.worker.id] });
    expect(result).toEqual({ committedShiftCount: 0 });
  });

  it('replaces a deleted draft when a member is added', async () => {
    const [{ id, updatedAt }] = await listSortedShifts(plant);
    await callAs(plant.supervisor, 'deleteShift', { shiftId: id, expectedUpdatedAt: updatedAt });
    const result = await applyToCrew({ memberIds: [...memberIds, plant.worker.id] });
    expect(result).toEqual({ committedShiftCount: 1 });
  });

  it('creates the shifts of a crew with no member in common', async () => {
    expect(await applyToCrew({ memberIds: [plant.worker.id] })).toEqual({ committedShiftCount: 3 });
  });

  it('creates the shifts of a crew with a member in common at another teamIndex', async () => {
    await plant.updateDocument('templates', input.templateId, { teamOffsets: [0, 1] });
    const result = await applyToCrew({ teamIndex: 1, memberIds: [memberIds[0], plant.worker.id] });
    expect(result).toEqual({ committedShiftCount: 2 });
  });
});

describe('a run that failed halfway', () => {
  it('records its progress', async () => {
    const { plant, input } = await createInterruptedRun();
    expect(await plant.findDocument('templateRuns', input.runId)).toMatchObject({
      plannedShiftCount: 48,
      committedShiftCount: 29,
      resumeDate: '2027-04-30',
    });
  });

  it('finishes without duplicates when it is applied again', async () => {
    const { plant, input } = await createInterruptedRun();
    expect(await previewAndApply(plant, input)).toEqual({ committedShiftCount: 48 });
    const startDates = (await listSortedShifts(plant)).map(({ startDate }) => startDate);
    expect(startDates).toEqual(listDates(input.fromDate, input.toDate));
  });

  it('finishes after its template was deleted', async () => {
    const { plant, input } = await createInterruptedRun();
    await callAs(plant.supervisor, 'deleteTemplate', { templateId: input.templateId });
    expect(await previewAndApply(plant, input)).toEqual({ committedShiftCount: 48 });
  });

  it('completes when another run has created its remaining shifts', async () => {
    const { plant, input } = await createInterruptedRun();
    await previewAndApply(plant, { ...input, runId: createTestId() });
    await previewAndApply(plant, input);
    const run = await plant.findDocument('templateRuns', input.runId);
    expect(run).toMatchObject({ committedShiftCount: 29, resumeDate: null });
  });
});

it('leaves no draft in a department that is archived between two chunks', async () => {
  const { plant, input } = await createRotationPlant({ teamSize: 70 });
  const firestore = interceptSecondTransaction(() =>
    callAs(plant.manager, 'archiveDepartment', { departmentId: input.departmentId }),
  );
  await expect(previewAndApply(plant, input, { firestore })).rejects.toMatchObject({
    code: 'departmentArchived',
  });
  expect(await plant.listDocuments('shifts')).toEqual([]);
});
