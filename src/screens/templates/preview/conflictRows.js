import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { t } from 'i18next';

import { findWorstViolation } from '../../../components/shifts';
import { getDistinctMemberNames, joinDetails } from '../../../utils';

const MAX_ROW_COUNT_PER_RULE = 3;
const RULES_WITH_AMOUNT = ['minRestHours', 'maxHoursWeek', 'maxConsecutiveDays'];

function describeAmount({ ruleName, actualValue }, { averagingWeeks }) {
  if (!RULES_WITH_AMOUNT.includes(ruleName)) return null;
  const context = averagingWeeks > 1 ? 'averaged' : undefined;
  return t(`templates.preview.amounts.${ruleName}`, { actualValue, context });
}

/** "4 shifts, 9 – 12 April · 8 h rest" */
export function describeConflictGroup(group, constraints) {
  const { shiftCount, fromDate, toDate } = group;
  return joinDetails(
    t('templates.preview.groupShifts', { count: shiftCount, fromDate, toDate }),
    describeAmount(group, constraints),
  );
}

/** Names one person with their shifts, or counts several with the amount furthest from the limit. */
export function describeConflictRow(groups, constraints) {
  if (groups.length === 1) {
    return joinDetails(groups[0].memberName, describeConflictGroup(groups[0], constraints));
  }
  return joinDetails(
    t('units.people', { count: groups.length }),
    t('templates.preview.places', { count: sumBy(groups, ({ shiftCount }) => shiftCount) }),
    describeAmount(findWorstViolation(groups), constraints),
  );
}

/**
 * Returns the conflict groups of each row, errors first and with namesakes told apart. A rule has
 * one row per person, or a single row when it concerns many people.
 */
export function listConflictRows(conflictGroups) {
  const namesById = getDistinctMemberNames(conflictGroups);
  const sortedGroups = sortBy(
    conflictGroups.map((group) => ({ ...group, memberName: namesById[group.memberId] })),
    ['severity', 'ruleName', 'memberName'],
  );
  return Object.values(groupBy(sortedGroups, ({ ruleName }) => ruleName)).flatMap((groups) =>
    groups.length > MAX_ROW_COUNT_PER_RULE ? [groups] : groups.map((group) => [group]),
  );
}
