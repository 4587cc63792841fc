import { findText, pressControl, renderApp } from '../../support/app';
import { createTestPlant } from '../../support/plant';
import { submitHoliday } from '../../support/requests';

describe('requests from two members with one name', () => {
  let app;

  beforeEach(async () => {
    const plant = await createTestPlant();
    for (const id of ['first', 'second']) {
      await submitHoliday(await plant.addMember({ id, name: 'Tom Reid' }));
    }
    app = await renderApp({
      member: plant.supervisor,
      route: 'Tabs',
      params: { screen: 'Requests' },
    });
  });

  it('have distinct titles in the queue', async () => {
    expect(await findText('Tom Reid (1)')).toBeOnTheScreen();
    expect(await findText('Tom Reid (2)')).toBeOnTheScreen();
  });

  it('each link to the profile of their requester', async () => {
    await pressControl('Tom Reid (2)');
    await pressControl('View profile');

    expect((await app.waitForRoute('StaffProfile')).params).toEqual({ memberId: 'second' });
  });
});
