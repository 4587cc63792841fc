export { DEFAULT_CONSTRAINTS, getScheduleRange } from './constraints.js';
export { doesLeaveAffectShift, doesLeaveCoverShift, hasRequiredSkills } from './eligibility.js';
export { getAddedOvertimeMinutes } from './overtime.js';
export {
  addShiftToSchedule,
  createSchedule,
  getWeeklyHours,
  getWeeklyMinutes,
} from './schedule.js';
export {
  findScheduleViolations,
  findViolations,
  hasErrors,
  selectErrors,
  SHIFT_SUMMARY_FIELD_NAMES,
} from './violations.js';
