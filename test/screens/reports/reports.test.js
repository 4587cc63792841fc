import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  findLabel,
  findText,
  listVisibleTexts,
  pressControl,
  renderApp,
  typeText,
  waitForTextRemoval,
} from '../../support/app';
import { countClientReads } from '../../support/clientReads';
import { parseCsvFile } from '../../support/exportFiles';
import { createTestClaim, createTestLeave, createTestMember } from '../../support/factories';
import { openRouteAfterHome } from '../../support/openRouteAfterHome';
import { createTestPlant } from '../../support/plant';
import { list45HourWeekFields } from '../../support/reportFactories';
import { waitUntil } from '../../support/waitUntil';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

afterEach(() => jest.restoreAllMocks());

const renderReports = (member = plant.supervisor) => renderApp({ member, route: 'Reports' });

it('shows the figures of the current week', async () => {
  const member = await plant.addMember({ name: 'Tom Reid' });
  await plant.addShifts([...list45HourWeekFields(plant.worker), { status: 'draft' }]);
  const shift = await plant.addShift();
  await plant.addDocument(
    'requests',
    createTestLeave({ member, fromDate: shift.startDate, displacedShiftIds: [shift.id] }),
  );

  await renderReports();

  for (const label of [
    '45.0 h Hours rostered',
    '37.5% Utilisation',
    '5.0 h Overtime',
    '1 Understaffed shift',
    '8.0 h Holiday',
    '0 Rule overrides',
  ]) {
    expect(await findLabel(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('1 draft shift is left out until it’s published.')).toBeOnTheScreen();
});

it('shares a CSV whose numbers equal those on the screen', async () => {
  await plant.addShifts(
    list45HourWeekFields(plant.worker).map((fields) => ({ ...fields, breakMinutes: 20 })),
  );
  await plant.addDocument('requests', createTestClaim({ member: plant.worker }));
  const { services } = await renderReports();
  const cellTexts = listVisibleTexts(within(await findLabel(/^Asha Patel: Rostered/)));

  await pressControl('Export as CSV');

  const [row] = parseCsvFile(await waitUntil(() => services.files.sharedFiles[0]));
  expect(cellTexts).toEqual(['Asha Patel', '3.33', '1.5', '4.83']);
  expect([
    row.Name,
    row['Rostered overtime hours'],
    row['Claimed overtime hours'],
    row['Total overtime hours'],
  ]).toEqual(cellTexts);
});

it.each([
  ['Last week', '8.0 h'],
  ['This month', '16.0 h'],
  ['Last month', '24.0 h'],
])('reports on the shortcut %s', async (label, expectedText) => {
  const dates = ['2027-02-01', '2027-02-15', '2027-02-28', '2027-03-01', '2027-03-31'];
  await plant.addShifts(dates.map((startDate) => ({ startDate, members: [plant.worker] })));
  await renderReports();

  await pressControl('Dates');
  await pressControl(label);

  expect(await findLabel(`${expectedText} Hours rostered`)).toBeOnTheScreen();
});

it('reads no document on the phone to report on another range', async () => {
  await plant.addShift({ startDate: '2027-02-15', members: [plant.worker] });
  await openRouteAfterHome(plant.supervisor, 'Reports');
  await findText('No hours to report');
  const counter = countClientReads();

  await pressControl('Dates');
  await pressControl('Last month');

  await findLabel('8.0 h Hours rostered');
  expect(counter.readCount).toBe(0);
});

describe('departments', () => {
  beforeEach(() => {
    const members = [plant.worker];
    return plant.addShifts([
      { members },
      { members, startDate: '2027-03-11', endTime: '12:00', departmentId: plant.packing.id },
    ]);
  });

  it('limits a supervisor to their own', async () => {
    await renderReports();

    expect(await findLabel('8.0 h Hours rostered')).toBeOnTheScreen();
  });

  it('includes an archived department for a manager', async () => {
    await plant.updateDocument('departments', plant.packing.id, { archived: true });

    await renderReports(plant.manager);

    expect(await findLabel('14.0 h Hours rostered')).toBeOnTheScreen();
  });

  it('shows n/a as the utilisation of a department without members', async () => {
    await renderReports(plant.manager);

    await pressControl('Department');
    await pressControl('Packing');

    expect(await findLabel('6.0 h Hours rostered')).toBeOnTheScreen();
    expect(screen.getByLabelText('n/a Utilisation')).toBeOnTheScreen();
  });
});

it('opens the weeks and shifts behind a person’s figures', async () => {
  await plant.addShifts(list45HourWeekFields(plant.worker));
  await renderReports();

  await pressControl('Asha Patel: 45.0 h rostered, of which 5.0 h overtime');

  await findText('Fri 12 March');
  expect(screen.getByRole('button', { name: /Fri 12 March/ })).toHaveTextContent(/5\.0 h overtime/);
});

it('distinguishes members with equal names', async () => {
  const members = await Promise.all(
    ['E-1', 'E-2'].map((employeeNumber) => plant.addMember({ name: 'Tom Reid', employeeNumber })),
  );
  await plant.addShift({ members });

  await renderReports();

  expect(await findText('Tom Reid (E-1)')).toBeOnTheScreen();
  expect(screen.getByText('Tom Reid (E-2)')).toBeOnTheScreen();
});

describe('with 500 people', () => {
  beforeEach(async () => {
    const { orgId, departmentIds } = plant.worker;
    await plant.addDocuments(
      'members',
      range(100, 598).map((number) =>
        createTestMember({ orgId, departmentIds, name: `Operator ${number}` }),
      ),
    );
    await plant.addShift({ members: [plant.worker] });
    await renderReports();
  });

  it('mounts only the visible bars of the expanded chart', async () => {
    await pressControl('Show all 500 people');

    await findText('Operator 107');
    expect(screen.getAllByLabelText(/rostered, of which/).length).toBeLessThan(50);
  });

  it('finds a person by name', async () => {
    await findText('Asha Patel');

    await pressControl('Search');
    await typeText('Find a person', 'operator 597');

    await waitForTextRemoval('Asha Patel');
    expect(screen.getByText('Operator 597')).toBeOnTheScreen();
  });
});

it('disables the export for a range without hours', async () => {
  await renderReports();

  await findText('No hours to report');
  expect(screen.getByRole('button', { name: 'Export as CSV' })).toBeDisabled();
});
