import { buildCoverCandidates } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';

import { getPublishedShift } from './requestGuards.js';
import { excludeDrafts, loadDepartmentSchedules } from './requestQueries.js';

// A namesake's label falls back to the e-mail address, which a worker may not read.
function redactSchedule(schedule) {
  return { ...excludeDrafts(schedule), member: { ...schedule.member, email: null } };
}

/**
 * Lists the colleagues whom the caller can name as cover: the signed-in members of the shift's
 * department who are not on it. `isEligible` does not say which rule someone would break.
 * @returns {Promise<{ colleagues: { id: string, name: string, namesakeLabel: ?string, isEligible: boolean }[] }>}
 */
export async function listCoverColleagues(context, { shiftId }) {
  const [shift, constraints] = await Promise.all([
    getPublishedShift(context, shiftId),
    context.store.getConstraints(),
  ]);
  const schedules = await loadDepartmentSchedules(context, {
    shift,
    departmentIds: [shift.departmentId],
    constraints,
  });
  const activeSchedules = schedules
    .filter(({ member }) => member.status === 'active')
    .map(redactSchedule);
  const colleagues = buildCoverCandidates(shift, activeSchedules).map(
    ({ id, name, namesakeLabel, canOffer }) => ({ id, name, namesakeLabel, isEligible: canOffer }),
  );
  return { colleagues: sortBy(colleagues, [({ isEligible }) => !isEligible, 'name']) };
}
