import { DomainError, SIGN_IN_EXPIRY_MINUTES } from '@rotaline/domain';
import * as logger from 'firebase-functions/logger';

import { enforceRateLimit } from '../core/index.js';
import { renderMail } from '../mail/renderMail.js';
import { issueCredential } from './credentials.js';

function renderSignInMail(signInPageUrl, { token, code }) {
  return renderMail({
    subject: 'Sign in to Rotaline',
    heading: 'Sign in to Rotaline',
    paragraphs: [
      'Tap the button on the phone that has Rotaline. Reading this somewhere else? Type the code below into the app.',
    ],
    // A browser does not send the fragment, which keeps the token out of request logs.
    action: { label: 'Sign in', url: `${signInPageUrl}#token=${token}` },
    code: code.match(/\d{4}/g).join(' '),
    footer: `The link and the code work once, for ${SIGN_IN_EXPIRY_MINUTES} minutes. Never share them. If you didn’t ask to sign in, ignore this e-mail.`,
  });
}

/**
 * E-mails a sign-in link and code. It never looks the address up, so its answer and its duration
 * are the same for known and unknown addresses.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ email: string }} input
 */
export async function requestSignIn(context, { email }) {
  await enforceRateLimit(context, 'signInPerIpAddress', context.ipAddress);
  await enforceRateLimit(context, 'signInPerEmail', email);
  const mail = renderSignInMail(
    context.config.signInPageUrl,
    await issueCredential(context, email),
  );
  try {
    await context.mailer.sendMail({ to: email, ...mail });
  } catch (error) {
    logger.error('Sending the sign-in mail failed', error);
    throw new DomainError('signInMailFailed', 'the SMTP server did not accept the sign-in mail');
  }
  return {};
}
