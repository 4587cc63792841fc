import { groupBy, sortBy, sumBy, uniqBy } from 'es-toolkit';
import { t } from 'i18next';

import { formatList, getDistinctNames, joinDetails } from '../../../utils';

const MAX_ROW_COUNT_PER_RULE = 3;
const RULES_WITH_AMOUNT = ['minRestHours', 'maxHoursWeek', 'maxConsecutiveDays'];

/** "Only 8 h rest · 4 shifts, 9 – 12 April" */
export function describeConflictGroup(group, { averagingWeeks }) {
  const { ruleName, actualValue, shiftCount, fromDate, toDate } = group;
  const context = averagingWeeks > 1 ? 'averaged' : undefined;
  return joinDetails(
    RULES_WITH_AMOUNT.includes(ruleName) && t(`rules.${ruleName}.short`, { actualValue, context }),
    t('templates.preview.groupShifts', { count: shiftCount, fromDate, toDate }),
  );
}

export function describeConflictRow(groups, constraints) {
  return joinDetails(
    formatList(
      groups.map(({ memberName }) => memberName),
      2,
    ),
    groups.length === 1
      ? describeConflictGroup(groups[0], constraints)
      : t('templates.preview.places', { count: sumBy(groups, ({ shiftCount }) => shiftCount) }),
  );
}

/**
 * Returns the conflict groups of each row, errors first and with namesakes told apart. A rule has
 * one row per person, or a single row when it concerns many people.
 */
export function listConflictRows(conflictGroups) {
  const people = conflictGroups.map(({ memberId, memberName }) => ({
    id: memberId,
    name: memberName,
  }));
  const namesById = getDistinctNames(uniqBy(people, ({ id }) => id));
  const sortedGroups = sortBy(
    conflictGroups.map((group) => ({ ...group, memberName: namesById[group.memberId] })),
    ['severity', 'ruleName', 'memberName'],
  );
  return Object.values(groupBy(sortedGroups, ({ ruleName }) => ruleName)).flatMap((groups) =>
    groups.length > MAX_ROW_COUNT_PER_RULE ? [groups] : groups.map((group) => [group]),
  );
}
