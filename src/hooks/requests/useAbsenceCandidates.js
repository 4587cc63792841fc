import { listAbsenceCandidates } from '@rotaline/domain';
import { useMemo } from 'react';

import { useMembers } from '../useMembers';
import { useNow } from '../useNow';
import { useSession } from '../useSession';
import { useToday } from '../useToday';
import { useTodayShifts } from '../useTodayShifts';

/** Returns `listAbsenceCandidates` for a supervisor's departments, with the `queries` that it waits for. */
export function useAbsenceCandidates() {
  const { editableDepartments, isManager } = useSession();
  const now = useNow();
  const today = useToday();
  const departmentIds = editableDepartments.map(({ id }) => id);
  const membersQuery = useMembers(isManager ? {} : { departmentIds });
  const shiftsQuery = useTodayShifts(departmentIds);

  const people = useMemo(
    () =>
      listAbsenceCandidates({
        members: membersQuery.data ?? [],
        shifts: shiftsQuery.data ?? [],
        today,
        now,
      }),
    [membersQuery.data, shiftsQuery.data, today, now],
  );
  return { people, queries: [membersQuery, shiftsQuery] };
}
