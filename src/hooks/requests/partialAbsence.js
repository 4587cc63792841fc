import { addDays, canEditDepartment, isShiftRunning, listAbsentMemberIds } from '@rotaline/domain';
import { union } from 'es-toolkit';

import { useNow } from '../useNow';
import { useSession } from '../useSession';
import { useLeave } from './useLeave';

/** Returns `listAbsentMemberIds` for a running `shift` that the member may edit, and otherwise []. */
export function useAbsentMemberIds(shift) {
  const { member } = useSession();
  const now = useNow();
  const enabled =
    Boolean(shift) && isShiftRunning(shift, now) && canEditDepartment(member, shift.departmentId);
  const { data: approvedLeave } = useLeave({
    departmentIds: shift && [shift.departmentId],
    fromDate: shift?.startDate,
    toDate: shift && addDays(shift.startDate, 1),
    enabled,
  });
  return enabled && approvedLeave ? listAbsentMemberIds(shift, approvedLeave, now) : [];
}

/**
 * Returns the running `shift` among `partlyWorkedShifts`, until the member's leave `period` ends.
 * `absentMemberIds` always has `memberId`, whose leave may be unsaved or in another department.
 */
export function usePartialAbsence(memberId, period, partlyWorkedShifts = []) {
  const now = useNow();
  const shift = partlyWorkedShifts.find(({ end }) => end > now && period.to > now);
  return { shift, absentMemberIds: union(useAbsentMemberIds(shift), [memberId]) };
}
