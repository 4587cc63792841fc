import { range, sortBy } from 'es-toolkit';

import { getSkillKey } from '../text.js';

/** Returns the department's workers who belong to none of `teams`. */
export function listWorkersWithoutTeam({ members, teams, departmentId }) {
  const teamMemberIds = new Set(teams.flatMap((team) => team.memberIds));
  return members.filter(
    (member) =>
      member.appRole === 'worker' &&
      member.status !== 'removed' &&
      member.departmentIds.includes(departmentId) &&
      !teamMemberIds.has(member.id),
  );
}

/**
 * Partitions `members` into `teamCount` lists of ids whose sizes differ by at most one. Sorting by
 * skills before the round robin distributes the people who share a skill set over the teams.
 */
export function splitIntoTeams(members, teamCount) {
  const sortedMembers = sortBy(members, [
    (member) => member.skillTags.map(getSkillKey).sort().join(),
    'name',
  ]);
  return range(teamCount).map((teamIndex) =>
    sortedMembers.filter((_, index) => index % teamCount === teamIndex).map(({ id }) => id),
  );
}
