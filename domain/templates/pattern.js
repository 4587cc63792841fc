import { isEqual, pick, range, uniqWith } from 'es-toolkit';

/** Returns `dividend` mod `divisor` in [0, divisor), also for a negative `dividend`. */
function getModulo(dividend, divisor) {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Returns true when each day of the cycle always falls on the same weekday. */
export function isWholeWeekCycle({ cycleDays }) {
  return cycleDays % 7 === 0;
}

/** Returns the shift type of a pattern entry, or null for a day off. */
export function getShiftType(entry) {
  return entry.off ? null : pick(entry, ['name', 'start', 'end', 'breakMinutes']);
}

/** Returns the distinct shift types of `pattern`, in order of first use. */
export function listShiftTypes(pattern) {
  return uniqWith(pattern.filter((entry) => !entry.off).map(getShiftType), isEqual);
}

/** Returns the pattern entry for `day`. A null `shiftType` is a day off. */
export function createPatternEntry(day, shiftType) {
  return shiftType ? { day, ...shiftType } : { day, off: true };
}

/** Returns `pattern` with `shiftType` on `day`. */
export function setPatternDay(pattern, day, shiftType) {
  return pattern.map((entry) => (entry.day === day ? createPatternEntry(day, shiftType) : entry));
}

/** Returns `pattern` with `newShiftType` on every day that has `oldShiftType`. */
export function replaceShiftType(pattern, oldShiftType, newShiftType) {
  return pattern.map((entry) =>
    isEqual(getShiftType(entry), oldShiftType)
      ? createPatternEntry(entry.day, newShiftType)
      : entry,
  );
}

/** Returns `pattern` truncated, or padded with days off, to `cycleDays` entries. */
export function resizePattern(pattern, cycleDays) {
  return range(cycleDays).map((day) => pattern[day] ?? createPatternEntry(day, null));
}

/** Returns evenly spaced offsets: 4 teams in a cycle of 8 days start at 0, 2, 4 and 6. */
export function distributeTeamOffsets(teamCount, cycleDays) {
  return range(teamCount).map((teamIndex) => Math.floor((teamIndex * cycleDays) / teamCount));
}

/** Returns the offsets for a cycle of `newCycleDays`. Evenly spaced offsets stay evenly spaced. */
export function resizeTeamOffsets({ teamOffsets, cycleDays }, newCycleDays) {
  if (isEqual(teamOffsets, distributeTeamOffsets(teamOffsets.length, cycleDays))) {
    return distributeTeamOffsets(teamOffsets.length, newCycleDays);
  }
  return teamOffsets.map((offset) => Math.min(offset, newCycleDays - 1));
}

/**
 * Returns the entry that a team works `dayIndex` days after the anchor date.
 * @param {import('./entities.js').Template} template
 * @param {number} teamIndex
 * @param {number} dayIndex Negative before the anchor date.
 */
export function getTeamPatternEntry({ pattern, cycleDays, teamOffsets }, teamIndex, dayIndex) {
  const day = getModulo(dayIndex - teamOffsets[teamIndex], cycleDays);
  return pattern.find((entry) => entry.day === day) ?? createPatternEntry(day, null);
}
