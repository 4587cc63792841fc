import { screen } from '@testing-library/react-native';

import { findLabel, findText, pressControl } from '../support/app';
import { createTestDevice } from '../support/device';
import { LATE_TIMES } from '../support/factories';
import { createTestPlant } from '../support/plant';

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
