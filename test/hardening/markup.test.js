import { runInNewContext } from 'node:vm';

import { escape } from 'es-toolkit';

import { serveSignInPage } from '../../functions/auth/signInPage.js';
import { deliverNotification } from '../../functions/notifications/deliverNotification.js';
import { serverDependencies } from '../support/emulators.js';
import { createTestEmail, createTestId, TEST_TIME_ZONE } from '../support/factories.js';
import { waitForMail } from '../support/inbox.js';
import { createTestPlant } from '../support/plant.js';
import { callAs } from '../support/server.js';

const MARKUP = '</title><marquee id="x">R&D</marquee>';
const HEADER_LINE = 'Leeds\r\nX-Injected: yes';

async function createPlantNamed(name) {
  const plant = await createTestPlant();
  const settings = { organisationName: name, timeZone: TEST_TIME_ZONE };
  await callAs(plant.manager, 'updateOrganisation', settings);
  await callAs(plant.manager, 'updateMember', { memberId: plant.manager.id, name });
  return plant;
}

// Each sender puts `text` in every name and note, and returns the recipient's address.

async function sendInviteMail(text, mailer) {
  const plant = await createPlantNamed(text);
  const email = createTestEmail();
  const invitee = { memberId: createTestId(), email, name: text, appRole: 'worker' };
  await callAs(plant.manager, 'sendInvite', { ...invitee, departmentIds: [] }, { mailer });
  return email;
}

async function sendShiftMail(text, mailer) {
  const plant = await createPlantNamed(text);
  const member = await plant.addMember({ name: text });
  const shift = await plant.addShift({ name: text, notes: text });
  await callAs(plant.manager, 'assign', { shiftId: shift.id, memberId: member.id });
  const [notification] = await plant.listDocuments('notifications');
  const params = { orgId: plant.orgId, notificationId: notification.id };
  await deliverNotification({ ...serverDependencies, mailer }, params);
  return member.email;
}

describe.each([
  ['the invitation', sendInviteMail],
  ['the short-notice e-mail', sendShiftMail],
])('%s', (_, sendMailWith) => {
  // The inbox sanitises HTML, so these tests read the message before it is sent.
  async function captureMail(text) {
    const sendMail = jest.fn();
    await sendMailWith(text, { sendMail });
    return sendMail.mock.lastCall[0];
  }

  it('escapes markup in its HTML part', async () => {
    const { html } = await captureMail(MARKUP);

    expect(html).toContain(escape(MARKUP));
    expect(html).not.toContain('<marquee');
  });

  it('keeps markup verbatim in its subject and text part', async () => {
    const { subject, text } = await captureMail(MARKUP);

    expect(subject).toContain(MARKUP);
    expect(text).toContain(MARKUP);
  });

  it('gains no header from a line break in a name', async () => {
    const address = await sendMailWith(HEADER_LINE, serverDependencies.mailer);

    const { subject, headers } = await waitForMail(address);
    expect(subject).toContain('Leeds X-Injected: yes');
    expect(headers).not.toHaveProperty('x-injected');
  });
});

describe('the sign-in e-mail', () => {
  it.each([
    `"${MARKUP}"@example.com`,
    'asha@example.com\r\nBcc: tom@example.com',
    'asha@example.com, tom@example.com',
  ])('is refused for the address %j', async (email) => {
    await expect(callAs(null, 'requestSignIn', { email })).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});

describe('the sign-in page', () => {
  function requestPage(query) {
    const response = { set: jest.fn().mockReturnThis(), send: jest.fn() };
    serveSignInPage({ query, url: `/?${new URLSearchParams(query)}` }, response);
    return response.send.mock.lastCall[0];
  }

  it('is the same whatever the query holds', () => {
    expect(requestPage({ email: MARKUP, token: MARKUP })).toBe(requestPage({}));
  });

  it('puts markup from the fragment only into the query of the app link', () => {
    const [, script] = requestPage({}).match(/<script>(.*)<\/script>/s);
    const link = {};

    runInNewContext(script, {
      location: { hash: `#${MARKUP}` },
      document: { getElementById: () => link },
    });

    expect(link).toEqual({ href: `rotaline://sign-in?${MARKUP}` });
  });
});
