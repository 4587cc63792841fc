import { findText, pressControl, renderApp } from '../../support/app';
import { createTestPlant } from '../../support/plant';
import { submitHoliday } from '../../support/requests';
import { callAs } from '../../support/server';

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

describe('the audit log of two members with one name', () => {
  let plant;
  let namesakes;

  beforeEach(async () => {
    plant = await createTestPlant();
    namesakes = await Promise.all(
      ['1042', '0077'].map((employeeNumber) =>
        plant.addMember({ name: 'Tom Reid', employeeNumber }),
      ),
    );
  });

  function renderAuditLog() {
    return renderApp({ member: plant.supervisor, route: 'AuditLog' });
  }

  it('has the employeeNumber of each actor', async () => {
    for (const member of namesakes) await submitHoliday(member);

    await renderAuditLog();

    expect(await findText(/by Tom Reid \(1042\)$/)).toBeOnTheScreen();
    expect(await findText(/by Tom Reid \(0077\)$/)).toBeOnTheScreen();
  });

  it('has the employeeNumber of each affected member', async () => {
    const shift = await plant.addShift();
    for (const { id } of namesakes) {
      await callAs(plant.supervisor, 'assign', { shiftId: shift.id, memberId: id });
    }

    await renderAuditLog();

    expect(await findText('Assigned Tom Reid (1042)')).toBeOnTheScreen();
    expect(await findText('Assigned Tom Reid (0077)')).toBeOnTheScreen();
  });
});
