import { compact, sortBy } from 'es-toolkit';

import { getSkillKey } from '../text.js';
import { getInviteStatus } from './invites.js';
import { getNamesakeLabels, normaliseName } from './namesakes.js';

/**
 * Returns one entry per member, sorted by name. Text is normalised here, once, and not per keystroke.
 * @param {import('../entities.js').Member[]} members
 * @returns {{ member: object, nameKey: string, searchText: string, namesakeLabel: ?string }[]}
 */
export function buildStaffIndex(members) {
  const namesakeLabels = getNamesakeLabels(members);
  const entries = members.map((member) => {
    const { name, jobTitle, employeeNumber, email, phone } = member;
    const searchFields = [name, jobTitle, employeeNumber, email, phone?.replace(/[^\d+]/g, '')];
    return {
      member,
      nameKey: normaliseName(name),
      searchText: normaliseName(compact(searchFields).join(' ')),
      namesakeLabel: namesakeLabels.get(member.id) ?? null,
    };
  });
  return sortBy(entries, ['nameKey']);
}

/**
 * Returns the entries of `staffIndex` that match every given filter and every word of `searchText`.
 * @param {ReturnType<typeof buildStaffIndex>} staffIndex
 * @param {{ searchText?: string, departmentId?: ?string, skillTag?: ?string, inviteStatus?: ?string }} filters
 * @param {number} now
 */
export function filterStaffIndex(staffIndex, filters, now) {
  const { searchText = '', departmentId, skillTag, inviteStatus } = filters;
  const searchWords = compact(normaliseName(searchText.replace('#', '')).split(' '));
  const skillKey = skillTag && getSkillKey(skillTag);

  return staffIndex.filter(
    ({ member, searchText: memberText }) =>
      searchWords.every((word) => memberText.includes(word)) &&
      (!departmentId || member.departmentIds.includes(departmentId)) &&
      (!skillKey || member.skillTags.some((tag) => getSkillKey(tag) === skillKey)) &&
      (!inviteStatus || getInviteStatus(member, now) === inviteStatus),
  );
}
