import { tzOffset } from '@date-fns/tz';
import { memoize } from 'es-toolkit';

import { DAY_MS, MINUTE_MS, getEpochDay } from './dates.js';
import { getMinuteOfDay } from './wallClock.js';

function readOffsetMs(instant, timeZone) {
  return tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
}

// One Intl look-up costs about 1 ms on Hermes, so the offset at each UTC midnight is cached.
const getMidnightOffsetReader = memoize((timeZone) =>
  memoize((epochDay) => readOffsetMs(epochDay * DAY_MS, timeZone)),
);

function getOffsetMs(instant, timeZone) {
  const readMidnightOffsetMs = getMidnightOffsetReader(timeZone);
  const epochDay = Math.floor(instant / DAY_MS);
  const offsetMs = readMidnightOffsetMs(epochDay);
  const hasTransition = offsetMs !== readMidnightOffsetMs(epochDay + 1);
  return hasTransition ? readOffsetMs(instant, timeZone) : offsetMs;
}

/**
 * Returns the instant of a local date and time. In Europe/London, 01:30 on 2027-03-28 is skipped
 * and becomes 02:30; 01:30 on 2027-10-31 occurs twice and means the first occurrence.
 * @param {{ date: string, time: string, timeZone: string }} localDateTime
 * @returns {number}
 */
export function getInstant({ date, time, timeZone }) {
  const wallClockMs = getEpochDay(date) * DAY_MS + getMinuteOfDay(time) * MINUTE_MS;
  const previousOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const nextOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? previousOffsetMs);
}

/** Returns the first instant of `date` in `timeZone`. */
export function getDayStart(date, timeZone) {
  return getInstant({ date, time: '00:00', timeZone });
}

/**
 * Returns the wall-clock date and time of `instant` in `timeZone`.
 * @returns {{ date: string, time: string }}
 */
export function getLocalDateTime(instant, timeZone) {
  const isoText = new Date(instant + getOffsetMs(instant, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** Returns the `yyyy-MM-dd` date of `instant` in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return getLocalDateTime(instant, timeZone).date;
}

/** Returns true for an IANA name. A fixed offset such as `+01:00` is not one. */
export function isValidTimeZone(timeZone) {
  if (typeof timeZone !== 'string' || !/^[A-Za-z]/.test(timeZone)) return false;
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch (error) {
    if (error.name === 'RangeError') return false;
    throw error;
  }
}
