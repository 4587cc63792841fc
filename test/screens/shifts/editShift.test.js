import { screen } from '@testing-library/react-native';

import {
  findText,
  listVisibleTexts,
  pickTime,
  pressControl,
  renderApp,
  typeText,
  waitForScreen,
} from '../../support/app';
import { createTestMember } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { callAs } from '../../support/server';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('the form for a new shift', () => {
  beforeEach(() => renderApp({ member: plant.supervisor, route: 'ShiftEdit' }));

  it('saves a draft under the name that its times suggest', async () => {
    await pickTime('Start', '22:00');
    await pickTime('End', '06:00');

    await pressControl('Save as draft');

    await findText('Draft saved');
    expect(await plant.listDocuments('shifts')).toMatchObject([{ name: 'Night', status: 'draft' }]);
  });

  it('keeps a typed name when the times change', async () => {
    await typeText('Name', 'Stocktake');

    await pressControl('Late');

    expect(screen.getByDisplayValue('Stocktake')).toBeOnTheScreen();
  });

  it('shows the limit when the shift is too long', async () => {
    await pickTime('End', '19:00');

    await pressControl('Publish');

    expect(await findText('A shift can last at most 12 h.')).toBeOnTheScreen();
  });

  it('asks before discarding typed input', async () => {
    await typeText('Notes', 'Bring gloves');

    await pressControl('Back');

    expect(await findText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('creates the first department with the first shift', async () => {
  for (const { id } of [plant.assembly, plant.packing])
    await plant.updateDocument('departments', id, { archived: true });
  await renderApp({ member: plant.manager, route: 'ShiftEdit' });
  await typeText('Department', 'Paint shop');

  await pressControl('Publish');

  expect(await findText('Early · Paint shop, Leeds')).toBeOnTheScreen();
});

describe('a save after another supervisor has saved the shift', () => {
  let shift;

  beforeEach(async () => {
    shift = await plant.addShift();
    await renderApp({
      member: plant.supervisor,
      route: 'ShiftEdit',
      params: { shiftId: shift.id },
    });
    await typeText('Notes', 'Bring gloves');
    await callAs(plant.manager, 'saveShift', {
      ...shift,
      shiftId: shift.id,
      expectedUpdatedAt: shift.updatedAt,
      requiredCount: 7,
    });
    await pressControl('Save');
  });

  it('is rejected as stale', async () => {
    expect(await findText('Shift changed by someone else – reloaded.')).toBeOnTheScreen();
  });

  it('stores both changes when it is repeated after the reload', async () => {
    await waitForScreen('the reloaded requiredCount', () => screen.queryByDisplayValue('7'));

    await pressControl('Save');

    await findText('Shift saved');
    expect(await plant.findShift(shift)).toMatchObject({ notes: 'Bring gloves', requiredCount: 7 });
  });
});

describe('Shift Detail', () => {
  async function openShift(member, fields) {
    const shift = await plant.addShift(fields);
    await renderApp({ member, route: 'ShiftDetail', params: { shiftId: shift.id } });
    return shift;
  }

  it('assigns a member', async () => {
    const shift = await openShift(plant.supervisor);

    await pressControl('Add a person');
    await pressControl('Asha Patel');

    await findText('Undo');
    expect((await plant.findShift(shift)).memberIds).toEqual([plant.worker.id]);
  });

  it('puts its actions above a list of 30 members', async () => {
    const members = Array.from({ length: 30 }, () => createTestMember());
    await openShift(plant.supervisor, { members: await plant.addDocuments('members', members) });

    await findText('Add a person');

    const texts = listVisibleTexts();
    expect(texts.indexOf('Add a person')).toBeLessThan(texts.indexOf('People'));
  });

  it('publishes a draft', async () => {
    await openShift(plant.supervisor, { status: 'draft' });

    await pressControl('Publish');

    expect(await findText('Published')).toBeOnTheScreen();
  });

  it('cancels a published shift after the confirmation', async () => {
    const shift = await openShift(plant.supervisor, { members: [plant.worker] });
    await pressControl('More options');
    await pressControl('Cancel shift');
    await findText(/the person on it will be told/);

    await pressControl('Cancel shift');

    await findText('Shift cancelled');
    expect((await plant.findShift(shift)).status).toBe('cancelled');
  });

  it('has no edit control for a worker', async () => {
    await openShift(plant.worker, { members: [plant.worker] });

    await findText('Only supervisors can change a shift.');
    expect(screen.queryAllByLabelText(/^(Edit shift|Add a person|Take |More options)/)).toEqual([]);
  });

  it('states the elapsed hours on the night that the clocks go back', async () => {
    await openShift(plant.worker, {
      startDate: '2027-10-30',
      startTime: '18:00',
      endTime: '06:00',
    });

    expect(
      await findText('The clocks change during this shift, so it lasts 13 h.'),
    ).toBeOnTheScreen();
  });
});
