import { screen, within } from '@testing-library/react-native';

import { createFakeScreenReader } from '../../../dev/standIns/fakeScreenReader';
import {
  findLabel,
  findText,
  pressControl,
  renderApp,
  typeText,
  waitForTextRemoval,
} from '../../support/app';
import { createTestPlant } from '../../support/plant';
import { waitUntil } from '../../support/waitUntil';

const ROSTER_ROUTE = { route: 'Tabs', params: { screen: 'Roster' } };

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

describe('with a screen reader enabled', () => {
  let screenReader;

  function renderRoute(routeOptions) {
    screenReader = createFakeScreenReader({ isEnabled: true });
    return renderApp({ member: plant.supervisor, services: { screenReader }, ...routeOptions });
  }

  async function waitForAnnouncements() {
    await waitUntil(() => screenReader.announcements.length > 0);
    return screenReader.announcements;
  }

  it('hides the screen only while a sheet covers it', async () => {
    await renderRoute({ route: 'ShiftEdit' });

    await pressControl('Date');
    await waitForTextRemoval('Save as draft');
    await pressControl('Done');

    expect(await findText('Save as draft')).toBeOnTheScreen();
  });

  it('moves the focus to a sheet that opens', async () => {
    await renderRoute({ route: 'ShiftEdit' });

    await pressControl('Date');

    const focusedView = await waitUntil(() => screenReader.focusedViews[0]);
    expect(focusedView.props.accessibilityRole).toBe('header');
    expect(within(screen.getByTestId('bottom-sheet')).getByRole('header')).toHaveTextContent(
      'Date',
    );
  });

  it('announces a field error', async () => {
    await renderRoute({ route: 'ShiftEdit' });

    await typeText('Name', '');
    await pressControl('Save as draft');

    expect(await waitForAnnouncements()).toEqual([expect.stringContaining('Name')]);
  });

  it('announces a snackbar', async () => {
    await renderRoute({ route: 'ShiftEdit' });

    await pressControl('Save as draft');

    expect(await waitForAnnouncements()).toEqual([expect.stringMatching(/^Draft saved/)]);
  });

  it('announces the selected week, but not the initial one', async () => {
    await renderRoute(ROSTER_ROUTE);

    await pressControl('Next week');

    expect(await waitForAnnouncements()).toEqual(['15 – 21 March']);
  });

  it('announces offline mode once, with several screens mounted', async () => {
    const app = await renderRoute({ route: 'ShiftEdit' });

    app.services.network.setConnected(false);

    expect(await waitForAnnouncements()).toEqual(['Offline']);
  });
});

describe('the Android back button', () => {
  async function openStaffPanel() {
    await plant.addShifts([{ startDate: '2027-03-10' }]);
    const app = await renderApp({ member: plant.supervisor, ...ROSTER_ROUTE });
    await pressControl('Show staff list');
    await findLabel('Hide staff list');
    return app;
  }

  it('closes the staff panel of the roster', async () => {
    const app = await openStaffPanel();

    app.services.backButton.press();

    expect(await findLabel('Show staff list')).toBeOnTheScreen();
  });

  it('is not consumed by the staff panel while another screen is focused', async () => {
    const app = await openStaffPanel();

    await app.navigate('Settings');

    expect(app.services.backButton.press()).toBe(false);
  });

  it('returns from the import preview to the pasted rows', async () => {
    const app = await renderApp({ member: plant.manager, route: 'StaffImport' });
    await typeText('Pasted rows', 'Name\nMei Lin');
    await pressControl('Check these rows');
    await findText('Mei Lin');

    app.services.backButton.press();

    expect(await findLabel('Pasted rows')).toHaveDisplayValue('Name\nMei Lin');
  });
});

it('applies the selected appearance to native views', async () => {
  const setColorScheme = jest.fn();
  await renderApp({ member: plant.worker, route: 'Settings', services: { setColorScheme } });

  await pressControl('Dark');

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});
