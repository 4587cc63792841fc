import { screen } from '@testing-library/react-native';

import {
  findLabel,
  findText,
  pressControl,
  renderApp,
  signOutFromSettings,
  typeText,
} from '../../support/app';
import { createTestPlant } from '../../support/plant';
import { waitUntil } from '../../support/waitUntil';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('More', () => {
  it('offers a worker no planning screens', async () => {
    await renderApp({ member: plant.worker, route: 'Tabs', params: { screen: 'More' } });

    await findLabel('Export');

    expect(screen.queryByLabelText('Templates')).toBeNull();
  });

  it('opens a planning screen for a supervisor', async () => {
    await renderApp({ member: plant.supervisor, route: 'Tabs', params: { screen: 'More' } });

    await pressControl('Closures');

    expect(await findText('No closures yet')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('hides the manager controls from a supervisor', async () => {
    await renderApp({ member: plant.supervisor, route: 'Settings' });

    await findLabel('Constraints');

    expect(screen.queryByLabelText(/Sites and departments|Delete organisation/)).toBeNull();
  });

  it('restores the appearance after a restart', async () => {
    const { services } = await renderApp({ member: plant.worker, route: 'Settings' });
    await pressControl('Dark');

    await renderApp({
      member: plant.worker,
      route: 'Settings',
      services: { storage: services.storage },
    });

    expect(await findLabel('Dark')).toBeSelected();
  });

  it('signs out after a confirmation', async () => {
    await renderApp({ member: plant.worker, route: 'Settings' });

    await signOutFromSettings();

    expect(await findText('Send sign-in link')).toBeOnTheScreen();
  });

  it('renames the organisation', async () => {
    await renderApp({ member: plant.manager, route: 'Settings' });

    await pressControl('Name and time zone');
    await typeText('Organisation name', 'Southfield');
    await pressControl('Save');

    expect(await findText('Southfield · London')).toBeOnTheScreen();
  });

  it('disables the time zone once a shift exists', async () => {
    await plant.addShift();

    await renderApp({ member: plant.manager, route: 'OrganisationSettings' });

    await findText('The time zone can’t change once there are shifts.');
    expect(await findLabel('Time zone')).toBeDisabled();
  });
});

describe('Delete organisation', () => {
  it('stays disabled while the typed name differs', async () => {
    await renderApp({ member: plant.manager, route: 'Settings' });

    await pressControl('Delete organisation');
    await typeText('Organisation name', 'Northfield');

    expect(await findLabel('Delete for good')).toBeDisabled();
  });

  it('revokes access, signs out and erases the offline cache', async () => {
    const { services } = await renderApp({ member: plant.manager, route: 'Settings' });
    const listCacheKeys = async () =>
      (await services.storage.getAllKeys()).filter((key) => key.includes(plant.orgId));
    await waitUntil(async () => (await listCacheKeys()).length > 0);

    await pressControl('Delete organisation');
    await typeText('Organisation name', 'Northfield Works');
    await pressControl('Delete for good');

    await findText('Send sign-in link');
    expect(await plant.findDocument('members', plant.manager.id)).toBeNull();
    expect(await listCacheKeys()).toEqual([]);
  });
});

describe('Constraints', () => {
  it('saves a number that has a decimal comma', async () => {
    await renderApp({ member: plant.manager, route: 'Constraints' });

    await typeText('Minimum rest', '10,5');
    await pressControl('Save');

    await findText('Constraints saved');
    expect((await plant.store.getConstraints()).minRestHours).toBe(10.5);
  });

  it('names the field and keeps the text of an invalid number', async () => {
    await renderApp({ member: plant.manager, route: 'Constraints' });

    await typeText('Averaging period', '4w');
    await pressControl('Save');

    await findText('Averaging period must be a number.');
    expect(await findLabel('Averaging period')).toHaveDisplayValue('4w');
  });

  it('fills in the default limits', async () => {
    await plant.updateDocument('constraints', 'current', { maxHoursWeek: 60 });
    await renderApp({ member: plant.manager, route: 'Constraints' });

    await pressControl('Use the default limits');

    expect(await findLabel('Maximum hours a week')).toHaveDisplayValue('48');
  });

  it('keeps an edited form open when the user declines to discard it', async () => {
    await renderApp({ member: plant.manager, route: 'Constraints' });
    await typeText('Minimum rest', '9');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(await findLabel('Minimum rest')).toHaveDisplayValue('9');
  });

  it('closes an edited form when the user discards it', async () => {
    const app = await renderApp({ member: plant.manager, route: 'Constraints' });
    await typeText('Minimum rest', '9');

    await pressControl('Back');
    await pressControl('Discard');

    await app.waitForRoute('Home');
    expect((await plant.store.getConstraints()).minRestHours).toBe(11);
  });

  it('is read-only for a supervisor', async () => {
    await renderApp({ member: plant.supervisor, route: 'Constraints' });

    await findText('Only a manager can change these limits.');

    expect(screen.queryByLabelText('Save')).toBeNull();
  });
});
