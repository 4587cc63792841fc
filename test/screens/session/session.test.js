import { screen } from '@testing-library/react-native';

import { createFakeLinks } from '../../../dev/standIns/fakeLinks';
import {
  closeApp,
  findLabel,
  findText,
  pressControl,
  signOutFromSettings,
  waitForScreen,
} from '../../support/app';
import { signInAs } from '../../support/clientBackend';
import { createTestDevice } from '../../support/device';
import { createTestPlant } from '../../support/plant';
import { callAs } from '../../support/server';
import { waitUntil } from '../../support/waitUntil';

const WORKER_TABS = ['Home', 'Roster', 'Open shifts', 'Requests', 'More'];
const SUPERVISOR_TABS = ['Home', 'Roster', 'Requests', 'Staff', 'More'];

let device;
let plant;

beforeEach(async () => {
  [device, plant] = await Promise.all([createTestDevice(), createTestPlant()]);
});

afterEach(() => device.close());

function listTabLabels() {
  return screen.queryAllByTestId(/^tab-/).map(({ props }) => props.accessibilityLabel);
}

async function startWithCachedShift(member, shiftFields = { members: [member] }) {
  const shift = await plant.addShift(shiftFields);
  const app = await device.startApp({ member });
  await waitUntil(async () => (await device.readStoredText()).includes(shift.id));
  return { app, shift };
}

function waitForErasure({ id }) {
  return waitUntil(async () => !(await device.readStoredText()).includes(id));
}

describe('navigation', () => {
  it.each([
    ['worker', WORKER_TABS],
    ['supervisor', SUPERVISOR_TABS],
  ])('shows the tabs of a %s', async (appRole, expectedLabels) => {
    await device.startApp({ member: plant[appRole] });

    expect(listTabLabels()).toEqual(expectedLabels);
  });

  it('omits the routes above the role of the member', async () => {
    const app = await device.startApp({ member: plant.worker });

    const { routeNames } = app.navigationRef.getRootState();

    expect(routeNames).toContain('ShiftDetail');
    expect(routeNames).not.toContain('ShiftEdit');
  });

  it('opens a shift link in the running app', async () => {
    const shift = await plant.addShift({ notes: 'Bring ear defenders' });
    const app = await device.startApp({ member: plant.worker });

    app.services.links.openUrl(`rotaline://shifts/${shift.id}`);

    expect(await findText('Bring ear defenders')).toBeOnTheScreen();
  });

  it('opens a shift link that started the app after signing in, above the tabs', async () => {
    const shift = await plant.addShift({ notes: 'Bring ear defenders' });
    const links = createFakeLinks({ initialUrl: `rotaline://shifts/${shift.id}` });
    const app = await device.startApp({ services: { links } });
    await app.waitForRoute('SignIn');

    await signInAs(app.services.backend, plant.worker);

    expect(await findText('Bring ear defenders')).toBeOnTheScreen();
    expect(app.navigationRef.canGoBack()).toBe(true);
  });
});

describe('the session of a worker', () => {
  it('loads the department of a shift for which they were borrowed', async () => {
    await plant.addShift({
      departmentId: plant.packing.id,
      members: [plant.worker],
      startDate: '2027-03-02',
    });
    await device.startApp({ member: plant.worker, route: 'Roster' });

    await pressControl('Previous week');

    expect(await findLabel(/^Early, Packing/)).toBeOnTheScreen();
  });

  it('follows a move to another department', async () => {
    await plant.addShifts([{}, { departmentId: plant.packing.id }]);
    await device.startApp({ member: plant.worker, route: 'Roster' });
    await findLabel(/^Early, Assembly/);

    await plant.updateDocument('members', plant.worker.id, { departmentIds: [plant.packing.id] });

    expect(await findLabel(/^Early, Packing/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Early, Assembly/)).not.toBeOnTheScreen();
  });
});

describe('a role change', () => {
  it('lets a promoted worker read the staff list at once', async () => {
    await startWithCachedShift(plant.worker);

    await plant.updateDocument('members', plant.worker.id, { appRole: 'supervisor' });
    await pressControl('Staff');

    expect(await findText('Nina Cole')).toBeOnTheScreen();
  });

  it('takes the tabs and the cached drafts from a demoted supervisor', async () => {
    const { shift } = await startWithCachedShift(plant.supervisor, { status: 'draft' });

    await plant.updateDocument('members', plant.supervisor.id, { appRole: 'worker' });

    await waitForScreen('the worker tabs', () => listTabLabels().includes('Open shifts'));
    expect(await waitForErasure(shift)).toBe(true);
  });

  it('applies at the next start when the app was closed', async () => {
    await device.startApp({ member: plant.supervisor });
    await closeApp();
    await plant.updateDocument('members', plant.supervisor.id, { appRole: 'worker' });

    await device.startApp();

    expect(await findText('Ask for time off')).toBeOnTheScreen();
  });
});

describe('the end of a session', () => {
  it('erases the cache at sign-out', async () => {
    const { app, shift } = await startWithCachedShift(plant.worker);
    await app.navigate('Settings');

    await signOutFromSettings();

    await app.waitForRoute('SignIn');
    expect(await waitForErasure(shift)).toBe(true);
    expect(await device.readStoredText()).not.toContain(plant.worker.email);
  });

  it('signs out a removed member and erases the cache', async () => {
    const { shift } = await startWithCachedShift(plant.supervisor);

    await callAs(plant.manager, 'removeMember', { memberId: plant.supervisor.id });

    expect(await findText(/You’ve been signed out/)).toBeOnTheScreen();
    expect(await waitForErasure(shift)).toBe(true);
  });

  it('signs out and erases the cache at the first start after the organisation was deleted', async () => {
    await startWithCachedShift(plant.worker);
    await closeApp();
    await callAs(plant.manager, 'deleteOrg', { organisationName: plant.organisation.name });

    await device.startApp();

    expect(await findText(/You’ve been signed out/)).toBeOnTheScreen();
    expect(await waitForErasure(plant.organisation)).toBe(true);
  });

  it('switches organisation and erases the cache of the previous one', async () => {
    const { email, userId } = plant.worker;
    await (await createTestPlant()).addMember({ email, userId, appRole: 'manager' });
    const { app, shift } = await startWithCachedShift(plant.worker);
    await app.navigate('SwitchOrganisation');

    await pressControl('Manager');

    expect(await findLabel('Staff')).toBeOnTheScreen();
    expect(await waitForErasure(shift)).toBe(true);
  });
});
