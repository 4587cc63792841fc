import { screen } from '@testing-library/react-native';

import { findLabel, findText, pressControl, renderApp, typeText } from '../../support/app';
import { createTestPlant } from '../../support/plant';

let plant;

beforeEach(async () => {
  plant = await createTestPlant();
});

async function openNotificationsLink(app) {
  app.services.links.openUrl('rotaline://notifications');
  await app.waitForRoute('Notifications');
  await findText('Nothing yet');
}

describe('a sheet that is open when a link navigates', () => {
  beforeEach(async () => {
    const app = await renderApp({ member: plant.manager, route: 'Sites' });
    await pressControl('Add a site');
    await typeText('Site name', 'Hull');
    await openNotificationsLink(app);
  });

  it('is hidden on the new screen', () => {
    expect(screen.queryByTestId('bottom-sheet')).not.toBeOnTheScreen();
  });

  it('is restored with its input after navigating back', async () => {
    await pressControl('Back');

    await findLabel('Site name');
    expect(screen.getByDisplayValue('Hull')).toBeOnTheScreen();
  });
});

it('cancels a confirmation that is open when a link navigates', async () => {
  const app = await renderApp({ member: plant.manager, route: 'Settings' });
  await pressControl('Sign out');
  const dialog = await screen.findByTestId('confirm-dialog');

  await openNotificationsLink(app);

  expect(dialog).not.toBeOnTheScreen();
});
