import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  findLabel,
  findText,
  pressControl,
  renderApp,
  typeText,
  waitForTextRemoval,
} from '../../support/app';
import { createTestPlant } from '../../support/plant';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function renderSites() {
  return renderApp({ member: plant.manager, route: 'Sites' });
}

it('adds a site', async () => {
  await renderSites();

  await pressControl('Add a site');
  await typeText('Site name', 'Hull');
  await pressControl('Add');

  expect(await findLabel('Options for Hull')).toBeOnTheScreen();
});

it('adds a department to a site', async () => {
  await renderSites();

  await pressControl('Add a department to Leeds');
  await typeText('Department name', 'Dispatch');
  await pressControl('Add');

  expect(await findLabel('Options for Dispatch')).toBeOnTheScreen();
});

it('renames a department', async () => {
  await renderSites();

  await pressControl('Options for Packing');
  await pressControl('Rename');
  await typeText('Department name', 'Boxing');
  await pressControl('Save');

  await findText('Renamed to Boxing');
  expect((await plant.findDocument('departments', plant.packing.id)).name).toBe('Boxing');
});

it('keeps the typed name when it is a duplicate', async () => {
  await renderSites();

  await pressControl('Add a department to Leeds');
  await typeText('Department name', 'packing');
  await pressControl('Add');

  await findText('There’s already one called Packing. Choose another name.');
  expect(await findLabel('Department name')).toHaveDisplayValue('packing');
});

it('closes a sheet on a downward swipe', async () => {
  await renderSites();
  await pressControl('Options for Packing');
  await findText('Rename');

  fireGestureHandler(getByGestureTestId('sheet-swipe'), [
    { translationY: 0 },
    { translationY: 200 },
  ]);

  await waitForTextRemoval('Rename');
  expect(screen.queryByTestId('bottom-sheet')).toBeNull();
});

it('archives a department after showing the count of its future shifts', async () => {
  const shift = await plant.addShift();
  await renderSites();

  await pressControl('Options for Assembly');
  await pressControl('Archive');
  await findText('1 published shift will be cancelled.');
  await pressControl('Archive');

  await findLabel('Restore Assembly');
  expect((await plant.findShift(shift)).status).toBe('cancelled');
});

it('restores an archived site with its departments', async () => {
  await renderSites();
  await pressControl('Options for Leeds');
  await pressControl('Archive');
  await findText('No upcoming shifts are affected.');
  await pressControl('Archive');
  await findText('Leeds archived');

  await pressControl('Restore Leeds');

  expect(await findLabel('Options for Packing')).toBeOnTheScreen();
});

it('disables adding while offline', async () => {
  const { services } = await renderSites();
  await findLabel('Options for Leeds');

  services.network.setConnected(false);

  await findText(/^Offline/);
  expect(await findLabel('Add a department to Leeds')).toBeDisabled();
});
