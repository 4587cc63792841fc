export * from './changeShiftsInChunks.js';
export * from './checkAssignments.js';
export * from './loadSchedules.js';
export * from './notifyShiftChanges.js';
export * from './shiftAudit.js';
export * from './shiftQueries.js';
export * from './writeShiftChanges.js';
export { getAssignmentId, getRemindAt } from './writeAssignments.js';
export * from './shiftGuards.js';
