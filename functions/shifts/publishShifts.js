import {
  assertCanEditDepartments,
  compareShiftsByStart,
  isDateInRange,
  isUnderstaffed,
  summariseStaffing,
} from '@rotaline/domain';

import { changeShiftsInChunks, listDepartmentShifts } from '../roster/index.js';

const MAX_LISTED_SHIFT_COUNT = 30;

function isSelectedDraft(shift, { departmentIds, fromDate, toDate, templateRunId }) {
  return (
    shift.status === 'draft' &&
    departmentIds.includes(shift.departmentId) &&
    isDateInRange(shift.startDate, { fromDate, toDate }) &&
    (!templateRunId || shift.templateRunId === templateRunId)
  );
}

async function listSelectedDrafts(context, selection) {
  assertCanEditDepartments(context.caller, selection.departmentIds);
  const shifts = await listDepartmentShifts(context, selection);
  return shifts.filter((shift) => isSelectedDraft(shift, selection));
}

/** Summarises what `publishShifts` would publish, with the earliest understaffed drafts. */
export async function previewPublication(context, selection) {
  const drafts = await listSelectedDrafts(context, selection);
  const understaffedShifts = drafts.filter(isUnderstaffed).sort(compareShiftsByStart);
  return {
    draftCount: drafts.length,
    memberCount: new Set(drafts.flatMap((shift) => shift.memberIds)).size,
    vacancyCount: summariseStaffing(drafts).vacancyCount,
    understaffedCount: understaffedShifts.length,
    understaffedShifts: understaffedShifts.slice(0, MAX_LISTED_SHIFT_COUNT),
  };
}

/** Publishes the departments' drafts in a date range, optionally only those of one template run. */
export async function publishShifts(context, selection) {
  const publishedCount = await changeShiftsInChunks(context, {
    shifts: await listSelectedDrafts(context, selection),
    changeShift: (shift) =>
      isSelectedDraft(shift, selection) ? { ...shift, status: 'published' } : shift,
    auditEntry: {
      action: 'update',
      eventName: 'shiftsPublished',
      before: { status: 'draft' },
      after: { status: 'published' },
    },
  });
  return { publishedCount };
}
