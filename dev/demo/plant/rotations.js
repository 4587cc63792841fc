import { addShiftMember, createShift, createShiftInterval } from '@rotaline/domain';

const SHIFT_TIMES = {
  E: { name: 'Early', startTime: '06:00', endTime: '14:00' },
  L: { name: 'Late', startTime: '14:00', endTime: '22:00' },
  N: { name: 'Night', startTime: '22:00', endTime: '06:00' },
  D: { name: 'Day', startTime: '06:00', endTime: '18:00' },
  T: { name: 'Night', startTime: '18:00', endTime: '06:00' },
  O: { name: 'Day', startTime: '08:00', endTime: '16:30', breakMinutes: 30 },
};

// A pattern has one key of SHIFT_TIMES per day from a Monday, and "-" for a day off.
export const THREE_SHIFT_WEEKS = { pattern: 'LLLLL--EEEEE--NNNNN--', teamOffsets: [0, 7, 14] };
export const TWO_SHIFT_WEEKS = { pattern: 'LLLLL--EEEEEE-', teamOffsets: [0, 7] };
export const FOUR_ON_FOUR_OFF = { pattern: 'DDDD----TTTT----', teamOffsets: [0, 4, 8, 12] };
export const FOUR_ON_FOUR_OFF_DAYS = { pattern: 'DDDD----', teamOffsets: [0, 4] };
export const FIXED_DAYS = { pattern: 'OOOOO--', teamOffsets: [0] };

export function getRotationShiftId(departmentId, startDate, shiftName) {
  return `${departmentId}-${startDate}-${shiftName}`.toLowerCase();
}

/** Returns the fully staffed drafts of `teams` on `dates`, which are consecutive from a Monday. */
export function buildRotationShifts({ rotation, departmentId, teams, dates, timeZone }) {
  const { pattern, teamOffsets } = rotation;
  return dates.flatMap((startDate, dayIndex) =>
    teams.flatMap((members, teamIndex) => {
      const times = SHIFT_TIMES[pattern.at((dayIndex - teamOffsets[teamIndex]) % pattern.length)];
      if (!times) return [];
      const shift = createShift({
        id: getRotationShiftId(departmentId, startDate, times.name),
        departmentId,
        requiredCount: members.length,
        ...times,
        ...createShiftInterval({ ...times, startDate, timeZone }),
      });
      return members.reduce(addShiftMember, shift);
    }),
  );
}
