import { getWeeklyHours, getWeekRange, groupShiftsByMember } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { getDistinctNames } from '../../utils';
import { useMembers } from '../useMembers';
import { useMemberShifts } from './useMemberShifts';

/**
 * Returns `{ id, member, displayName, hours }` for the members of `departmentIds` (or all) in the week
 * of `date`, workers furthest below their contract first. Hours count every department.
 */
export function useStaffHours({ departmentIds, date }) {
  const members = useMembers({ departmentIds });
  const memberIds = useMemo(() => members.data?.map(({ id }) => id) ?? [], [members.data]);
  const shifts = useMemberShifts({ memberIds, ...getWeekRange(date) });

  const data = useMemo(() => {
    if (!members.data || !shifts.data) return undefined;
    const shiftsByMemberId = groupShiftsByMember(shifts.data, memberIds);
    const namesById = getDistinctNames(members.data);
    const rows = members.data.map((member) => ({
      id: member.id,
      member,
      displayName: namesById[member.id],
      hours: getWeeklyHours(shiftsByMemberId.get(member.id), date),
    }));
    return sortBy(rows, [
      ({ member }) => member.appRole !== 'worker',
      ({ member, hours }) => hours - member.contractHoursWeek,
    ]);
  }, [members.data, shifts.data, memberIds, date]);

  return { ...(members.data ? shifts : members), data };
}
