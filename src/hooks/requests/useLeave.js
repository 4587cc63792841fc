import { canEditDepartment } from '@rotaline/domain';

import { createLeaveQueries } from '../../services/queries/requests';
import { useLiveQuery } from '../useLiveQuery';
import { useSession } from '../useSession';

/**
 * Returns the approved leave that overlaps [fromDate, toDate] in those of `departmentIds` that the
 * member supervises. For a worker, or without `departmentIds`, it returns the member's own leave.
 */
export function useLeave({ departmentIds, fromDate, toDate, enabled }) {
  const { member, isSupervisor } = useSession();
  const supervisedIds =
    isSupervisor && departmentIds
      ? departmentIds.filter((id) => canEditDepartment(member, id)).sort()
      : null;
  const selection = { departmentIds: supervisedIds, fromDate, toDate };
  return useLiveQuery({
    queryKey: ['requests', 'leave', selection],
    createQueries: (scope) => createLeaveQueries(scope, selection),
    enabled,
  });
}
