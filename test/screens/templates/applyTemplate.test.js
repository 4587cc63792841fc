import { fireEvent, screen } from '@testing-library/react-native';

import {
  findLabel,
  findText,
  pickDate,
  pressControl,
  renderApp,
  typeText,
} from '../../support/app';
import { createTestId, createTestLeave } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { createRotationPlant, listSortedShifts, previewAndApply } from '../../support/templates';

function openPreview(plant, input) {
  return renderApp({ member: plant.supervisor, route: 'TemplatePreview', params: { input } });
}

function addLeave(plant, member) {
  const leave = createTestLeave({ member, fromDate: '2027-04-09', toDate: '2027-04-12' });
  return plant.addDocument('requests', leave);
}

describe('Apply', () => {
  it('builds a four-team 24/7 year from an empty roster', async () => {
    const plant = await createTestPlant();
    for (const name of ['Ben Okafor', 'Mei Lin', 'Tom Reid']) await plant.addMember({ name });
    await renderApp({ member: plant.supervisor, route: 'Templates' });
    await pressControl('2 days, 2 nights, 4 off');
    await pressControl('Save and apply');
    await pressControl('1 year');
    await pressControl('Split 4 people into 4 teams');
    await findText('Starts on day 7 · 1 person');
    await pressControl('Preview');
    await findText(/^The clocks go back in the night of Sat 30 October/);
    await pressControl('Leave this place open');
    await pressControl('Create 730 draft shifts');
    expect(await findText('Publish 730 drafts')).toBeOnTheScreen();
  });

  it('applies to individual staff with another headcount', async () => {
    const { plant, template } = await createRotationPlant({ presetId: 'mondayToFriday' });
    await renderApp({
      member: plant.supervisor,
      route: 'TemplateApply',
      params: { templateId: template.id },
    });
    await pickDate('Last day', '2027-03-10');
    await pressControl('Crew A');
    await pressControl('Choose individual people');
    await pressControl('People');
    await pressControl('Asha Patel');
    await pressControl('Done');
    await pressControl('Continue');
    await findText('Individual people');
    await typeText('People needed', '3');
    await pressControl('Preview');
    await pressControl('Create 1 draft shift');
    await findText('1 draft shift created');
    expect(await listSortedShifts(plant)).toMatchObject([
      { memberIds: [plant.worker.id], requiredCount: 3 },
    ]);
  });

  it('creates a team and selects it', async () => {
    const { plant, template } = await createRotationPlant();
    await renderApp({
      member: plant.supervisor,
      route: 'TemplateApply',
      params: { templateId: template.id },
    });
    await pressControl('Crew B');
    await pressControl('New team');
    await pressControl('Save');
    expect(await findText('Starts on day 5 · 0 people')).toBeOnTheScreen();
  });

  it('requires a team or people in the selected department', async () => {
    const { plant, template } = await createRotationPlant();
    await renderApp({
      member: plant.manager,
      route: 'TemplateApply',
      params: { templateId: template.id },
    });
    await pressControl('Department');
    await pressControl('Packing');
    await findText('Choose a team or people');
    await pressControl('Preview');
    expect(await findText('Choose a team or some people to work it.')).toBeOnTheScreen();
  });
});

