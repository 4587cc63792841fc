import { screen } from '@testing-library/react-native';

import { findLabel, findText, pressControl, renderApp, typeText } from '../support/app';
import { createTestEmail } from '../support/factories';
import { waitForMail } from '../support/inbox';
import { createTestPlant } from '../support/plant';
import { parseSignInMail } from '../support/signIn';

it('takes a new address from sign-in to an empty Home as the manager', async () => {
  const email = createTestEmail();
  const app = await renderApp();

  await typeText('E-mail address', email);
  await pressControl('Send sign-in link');
  await findText('Check your e-mail');
  const { token } = parseSignInMail(await waitForMail(email));
  app.services.links.openUrl(`rotaline://sign-in?token=${token}`);
  await typeText('Your name', 'Paul Grant');
  await typeText('Organisation name', 'Northfield Works');
  await typeText('First site', 'Leeds');
  await pressControl('Create organisation');

  expect(await findText('No shifts yet')).toBeOnTheScreen();
  await pressControl('More');
  expect(await findText('Paul Grant · Manager')).toBeOnTheScreen();
});

it('activates an invited worker at sign-in, with a read-only roster', async () => {
  const email = createTestEmail();
  const plant = await createTestPlant();
  await plant.addShift({ members: [plant.worker] });
  await renderApp({ member: plant.manager, route: 'Invite' });

  await typeText('E-mail address', email);
  await pressControl('Departments');
  await pressControl('Assembly');
  await pressControl('Done');
  await pressControl('Send invitation');
  await findText(`Invitation sent to ${email}`);

  await renderApp();
  await typeText('E-mail address', email);
  await pressControl('Send sign-in link');
  await typeText('Code', parseSignInMail(await waitForMail(email, 2)).code);
  await pressControl('Roster');

  expect(await findLabel(/^Early, Assembly/)).toBeOnTheScreen();
  expect(await findText('View only. Your supervisor makes changes.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Create a shift')).not.toBeOnTheScreen();
  expect(screen.queryByTestId('drag-handle')).not.toBeOnTheScreen();
  expect(await plant.listDocuments('members')).toContainEqual(
    expect.objectContaining({ email, appRole: 'worker', status: 'active' }),
  );
});
