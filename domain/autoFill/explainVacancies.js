import { countBy } from 'es-toolkit';

import { findAllViolations } from '../rules/rules.js';

// A member counts under the first reason that applies: without the skill, rest is irrelevant.
const REASON_NAMES = [
  'excluded',
  'requiredSkills',
  'approvedLeave',
  'overlap',
  'minRestHours',
  'maxHoursWeek',
  'maxConsecutiveDays',
  'overtime',
];

function getReasonName(search, demand, { schedule }) {
  if (demand.excludedMemberIds.includes(schedule.member.id)) return 'excluded';
  const violations = findAllViolations(search.rules, schedule, demand.entry);
  return REASON_NAMES.find((name) => violations.some(({ ruleName }) => ruleName === name));
}

function listReasons(search, demand) {
  const assignedMemberIds = new Set([
    ...demand.entry.shift.memberIds,
    ...demand.positions.map(({ candidate }) => candidate?.schedule.member.id),
  ]);
  const memberCounts = countBy(
    demand.departmentCandidates.filter(
      ({ schedule }) => !assignedMemberIds.has(schedule.member.id),
    ),
    (candidate) => getReasonName(search, demand, candidate),
  );
  return REASON_NAMES.filter((name) => name in memberCounts).map((name) => ({
    name,
    memberCount: memberCounts[name],
  }));
}

/** Returns each shift that is still understaffed, with why its department's members cannot join it. */
export function explainVacancies(search) {
  return search.demands
    .filter((demand) => demand.vacancyCount > 0)
    .map((demand) => ({
      shiftId: demand.entry.shift.id,
      vacancyCount: demand.vacancyCount,
      reasons: listReasons(search, demand),
    }));
}
