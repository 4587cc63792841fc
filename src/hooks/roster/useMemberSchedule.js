import { addDays, getScheduleRange, getWeekRange } from '@rotaline/domain';

import { useLeave } from '../requests/useLeave';
import { useAvailability } from '../staff/useAvailability';
import { useMember } from '../useMember';
import { useSession } from '../useSession';
import { useMemberShifts } from './useMemberShifts';

/**
 * `data` is what `findViolations` needs to check one member in the week of `date`. Leave that the
 * caller may not read is absent, so only the server's check is final.
 */
export function useMemberSchedule(memberId, date) {
  const { constraints } = useSession();
  const { fromDate, toDate } = getWeekRange(date);
  const { data: member, error: memberError } = useMember(memberId);
  const { data: assignedShifts, error: shiftsError } = useMemberShifts({
    memberIds: [memberId],
    ...getScheduleRange({ fromDate, toDate, constraints }),
  });
  const { data: availability, error: availabilityError } = useAvailability(memberId);
  const { data: leave, error: leaveError } = useLeave({
    departmentIds: member?.departmentIds ?? [],
    fromDate,
    toDate: addDays(toDate, 1),
  });

  if (!member || !assignedShifts || !availability || !leave) {
    return {
      data: undefined,
      error: memberError ?? shiftsError ?? availabilityError ?? leaveError,
    };
  }
  const leavePeriods = leave.filter((request) => request.memberId === memberId);
  return { data: { member, assignedShifts, availability, leavePeriods, constraints }, error: null };
}
