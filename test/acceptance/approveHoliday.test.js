import { findText, pickDateRange, pressControl, renderApp } from '../support/app';
import { createTestPlant } from '../support/plant';
import { NEXT_TUESDAY } from '../support/requests';

it('unassigns and notifies a worker, and opens the shift, when their holiday is approved', async () => {
  const plant = await createTestPlant();
  const shift = await plant.addShift({ startDate: NEXT_TUESDAY, members: [plant.worker] });

  await renderApp({ member: plant.worker });
  await pressControl('Ask for time off');
  await pickDateRange('Tuesday 16 March');
  await pressControl('Send request');
  await findText('Request sent');

  await renderApp({ member: plant.supervisor, route: 'Tabs', params: { screen: 'Requests' } });
  await findText('Leaves Early on Tue 16 March at 0/1.');
  await pressControl('Approve');
  await findText('Approved. Asha has been told.');

  expect(await plant.findShift(shift)).toMatchObject({ memberIds: [], isOpen: true });

  await renderApp({ member: plant.worker, route: 'Notifications' });

  expect(await findText('Holiday approved')).toBeOnTheScreen();
});
