import { projectOverriddenValues, summariseConflicts } from '@rotaline/domain';
import { groupBy, pick, sortBy, uniq } from 'es-toolkit';

import { listConflictDigests } from './conflictDigests.js';
import { planDrafts } from './planDrafts.js';

function createChartShift({ shift, positions }) {
  return {
    ...pick(shift, ['name', 'startDate', 'startTime', 'endTime']),
    isExisting: !positions,
    vacancyCount: positions?.filter(({ isVacant }) => isVacant).length ?? 0,
  };
}

function createChartRows(drafts) {
  const rows = Object.values(groupBy(drafts, ({ row }) => row.key)).map((rowDrafts) => ({
    ...rowDrafts[0].row,
    shifts: rowDrafts.map(createChartShift),
  }));
  return sortBy(rows, ['key']);
}

/**
 * Returns what committing `draftSet` with `overrides` would do. It writes nothing.
 * @param {import('../core/runCallable.js').Context} context
 * @param {import('./planDrafts.js').DraftSet} draftSet
 * @param {{ reason: string, groupKeys: string[] }[]} overrides
 */
export async function previewDrafts(context, draftSet, overrides) {
  const plan = await planDrafts(context, draftSet, overrides, { includesAvailability: true });
  const { checkedDrafts, existingDrafts, closedDrafts } = plan;
  const summary = summariseConflicts(checkedDrafts);
  return {
    fromDate: draftSet.fromDate,
    toDate: draftSet.toDate,
    rows: createChartRows([...checkedDrafts, ...existingDrafts]),
    newShiftCount: checkedDrafts.length,
    existingShiftCount: existingDrafts.length,
    closedShiftCount: closedDrafts.length,
    closureNames: uniq(closedDrafts.map(({ closure }) => closure.name)),
    conflictDigests: listConflictDigests(checkedDrafts),
    ...summary,
    conflictGroups: projectOverriddenValues(summary.conflictGroups, plan, overrides),
  };
}
