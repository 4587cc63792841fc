import { buildRosterDays, canEditDepartment } from '@rotaline/domain';
import { useMemo } from 'react';

import { useAssignmentMoves } from '../../components/shifts';
import { useClosures, useRosterShifts, useSession } from '../../hooks';
import { useLeave } from '../../hooks/requests/useLeave';

/** Loads the roster of `filteredDepartments` in a date range, and provides the way to change it. */
export function useRoster(filteredDepartments, { fromDate, toDate }) {
  const { member } = useSession();
  const departmentIds = useMemo(
    () => filteredDepartments.map(({ id }) => id),
    [filteredDepartments],
  );
  const query = useRosterShifts({ departmentIds, fromDate, toDate });
  const closuresQuery = useClosures({ fromDate, toDate });
  const leaveQuery = useLeave({ departmentIds, fromDate, toDate });
  const { shifts, moveMember, overrideSheet } = useAssignmentMoves(query.data);

  const days = useMemo(
    () =>
      buildRosterDays({
        fromDate,
        toDate,
        departmentIds,
        viewerId: member.id,
        shifts,
        closures: closuresQuery.data,
        leave: leaveQuery.data,
      }),
    [fromDate, toDate, departmentIds, member.id, shifts, closuresQuery.data, leaveQuery.data],
  );
  // An archived department keeps its column in the weeks that hold its history.
  const departments = filteredDepartments.filter(
    ({ id, archived }) => !archived || days.some((day) => day.shiftsByDepartmentId[id]),
  );
  const editableDepartmentIds = departments
    .filter(({ id, archived }) => !archived && canEditDepartment(member, id))
    .map(({ id }) => id);
  const drafts = shifts?.filter(
    (shift) => shift.status === 'draft' && editableDepartmentIds.includes(shift.departmentId),
  );

  return {
    query,
    // The shifts can be shown without the data of these queries.
    failedSecondaryQuery: [closuresQuery, leaveQuery].find(({ error }) => error),
    days,
    departments,
    editableDepartmentIds,
    draftCount: drafts?.length ?? 0,
    isEmpty: days.every((day) => day.shifts.length + day.closures.length + day.leave.length === 0),
    moveMember,
    overrideSheet,
  };
}
