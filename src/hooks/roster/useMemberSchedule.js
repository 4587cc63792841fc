import { addDays, getScheduleRange, getWeekRange } from '@rotaline/domain';

import { useLeave } from '../requests/useLeave';
import { useAvailability } from '../staff/useAvailability';
import { useMember } from '../useMember';
import { useSession } from '../useSession';
import { useMemberShifts } from './useMemberShifts';

/**
 * Returns what `findViolations` needs to check one member in the week of `date`, or undefined while
 * it loads. Leave that the caller may not read is absent, so only the server's check is final.
 */
export function useMemberSchedule(memberId, date) {
  const { constraints } = useSession();
  const { fromDate, toDate } = getWeekRange(date);
  const { data: member } = useMember(memberId);
  const { data: assignedShifts } = useMemberShifts({
    memberIds: [memberId],
    ...getScheduleRange({ fromDate, toDate, constraints }),
  });
  const { data: availability } = useAvailability(memberId);
  const { data: leave } = useLeave({
    departmentIds: member?.departmentIds ?? [],
    fromDate,
    toDate: addDays(toDate, 1),
  });

  if (!member || !assignedShifts || !availability || !leave) return undefined;
  const leavePeriods = leave.filter((request) => request.memberId === memberId);
  return { member, assignedShifts, availability, leavePeriods, constraints };
}