describe('Preview', () => {
  it('lists a conflict by rule and person, and preselects leaving it vacant', async () => {
    const { plant, teams, input } = await createRotationPlant();
    await addLeave(plant, teams[0].members[0]);
    await openPreview(plant, input);
    expect(await findText('Worker A1 · 4 shifts, 9 – 12 April')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Leave these 4 places open' })).toBeChecked();
  });

  it('preselects nothing when conflicts would empty a shift', async () => {
    const { plant, input } = await createRotationPlant({ presetId: 'duPont' });
    await openPreview(plant, input);
    await findText('6 shifts would have nobody on them');
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByLabelText('Create 56 draft shifts')).toBeDisabled();
  });

  it('clears the conflicts of DuPont once a manager saves the suggested averagingWeeks', async () => {
    const { plant, input } = await createRotationPlant({ presetId: 'duPont' });
    await renderApp({ member: plant.manager, route: 'TemplatePreview', params: { input } });
    await pressControl('Set up');
    await pressControl('Save');
    expect(await findLabel('0 conflicts')).toBeOnTheScreen();
  });

  it('overrides a rule for everyone with one reason', async () => {
    const { plant, input } = await createRotationPlant({ presetId: 'duPont' });
    await openPreview(plant, input);
    await pressControl('Choose which to override, with a reason');
    await typeText('Reason to override', 'Opt-outs signed');
    await pressControl('Override');
    await findText('12 overridden, 0 left open');
    await pressControl('Create 56 draft shifts');
    await findText('56 draft shifts created');
    const reasons = (await plant.listDocuments('assignments')).map((row) => row.overrideReason);
    expect(reasons.filter(Boolean)).toEqual(Array(12).fill('Opt-outs signed'));
  });

  it('requires a reason to override', async () => {
    const { plant, teams, input } = await createRotationPlant();
    await addLeave(plant, teams[0].members[0]);
    await openPreview(plant, input);
    await pressControl('On approved leave');
    await pressControl('Override');
    expect(await findText('Reason is required.')).toBeOnTheScreen();
  });

  it('asks before creating shifts that the overrides still leave empty', async () => {
    const { plant, teams, input } = await createRotationPlant({ presetId: 'duPont' });
    await addLeave(plant, teams[2].members[0]);
    await addLeave(plant, teams[3].members[0]);
    await openPreview(plant, input);
    await pressControl('On approved leave');
    await typeText('Reason to override', 'Holiday moved');
    await pressControl('Override');
    await findText('Overridden');
    await pressControl('Create 56 draft shifts');
    expect(await findText('Create anyway')).toBeOnTheScreen();
  });

  it('shows a conflict that arose after it loaded, and creates nothing', async () => {
    const { plant, teams, input } = await createRotationPlant();
    await openPreview(plant, input);
    await findLabel('0 conflicts');
    await addLeave(plant, teams[0].members[0]);
    await pressControl('Create 28 draft shifts');
    expect(await findLabel('4 conflicts')).toBeOnTheScreen();
    expect(await listSortedShifts(plant)).toEqual([]);
  });

  it('says that the shifts of an earlier run are not created twice', async () => {
    const { plant, input } = await createRotationPlant();
    await previewAndApply(plant, input);
    await openPreview(plant, { ...input, runId: createTestId() });
    await findText('28 shifts were created before, and won’t be created twice.');
    expect(screen.getByLabelText('Nothing new to create')).toBeDisabled();
  });

  it('names the closure whose days it skips', async () => {
    const { plant, input } = await createRotationPlant();
    const closure = { name: 'Shutdown', fromDate: '2027-04-02', toDate: '2027-04-04' };
    await plant.addDocument('departmentClosures', {
      ...closure,
      departmentIds: [plant.assembly.id],
    });
    await openPreview(plant, input);
    expect(await findText('3 shifts are skipped for Shutdown.')).toBeOnTheScreen();
  });

  it('shows a progress bar during the commit', async () => {
    const { plant, input } = await createRotationPlant({ teamSize: 30 });
    await openPreview(plant, input);
    await pressControl('Create 28 draft shifts');
    expect(await findLabel('Creating shifts')).toHaveAccessibilityValue({ max: 28 });
    await findText('28 draft shifts created');
  });
});

describe('Copy week', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with includesPeople %s copies a shift with %d people',
    async (includesPeople, memberCount) => {
      const plant = await createTestPlant();
      await plant.addShift({ members: [plant.worker] });
      const params = { weekStartDate: '2027-03-08', departmentIds: [plant.assembly.id] };
      const app = await renderApp({ member: plant.supervisor, route: 'CopyWeek', params });
      fireEvent(await findLabel('Copy the people too'), 'valueChange', includesPeople);
      await pressControl('Preview');
      await pressControl('Create 1 draft shift');
      await app.waitForRoute('Roster');
      const [, copy] = await listSortedShifts(plant);
      expect(copy).toMatchObject({ startDate: '2027-03-17', status: 'draft' });
      expect(copy.memberIds).toHaveLength(memberCount);
    },
  );
});
