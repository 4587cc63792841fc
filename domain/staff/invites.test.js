import { getInviteStatus } from './invites.js';
import { createMember } from './members.js';

const INVITED_AT = Date.parse('2027-03-02T05:32:00Z');
const EXPIRES_AT = Date.parse('2027-03-09T05:32:00Z');

describe('getInviteStatus', () => {
  it.each([
    ['noEmail', { email: null }, INVITED_AT],
    ['notInvited', {}, INVITED_AT],
    ['invited', { invitedAt: INVITED_AT }, EXPIRES_AT - 1],
    ['expired', { invitedAt: INVITED_AT }, EXPIRES_AT],
    ['active', { invitedAt: INVITED_AT, status: 'active' }, EXPIRES_AT],
  ])('returns %s for %j at %d', (expectedStatus, fields, now) => {
    expect(getInviteStatus(createMember({ email: 'asha@example.com', ...fields }), now)).toBe(
      expectedStatus,
    );
  });
});
