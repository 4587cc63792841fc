import { screen } from '@testing-library/react-native';

import {
  findLabel,
  findText,
  pickTime,
  pressControl,
  renderApp,
  typeText,
} from '../../support/app';
import { createTestPlant } from '../../support/plant';
import { createRotationPlant } from '../../support/templates';

async function openNewTemplate({ presetId, role = 'supervisor', constraints } = {}) {
  const plant = await createTestPlant({ constraints });
  const app = await renderApp({ member: plant[role], route: 'TemplateEdit', params: { presetId } });
  return { plant, app };
}

async function openTemplateList() {
  const { plant } = await createRotationPlant();
  const app = await renderApp({ member: plant.supervisor, route: 'Templates' });
  return { plant, app };
}

describe('the template editor', () => {
  it('shows the coverage and hours of a preset', async () => {
    await openNewTemplate({ presetId: 'twoDaysTwoNights' });
    expect(await findText('Covers 24/7')).toBeOnTheScreen();
    expect(screen.getByText('42 h a week on average, 48 h at most')).toBeOnTheScreen();
  });

  it('shows the gaps in coverage after a day is cleared', async () => {
    await openNewTemplate({ presetId: 'fourOnFourOffDays' });
    await pressControl('Day 4: Day');
    expect(await findText('Nobody works on 2 days of the cycle')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cover, Day 8: 0 h')).toBeOnTheScreen();
  });

  it('names the averagingWeeks value that allows DuPont', async () => {
    await openNewTemplate({ presetId: 'duPont' });
    expect(
      await findText('The pattern reaches 72 h a week. The maximum is 48 h.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/to 4 weeks in Constraints/)).toBeOnTheScreen();
  });

  it('links a manager to Constraints', async () => {
    await openNewTemplate({ presetId: 'duPont', role: 'manager' });
    await pressControl('Open Constraints');
    expect(await findLabel('Maximum hours a week')).toHaveDisplayValue('48');
  });

  it('saves an added shift type with its break and a name suggested from its times', async () => {
    const { plant } = await openNewTemplate();
    await typeText('Name', 'Twilight');
    await pressControl('Add a shift');
    await pickTime('Start', '16:00');
    await pickTime('End', '22:30');
    await typeText('Unpaid break', '20');
    await pressControl('Add');
    await findLabel('Late 16–22:30');
    await pressControl('Day 2: Off');
    await pressControl('Save');
    await findText('Template saved');
    const [{ pattern }] = await plant.listDocuments('templates');
    expect(pattern[1]).toEqual({
      day: 1,
      name: 'Late',
      start: '16:00',
      end: '22:30',
      breakMinutes: 20,
    });
  });

  it('applies an edit of a shift type to all its days', async () => {
    await openNewTemplate({ presetId: 'fourOnFourOffDays' });
    await pressControl('Edit times');
    await typeText('Shift name', 'Long');
    await pressControl('Apply');
    await findLabel('Long 06–18');
    expect(screen.getAllByLabelText(/^Day \d: Long$/)).toHaveLength(4);
  });

  it('shows the errors of a blank template', async () => {
    await openNewTemplate();
    await pressControl('Save');
    expect(await findText('Name is required.')).toBeOnTheScreen();
    expect(screen.getByText('The pattern needs a shift on at least one day.')).toBeOnTheScreen();
  });

  it('asks before discarding a changed pattern', async () => {
    await openNewTemplate();
    await pressControl('Day 1: Off');
    await pressControl('Back');
    expect(await findText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the template list', () => {
  it('duplicates a template', async () => {
    const { plant } = await openTemplateList();
    await pressControl('Line rota');
    await pressControl('More options');
    await pressControl('Duplicate');
    await findText('New template');
    await pressControl('Save');
    await findText('Template saved');
    const names = (await plant.listDocuments('templates')).map(({ name }) => name);
    expect(names.sort()).toEqual(['Line rota', 'Line rota (copy)']);
  });

  it('deletes a template after a confirmation', async () => {
    await openTemplateList();
    await pressControl('Line rota');
    await pressControl('More options');
    await pressControl('Delete template');
    await pressControl('Delete');
    expect(await findText('No templates yet')).toBeOnTheScreen();
  });

  it('disables Apply while offline', async () => {
    const { app } = await openTemplateList();
    await findText('Line rota');
    app.services.network.setConnected(false);
    await findText(/^Offline/);
    expect(screen.getByLabelText('Apply Line rota')).toBeDisabled();
  });
});

describe('Teams', () => {
  async function openCrewA() {
    const { plant } = await createRotationPlant();
    await renderApp({ member: plant.supervisor, route: 'Teams' });
    await pressControl('Crew A');
    return plant;
  }

  it('creates a team with its people', async () => {
    const plant = await createTestPlant();
    await renderApp({ member: plant.supervisor, route: 'Teams' });
    await pressControl('New team');
    await typeText('Team name', 'Red');
    await pressControl('People');
    await pressControl('Asha Patel');
    await pressControl('Done');
    await pressControl('Save');
    await findText('Team saved');
    const expectedTeam = { name: 'Red', memberIds: [plant.worker.id] };
    expect(await plant.listDocuments('teams')).toMatchObject([expectedTeam]);
  });

  it('renames a team', async () => {
    await openCrewA();
    await typeText('Team name', 'Red');
    await pressControl('Save');
    expect(await findText('Red')).toBeOnTheScreen();
  });

  it('keeps the typed name when another team has it', async () => {
    await openCrewA();
    await typeText('Team name', 'Crew B');
    await pressControl('Save');
    await findText('This department already has a team called Crew B.');
    expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Crew B');
  });

  it('deletes a team after a confirmation', async () => {
    const plant = await openCrewA();
    await pressControl('Delete team');
    await pressControl('Delete');
    await findText('Team deleted');
    expect(await plant.listDocuments('teams')).toMatchObject([{ name: 'Crew B' }]);
  });
});
