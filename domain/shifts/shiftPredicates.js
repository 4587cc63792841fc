import { getWallClockMinutes, MINUTE_MS } from '../time/index.js';
import { isUnderstaffed } from './staffing.js';

/** Returns whether the instant `now` is in [start, end) of `shift`. */
export function isShiftRunning(shift, now) {
  return shift.start <= now && now < shift.end;
}

/** Returns whether `shift` has a vacancy and has not ended at the instant `now`. */
export function needsCover(shift, now) {
  return isUnderstaffed(shift) && shift.end > now;
}

/** Returns whether `member` is on `shift`, which is published and starts after `now`. */
export function canRequestCover(member, shift, now) {
  return shift.status === 'published' && shift.start > now && shift.memberIds.includes(member.id);
}

/** Returns whether `shift` is open, ends after `now` and lacks `member`. It checks no working-time rule. */
export function isShiftOpenToMember(member, shift, now) {
  return shift.isOpen && shift.end > now && !shift.memberIds.includes(member.id);
}

/** Returns whether the elapsed time of `shift` differs from its wall-clock length. */
export function spansClockChange(shift) {
  return shift.end - shift.start !== getWallClockMinutes(shift) * MINUTE_MS;
}
