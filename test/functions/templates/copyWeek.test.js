import { NIGHT_TIMES } from '../../support/factories.js';
import { createTestPlant } from '../../support/plant.js';
import { callAs } from '../../support/server.js';
import { listSortedShifts } from '../../support/templates.js';

async function createSourceWeek(shiftFields) {
  const plant = await createTestPlant();
  await plant.addShift({ startDate: '2027-03-08', members: [plant.worker], ...shiftFields });
  const input = {
    weekStartDate: '2027-03-08',
    targetWeekStartDate: '2027-03-15',
    departmentIds: [plant.assembly.id],
    includesPeople: true,
  };
  return { plant, input };
}

async function listCopies(plant) {
  return (await listSortedShifts(plant)).filter(({ status }) => status === 'draft');
}

describe('copyWeek', () => {
  it('copies a shift with its people as a draft', async () => {
    const fields = { requiredCount: 3, breakMinutes: 30, notes: 'Line 2' };
    const { plant, input } = await createSourceWeek(fields);
    await callAs(plant.supervisor, 'copyWeek', input);
    expect(await listCopies(plant)).toMatchObject([
      { ...fields, name: 'Early', startDate: '2027-03-15', memberIds: [plant.worker.id] },
    ]);
  });

  it('copies no people when includesPeople is false', async () => {
    const { plant, input } = await createSourceWeek();
    await callAs(plant.supervisor, 'copyWeek', { ...input, includesPeople: false });
    expect(await listCopies(plant)).toMatchObject([{ memberIds: [] }]);
  });

  it('keeps the wall-clock time over several weeks with a clock change', async () => {
    const { plant, input } = await createSourceWeek();
    await callAs(plant.supervisor, 'copyWeek', { ...input, weekCount: 3 });
    const starts = (await listCopies(plant)).map(({ start }) => start);
    const expectedStarts = ['2027-03-15T06:00Z', '2027-03-22T06:00Z', '2027-03-29T05:00Z'];
    expect(starts).toEqual(expectedStarts.map(Date.parse));
  });

  it('does not copy a cancelled shift', async () => {
    const { plant, input } = await createSourceWeek({ status: 'cancelled' });
    expect(await callAs(plant.supervisor, 'copyWeek', input)).toEqual({ committedShiftCount: 0 });
  });

  it('creates one copy and one audit entry when called twice', async () => {
    const { plant, input } = await createSourceWeek();
    await callAs(plant.supervisor, 'copyWeek', input);
    await callAs(plant.supervisor, 'copyWeek', input);
    expect(await listCopies(plant)).toHaveLength(1);
    expect(await plant.listDocuments('auditEntries')).toMatchObject([{ eventName: 'weekCopied' }]);
  });

  it('skips a shift that the target week already has', async () => {
    const { plant, input } = await createSourceWeek();
    await plant.addShift({ startDate: '2027-03-15' });
    expect(await callAs(plant.supervisor, 'copyWeek', input)).toEqual({ committedShiftCount: 0 });
  });

  it('rejects a department that the supervisor cannot edit', async () => {
    const { plant, input } = await createSourceWeek();
    const departmentIds = [plant.assembly.id, plant.packing.id];
    const call = callAs(plant.supervisor, 'copyWeek', { ...input, departmentIds });
    await expect(call).rejects.toMatchObject({ code: 'departmentForbidden' });
  });
});

describe('previewWeekCopy', () => {
  it('checks rest between the source week and its copy', async () => {
    const { plant, input } = await createSourceWeek();
    await plant.addShift({ startDate: '2027-03-14', ...NIGHT_TIMES, members: [plant.worker] });
    const { conflictGroups } = await callAs(plant.supervisor, 'previewWeekCopy', input);
    expect(conflictGroups).toMatchObject([
      { ruleName: 'minRestHours', actualValue: 0, fromDate: '2027-03-15' },
    ]);
  });
});
