import {
  getDistinctNames,
  getWeeklyHours,
  getWeekRange,
  groupShiftsByMember,
} from '@rotaline/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useMembers } from '../useMembers';
import { useMemberShifts } from './useMemberShifts';

/**
 * Returns `{ id, member, displayName, hours }` for the members of `departmentIds` (or all) in the week
 * of `date`, workers furthest below their contract first. Hours count every department.
 */
export function useStaffHours({ departmentIds, date }) {
  const membersQuery = useMembers({ departmentIds });
  const memberIds = useMemo(
    () => membersQuery.data?.map(({ id }) => id) ?? [],
    [membersQuery.data],
  );
  const shiftsQuery = useMemberShifts({ memberIds, ...getWeekRange(date) });

  const data = useMemo(() => {
    if (!membersQuery.data || !shiftsQuery.data) return undefined;
    const shiftsByMemberId = groupShiftsByMember(shiftsQuery.data, memberIds);
    const namesById = getDistinctNames(membersQuery.data);
    const rows = membersQuery.data.map((member) => ({
      id: member.id,
      member,
      displayName: namesById[member.id],
      hours: getWeeklyHours(shiftsByMemberId.get(member.id), date),
    }));
    return sortBy(rows, [
      ({ member }) => member.appRole !== 'worker',
      ({ member, hours }) => hours - member.contractHoursWeek,
    ]);
  }, [membersQuery.data, shiftsQuery.data, memberIds, date]);

  return { ...(membersQuery.data ? shiftsQuery : membersQuery), data };
}
