import { INVITE_EXPIRY_DAYS } from '@rotaline/domain';

import { renderMail } from '../mail/renderMail.js';

const ROLE_SUMMARIES = {
  worker:
    'You can see your shifts, ask for time off or cover, and get a reminder before each shift.',
  supervisor: 'You can build and publish your departments’ rosters, and decide their requests.',
  manager: 'You can set up the plant, manage its staff, and see every roster and report.',
};

/** Returns the invitation. It holds no credential: its link only fills in the sign-in form. */
export function renderInviteMail({ caller, config }, { member, organisation }) {
  const url = new URL(config.signInPageUrl);
  url.searchParams.set('email', member.email);

  return renderMail({
    subject: `${caller.name} invited you to ${organisation.name} on Rotaline`,
    heading: `Join ${organisation.name}`,
    paragraphs: [
      `${caller.name} has invited you to ${organisation.name} on Rotaline as a ${member.appRole}. ${ROLE_SUMMARIES[member.appRole]}`,
      `Install Rotaline on your phone and sign in with ${member.email}. There is no password to remember.`,
    ],
    action: { label: 'Accept the invitation', url: url.href },
    footer: `This invitation expires in ${INVITE_EXPIRY_DAYS} days. If you were not expecting it, you can ignore this e-mail.`,
  });
}
