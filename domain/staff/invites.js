import { DAY_MS } from '../time/index.js';

export const INVITE_EXPIRY_DAYS = 7;

/** Returns the instant from which an invitation sent at `invitedAt` is refused. */
export function getInviteExpiry({ invitedAt }) {
  return invitedAt + INVITE_EXPIRY_DAYS * DAY_MS;
}

/** Returns false for a member who has signed in, was removed or has no invitation. */
export function isInviteExpired(member, now) {
  return member.status === 'invited' && member.invitedAt !== null && now >= getInviteExpiry(member);
}

/**
 * @param {import('../entities.js').Member} member
 * @param {number} now
 * @returns {'active' | 'removed' | 'noEmail' | 'notInvited' | 'invited' | 'expired'}
 */
export function getInviteStatus(member, now) {
  if (member.status !== 'invited') return member.status;
  if (member.email === null) return 'noEmail';
  if (member.invitedAt === null) return 'notInvited';
  return isInviteExpired(member, now) ? 'expired' : 'invited';
}

/** Returns true for a member with an address who has neither signed in nor a valid invitation. */
export function needsInvite(member, now) {
  return ['notInvited', 'expired'].includes(getInviteStatus(member, now));
}
