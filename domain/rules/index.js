export { DEFAULT_CONSTRAINTS, getScheduleRange } from './constraints.js';
export { doesLeaveAffectShift, hasRequiredSkills } from './eligibility.js';
export {
  addShiftToSchedule,
  createSchedule,
  getWeeklyHours,
  removeShiftFromSchedule,
} from './schedule.js';
export { findScheduleViolations, findViolations, hasErrors } from './violations.js';
