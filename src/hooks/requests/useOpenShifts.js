import { hasRequiredSkills, MAX_CHECKED_SHIFT_COUNT } from '@rotaline/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { keyBy, sortBy } from 'es-toolkit';

import { createOpenShiftQueries } from '../../services/queries/shifts';
import { useCallableQuery } from '../useCallableQuery';
import { useLiveQuery } from '../useLiveQuery';
import { useNow } from '../useNow';
import { useSession } from '../useSession';
import { useStableArray } from '../useStableArray';
import { useToday } from '../useToday';

/**
 * Returns the open shifts that have not ended, in time order, from the first `limitCount` stored.
 * A worker gets those that match their skills; a supervisor, all in the departments they edit.
 */
export function useOpenShifts({ limitCount = 12 } = {}) {
  const { member, isSupervisor, isManager, editableDepartments } = useSession();
  const now = useNow();
  const today = useToday();
  const departmentIds = isSupervisor
    ? editableDepartments.map(({ id }) => id)
    : member.departmentIds;
  const selection = { departmentIds: isManager ? null : departmentIds, today, limitCount };
  const state = useLiveQuery({
    queryKey: ['openShifts', selection],
    createQueries: (scope) => createOpenShiftQueries(scope, selection),
  });

  const isMatch = (shift) =>
    isSupervisor || (hasRequiredSkills(member, shift) && !shift.memberIds.includes(member.id));
  const shifts = state.data?.filter((shift) => shift.end > now && isMatch(shift));
  const data = useStableArray(shifts && sortBy(shifts, ['start', 'id']));
  return { ...state, data, hasMore: state.data?.length >= limitCount };
}

function indexAssessments({ assessments }) {
  return keyBy(assessments, ({ shiftId }) => shiftId);
}

/** Returns, by shift id, the server's verdict on the member taking each of `shifts`. */
export function useShiftAssessments(shifts, { enabled }) {
  const shiftIds = shifts.slice(0, MAX_CHECKED_SHIFT_COUNT).map(({ id }) => id);
  return useCallableQuery(
    'checkOpenShifts',
    { shiftIds },
    { enabled, select: indexAssessments, placeholderData: keepPreviousData },
  );
}
