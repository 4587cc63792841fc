export const DAY_MINUTES = 24 * 60;
export const WEEK_HOURS = 7 * 24;

/** Returns the minutes from midnight to an `HH:mm` time. */
export function getMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Returns 1 to 1,440 minutes. An `endTime` at or before `startTime` is on the next day. */
export function getWallClockMinutes({ startTime, endTime }) {
  const minutes = getMinuteOfDay(endTime) - getMinuteOfDay(startTime);
  return minutes > 0 ? minutes : minutes + DAY_MINUTES;
}
