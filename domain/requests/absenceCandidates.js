import { sortBy, uniqBy } from 'es-toolkit';

import { addDays, getLocalDateTime, HOUR_MS } from '../time/index.js';

// Someone reported absent this soon after their shift's start most likely never arrived.
const NO_SHOW_WINDOW_MS = 2 * HOUR_MS;

/**
 * Lists the people whose absence a supervisor might record. Those on today's shifts, borrowed people
 * included, come first: those whose shift starts closest to `now` lead, and ended shifts follow.
 * @param {{ members: object[], shifts: object[], today: string, now: number }} input
 * @returns {{ id: string, name: string, shift?: object }[]}
 */
export function listAbsenceCandidates({ members, shifts, today, now }) {
  const todayShifts = shifts.filter(
    ({ status, startDate, end }) => status === 'published' && (startDate === today || end > now),
  );
  const rankedShifts = sortBy(todayShifts, [
    ({ end }) => end <= now,
    ({ start }) => Math.abs(start - now),
  ]);
  const membersById = new Map(members.map((member) => [member.id, member]));

  const rosteredMembers = rankedShifts.flatMap((shift) =>
    sortBy(
      shift.memberIds.map((id) => ({
        id,
        name: shift.memberNames[id],
        ...membersById.get(id),
        shift,
      })),
      ['name'],
    ),
  );
  return uniqBy([...rosteredMembers, ...members], ({ id }) => id);
}

// After a shift has ended, the absence starts on the day after its `startDate`: tomorrow for today's
// 06:00–14:00, today for last night's 22:00–06:00.
function getFirstAbsenceDate({ startDate, end }, now) {
  return now < end ? startDate : addDays(startDate, 1);
}

/**
 * Returns the periods to offer for an absence reported at `now`, as leave form values.
 * @param {{ shift: ?object, now: number, timeZone: string }} input `shift` is the person's today.
 * @returns {{ wholeDayPeriod: object, partialShiftPeriod: ?object, defaultPeriod: object }} `partialShiftPeriod` needs a running shift.
 */
export function suggestAbsencePeriods({ shift, now, timeZone }) {
  const { date, time } = getLocalDateTime(now, timeZone);
  const absenceDate = shift ? getFirstAbsenceDate(shift, now) : date;
  const wholeDayPeriod = {
    isAllDay: true,
    fromDate: absenceDate,
    toDate: absenceDate,
    fromTime: null,
    toTime: null,
  };
  if (!shift || now <= shift.start || now >= shift.end) {
    return { wholeDayPeriod, partialShiftPeriod: null, defaultPeriod: wholeDayPeriod };
  }

  const partialShiftPeriod = {
    isAllDay: false,
    fromDate: date,
    toDate: date,
    fromTime: time,
    toTime: shift.endTime,
  };
  return {
    wholeDayPeriod,
    partialShiftPeriod,
    defaultPeriod: now - shift.start < NO_SHOW_WINDOW_MS ? wholeDayPeriod : partialShiftPeriod,
  };
}
