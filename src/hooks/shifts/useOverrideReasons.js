import { canEditDepartment } from '@rotaline/domain';

import { createAssignmentsQuery } from '../../services/queries/shifts';
import { useLiveQuery } from '../useLiveQuery';
import { useSession } from '../useSession';

/** Returns the shift's override reasons by member id, for those who may read them. */
export function useOverrideReasons(shift) {
  const { member } = useSession();
  const enabled = shift.overrideCount > 0 && canEditDepartment(member, shift.departmentId);
  const { data: assignments } = useLiveQuery({
    queryKey: ['assignments', shift.departmentId, shift.id],
    createQueries: (scope) => [createAssignmentsQuery(scope, shift)],
    enabled,
  });
  if (!enabled || !assignments) return {};
  return Object.fromEntries(
    assignments.map(({ memberId, overrideReason }) => [memberId, overrideReason]),
  );
}
