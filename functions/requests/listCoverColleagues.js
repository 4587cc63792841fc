import { buildCoverCandidates, getShiftDateRange } from '@rotaline/domain';
import { sortBy } from 'es-toolkit';

import { excludeDrafts, getPublishedShift, listDepartmentSchedules } from '../roster/index.js';

/**
 * Lists the colleagues whom the caller can name as cover: the signed-in members of the shift's
 * department who are not on it. `isEligible` does not say which rule someone would break.
 * @returns {Promise<{ colleagues: { id: string, name: string, distinctName: string, isEligible: boolean }[] }>}
 */
export async function listCoverColleagues(context, { shiftId }) {
  const [shift, constraints] = await Promise.all([
    getPublishedShift(context, shiftId),
    context.store.getConstraints(),
  ]);
  const schedules = await listDepartmentSchedules(context, {
    ...getShiftDateRange([shift]),
    departmentIds: [shift.departmentId],
    constraints,
  });
  const activeSchedules = schedules
    .filter(({ member }) => member.status === 'active')
    .map(excludeDrafts);
  const colleagues = buildCoverCandidates(shift, activeSchedules).map(
    ({ id, name, distinctName, canOffer }) => ({ id, name, distinctName, isEligible: canOffer }),
  );
  return { colleagues: sortBy(colleagues, [({ isEligible }) => !isEligible, 'name']) };
}
