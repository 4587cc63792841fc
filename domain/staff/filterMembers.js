import { getSkillKey } from '../text.js';
import { getInviteStatus } from './invites.js';

/**
 * Returns the members that match every filter that is not null.
 * @param {import('../entities.js').Member[]} members
 * @param {{ departmentId?: ?string, skillTag?: ?string, inviteStatus?: ?string }} filters
 * @param {number} now
 */
export function filterMembers(members, { departmentId, skillTag, inviteStatus }, now) {
  return members.filter(
    (member) =>
      (!departmentId || member.departmentIds.includes(departmentId)) &&
      (!skillTag || member.skillTags.map(getSkillKey).includes(getSkillKey(skillTag))) &&
      (!inviteStatus || getInviteStatus(member, now) === inviteStatus),
  );
}
