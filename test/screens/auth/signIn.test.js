import { DAY_MS, MINUTE_MS } from '@rotaline/domain';
import { screen } from '@testing-library/react-native';

import { createFakeLinks } from '../../../dev/standIns/fakeLinks';
import { findLabel, findText, pressControl, typeText, waitForScreen } from '../../support/app';
import { createTestDevice } from '../../support/device';
import { FROZEN_NOW } from '../../support/emulators';
import { createTestEmail } from '../../support/factories';
import { waitForMail } from '../../support/inbox';
import { createTestPlant } from '../../support/plant';
import { addInvitedMember, parseSignInMail, requestCredential } from '../../support/signIn';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

afterEach(() => device.close());

async function createSignInUrl(email, options) {
  const { token } = await requestCredential(email, options);
  return `rotaline://sign-in?token=${token}`;
}

function startAppFromLink(initialUrl, services) {
  return device.startApp({ services: { links: createFakeLinks({ initialUrl }), ...services } });
}

async function submitEmail(email) {
  await typeText('E-mail address', email);
  await pressControl('Send sign-in link');
}

function findInput(value) {
  return waitForScreen(`an input holding ${value}`, () =>
    screen.queryByDisplayValue(value, { includeHiddenElements: true }),
  );
}

describe('requesting a sign-in link', () => {
  it('names the field of a malformed address', async () => {
    await device.startApp();

    await submitEmail('asha@');

    expect(await findText('E-mail address must look like name@example.com.')).toBeOnTheScreen();
  });

  it('keeps the address when the backend is unreachable', async () => {
    await device.startApp();
    device.disconnect();

    await submitEmail('asha@example.com');

    expect(await findText(/Can’t reach Rotaline/)).toBeOnTheScreen();
    expect(await findInput('asha@example.com')).toBeOnTheScreen();
  });

  it('shows a busy button without Retry while the call is pending', async () => {
    await device.startApp();
    device.pause();

    await submitEmail(createTestEmail());

    await waitForScreen('a busy button', () => screen.queryByRole('button', { busy: true }));
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  it('offers Retry after 15 seconds', async () => {
    await device.startApp();
    device.pause();
    await submitEmail(createTestEmail());

    await pressControl('Retry');
    device.reconnect();

    expect(await findText('Check your e-mail')).toBeOnTheScreen();
  });

  it('fills in the address of an invitation link', async () => {
    await startAppFromLink('rotaline://sign-in?email=asha%2Bwork%40example.com');

    expect(await findInput('asha+work@example.com')).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  it('opens Home with the mailed code', async () => {
    const { worker } = await createTestPlant();
    await device.startApp();
    await submitEmail(worker.email);

    await typeText('Code', parseSignInMail(await waitForMail(worker.email)).code);

    expect(await findText('No shifts yet')).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await device.startApp();
    await submitEmail(createTestEmail());

    await typeText('Code', '0000 0000');

    expect(await findText(/That code isn’t right/)).toBeOnTheScreen();
  });

  it('opens Home from a link that starts the app', async () => {
    const { worker } = await createTestPlant();

    await startAppFromLink(await createSignInUrl(worker.email));

    expect(await findText('No shifts yet')).toBeOnTheScreen();
  });

  describe('with an expired link', () => {
    beforeEach(async () => {
      await startAppFromLink(
        await createSignInUrl(createTestEmail(), { now: FROZEN_NOW - 15 * MINUTE_MS }),
      );
    });

    it('says "Link expired"', async () => {
      expect(await findText('Link expired')).toBeOnTheScreen();
    });

    it('returns to the form', async () => {
      await pressControl('Get a new link');

      expect(await findLabel('Send sign-in link')).toBeOnTheScreen();
    });
  });

  it('stays signed in after a restart', async () => {
    const { worker } = await createTestPlant();
    await device.startApp({ member: worker });

    await device.startApp();

    expect(await findText('No shifts yet')).toBeOnTheScreen();
  });

  it('ignores a link while a user is signed in', async () => {
    const { worker, manager } = await createTestPlant();
    const app = await device.startApp({ member: worker });

    app.services.links.openUrl(await createSignInUrl(manager.email));

    expect(await findText(`You’re already signed in as ${worker.email}.`)).toBeOnTheScreen();
  });
});

describe('a user outside any organisation', () => {
  it('picks one of several organisations', async () => {
    const { worker } = await createTestPlant();
    await addInvitedMember(await createTestPlant(), { email: worker.email, appRole: 'supervisor' });
    await startAppFromLink(await createSignInUrl(worker.email));

    await pressControl('Invited as Supervisor');

    expect(await findLabel('Staff')).toBeOnTheScreen();
  });

  it('is told of an expired invitation', async () => {
    const member = await addInvitedMember(await createTestPlant(), {
      invitedAt: FROZEN_NOW - 7 * DAY_MS,
    });

    await startAppFromLink(await createSignInUrl(member.email));

    expect(await findText('Ask a manager at Northfield Works to send it again.')).toBeOnTheScreen();
  });

  it('finds an invitation that was sent after signing in', async () => {
    const email = createTestEmail();
    await startAppFromLink(await createSignInUrl(email));
    await findText('Set up your plant');
    await addInvitedMember(await createTestPlant(), { email });

    await pressControl('Check for invitations');

    expect(await findText('Invited as Worker')).toBeOnTheScreen();
  });

  it('sees each missing field of Create Organisation named, and keeps the typed one', async () => {
    await startAppFromLink(await createSignInUrl());
    await typeText('Your name', 'Paul Grant');

    await pressControl('Create organisation');

    expect(await findText('Organisation name is required.')).toBeOnTheScreen();
    expect(await findText('First site is required.')).toBeOnTheScreen();
    expect(await findInput('Paul Grant')).toBeOnTheScreen();
  });

  it('starts from the time zone of the device, also when it is an alias', async () => {
    await startAppFromLink(await createSignInUrl(), { getDeviceTimeZone: () => 'Asia/Calcutta' });

    expect(await findLabel('Time zone')).toHaveAccessibilityValue({ text: 'Calcutta' });
  });

  it('finds a time zone by one of its cities', async () => {
    await startAppFromLink(await createSignInUrl());
    await pressControl('Time zone');

    await typeText('Search', 'graz');
    await pressControl(/^Vienna, Austria/);

    expect(await findLabel('Time zone')).toHaveAccessibilityValue({ text: 'Vienna, Austria' });
  });
});
