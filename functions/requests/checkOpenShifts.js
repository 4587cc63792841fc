import { assessShift, canReadShift, getShiftDateRange } from '@rotaline/domain';

import { excludeDrafts, loadSchedules } from '../roster/index.js';

/** Returns `assessShift` of each of `shifts` against the caller's published shifts, with its `shiftId`. */
export async function assessShiftsForCaller(context, shifts) {
  if (shifts.length === 0) return [];
  const { store, caller } = context;
  const constraints = await store.getConstraints();
  const schedules = await loadSchedules(context, {
    members: [caller],
    constraints,
    ...getShiftDateRange(shifts),
  });
  const schedule = excludeDrafts(schedules.get(caller.id));
  return shifts.map((shift) => ({ shiftId: shift.id, ...assessShift(shift, schedule) }));
}

/** Tells the caller what taking each shift would mean. Shifts hidden from the caller are omitted. */
export async function checkOpenShifts(context, { shiftIds }) {
  const shifts = await context.store.getDocuments('shifts', shiftIds);
  const visibleShifts = shifts.filter(
    (shift) => shift.status === 'published' && canReadShift(context.caller, shift),
  );
  return { assessments: await assessShiftsForCaller(context, visibleShifts) };
}
