import { findText, pressControl, renderApp, typeText } from '../support/app';
import { createTestEmail } from '../support/factories';
import { waitForMail } from '../support/inbox';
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
