import { createTestLeave, createUnavailableDay } from '../../support/factories.js';
import { callAs } from '../../support/server.js';
import {
  addPreviewDigests,
  createRotationPlant,
  interceptSecondTransaction,
  listSortedShifts,
  previewAndApply,
} from '../../support/templates.js';

function addLeave(plant, member, fromDate, toDate) {
  return plant.addDocument('requests', createTestLeave({ member, fromDate, toDate }));
}

function addOverride(input, ruleName, members) {
  const groupKeys = members.map(({ id }) => `${ruleName}:${id}`);
  return { ...input, overrides: [{ reason: 'Agreed in writing', groupKeys }] };
}

describe('a team member on approved leave', () => {
  async function createPlantWithLeave() {
    const { plant, teams, input } = await createRotationPlant();
    const [member, colleague] = teams[0].members;
    const leave = await addLeave(plant, member, '2027-04-03', '2027-04-06');
    return { plant, input, member, colleague, leave };
  }

  it('is one conflict group in the preview', async () => {
    const { plant, input } = await createPlantWithLeave();
    const { conflictGroups } = await callAs(plant.supervisor, 'previewTemplateRun', input);
    expect(conflictGroups).toMatchObject([
      { ruleName: 'approvedLeave', memberName: 'Worker A1', shiftCount: 2, toDate: '2027-04-04' },
    ]);
  });

  it('leaves the position vacant and the shift open', async () => {
    const { plant, input, colleague } = await createPlantWithLeave();
    await previewAndApply(plant, input);
    const shifts = await listSortedShifts(plant);
    expect(shifts[2]).toMatchObject({ requiredCount: 2, memberIds: [colleague.id], isOpen: true });
  });

  it('has the skipped shifts appended to displacedShiftIds', async () => {
    const { plant, input, leave } = await createPlantWithLeave();
    await plant.updateDocument('requests', leave.id, { displacedShiftIds: ['earlier'] });
    await previewAndApply(plant, input);
    const shifts = await listSortedShifts(plant);
    const { displacedShiftIds } = await plant.findDocument('requests', leave.id);
    expect(displacedShiftIds).toEqual(['earlier', shifts[2].id, shifts[3].id]);
  });

  it('is assigned with the reason when the group is overridden', async () => {
    const { plant, input, member } = await createPlantWithLeave();
    await previewAndApply(plant, addOverride(input, 'approvedLeave', [member]));
    const shifts = await listSortedShifts(plant);
    expect(await plant.findDocument('assignments', `${shifts[2].id}_${member.id}`)).toMatchObject({
      overrideReason: 'Agreed in writing',
      overriddenRuleNames: ['approvedLeave'],
    });
  });

  it('has the override audited with its reason', async () => {
    const { plant, input, member } = await createPlantWithLeave();
    await previewAndApply(plant, addOverride(input, 'approvedLeave', [member]));
    const entries = await plant.listDocuments('auditEntries');
    expect(entries.filter(({ overrideReason }) => overrideReason)).toMatchObject([
      {
        overrideReason: 'Agreed in writing',
        overriddenViolations: [{ ruleName: 'approvedLeave' }],
        memberIds: [plant.supervisor.id, member.id],
      },
    ]);
  });

  it('cannot be overridden with a blank reason', async () => {
    const { plant, input, member } = await createPlantWithLeave();
    const overrides = [{ reason: ' ', groupKeys: [`approvedLeave:${member.id}`] }];
    const call = callAs(plant.supervisor, 'applyTemplate', { ...input, overrides });
    await expect(call).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('is not overridden for leave that was approved after the preview', async () => {
    const { plant, input, member } = await createPlantWithLeave();
    const previewedInput = await addPreviewDigests(
      plant,
      addOverride(input, 'approvedLeave', [member]),
    );
    await addLeave(plant, member, '2027-04-17');
    const call = callAs(plant.supervisor, 'applyTemplate', previewedInput);
    await expect(call).rejects.toMatchObject({ code: 'conflictsChanged' });
    expect(await plant.listDocuments('shifts')).toEqual([]);
  });
});

it('previews an availability mismatch as a warning that vacates no position', async () => {
  const { plant, teams, input } = await createRotationPlant();
  await plant.addDocument('availability', createUnavailableDay(teams[0].members[0], 3));
  expect(await callAs(plant.supervisor, 'previewTemplateRun', input)).toMatchObject({
    conflictGroups: [{ ruleName: 'availability', severity: 'warning' }],
    vacancyCount: 0,
  });
});

it('stops at leave that is approved between two chunks', async () => {
  const { plant, teams, input } = await createRotationPlant({ teamSize: 50 });
  const [member] = teams[0].members;
  const firestore = interceptSecondTransaction(() => addLeave(plant, member, '2027-05-11'));
  const call = previewAndApply(plant, { ...input, toDate: '2027-05-18' }, { firestore });
  await expect(call).rejects.toMatchObject({ code: 'conflictsChanged' });
});

it('stops assigning a member who is removed between two chunks', async () => {
  const { plant, teams, input } = await createRotationPlant({ teamSize: 50 });
  const [memberId] = teams[0].memberIds;
  const firestore = interceptSecondTransaction(() =>
    callAs(plant.manager, 'removeMember', { memberId }),
  );
  await previewAndApply(plant, { ...input, toDate: '2027-05-18' }, { firestore });
  const shifts = await listSortedShifts(plant);
  expect(shifts).toHaveLength(48);
  expect(shifts.flatMap(({ memberIds }) => memberIds)).not.toContain(memberId);
});

it('marks both shifts of an overridden overlap with another department', async () => {
  const { plant, teams, input } = await createRotationPlant();
  const [member] = teams[0].members;
  await plant.addShift({
    departmentId: plant.packing.id,
    startDate: '2027-04-01',
    members: [member],
  });
  await previewAndApply(
    plant,
    addOverride({ ...input, toDate: '2027-04-01' }, 'overlap', [member]),
  );
  const marks = (await listSortedShifts(plant)).map((shift) => shift.overlappingMemberIds);
  expect(marks).toEqual([[member.id], [member.id]]);
});

describe('conflicts that empty whole shifts', () => {
  it('rejects DuPont under the default limits without a choice', async () => {
    const { plant, input } = await createRotationPlant({ presetId: 'duPont' });
    const call = previewAndApply(plant, input);
    await expect(call).rejects.toMatchObject({ code: 'conflictChoiceRequired' });
  });

  it('creates empty shifts when acceptsEmptiedShifts is true', async () => {
    const { plant, input } = await createRotationPlant({ presetId: 'duPont' });
    await previewAndApply(plant, { ...input, acceptsEmptiedShifts: true });
    const shifts = await listSortedShifts(plant);
    expect(shifts.filter(({ memberIds }) => memberIds.length === 0)).toHaveLength(6);
  });

  it('fills every shift of several chunks when one reason overrides everyone', async () => {
    const { plant, teams, input } = await createRotationPlant({ presetId: 'duPont', teamSize: 40 });
    const members = teams.flatMap((team) => team.members);
    await previewAndApply(plant, addOverride(input, 'maxHoursWeek', members));
    const shifts = await listSortedShifts(plant);
    expect(shifts.map(({ memberIds }) => memberIds.length)).toEqual(Array(56).fill(40));
  });

  it('finds none in DuPont when averagingWeeks is 4', async () => {
    const constraints = { averagingWeeks: 4 };
    const { plant, input } = await createRotationPlant({ presetId: 'duPont', constraints });
    const { conflictGroups } = await callAs(plant.supervisor, 'previewTemplateRun', input);
    expect(conflictGroups).toEqual([]);
  });

  it('reports the whole 73-hour week of DuPont, which the clock change does not cause', async () => {
    const { plant, input } = await createRotationPlant({ presetId: 'duPont' });
    const range = { fromDate: '2027-10-25', toDate: '2027-10-31' };
    const preview = await callAs(plant.supervisor, 'previewTemplateRun', { ...input, ...range });
    expect(preview).toMatchObject({
      clockChangeDate: null,
      conflictGroups: [{ actualValue: 73 }, { actualValue: 73 }],
    });
  });

  it('reports the 49-hour week in which the clocks go back', async () => {
    const { plant, input } = await createRotationPlant({ presetId: 'twoDaysTwoNights' });
    const range = { fromDate: '2027-10-25', toDate: '2027-10-31' };
    const preview = await callAs(plant.supervisor, 'previewTemplateRun', { ...input, ...range });
    expect(preview).toMatchObject({
      emptiedShiftCount: 1,
      clockChangeDate: '2027-10-30',
      conflictGroups: [{ actualValue: 49 }, { actualValue: 49 }],
    });
  });
});
