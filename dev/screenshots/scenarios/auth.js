import { randomUUID } from 'node:crypto';

import { createMember, DAY_MS } from '@rotaline/domain';

import { issueCredential } from '../../../functions/auth/credentials.js';
import { runTransaction, saveMembership } from '../../../functions/core/index.js';

function openLink(app, token) {
  return app.page.evaluate(
    (url) => window.rotaline.services.links.openUrl(url),
    `rotaline://sign-in?token=${token}`,
  );
}

async function signInByLink(app, demo, email) {
  await app.waitForText('Send sign-in link');
  const { token } = await issueCredential(demo.context, email);
  await openLink(app, token);
}

function addOrganisation(demo, name, memberFields) {
  const orgId = randomUUID();
  const member = createMember({ id: 'jo-barnes', orgId, name: 'Jo Barnes', ...memberFields });
  return runTransaction({ ...demo.context, orgId }, (context) => {
    context.store.setReference(context.store.getOrganisationReference(), { name });
    context.store.setDocument('members', member);
    saveMembership(context, member);
  });
}

export const scenarios = [
  {
    name: 'sign-in',
    async run(app) {
      await app.waitForText('Send sign-in link');
      await app.captureScreen('sign-in');
      await app.typeText('E-mail address', 'asha@');
      await app.pressControl('Send sign-in link');
      await app.captureScreen('sign-in-invalid');
      await app.typeText('E-mail address', 'asha@example.com');
      await app.pressControl('Send sign-in link');
      await app.waitForText('Check your e-mail');
      await app.captureScreen('code');
      await app.typeText('Code', '1234 5678');
      await app.captureScreen('code-wrong');
      await openLink(app, 'used');
      await app.waitForText('Link expired');
      await app.captureScreen('link-expired');
      await app.stallCallable('redeemSignIn');
      await openLink(app, 'unanswered');
      await app.page.getByText('taking longer').waitFor({ timeout: 20_000 });
      await app.captureScreen('link-slow');
    },
  },
  {
    name: 'create-organisation',
    async run(app, demo) {
      await signInByLink(app, demo, 'paul@example.com');
      await app.waitForText('Set up your plant');
      await app.captureScreen('create-organisation');
      await app.typeText('Your name', 'Paul Grant');
      await app.pressControl('Create organisation');
      await app.captureScreen('create-organisation-invalid');
      await app.pressControl('Time zone');
      await app.captureScreen('time-zones');
    },
  },
  {
    name: 'choose-organisation',
    async run(app, demo) {
      const email = 'jo.barnes@example.com';
      await addOrganisation(demo, 'Calder Valley Castings', {
        email,
        invitedAt: demo.now - 8 * DAY_MS,
      });
      await signInByLink(app, demo, email);
      await app.waitForText('Your invitation has expired');
      await app.captureScreen('invite-expired');
      await addOrganisation(demo, 'Aire Logistics', { email, status: 'active' });
      await addOrganisation(demo, 'Pennine Precision Engineering and Tooling', {
        email,
        appRole: 'supervisor',
        invitedAt: demo.now,
      });
      await app.pressControl('Check for invitations');
      await app.captureScreen('choose-organisation');
    },
  },
  {
    name: 'access-ended',
    member: 'worker',
    plant: 'own',
    async run(app, demo) {
      await app.captureScreen('worker-tabs');
      await demo.callAs(demo.manager, 'removeMember', { memberId: demo.worker.id });
      await app.waitForText('signed out');
      await app.captureScreen('access-ended');
    },
  },
];
