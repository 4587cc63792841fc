import { screen } from '@testing-library/react-native';

import { findLabel, findText, pressControl, renderApp } from '../../support/app';
import {
  createInterruptedRun,
  createRotationPlant,
  listSortedShifts,
  previewAndApply,
} from '../../support/templates';

async function createRun() {
  const rotation = await createRotationPlant();
  await previewAndApply(rotation.plant, rotation.input);
  return rotation;
}

async function openRun(plant) {
  const app = await renderApp({ member: plant.supervisor, route: 'Templates' });
  await pressControl('Runs');
  await pressControl(/^Assembly · 1/);
  return app;
}

describe('a template run', () => {
  it('is published', async () => {
    const { plant } = await createRun();
    const app = await openRun(plant);
    await pressControl('Publish 28 drafts');
    await app.waitForRoute('PublishShifts');
    await pressControl('Publish 28 shifts');
    expect(await findLabel('28 published')).toBeOnTheScreen();
  });

  it('is extended so that the cycle continues', async () => {
    const { plant } = await createRun();
    await openRun(plant);
    await pressControl('Extend');
    await pressControl('Preview');
    expect(await findLabel('Crew B, Thu 29 April: Day')).toBeOnTheScreen();
  });

  it('is deleted after its count of unedited future drafts is shown', async () => {
    const { plant } = await createRun();
    await openRun(plant);
    await pressControl('Delete this run');
    await findText('Delete this run and 28 draft shifts?');
    await pressControl('Delete');
    expect(await findText('Nothing applied yet')).toBeOnTheScreen();
  });

  it('stays listed with its edited shift after it is ended early', async () => {
    const { plant } = await createRun();
    const [editedShift] = await listSortedShifts(plant);
    await plant.updateDocument('shifts', editedShift.id, { isEdited: true });
    await openRun(plant);
    await pressControl('End this run early');
    await findText('End this run and delete 27 draft shifts?');
    await pressControl('End run');
    expect(await findText(/^Assembly · .* · 1 shift$/)).toBeOnTheScreen();
  });

  it('is finished after an interruption', async () => {
    const { plant } = await createInterruptedRun();
    await openRun(plant);
    await findText('29 of 48 shifts created');
    await pressControl('Create the remaining shifts');
    await pressControl('Create 19 draft shifts');
    expect(await findText('Publish 48 drafts')).toBeOnTheScreen();
  });

  it('is read-only for a supervisor of another department', async () => {
    const { plant, input } = await createRun();
    const member = await plant.addMember({
      appRole: 'supervisor',
      departmentIds: [plant.packing.id],
    });
    await renderApp({ member, route: 'TemplateRun', params: { runId: input.runId } });
    await findText('Only supervisors of Assembly can change this.');
    expect(screen.queryByText('Delete this run')).toBeNull();
  });
});
