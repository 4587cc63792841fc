import { addDays, createCalendarEvent, getLocalDate } from '@rotaline/domain';

import { listMemberShifts } from '../roster/index.js';
import { loadExportRecords } from './exportRecords.js';

/**
 * Returns the phone calendar events of the caller's published shifts that have not ended.
 * @param {import('../core/runCallable.js').Context} context
 * @param {{ shiftId?: string }} input `shiftId` limits the result to that shift.
 */
export async function listCalendarEvents(context, { shiftId }) {
  const { store, caller, now } = context;
  const { timeZone } = await store.getOrganisation();
  const fromDate = addDays(getLocalDate(now, timeZone), -1);
  const shifts = shiftId
    ? await store.getDocuments('shifts', [shiftId])
    : await listMemberShifts(context, { memberIds: [caller.id], fromDate });
  const ownShifts = shifts.filter(
    (shift) =>
      shift.status === 'published' && shift.memberIds.includes(caller.id) && shift.end > now,
  );
  const records = await loadExportRecords(store, ownShifts);
  return records.map((record) => createCalendarEvent({ ...record, memberId: caller.id, timeZone }));
}
