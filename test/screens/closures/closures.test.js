import { screen } from '@testing-library/react-native';

import { findText, pickDateRange, pressControl, renderApp, typeText } from '../../support/app';
import { createTestPlant } from '../../support/plant';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

function addClosure(fields) {
  return plant.addDocument('departmentClosures', {
    name: 'Easter',
    departmentIds: [plant.assembly.id],
    fromDate: '2027-03-26',
    toDate: '2027-03-29',
    ...fields,
  });
}

async function fillForm(member, dayLabels = ['Wednesday 10 March', 'Friday 12 March']) {
  await renderApp({ member, route: 'Closures' });
  await pressControl('Add a closure');
  await typeText('Name', 'Shutdown');
  await pickDateRange(...dayLabels);
}

async function submitForm() {
  await pressControl('Continue');
  await pressControl('Add closure');
}

it('counts the affected shifts before it changes any', async () => {
  const [shift] = await plant.addShifts([{ members: [plant.worker] }, { status: 'draft' }]);
  await fillForm(plant.supervisor);

  await pressControl('Continue');

  await findText('1 published shift will be cancelled.');
  await findText('1 draft shift will be deleted.');
  expect(await plant.findShift(shift)).toEqual(shift);
});

it('closes every department by default', async () => {
  await fillForm(plant.manager);

  await submitForm();

  await findText('Closure added');
  expect(await findText('10 – 12 March All departments')).toBeOnTheScreen();
});

it('closes only the selected departments', async () => {
  await fillForm(plant.manager);
  await pressControl('Departments');
  await pressControl('Assembly');
  await findText('1 selected');
  await pressControl('Done');

  await submitForm();

  await findText('Closure added');
  expect(await plant.listDocuments('departmentClosures')).toMatchObject([
    { departmentIds: [plant.packing.id] },
  ]);
});

it('restarts the range when the second day is before the first', async () => {
  await fillForm(plant.supervisor, ['Friday 12 March', 'Wednesday 10 March']);

  await submitForm();

  await findText('Closure added');
  expect(await plant.listDocuments('departmentClosures')).toMatchObject([
    { fromDate: '2027-03-10', toDate: '2027-03-10' },
  ]);
});

it('names the missing fields', async () => {
  await renderApp({ member: plant.supervisor, route: 'ClosureForm' });

  await pressControl('Continue');

  expect(await findText('Name is required.')).toBeOnTheScreen();
  expect(await findText('Choose the dates.')).toBeOnTheScreen();
});

it('deletes a closure after a confirmation', async () => {
  await addClosure();
  await renderApp({ member: plant.supervisor, route: 'Closures' });

  await pressControl('Delete Easter');
  await pressControl('Delete');

  expect(await findText('No closures yet')).toBeOnTheScreen();
});

it('offers a supervisor no deletion of a closure of another department', async () => {
  await addClosure({ departmentIds: [plant.packing.id] });
  await renderApp({ member: plant.supervisor, route: 'Closures' });

  await findText('26 – 29 March Packing');

  expect(screen.queryByLabelText('Delete Easter')).toBeNull();
});
