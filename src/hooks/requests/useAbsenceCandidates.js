import { addDays, listAbsenceCandidates } from '@rotaline/domain';
import { useMemo } from 'react';

import { useMembers } from '../useMembers';
import { useNow } from '../useNow';
import { useRosterShifts } from '../useRosterShifts';
import { useSession } from '../useSession';
import { useToday } from '../useToday';

/** Returns `listAbsenceCandidates` for a supervisor's departments, with the `queries` that it waits for. */
export function useAbsenceCandidates() {
  const { editableDepartments, isManager } = useSession();
  const now = useNow();
  const today = useToday();
  const departmentIds = editableDepartments.map(({ id }) => id);
  const membersQuery = useMembers(isManager ? {} : { departmentIds });
  const shiftsQuery = useRosterShifts({
    departmentIds,
    fromDate: addDays(today, -1),
    toDate: today,
  });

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
