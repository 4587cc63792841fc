import { DAY_MS, listDates } from '@rotaline/domain';
import { range } from 'es-toolkit';

import { closeApp, findText } from '../../support/app';
import { countClientReads } from '../../support/clientReads';
import { createTestDevice } from '../../support/device';
import { FROZEN_NOW } from '../../support/emulators';
import { createTestPlant } from '../../support/plant';

const DEPARTMENT_COUNT = 20;
const SHORTAGE_TEXT = `${DEPARTMENT_COUNT} people short`;

let device;
let plant;
let shifts;

beforeEach(async () => {
  [device, plant] = await Promise.all([createTestDevice(), createTestPlant()]);
  const departments = await plant.addDocuments(
    'departments',
    range(DEPARTMENT_COUNT).map((index) => ({
      ...plant.assembly,
      id: `line-${index}`,
      name: `Line ${index}`,
    })),
  );
  shifts = await plant.addShifts([
    ...departments.flatMap(({ id }) =>
      listDates('2027-03-08', '2027-03-14').map((startDate) => ({ departmentId: id, startDate })),
    ),
    { startDate: '2027-03-09', status: 'cancelled' },
  ]);
});

afterEach(async () => {
  await device.close();
  jest.restoreAllMocks();
});

async function loadHome() {
  await device.startApp({ member: plant.manager });
  await findText(SHORTAGE_TEXT);
}

async function restartOffline(now) {
  await closeApp();
  device.disconnect();
  device.network.setConnected(false);
  await device.startApp({ services: { clock: { now: () => now } } });
}

it('reads fewer documents than the week has shifts', async () => {
  const counter = countClientReads();

  await loadHome();

  expect(counter.readCount).toBeLessThan(shifts.length);
});

it('omits the shifts of an archived department', async () => {
  await plant.updateDocument('departments', 'line-0', { archived: true });

  await device.startApp({ member: plant.manager });

  expect(await findText(`${DEPARTMENT_COUNT - 1} people short`)).toBeOnTheScreen();
});

it('shows the cached staffing offline on the same date', async () => {
  await loadHome();

  await restartOffline(FROZEN_NOW);

  expect(await findText(SHORTAGE_TEXT)).toBeOnTheScreen();
});

it('reports the staffing as unavailable offline on the next date', async () => {
  await loadHome();

  await restartOffline(FROZEN_NOW + DAY_MS);

  await findText(/^Offline/);
  expect(await findText('Not available offline')).toBeOnTheScreen();
});
