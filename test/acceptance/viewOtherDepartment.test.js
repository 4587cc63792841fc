import { screen } from '@testing-library/react-native';

import { findText, pressControl, renderApp } from '../support/app';
import { createTestPlant } from '../support/plant';
import { findShiftCard } from '../support/rosterDrag';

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
