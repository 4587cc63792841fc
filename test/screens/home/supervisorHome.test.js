import { screen, within } from '@testing-library/react-native';

import { createFakeNotifier } from '../../../dev/standIns/fakeNotifier';
import {
  findText,
  listVisibleTexts,
  pressControl,
  renderApp,
  waitForTextRemoval,
} from '../../support/app';
import { LATE_TIMES, NIGHT_TIMES } from '../../support/factories';
import { createTestPlant } from '../../support/plant';
import { submitHoliday } from '../../support/requests';

const TODAY = '2027-03-09';
let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function deleteDocuments(collectionName, entities) {
  const collection = plant.store.getCollection(collectionName);
  return Promise.all(entities.map(({ id }) => collection.doc(id).delete()));
}

it('offers notifications to a supervisor who works no shifts', async () => {
  await plant.addShift();
  const notifier = createFakeNotifier({ permissionStatus: 'undetermined' });

  await renderApp({ member: plant.supervisor, services: { notifier } });

  expect(await findText('Never miss a request')).toBeOnTheScreen();
});

describe('today’s staffing', () => {
  let runningShift;

  beforeEach(async () => {
    const members = [await plant.addMember({ name: 'Tom Reid' })];
    [runningShift] = await plant.addShifts([
      { ...NIGHT_TIMES, startDate: '2027-03-08', requiredCount: 2, members },
      { startDate: TODAY, requiredCount: 3, members: [plant.worker] },
      { ...LATE_TIMES, startDate: TODAY, departmentId: plant.packing.id },
      { ...LATE_TIMES, startDate: '2027-03-08' },
      { startDate: '2027-03-10' },
    ]);
  });

  it('lists a supervisor’s understaffed shifts, with the night that is still running', async () => {
    await renderApp({ member: plant.supervisor });

    await findText('Understaffed today');
    expect(listVisibleTexts(within(screen.getByTestId('understaffed-shifts')))).toEqual([
      ...['Assembly', '1/2', 'Night · on until 06:00', 'Find cover'],
      ...['Assembly', '1/3', 'Early · starts in 28 min', 'Find cover'],
    ]);
  });

  it('totals every department for a manager', async () => {
    await renderApp({ member: plant.manager });

    expect(await findText('4 people short')).toBeOnTheScreen();
    expect(screen.getByText('2 of 6 places filled today')).toBeOnTheScreen();
    expect(screen.getByText('1 on shift now')).toBeOnTheScreen();
  });

  it('drops the night shift when it ends', async () => {
    const { services } = await renderApp({ member: plant.supervisor });
    await findText('3 people short');

    services.clock.setNow(runningShift.end);

    expect(await findText('2 people short')).toBeOnTheScreen();
  });

  it('opens Find cover for a listed shift', async () => {
    const app = await renderApp({ member: plant.supervisor });

    await pressControl('Find cover', { index: 0 });

    expect((await app.waitForRoute('FindCover')).params).toEqual({ shiftId: runningShift.id });
  });
});

it('warns that a shift of today is still a draft', async () => {
  await plant.addShift({ startDate: TODAY, status: 'draft', members: [plant.worker] });

  await renderApp({ member: plant.supervisor });

  expect(
    await findText('1 of today’s shifts is a draft, so staff can’t see it.'),
  ).toBeOnTheScreen();
});

it('distinguishes a day without shifts from an empty roster', async () => {
  await plant.addShift({ startDate: '2027-05-03' });

  await renderApp({ member: plant.supervisor });

  expect(await findText('No shifts today')).toBeOnTheScreen();
});

it('shows the supervisor’s own next shift', async () => {
  await plant.addShift({ members: [plant.supervisor] });

  await renderApp({ member: plant.supervisor });

  expect(await findText('Tomorrow · 06:00–14:00')).toBeOnTheScreen();
});

it('lists the requests that wait for a decision', async () => {
  await submitHoliday(plant.worker);

  await renderApp({ member: plant.supervisor });

  expect(await findText('Waiting for you')).toBeOnTheScreen();
  expect(screen.getByText('Asha Patel')).toBeOnTheScreen();
});

it('tells a supervisor without a department to ask a manager', async () => {
  const member = await plant.addMember({ appRole: 'supervisor', departmentIds: [] });

  await renderApp({ member });

  expect(await findText(/^Ask a manager to add you to a department/)).toBeOnTheScreen();
  expect(screen.queryByText('Create a shift')).toBeNull();
});

describe('a new organisation', () => {
  beforeEach(async () => {
    await deleteDocuments('departments', [plant.assembly, plant.packing]);
    await deleteDocuments('members', [plant.supervisor, plant.worker]);
  });

  it('opens the shift form from the empty state', async () => {
    const app = await renderApp({ member: plant.manager });
    await findText('No shifts yet');

    await pressControl('Create a shift');

    expect((await app.waitForRoute('ShiftEdit')).params).toEqual({});
  });

  it('advances the checklist when a department is added', async () => {
    await renderApp({ member: plant.manager });
    await findText('1 of 3 done');

    await plant.addDocument('departments', plant.assembly);

    expect(await findText('2 of 3 done')).toBeOnTheScreen();
  });

  it('removes the checklist after the last step', async () => {
    await plant.addDocument('departments', plant.assembly);
    await renderApp({ member: plant.manager });
    await findText('2 of 3 done');

    await plant.addMember();

    await waitForTextRemoval('2 of 3 done');
    expect(screen.queryByText('Set up your plant')).toBeNull();
  });
});
