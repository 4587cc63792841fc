import { listDates } from '@rotaline/domain';
import { screen, within } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';

import { lightTheme } from '../../src/constants/theme';
import { formatDate } from '../../src/utils';
import {
  findLabel,
  findText,
  pickDate,
  pressControl,
  renderApp,
  typeText,
  waitForTextRemoval,
} from '../support/app';
import { createTestDevice } from '../support/device';
import { LATE_TIMES } from '../support/factories';
import { createTestPlant } from '../support/plant';
import { dropWorkerAfterLateShift } from '../support/restViolation';
import { findShiftCard } from '../support/rosterDrag';

describe('a rotation template', () => {
  function countWorkingTeams(date) {
    return screen.queryAllByLabelText(new RegExp(`^Team [AB], ${formatDate(date)}: Day$`)).length;
  }

  it('applies a 4-on/4-off template to two teams for 4 weeks, as drafts with one team a day', async () => {
    const plant = await createTestPlant();
    await plant.addMember({ name: 'Tom Reid' });
    const dates = listDates('2027-04-01', '2027-04-28');
    await renderApp({ member: plant.supervisor });

    await pressControl('More');
    await pressControl('Templates');
    await pressControl('Build your own');
    await typeText('Name', '4-on/4-off');
    await pressControl('Increase Cycle length');
    for (const dayNumber of [1, 2, 3, 4]) await pressControl(`Day ${dayNumber}: Off`);
    await pressControl('Edit teams');
    await pressControl('Increase Teams');
    await pressControl('Done');
    await pressControl('Save and apply');
    await pickDate('First day', dates[0]);
    await pressControl('4 weeks');
    await pressControl('Split 2 people into 2 teams');
    await findText('Starts on day 5 · 1 person');
    await pressControl('Preview');

    expect(await findLabel('28 days')).toBeOnTheScreen();
    expect(dates.slice(0, 14).map(countWorkingTeams)).toEqual(Array(14).fill(1));
    await pressControl('Later days');
    expect(dates.slice(14).map(countWorkingTeams)).toEqual(Array(14).fill(1));

    await pressControl('Create 28 draft shifts');
    await findText('28 draft shifts created');
    expect(sortBy(await plant.listDocuments('shifts'), ['start'])).toMatchObject(
      dates.map((startDate) => ({
        startDate,
        startTime: '06:00',
        endTime: '18:00',
        status: 'draft',
      })),
    );
  });
});

it('leaves the roster unchanged when the rest warning is cancelled', async () => {
  const { plant, earlyShift } = await dropWorkerAfterLateShift();
  await findText('Asha would get 8 h between shifts. The minimum is 11 h.');

  await pressControl('Cancel');

  await waitForTextRemoval('Not enough rest');
  expect((await findShiftCard(earlyShift)).getByText('0/1')).toBeOnTheScreen();
  expect(await plant.findShift(earlyShift)).toEqual(earlyShift);
});

it('saves an overridden assignment and shows its reason in the audit log', async () => {
  const { plant, earlyShift } = await dropWorkerAfterLateShift();

  await typeText('Reason to override', 'Emergency line stop');
  await pressControl('Override');
  await findText('Asha Patel is on Early, Wed 10 March.');
  await pressControl('More');
  await pressControl('Audit log');

  expect(await findText('Overrode minimum rest (8 h of 11 h)')).toBeOnTheScreen();
  expect(await findText('“Emergency line stop”')).toBeOnTheScreen();
  expect((await plant.findShift(earlyShift)).memberIds).toEqual([plant.worker.id]);
});

describe('a shift that requires 3 people and has 2', () => {
  let shift;

  beforeEach(async () => {
    const plant = await createTestPlant();
    const members = [plant.worker, await plant.addMember({ name: 'Tom Reid' })];
    shift = await plant.addShift({ startDate: '2027-03-09', requiredCount: 3, members });
    await renderApp({ member: plant.supervisor });
  });

  it('shows 2/3 in red in the week view', async () => {
    await pressControl('Open roster');

    expect((await findShiftCard(shift)).getByText('2/3')).toHaveStyle({
      color: lightTheme.tones.danger.text,
    });
  });

  it('is listed as understaffed on Home', async () => {
    await findText('Understaffed today');

    expect(within(screen.getByTestId('understaffed-shifts')).getByText('2/3')).toBeOnTheScreen();
  });
});

async function openDepartmentRoster(departmentKey) {
  const plant = await createTestPlant();
  const department = plant[departmentKey];
  const shift = await plant.addShift({ departmentId: department.id, members: [plant.worker] });
  await renderApp({ member: plant.supervisor });
  await pressControl('Roster');
  await pressControl('Department');
  await pressControl(department.name);
  await findShiftCard(shift);
}

describe('the supervisor of Assembly', () => {
  it('has drag handles and the create button in Assembly', async () => {
    await openDepartmentRoster('assembly');

    expect(screen.getByTestId('drag-handle')).toBeOnTheScreen();
    expect(screen.getByLabelText('Create a shift')).toBeOnTheScreen();
  });

  it('has a read-only roster without drag handles in Packing', async () => {
    await openDepartmentRoster('packing');

    expect(await findText('View only: you don’t supervise Packing.')).toBeOnTheScreen();
    expect(screen.queryByTestId('drag-handle')).toBeNull();
    expect(screen.queryByLabelText('Create a shift')).toBeNull();
  });
});

describe('an offline phone', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice();
  });

  afterEach(() => device.close());

  it('opens the loaded weeks read-only in airplane mode', async () => {
    const plant = await createTestPlant();
    await plant.addShifts([
      { members: [plant.worker] },
      { members: [plant.worker], startDate: '2027-03-15', ...LATE_TIMES },
    ]);
    await device.startApp({ member: plant.supervisor, route: 'Roster' });
    await findLabel(/^Early, Assembly/);
    await pressControl('Next week');
    await findLabel(/^Late, Assembly/);
    expect(screen.getByTestId('drag-handle')).toBeOnTheScreen();

    device.network.setConnected(false);
    device.disconnect();
    await device.startApp();
    await pressControl('Roster');

    expect(await findLabel(/^Early, Assembly/)).toBeOnTheScreen();
    expect(await findText('Offline – last updated 05:32')).toBeOnTheScreen();
    expect(await findLabel('Create a shift')).toBeDisabled();
    expect(screen.queryByTestId('drag-handle')).not.toBeOnTheScreen();
    await pressControl('Next week');
    await pressControl(/^Late, Assembly/);
    expect(await findLabel('Edit shift')).toBeDisabled();
    expect(await findLabel('Add a person')).toBeDisabled();
  });
});
